import { StyleSheet } from 'react-native';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { IconButton } from './IconButton';
import { IconRow } from './IconRow';
import { Row } from './Layout';
import { Text } from './Text';

type Props = {
  label: string;
  detail?: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
};

export function Stepper({ label, detail, value, min = 0, max, onChange }: Props) {
  const controls = (
    <Row gap={space.xs}>
      <IconButton
        outlined
        icon="remove"
        tone="action"
        label={strings.common.fewer(label)}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="figure" center aria-live="polite" style={styles.count}>
        {value}
      </Text>
      <IconButton
        outlined
        icon="add"
        tone="action"
        label={strings.common.more(label)}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
  return <IconRow title={label} detail={detail} trailing={controls} />;
}

const styles = StyleSheet.create({ count: { minWidth: 28 } });
