import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import type { Tone } from '@/mobile/constants/palettes';
import { typeScale, type TextVariant } from '@/mobile/constants/scales';
import { usePalette } from '@/mobile/hooks/useTheme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  center?: boolean;
  struck?: boolean;
  grow?: boolean;
};

export function Text({
  variant = 'body',
  tone = variant === 'label' ? 'quiet' : 'text',
  center,
  struck,
  grow,
  style,
  children,
  ...props
}: TextProps) {
  const color = usePalette()[tone];
  return (
    <PaperText
      {...props}
      style={[
        styles[variant],
        { color },
        center && styles.center,
        struck && styles.struck,
        grow && styles.grow,
        style,
      ]}
    >
      {children}
    </PaperText>
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  center: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
  grow: { flex: 1 },
});
