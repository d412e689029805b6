import { useWindowDimensions, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/mobile/constants/scales';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const NARROW_PHONE = 360;

type Props<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function HeadlineTabs<Value extends string>({ options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  const cramped = useWindowDimensions().width < NARROW_PHONE && options.length > 2;
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const active = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={active}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <Text variant={cramped ? 'heading' : 'title'} tone={active ? 'gold' : 'quiet'}>
              {option.label}
            </Text>
            <View style={[styles.underline, active && styles.active]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.screen },
  tab: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', gap: 3 },
  underline: { width: 22, height: 3, borderRadius: radius.pill },
  active: { backgroundColor: palette.gold },
}));
