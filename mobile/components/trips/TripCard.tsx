import type { Instant } from '@/domain/time';
import type { TripOverview } from '@/domain/trips/overview';
import { RowGroup } from '../RowGroup';
import { BookingRow } from './BookingRow';
import { TripRow } from './TripRow';

type Props = { trip: TripOverview; now: Instant; open: boolean };

export function TripCard({ trip, now, open }: Props) {
  const isTrip = trip.tripId !== null;
  return (
    <RowGroup role="group" aria-label={trip.name}>
      {isTrip && <TripRow trip={trip} now={now} />}
      {(open || !isTrip) &&
        trip.bookings.map((booking) => <BookingRow key={booking.id} booking={booking} now={now} />)}
    </RowGroup>
  );
}
