import { useNavigation } from '@react-navigation/native';
import { describeSpot } from '@/domain/itinerary/plan';
import { clockOf } from '@/domain/time';
import { formatElapsed } from '@/domain/timeWords';
import type { TripEvent } from '@/domain/trips/events';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { dotted, formatNights, whereToBe } from '@/mobile/utils/tripWords';
import { Card } from '../../Card';
import { Divider } from '../../Divider';
import { Text } from '../../Text';
import { ClockSpan } from '../ClockSpan';
import { IconLine } from '../IconLine';

const { events: words, offer } = strings.trips;

function captionOf({ kind, item }: TripEvent) {
  if (kind === 'hotel_out') return words.kinds[kind];
  const length = kind === 'hotel_in' ? formatNights : formatElapsed;
  return dotted(words.kinds[kind], length(item.start, item.end));
}

export function EventCard({ event }: { event: TripEvent }) {
  const navigation = useNavigation();
  const { kind, at, item, booking, connectsFrom } = event;
  return (
    <Card
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      style={{ gap: space.xs }}
    >
      {connectsFrom && (
        <IconLine icon="time-outline">
          {offer.layover(formatElapsed(connectsFrom, at), item.from.city)}
        </IconLine>
      )}
      {connectsFrom && <Divider />}
      <Text variant="label">{captionOf(event)}</Text>
      {item.mode === 'hotel' ? (
        <Text variant="figure">{words[kind === 'hotel_in' ? 'from' : 'by'](clockOf(at))}</Text>
      ) : (
        <ClockSpan start={item.start} end={item.end} />
      )}
      <Text variant="strong">{item.title}</Text>
      {item.to && (
        <IconLine icon="ticket-outline">{dotted(item.provider, item.flightNumber)}</IconLine>
      )}
      {kind !== 'hotel_out' && <IconLine icon="location-outline">{whereToBe(event)}</IconLine>}
      {item.to && <IconLine icon="flag-outline">{describeSpot(item.to)}</IconLine>}
    </Card>
  );
}
