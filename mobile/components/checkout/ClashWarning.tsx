import type { Booking } from '@/domain/booking/booking';
import { clashesWith } from '@/domain/trips/clashes';
import { Notice } from '@/mobile/components/Notice';
import { strings } from '@/mobile/constants/strings';
import { useSavedBookings } from '@/mobile/hooks/trips/useSavedBookings';

/** Why what is being bought may not fit the traveler's other bookings. It never blocks. */
export function ClashWarning({ booking }: { booking: Booking }) {
  const others = useSavedBookings().filter(({ id }) => id !== booking.id);
  const clashes = clashesWith((booking.change ?? booking).details, others);
  if (!clashes.length) return null;
  return (
    <Notice tone="warning" title={strings.checkout.review.clash} message={clashes.join('\n')} />
  );
}
