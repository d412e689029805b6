import type { Tone } from '@/mobile/constants/palettes';
import { space } from '@/mobile/constants/scales';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

type Props = { icon: IconName; label: string; tone?: Tone };

export function Trait({ icon, label, tone = 'second' }: Props) {
  return (
    <Row gap={space.xs}>
      <Icon name={icon} tone={tone} size={14} />
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}
