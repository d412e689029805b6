import { FlatList } from 'react-native';
import type { Booking } from '@/domain/booking/booking';
import type { Instant } from '@/domain/time';
import type { TripOverview } from '@/domain/trips/overview';
import { strings } from '@/mobile/constants/strings';
import { useMoveBooking } from '@/mobile/hooks/trips/useMoveBooking';
import { useTripOverviews } from '@/mobile/hooks/trips/useTripOverviews';
import { useListProps } from '@/mobile/hooks/useListProps';
import { dotted, formatSpan } from '@/mobile/utils/tripWords';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { IconRow, type IconRowProps } from '../IconRow';
import { Sheet } from '../Sheet';
import { Spinner } from '../Spinner';

const { move: words, list } = strings.trips;

type Props = { booking: Booking; now: Instant; onClose: () => void };

function wordingOf(trip: TripOverview | null): IconRowProps {
  if (!trip) return { icon: 'add', title: words.ownTrip, detail: words.ownTripDetail };
  const detail = dotted(formatSpan(trip.start, trip.end), trip.isShared && list.shared);
  return { icon: trip.isShared ? 'link' : 'briefcase-outline', title: trip.name, detail };
}

function Destinations({ booking, now, onClose }: Props) {
  const { moveTo, moving, isMovingTo } = useMoveBooking(booking.id, onClose);
  const { upcoming, past } = useTripOverviews(now);
  const trips = [...upcoming, ...past];
  const hasCompany = trips.some(
    ({ tripId, bookings }) => tripId === booking.tripId && bookings.length > 1,
  );
  const others = trips.filter(({ tripId }) => tripId && tripId !== booking.tripId);
  return (
    <FlatList
      {...useListProps()}
      data={hasCompany ? [null, ...others] : others}
      keyExtractor={(trip) => trip?.key ?? booking.id}
      renderItem={({ item: trip }) => (
        <Card flush>
          <IconRow
            {...wordingOf(trip)}
            disabled={moving}
            trailing={isMovingTo(trip?.tripId ?? null) ? <Spinner /> : undefined}
            onPress={() => moveTo(trip)}
          />
        </Card>
      )}
      ListEmptyComponent={<EmptyState icon="briefcase-outline" {...words.nowhere} />}
    />
  );
}

export function MoveBookingSheet({ visible, ...props }: Props & { visible: boolean }) {
  return (
    <Sheet visible={visible} title={words.title} onClose={props.onClose} scroll={false}>
      <Destinations {...props} />
    </Sheet>
  );
}
