import type { StyleProp, ViewStyle } from 'react-native';
import { tinted } from '@/mobile/constants/palettes';
import { radius, space, TOUCH_TARGET } from '@/mobile/constants/scales';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'onAction',
  secondary: 'action',
  danger: 'bad',
  text: 'action',
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  grow?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  loading,
  disabled,
  compact,
  grow,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const tone = disabled ? 'quiet' : LABEL_TONES[variant];
  return (
    <Touchable
      aria-label={label}
      {...props}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        disabled && variant !== 'text' && styles.disabled,
        grow && styles.grow,
        style,
      ]}
    >
      {loading ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} size={18} />}
      <Text variant={compact ? 'smallStrong' : 'strong'} tone={tone} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.screen,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  primary: { backgroundColor: palette.action },
  secondary: { ...tinted(palette.action), borderWidth: 1 },
  danger: { ...tinted(palette.bad), borderWidth: 1 },
  text: { minHeight: TOUCH_TARGET, paddingHorizontal: space.sm },
  disabled: { backgroundColor: palette.inset, borderColor: palette.border, borderWidth: 1 },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  grow: { flex: 1 },
  label: { flexShrink: 1, fontWeight: '700' },
}));
