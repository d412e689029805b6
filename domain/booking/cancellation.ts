import { departureId } from '../excursions/departures';
import { Refusal } from '../refusal';
import type { Instant } from '../time';
import type { Booking, Order, StatusChange } from './booking';
import { requireNoMoneyMoving } from './changes';
import { abandonOrder, withStatus } from './orders';
import { refundAmount } from './refunds';
import { canCancel, cancelRefund, isLive, netPaid } from './state';

type Why = Partial<Pick<StatusChange, 'cause' | 'note'>>;

export function isCancelling({ status }: Booking): boolean {
  return status === 'cancel_requested' || status === 'cancelled';
}

function withCancellation(booking: Booking, refundPaise: number, now: Instant, why?: Why): Booking {
  const key = `${booking.id}_c${booking.history.length}`;
  const requested = isLive(booking) ? withStatus(booking, 'cancel_requested', now, why) : booking;
  return { ...requested, cancellation: { key, refundPaise } };
}

/** Leaves the booking as it is unless the refund is the one that the traveler accepted. */
export function requestCancel(
  booking: Booking,
  acceptedRefundPaise: number,
  now: Instant,
): Booking {
  if (isCancelling(booking)) return booking;
  if (!canCancel(booking, now)) {
    throw new Refusal('not_now', 'This booking can no longer be cancelled here. Ask us for help.');
  }
  requireNoMoneyMoving(booking);
  if (cancelRefund(booking, now) !== acceptedRefundPaise) return booking;
  return withCancellation(abandonOrder(booking, 'released', now), acceptedRefundPaise, now);
}

export function completeCancel(booking: Booking, now: Instant, why?: Why): Booking {
  if (booking.status !== 'cancel_requested' || !booking.cancellation) return booking;
  const refunded = refundAmount(booking, booking.cancellation.refundPaise, 'cancelled', now);
  return {
    ...withStatus(refunded, 'cancelled', now, why),
    feePaise: netPaid(refunded),
    sequence: booking.sequence + 1,
  };
}

/** The supplier said no, so the booking goes back to how it was. */
export function refuseCancel(booking: Booking, note: string, now: Instant): Booking {
  if (booking.status !== 'cancel_requested') return booking;
  const earlier = booking.revision ? 'modified' : 'confirmed';
  return {
    ...withStatus(booking, earlier, now, { cause: 'cancel_refused', note }),
    cancellation: null,
  };
}

export function isOnDeparture({ details }: Order, id: string): boolean {
  return details.mode === 'package' && departureId(details) === id;
}

/** The operator cancelled a departure: whatever was paid towards it comes back in full. */
export function loseDeparture(booking: Booking, id: string, note: string, now: Instant): Booking {
  const why = { cause: 'operator_cancelled', note } as const;
  const isAboard = isOnDeparture(booking, id);
  if (!isAboard && !(booking.change && isOnDeparture(booking.change, id))) return booking;

  const standing = abandonOrder(booking, why.cause, now, note);
  if (!isAboard || !(isLive(standing) || standing.status === 'cancel_requested')) return standing;
  return completeCancel(withCancellation(standing, netPaid(standing), now, why), now, why);
}
