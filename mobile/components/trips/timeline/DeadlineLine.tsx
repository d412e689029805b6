import { useNavigation } from '@react-navigation/native';
import { outlineOf } from '@/domain/booking/offer';
import { instantOf, type Instant } from '@/domain/time';
import { formatTime } from '@/domain/timeWords';
import type { Deadline } from '@/domain/trips/timeline';
import { radius, TOUCH_TARGET } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

const words = strings.trips.timeline;

function wordingOf(deadline: Deadline, now: Instant) {
  const { at, booking } = deadline;
  if (deadline.kind === 'free_cancellation') {
    return {
      title: words.freeCancellation(formatTime(at)),
      detail: outlineOf(booking.details).title,
    };
  }
  return {
    title: now < instantOf(at) ? words.checkInOpens(formatTime(at)) : words.checkInOpen,
    detail: words.checkInFor(deadline.checkIn.to.city, formatTime(deadline.closes)),
  };
}

export function DeadlineLine({ deadline, now }: { deadline: Deadline; now: Instant }) {
  const navigation = useNavigation();
  const { title, detail } = wordingOf(deadline, now);
  return (
    <Touchable
      onPress={() => navigation.navigate('BookingDetail', { bookingId: deadline.booking.id })}
      style={{ minHeight: TOUCH_TARGET, borderRadius: radius.tag }}
    >
      <Text variant="smallStrong">{title}</Text>
      <Text variant="small" tone="second">
        {detail}
      </Text>
    </Touchable>
  );
}
