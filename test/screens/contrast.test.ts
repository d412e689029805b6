import { palettes, tinted } from '@/mobile/constants/palettes';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
const linear = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
const luminance = ([r, g, b]) => 0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(b);

function contrastOnOwnTint(color, ground) {
  const tint = channels(tinted(color).backgroundColor);
  const fill = channels(ground).map((value, index) => value + (tint[index] - value) * tint[3]);
  const [dark, light] = [channels(color), fill].map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test.each(Object.entries(palettes))(
  'tags and notices can be read in the %s theme',
  (_, palette) => {
    const faint = ['action', 'gold', 'good', 'warning', 'bad', 'second'].filter((tone) =>
      ['screen', 'card'].some((ground) => contrastOnOwnTint(palette[tone], palette[ground]) < 4.5),
    );
    expect(faint).toEqual([]);
  },
);
