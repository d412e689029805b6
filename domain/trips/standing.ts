import type { Booking, BookingStatus } from '../booking/booking';
import { outlineOf } from '../booking/offer';
import {
  isLive,
  openOrder,
  openPayment,
  payableOrder,
  statusAt,
  wasCharged,
} from '../booking/state';
import { instantOf, type Instant } from '../time';

/** What a purchase or a change that is not yet confirmed is waiting for. */
export type Wait = 'payment' | 'bank' | 'supplier';

/** A booking's status as a traveler would put it. */
export type Standing = Exclude<BookingStatus, 'pending'> | Wait | 'completed';

export function waitOf(booking: Booking, now: Instant): Wait | null {
  if (openOrder(booking)?.paidAt) return 'supplier';
  if (openPayment(booking)) return 'bank';
  return payableOrder(booking, now) ? 'payment' : null;
}

export function standingOf(booking: Booking, now: Instant): Standing {
  const status = statusAt(booking, now);
  if (status === 'pending') return waitOf(booking, now) ?? 'payment';
  return isLive(booking) && now >= instantOf(outlineOf(booking.details).end) ? 'completed' : status;
}

/** A hold that ran out or was given up, with no money taken or on its way. */
export function wasAbandoned(booking: Booking, now: Instant): boolean {
  return (
    statusAt(booking, now) === 'failed' &&
    !booking.payments.some(wasCharged) &&
    !openPayment(booking)
  );
}

/** The history, with the lapse of a hold that the server has not yet written down. */
export function historyAt(booking: Booking, now: Instant): Booking['history'] {
  const { history, status, expiresAt } = booking;
  if (expiresAt === null || statusAt(booking, now) === status) return history;
  return [...history, { status: 'failed', at: expiresAt, cause: 'expired', note: null }];
}
