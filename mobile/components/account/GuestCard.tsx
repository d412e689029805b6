import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useRequireSignIn } from '@/mobile/hooks/useRequireSignIn';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

export function GuestCard() {
  const { guestTitle, guestMessage } = strings.account.profile;
  const requireSignIn = useRequireSignIn();
  return (
    <Card style={{ gap: space.card }}>
      <Row gap={space.card} align="flex-start">
        <IconBadge icon="person" size={56} />
        <Column gap={2} grow>
          <Text variant="heading">{guestTitle}</Text>
          <Text variant="small" tone="second">
            {guestMessage}
          </Text>
        </Column>
      </Row>
      <Button label={strings.common.signIn} onPress={() => requireSignIn()} />
    </Card>
  );
}
