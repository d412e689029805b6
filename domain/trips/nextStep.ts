import type { Booking } from '../booking/booking';
import { outlineOf } from '../booking/offer';
import { payableOrder } from '../booking/state';
import { DAY, HOUR, instantOf, MINUTE, type Instant } from '../time';
import { openCheckIns, type CheckIn } from './checkIn';
import { eventsOf, type TripEvent } from './events';

export type NextStep = { booking: Booking } & (
  | { kind: 'pay'; by: Instant }
  | { kind: 'check_in'; checkIn: CheckIn }
  | { kind: 'go'; event: TripEvent }
);

/** Something this close matters more than a check-in that will stay open. */
const IMMINENT = 3 * HOUR;

/** How long after its time a traveler may still be looking for the voucher. */
const GRACE: Record<TripEvent['kind'], number> = {
  flight: HOUR,
  bus: 30 * MINUTE,
  excursion: HOUR,
  hotel_in: 10 * HOUR,
  hotel_out: 0,
};

function paymentDue(bookings: readonly Booking[], now: Instant): NextStep | undefined {
  return bookings
    .flatMap((booking) => {
      const by = booking.contact && payableOrder(booking, now)?.expiresAt;
      return by ? { kind: 'pay' as const, booking, by } : [];
    })
    .sort((a, b) => a.by - b.by)[0];
}

/** The one thing that most needs the traveler, across all their trips. */
export function nextStep(bookings: readonly Booking[], now: Instant): NextStep | null {
  const payment = paymentDue(bookings, now);
  if (payment) return payment;

  const ahead = bookings.filter(({ details }) => now < instantOf(outlineOf(details).end));
  const events = eventsOf(ahead).filter(({ kind, at }) => now < instantOf(at) + GRACE[kind]);
  const imminent = events.find(
    ({ item, at }) => item.mode !== 'hotel' && instantOf(at) - now <= IMMINENT,
  );
  const [open] = ahead
    .flatMap((booking) => openCheckIns(booking, now).map((checkIn) => ({ booking, checkIn })))
    .sort((a, b) => instantOf(a.checkIn.from.at) - instantOf(b.checkIn.from.at));
  if (open && (!imminent || imminent.at === open.checkIn.from.at)) {
    return { kind: 'check_in', ...open };
  }
  const event = imminent ?? events[0];
  return event ? { kind: 'go', booking: event.booking, event } : null;
}

/** Whether it needs the traveler within a day. */
export function isPressing(step: NextStep, now: Instant): boolean {
  return step.kind !== 'go' || instantOf(step.event.at) - now < DAY;
}
