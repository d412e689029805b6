import { StyleSheet } from 'react-native';

import { Icon } from '@/mobile/components/Icon';
import { Text } from '@/mobile/components/Text';
import { Touchable } from '@/mobile/components/Touchable';
import { TOUCH_TARGET, space } from '@/mobile/constants/scales';

type Props = { label: string; checked: boolean; onChange: (checked: boolean) => void };

/** A checkbox for the inside of a card, where a whole row would be too heavy. */
export function CheckboxLine({ label, checked, onChange }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.line}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        tone={checked ? 'action' : 'quiet'}
        size={22}
      />
      <Text variant="small" grow>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
