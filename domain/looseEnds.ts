import type { Booking } from './booking/booking';
import { outlineOf } from './booking/offer';
import { isLive } from './booking/state';
import { sortedBy } from './lists';
import { sumOf } from './money';
import { instantOf, type Instant } from './time';

/** What a traveler should know of before deleting their account. */
export function looseEnds(bookings: readonly Booking[], now: Instant) {
  const open = bookings.filter(
    (booking) => isLive(booking) && instantOf(outlineOf(booking.details).end) > now,
  );
  const openBookings = sortedBy(open, ({ details }) => instantOf(outlineOf(details).start));
  const owed = bookings.flatMap(({ status, cancellation, refunds }) => [
    status === 'cancel_requested' ? (cancellation?.refundPaise ?? 0) : 0,
    ...refunds.map((refund) => (refund.status === 'pending' ? refund.amountPaise : 0)),
  ]);
  return { openBookings, refundsDuePaise: sumOf(owed, (paise) => paise) };
}
