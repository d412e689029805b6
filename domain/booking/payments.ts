import type { Card } from '../account';
import { Refusal } from '../refusal';
import type { Instant } from '../time';
import type { Booking, Order, Payment } from './booking';
import { markPaid } from './orders';
import { refundInFull } from './refunds';
import { amountDue, openPayment, payableOrder, wasCharged } from './state';

const MAX_ATTEMPTS_PER_ORDER = 10;

/** The provider's word on a payment. */
export type Intent =
  /** Waiting for the traveler, on the provider's page. */
  | { status: 'requires_action'; intentRef: string; url: string }
  /** With the bank, and past cancelling. */
  | { status: 'processing'; intentRef: string }
  | { status: 'succeeded'; intentRef: string; card: Card | null }
  /** Declined, with a reason fit to show, or cancelled, with none. */
  | { status: 'failed'; intentRef: string | null; declineReason: string | null };

export const bookingIdOfPayment = (paymentId: string): string => paymentId.replace(/_p\d+$/, '');

/** The open order, provided that no money is moving for it. */
export function editableOrder(booking: Booking, now: Instant): Order {
  const order = payableOrder(booking, now);
  if (openPayment(booking)) throw new Refusal('payment_pending');
  if (order) return order;
  throw booking.status === 'failed' ? new Refusal('hold_lapsed') : new Refusal('not_now');
}

export interface Attempt extends Pick<Payment, 'requestId' | 'method' | 'saveCard' | 'revision'> {
  acceptedTotalPaise: number;
}

/** Records the intention to charge, before the provider hears of it. */
export function beginPayment(booking: Booking, attempt: Attempt, now: Instant): Booking {
  const { requestId, method, saveCard, revision } = attempt;
  if (booking.payments.some((payment) => payment.requestId === requestId)) return booking;

  const order = editableOrder(booking, now);
  if (order.revision !== revision || order.totalPaise !== attempt.acceptedTotalPaise) {
    throw new Refusal('not_now', 'This booking has just changed. Check it and pay again.');
  }
  if (!booking.contact) throw new Refusal('travelers');
  if (
    booking.payments.filter((tried) => tried.revision === revision).length >= MAX_ATTEMPTS_PER_ORDER
  ) {
    throw new Refusal('rate_limited', 'Too many payment attempts. Start this booking again.');
  }

  const amountPaise = amountDue(booking);
  if (amountPaise === 0) return markPaid(booking, now);
  const payment: Payment = {
    id: `${booking.id}_p${booking.payments.length + 1}`,
    requestId,
    revision,
    method,
    status: 'requires_action',
    amountPaise,
    intentRef: null,
    saveCard,
    card: null,
    declineReason: null,
    createdAt: now,
  };
  return { ...booking, payments: [...booking.payments, payment] };
}

/** Acts on the provider's word. Hearing the same word twice changes nothing. */
export function recordIntent(
  booking: Booking,
  paymentId: string,
  intent: Intent,
  now: Instant,
): Booking {
  const payment = booking.payments.find(({ id }) => id === paymentId);
  if (!payment || wasCharged(payment)) return booking;
  const { intentRef } = intent;
  const edited = (edit: Partial<Payment>): Booking => ({
    ...booking,
    payments: booking.payments.map((each) =>
      each === payment ? { ...payment, intentRef, ...edit } : each,
    ),
  });

  if (intent.status !== 'succeeded') {
    if (payment.status === 'failed') return booking;
    if (intent.status !== 'failed') return payment.intentRef ? booking : edited({});
    return edited({ status: 'failed', declineReason: intent.declineReason });
  }

  const card = intent.card && { brand: intent.card.brand, last4: intent.card.last4 };
  const charged = edited({ status: 'succeeded', card, declineReason: null });
  const isAwaited =
    payableOrder(booking, now)?.revision === payment.revision &&
    amountDue(booking) === payment.amountPaise;
  if (isAwaited) return markPaid(charged, now);
  const reason = booking.status === 'failed' ? 'not_booked' : 'surplus';
  return refundInFull(charged, ({ id }) => id === paymentId, reason, now);
}
