import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { Tone } from '@/mobile/constants/palettes';
import { usePalette } from '@/mobile/hooks/useTheme';

export type IconName = IoniconsIconName;

type Props = { name: IconName; size?: number; tone?: Tone; color?: string };

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'second', color }: Props) {
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette[tone]}
      style={{ minWidth: size }}
    />
  );
}
