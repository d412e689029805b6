import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { tinted, type Accent } from '@/mobile/constants/palettes';
import { radius, space } from '@/mobile/constants/scales';
import { themedStyles, usePalette } from '@/mobile/hooks/useTheme';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'accessibilityHint' | 'testID'
> & {
  onPress?: () => void;
  tone?: Accent;
  /** No padding or gap, for a picture that runs to the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({ onPress, tone, flush, style, ...props }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const look = [styles.card, !flush && styles.padded, tone && tinted(palette[tone]), style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: space.card, gap: space.sm },
}));
