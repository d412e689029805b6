import { ScrollView, StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/mobile/constants/scales';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePalette } from '@/mobile/hooks/useTheme';

type Props<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function HeadlineTabs<Value extends string>({ options, value, onChange }: Props<Value>) {
  const { gold } = usePalette();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <Row role="tablist" gap={space.screen}>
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
              <Text variant="title" tone={active ? 'gold' : 'quiet'}>
                {option.label}
              </Text>
              <Row style={[styles.underline, active && { backgroundColor: gold }]} />
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  tab: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: 3 },
  underline: { width: 22, height: 3, borderRadius: radius.pill },
});
