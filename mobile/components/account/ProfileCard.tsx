import { formatPhone } from '@/domain/phone';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useUser } from '@/mobile/hooks/account/useUser';
import { describeError } from '@/mobile/services/errors';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Column, Row } from '../Layout';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';

const words = strings.account.profile;

function Identity() {
  const { data: user, error, isPending } = useUser();
  if (isPending) {
    return (
      <Column>
        <Skeleton width="60%" height={18} />
        <Skeleton width="75%" />
      </Column>
    );
  }
  if (!user) {
    return (
      <>
        <Text variant="heading">{words.unknown}</Text>
        <Text variant="small" tone="second">
          {describeError(error)}
        </Text>
      </>
    );
  }
  return (
    <>
      <Text variant="heading" tone={user.name ? 'text' : 'action'}>
        {user.name || words.addName}
      </Text>
      <Text variant="figureSmall" tone="second">
        {formatPhone(user.phone)}
      </Text>
      {user.email ? (
        <Text variant="small" tone="second">
          {user.email}
        </Text>
      ) : null}
    </>
  );
}

export function ProfileCard({ onPress }: { onPress: () => void }) {
  return (
    <Card onPress={onPress} accessibilityHint={words.edit}>
      <Row gap={space.card}>
        <IconBadge icon="person" tone="gold" size={56} />
        <Column gap={2} grow>
          <Identity />
        </Column>
        <Icon name="create-outline" tone="action" />
      </Row>
    </Card>
  );
}
