import { useNavigation } from '@react-navigation/native';
import type { Notice, NoticeKind } from '@/domain/notices';
import type { Tone } from '@/mobile/constants/palettes';
import { space } from '@/mobile/constants/scales';
import { formatMoment } from '@/mobile/utils/tripWords';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const BADGES: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  confirmed: { icon: 'checkmark-circle', tone: 'good' },
  changed: { icon: 'swap-horizontal', tone: 'action' },
  cancelled: { icon: 'close-circle', tone: 'bad' },
  refunded: { icon: 'cash', tone: 'good' },
  problem: { icon: 'warning', tone: 'warning' },
  support: { icon: 'chatbubbles', tone: 'action' },
};

export function NoticeCard({
  notice: { kind, title, body, bookingId, createdAt },
}: {
  notice: Notice;
}) {
  const { navigate } = useNavigation();
  const open = () =>
    bookingId && kind !== 'support'
      ? navigate('BookingDetail', { bookingId })
      : navigate('Support');
  return (
    <Card onPress={open}>
      <Row gap={space.md} align="flex-start">
        <IconBadge {...BADGES[kind]} />
        <Column gap={space.xs} grow>
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="second">
            {body}
          </Text>
          <Text variant="label">{formatMoment(createdAt)}</Text>
        </Column>
      </Row>
    </Card>
  );
}
