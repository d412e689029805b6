import { View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/mobile/constants/scales';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  /** Read out by screen readers, not drawn. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'onAction' : 'second';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} tone={tone} size={18} />}
            <Text variant="smallStrong" tone={tone} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: 6,
    borderRadius: radius.input,
  },
  chosen: { backgroundColor: palette.action },
}));
