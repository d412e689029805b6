import { sumOf } from '../money';
import { shareOf } from '../pricing';
import { instantOf, type Instant } from '../time';
import type { Booking, BookingStatus, Order, Payment } from './booking';
import { outlineOf } from './offer';
import { refundPctAt } from './policy';

export function hasLapsed({ expiresAt }: Order, now: Instant): boolean {
  return expiresAt !== null && now >= expiresAt;
}

/** Expiry is worked out on read, so it is right even when the sweep is late. */
export function statusAt(booking: Booking, now: Instant): BookingStatus {
  return booking.status === 'pending' && hasLapsed(booking, now) ? 'failed' : booking.status;
}

export function isLive({ status }: { status: BookingStatus }): boolean {
  return status === 'confirmed' || status === 'modified';
}

/** The purchase or change that is not yet confirmed, if there is one. */
export function openOrder(booking: Booking): Order | null {
  return booking.status === 'pending' ? booking : booking.change;
}

/** The open order, while it can still be paid for. */
export function payableOrder(booking: Booking, now: Instant): Order | null {
  const order = openOrder(booking);
  return order && order.paidAt === null && !hasLapsed(order, now) ? order : null;
}

/** The attempt whose outcome is not yet known. There is never more than one. */
export function openPayment({ payments }: Booking): Payment | undefined {
  return payments.find(({ status }) => status === 'requires_action');
}

export const wasCharged = ({ status }: Payment): boolean =>
  status === 'succeeded' || status === 'refunded';

/** What the open order costs: the total, or the extra for a change. */
export function amountDue(booking: Booking): number {
  const { change, totalPaise } = booking;
  return change ? Math.max(0, change.totalPaise - totalPaise) : totalPaise;
}

/** What comes back if the pending change, being cheaper, goes ahead. */
export function changeRefund({ change, totalPaise }: Booking): number {
  return change ? shareOf(Math.max(0, totalPaise - change.totalPaise), change.refundPct) : 0;
}

export function cancelRefund(booking: Booking, now: Instant): number {
  return shareOf(booking.totalPaise, refundPctAt(booking.details.policy, now));
}

/** Everything charged, less every refund that is done or under way. */
export function netPaid({ payments, refunds }: Booking): number {
  const amount = ({ amountPaise }: { amountPaise: number }) => amountPaise;
  return sumOf(payments.filter(wasCharged), amount) - sumOf(refunds, amount);
}

export function canCancel(booking: Booking, now: Instant): boolean {
  return isLive(booking) && now < instantOf(outlineOf(booking.details).start);
}

/** A place given up after sales have closed could not be sold again. */
export function canChange(booking: Booking, now: Instant): boolean {
  return canCancel(booking, now) && now < booking.details.salesCloseAt;
}

/** Flights and hotels are changed by an agent. */
export function isSelfService({ mode }: Booking): boolean {
  return mode === 'package' || mode === 'bus';
}

/** Every booking that was ever confirmed belongs in a trip, for as long as its account exists. */
export function needsTrip({ pnr, tripId, contact }: Booking): boolean {
  return pnr !== null && tripId === null && contact !== null;
}
