import { sumOf } from '../money';
import { HOUR, MINUTE, type Instant } from '../time';
import type { Booking, Payment, Refund } from './booking';
import { wasCharged } from './state';

/** After this many failures in a row a person should look, though the retries go on. */
export const FAILURES_BEFORE_TICKET = 5;
const PENDING_POLL = 10 * MINUTE;
const LONGEST_WAIT = 6 * HOUR;

function refundedOf(refunds: readonly Refund[], { id }: Payment): number {
  return sumOf(refunds, (refund) => (refund.paymentId === id ? refund.amountPaise : 0));
}

// The only place a refund is made, and it never takes more than a payment has left.
function refundFrom(
  booking: Booking,
  payments: readonly Payment[],
  paise: number,
  reason: Refund['reason'],
  now: Instant,
): Booking {
  const refunds = [...booking.refunds];
  let owed = paise;
  for (const payment of payments.filter(wasCharged)) {
    const amountPaise = Math.min(owed, payment.amountPaise - refundedOf(refunds, payment));
    if (amountPaise <= 0) continue;
    owed -= amountPaise;
    refunds.push({
      id: `${booking.id}_r${refunds.length + 1}`,
      paymentId: payment.id,
      amountPaise,
      reason,
      status: 'pending',
      failures: 0,
      retryAt: now,
      createdAt: now,
      completedAt: null,
    });
  }
  return { ...booking, refunds };
}

/** Spreads an amount over the booking's payments, newest first. */
export function refundAmount(
  booking: Booking,
  paise: number,
  reason: Refund['reason'],
  now: Instant,
): Booking {
  return refundFrom(booking, [...booking.payments].reverse(), paise, reason, now);
}

export function refundInFull(
  booking: Booking,
  which: (payment: Payment) => boolean,
  reason: Refund['reason'],
  now: Instant,
): Booking {
  return refundFrom(booking, booking.payments.filter(which), Infinity, reason, now);
}

export type RefundOutcome = 'succeeded' | 'pending' | 'failed';

function afterAttempt(refund: Refund, outcome: RefundOutcome, now: Instant): Refund {
  switch (outcome) {
    case 'succeeded':
      return { ...refund, status: 'succeeded', completedAt: now };
    case 'pending':
      return { ...refund, retryAt: now + PENDING_POLL };
    case 'failed': {
      const wait = Math.min(MINUTE * 2 ** refund.failures, LONGEST_WAIT);
      return { ...refund, failures: refund.failures + 1, retryAt: now + wait };
    }
  }
}

export function recordRefund(
  booking: Booking,
  refundId: string,
  outcome: RefundOutcome,
  now: Instant,
): Booking {
  const waiting = booking.refunds.find(({ id, status }) => id === refundId && status === 'pending');
  if (!waiting) return booking;
  const refunds = booking.refunds.map((refund) =>
    refund === waiting ? afterAttempt(refund, outcome, now) : refund,
  );
  const done = refunds.filter(({ status }) => status === 'succeeded');
  const payments = booking.payments.map((payment): Payment =>
    refundedOf(done, payment) === payment.amountPaise
      ? { ...payment, status: 'refunded' }
      : payment,
  );
  return { ...booking, refunds, payments };
}
