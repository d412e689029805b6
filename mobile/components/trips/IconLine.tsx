import { Icon, type IconName } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

export function IconLine({ icon, children }: { icon: IconName; children: string }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={16} tone="quiet" />
      <Text variant="small" tone="second" grow>
        {children}
      </Text>
    </Row>
  );
}
