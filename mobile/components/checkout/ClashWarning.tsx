import type { Booking } from '@/domain/booking/booking';
import { earlierPurchase } from '@/domain/checkout/repeats';
import { fullName } from '@/domain/names';
import { clashesWith } from '@/domain/trips/clashes';
import { Notice } from '@/mobile/components/Notice';
import { strings } from '@/mobile/constants/strings';
import { useSavedBookings } from '@/mobile/hooks/trips/useSavedBookings';

const words = strings.checkout.review;

/** Why what is being bought may not fit the traveler's other bookings. It never blocks. */
export function ClashWarning({ booking }: { booking: Booking }) {
  const others = useSavedBookings().filter(({ id }) => id !== booking.id);
  const { details } = booking.change ?? booking;
  const earlier = earlierPurchase(details, others);
  if (earlier) {
    const message = words.repeatDetail(earlier.travelers.map(fullName));
    return <Notice tone="warning" title={words.repeat} message={message} />;
  }
  const clashes = clashesWith(details, others);
  if (!clashes.length) return null;
  return <Notice tone="warning" title={words.clash} message={clashes.join('\n')} />;
}
