import type { Booking, Order, Payment } from '@/domain/booking/booking';
import { priceOfChange } from '@/domain/booking/changes';
import { outlineOf, purchaseOf } from '@/domain/booking/offer';
import { abandonOrder, withOrder } from '@/domain/booking/orders';
import { beginPayment, editableOrder } from '@/domain/booking/payments';
import { isSameArrangement } from '@/domain/booking/recheck';
import { openPayment, payableOrder, wasCharged } from '@/domain/booking/state';
import type { PayResult } from '@/domain/contract';
import { priceOf } from '@/domain/deals/rules';
import { isRefusal, Refusal } from '@/domain/refusal';

import { ownCard } from '../account/cards';
import { currentDeals } from '../deals';
import { logFailure } from '../log';
import type { Handler } from '../server';
import { BookingFile } from './file';
import { applyIntent, callOffPayment } from './intents';
import { findOffer } from './sellers';
import { settle } from './settle';

const RETURN_URL = 'padaav://payment-return';

/** Brings the order up to today's price and answers with that total. */
async function recheckFare(file: BookingFile, { selection, details, revision }: Order) {
  const { server } = file;
  const [offer, deals] = await Promise.all([
    findOffer(server, selection, file.booking.id),
    currentDeals(server),
  ]);
  const isOpen = (booking: Booking, now: number) =>
    editableOrder(booking, now).revision === revision;

  if (!offer || !isSameArrangement(details, offer)) {
    await file.update((booking, now) =>
      isOpen(booking, now) ? abandonOrder(booking, 'unavailable', now) : booking,
    );
    throw new Refusal('unavailable');
  }

  const { change, totalPaise } = await file.update((booking, now) => {
    const price = booking.change
      ? priceOfChange(booking, offer, deals, now)
      : priceOf(purchaseOf(offer), deals, now, booking.deal?.code);
    const hasMoved = price.totalPaise !== (booking.change ?? booking).totalPaise;
    return isOpen(booking, now) && hasMoved
      ? withOrder(booking, { ...price, details: offer })
      : booking;
  });
  return change?.totalPaise ?? totalPaise;
}

async function settled(file: BookingFile): Promise<PayResult> {
  const booking = await settle(file);
  const hasMoney = openPayment(booking) || booking.payments.some(wasCharged);
  if (booking.status === 'failed' && !hasMoney) throw new Refusal('hold_lapsed');
  return { outcome: 'settled', booking };
}

async function charge(file: BookingFile, payment: Payment, savedCardRef: string | null) {
  const { id: key, amountPaise, method, saveCard } = payment;
  try {
    return await file.server.payments.createIntent({
      key,
      amountPaise,
      method,
      saveCard,
      savedCardRef,
      description: outlineOf(file.booking.details).title,
      customerId: file.booking.userId,
      returnUrl: RETURN_URL,
    });
  } catch (error) {
    // Only a refusal is certain. After anything else the intent may exist, so it stays open.
    if (isRefusal(error)) {
      await applyIntent(file, key, { status: 'failed', intentRef: null, declineReason: null });
      throw error;
    }
    logFailure('A payment could not be started', error, { paymentId: key });
    throw new Refusal('payment_unreachable');
  }
}

export const pay: Handler<'checkout', 'pay'> = async (server, input, uid) => {
  const { requestId, acceptedTotalPaise, savedMethodId } = input;
  const [file, card] = await Promise.all([
    BookingFile.openOwn(server, input.bookingId, uid),
    savedMethodId ? ownCard(server, savedMethodId, uid) : null,
  ]);
  const thisAttempt = () => file.booking.payments.find((each) => each.requestId === requestId);

  if (!thisAttempt()) {
    // This is also how a payment whose callback was lost gets found before a second is taken.
    await callOffPayment(file);
    const order = payableOrder(file.booking, server.clock.now());
    if (!order || openPayment(file.booking)) return settled(file);

    const newTotalPaise = await recheckFare(file, order);
    if (newTotalPaise !== acceptedTotalPaise) {
      const { booking } = file;
      return {
        outcome: 'price_changed',
        oldTotalPaise: acceptedTotalPaise,
        newTotalPaise,
        booking,
      };
    }
    const method = card ? 'card' : input.method;
    const saveCard = input.saveCard && method === 'card' && !card;
    const attempt = { requestId, acceptedTotalPaise, method, saveCard, revision: order.revision };
    await file.update((booking, now) => beginPayment(booking, attempt, now));
  }

  const payment = thisAttempt();
  if (payment?.status !== 'requires_action') return settled(file);
  const intent = await charge(file, payment, card?.providerRef ?? null);
  await applyIntent(file, payment.id, intent);
  return intent.status === 'requires_action'
    ? { outcome: 'needs_action', url: intent.url, booking: file.booking }
    : settled(file);
};
