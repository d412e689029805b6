import { ActivityIndicator } from 'react-native';
import type { Tone } from '@/mobile/constants/palettes';
import { strings } from '@/mobile/constants/strings';
import { usePalette } from '@/mobile/hooks/useTheme';

type Props = { tone?: Tone; size?: 'small' | 'large' };

export function Spinner({ tone = 'action', size = 'small' }: Props) {
  return (
    <ActivityIndicator aria-label={strings.common.loading} color={usePalette()[tone]} size={size} />
  );
}
