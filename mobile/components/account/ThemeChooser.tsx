import { strings } from '@/mobile/constants/strings';
import { chooseTheme, usePreferences } from '@/mobile/store/preferences';
import { Section } from '../Section';
import { Segments } from '../Segments';

const words = strings.account.theme;

const CHOICES = [
  { value: 'system', label: words.system, icon: 'phone-portrait-outline' },
  { value: 'light', label: words.light, icon: 'sunny-outline' },
  { value: 'dark', label: words.dark, icon: 'moon-outline' },
] as const;

export function ThemeChooser() {
  const theme = usePreferences((preferences) => preferences.theme);
  return (
    <Section title={words.title}>
      <Segments label={words.title} options={CHOICES} value={theme} onChange={chooseTheme} />
    </Section>
  );
}
