import { useNavigation } from '@react-navigation/native';
import { outlineOf } from '@/domain/booking/offer';
import type { SupportTicket } from '@/domain/support';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useSavedBookings } from '@/mobile/hooks/trips/useSavedBookings';
import { formatMoment } from '@/mobile/utils/tripWords';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { MODE_ICONS } from '../trips/modeIcons';
import { CATEGORY_ICONS } from './categoryIcons';

const STATUS_TONES = { open: 'action', in_progress: 'warning', resolved: 'good' } as const;

export function TicketCard({ ticket }: { ticket: SupportTicket }) {
  const words = strings.support;
  const { navigate } = useNavigation();
  const booking = useSavedBookings().find(({ id }) => id === ticket.bookingId);
  const { category, status, reply, bookingId } = ticket;

  return (
    <Card>
      <Row spread wrap>
        <Text variant="label">{formatMoment(ticket.createdAt)}</Text>
        <Tag label={words.statuses[status]} tone={STATUS_TONES[status]} />
      </Row>
      <Row>
        <Icon name={CATEGORY_ICONS[category]} tone="action" />
        <Text variant="heading" role="heading" grow>
          {words.categories[category]}
        </Text>
      </Row>
      <Text tone="second" selectable>
        {ticket.message}
      </Text>
      {booking && (
        <Row>
          <Chip
            icon={MODE_ICONS[booking.mode]}
            label={outlineOf(booking.details).title}
            onPress={() => navigate('BookingDetail', { bookingId: booking.id })}
          />
        </Row>
      )}
      {reply ? (
        <Card tone="action" style={{ gap: space.xs }}>
          <Text variant="label" tone="action">
            {words.reply}
          </Text>
          <Text selectable>{reply}</Text>
          <Button
            compact
            variant="text"
            label={words.writeBack}
            onPress={() =>
              navigate('NewTicket', bookingId ? { category, bookingId } : { category })
            }
          />
        </Card>
      ) : (
        status !== 'resolved' && (
          <Text variant="small" tone="quiet">
            {words.awaitingReply}
          </Text>
        )
      )}
    </Card>
  );
}
