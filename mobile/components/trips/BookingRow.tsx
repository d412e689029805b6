import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { Booking } from '@/domain/booking/booking';
import { outlineOf } from '@/domain/booking/offer';
import { clockOf, type Instant } from '@/domain/time';
import { openCheckIns } from '@/domain/trips/checkIn';
import { standingOf, waitOf } from '@/domain/trips/standing';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { describeOffer } from '@/mobile/utils/tripWords';
import { Column, Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DateBlock } from './DateBlock';
import { IconLine } from './IconLine';
import { MODE_ICONS } from './modeIcons';
import { StandingTag } from './StandingTag';

const words = strings.trips.list;

type Props = { booking: Booking; now: Instant };

/** Only what is out of the ordinary gets a tag. */
function Flags({ booking, now }: Props) {
  const standing = standingOf(booking, now);
  const isUsual = standing === 'confirmed' || standing === 'completed';
  const canCheckIn = openCheckIns(booking, now).length > 0;
  const isChanging = !!booking.change && !!waitOf(booking, now);
  const isRefunding = booking.refunds.some(({ status }) => status === 'pending');
  if (isUsual && !canCheckIn && !isChanging && !isRefunding) return null;
  return (
    <Row wrap gap={space.xs} style={styles.flags}>
      {!isUsual && <StandingTag standing={standing} />}
      {canCheckIn && <Tag label={words.checkInOpen} tone="good" />}
      {isChanging && <Tag label={words.changePending} tone="warning" />}
      {isRefunding && <Tag label={words.refundPending} tone="action" />}
    </Row>
  );
}

/** `beside` leaves out the time, for a row that shares its line with a button. */
export function BookingRow({ booking, now, beside }: Props & { beside?: boolean }) {
  const navigation = useNavigation();
  const { title, start: begins } = outlineOf(booking.details);
  const start = booking.pickup?.at ?? begins;
  return (
    <Touchable
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      style={[styles.row, beside && styles.beside]}
    >
      <DateBlock at={start} />
      <Column gap={2} grow>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <IconLine icon={MODE_ICONS[booking.mode]}>{describeOffer(booking.details)}</IconLine>
        <Flags booking={booking} now={now} />
      </Column>
      {!beside && <Text variant="figureBody">{clockOf(start)}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
  },
  beside: { flex: 1, paddingRight: 0 },
  flags: { paddingTop: space.xs },
});
