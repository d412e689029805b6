import type { StyleProp, ViewStyle } from 'react-native';
import type { Tone } from '@/mobile/constants/palettes';
import { radius, TOUCH_TARGET } from '@/mobile/constants/scales';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  outlined?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({ icon, label, tone = 'text', outlined, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, outlined && styles.outlined, props.disabled && styles.disabled, style]}
    >
      <Icon name={icon} tone={tone} size={22} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  outlined: { backgroundColor: palette.inset, borderColor: palette.border, borderWidth: 1 },
  disabled: { opacity: 0.35 },
}));
