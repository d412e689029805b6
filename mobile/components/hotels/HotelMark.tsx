import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { Hotel } from '@/domain/hotels/offer';
import { radius } from '@/mobile/constants/scales';

const SIDE = 64;
const GROUND = 58;
const FLOOR = 7;
const WINDOW_COLUMNS = [22, 30, 38];

const SKIES = [
  { sky: '#F6B26B', sun: '#FFF1C9', far: '#DD8452', wall: '#7A2E2E' },
  { sky: '#7CCBE0', sun: '#FFFFFF', far: '#4BA3C3', wall: '#14406B' },
  { sky: '#33407F', sun: '#FFD98A', far: '#4E5BA6', wall: '#141B45' },
  { sky: '#A5DCC0', sun: '#FFFBE0', far: '#63B595', wall: '#17564A' },
  { sky: '#F0A7A7', sun: '#FFE9D1', far: '#CF7B8E', wall: '#5E2750' },
] as const;

/** An emblem that tells hotels apart at a glance. The building has a floor for each star. */
export function HotelMark({ hotel, size = SIDE }: { hotel: Hotel; size?: number }) {
  const seed = Array.from(hotel.name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const { sky, sun, far, wall } = SKIES[seed % SKIES.length] ?? SKIES[0];
  const top = GROUND - 12 - hotel.stars * FLOOR;
  const roofs = [`M24 ${top}a8 8 0 0 1 16 0z`, `M15 ${top}l17-8 17 8z`, `M22 ${top}v-4h20v4z`];
  const windows = Array.from({ length: hotel.stars }, (_, floor) =>
    WINDOW_COLUMNS.map((x) => `M${x} ${top + 3 + floor * FLOOR}h4v4h-4z`).join(''),
  ).join('');

  return (
    <View aria-hidden style={{ borderRadius: radius.input, overflow: 'hidden' }}>
      <Svg width={size} height={size} viewBox={`0 0 ${SIDE} ${SIDE}`}>
        <Rect width={SIDE} height={SIDE} fill={sky} />
        <Circle cx={seed % 2 ? 52 : 12} cy={15} r={6} fill={sun} />
        <Path d="M0 42h9v-6h12v9h26v-5h10v7h7v17H0z" fill={far} />
        <Path
          d={`${roofs[seed % roofs.length]}M18 ${top}h28V${GROUND}h18v6H0v-6h18z`}
          fill={wall}
        />
        <Path d={`${windows}M28 ${GROUND}v-4a4 4 0 0 1 8 0v4z`} fill={sun} />
      </Svg>
    </View>
  );
}
