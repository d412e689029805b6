import type { Booking, Order, Setback } from '../booking/booking';
import { openOrder, openPayment, payableOrder, wasCharged } from '../booking/state';
import { sumOf } from '../money';
import type { Instant } from '../time';

/** How far the latest order on a booking has got, be it the purchase or a change. */
export type Progress =
  /** An earlier attempt may still be open; paying again calls it off or finds its money. */
  | { stage: 'payable'; order: Order; declineReason: string | null }
  /** Time ran out with an attempt that the bank has not answered. */
  | { stage: 'with_bank' }
  | { stage: 'confirming' }
  | { stage: 'booked' }
  | { stage: 'ended'; cause: Setback | null; refundPaise: number };

function setbackOf({ status, history, change }: Booking): Setback | null {
  if (status === 'pending' || change) return 'expired';
  const cause = history.at(-1)?.cause ?? null;
  // A dropped change leaves no mark on the history.
  return status === 'failed' && cause !== 'cancel_refused' ? cause : null;
}

export function progressOf(booking: Booking, now: Instant): Progress {
  const attempts = booking.payments.filter(({ revision }) => revision === booking.lastRevision);
  const order = payableOrder(booking, now);
  if (order) {
    return { stage: 'payable', order, declineReason: attempts.at(-1)?.declineReason ?? null };
  }
  if (openOrder(booking)?.paidAt) return { stage: 'confirming' };
  if (booking.pnr && booking.revision === booking.lastRevision) return { stage: 'booked' };
  if (openPayment(booking)) return { stage: 'with_bank' };
  const refundPaise = sumOf(attempts.filter(wasCharged), ({ amountPaise }) => amountPaise);
  return { stage: 'ended', cause: setbackOf(booking), refundPaise };
}

/** Whether the bank or the supplier still owes an answer. */
export function awaitsAnswer(booking: Booking): boolean {
  return Boolean(openPayment(booking) ?? openOrder(booking)?.paidAt);
}

/** Over, with no money taken. */
export function cameToNothing(
  progress: Progress,
): progress is Extract<Progress, { stage: 'ended' }> & { refundPaise: 0 } {
  return progress.stage === 'ended' && progress.refundPaise === 0;
}

/** The money that moved for the order that now stands. */
export function settlementOf({ payments, refunds, revision, paidAt }: Booking) {
  const givenBack = refunds.filter(
    ({ reason, createdAt }) => reason === 'cheaper_change' && createdAt >= (paidAt ?? Infinity),
  );
  return {
    payment: payments.find((each) => each.revision === revision && each.status === 'succeeded'),
    refundPaise: sumOf(givenBack, ({ amountPaise }) => amountPaise),
  };
}
