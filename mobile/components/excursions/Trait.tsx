import { StyleSheet } from 'react-native';
import type { Tone } from '@/mobile/constants/palettes';
import { space } from '@/mobile/constants/scales';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

type Props = { icon: IconName; label: string; tone?: Tone };

export function Trait({ icon, label, tone = 'second' }: Props) {
  return (
    <Row gap={space.xs} style={styles.wraps}>
      <Icon name={icon} tone={tone} size={14} />
      <Text variant="small" tone={tone} style={styles.wraps}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ wraps: { flexShrink: 1 } });
