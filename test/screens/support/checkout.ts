import { screen } from '@testing-library/react-native';

import { beginChange, priceOfChange } from '@/domain/booking/changes';
import { purchaseOf } from '@/domain/booking/offer';
import {
  abandonOrder,
  confirmOrder,
  expireOrder,
  newBooking,
  withOrder,
} from '@/domain/booking/orders';
import { beginPayment, recordIntent } from '@/domain/booking/payments';
import { withReview } from '@/domain/booking/review';
import { openOrder, openPayment } from '@/domain/booking/state';
import { contract } from '@/domain/contract';
import { priceOf, priceWithCode } from '@/domain/deals/rules';
import { plusDays, todayInIndia } from '@/domain/time';
import { choose } from '@/mobile/store/checkout';

import { aProfile, aSavedCard, aWalkOffer } from '../../support/checkoutWares';
import { aWalk } from '../../support/wares';
import { TRAVELER } from './backend';
import { openApp } from './openApp';

export const inDays = (days) => plusDays(todayInIndia(Date.now()), days);

export const APPROVED = { status: 'succeeded', intentRef: 'pi', card: aSavedCard() };
export const DECLINED = {
  status: 'failed',
  intentRef: 'pi',
  declineReason: 'Your bank declined this payment.',
};
const CALLED_OFF = { ...DECLINED, declineReason: null };

/** Sells one offer by the server's own rules, leaving the bank and the supplier to the test. */
export function aSeller(offer = aWalkOffer(Date.now(), { date: inDays(30) }), deals = []) {
  const now = Date.now;
  const edit = (booking) => (seller.booking = booking);
  const priced = (code) => priceOf(purchaseOf(seller.offer), deals, now(), code);

  function bankAnswers(intent) {
    const booking = expireOrder(seller.booking, now());
    edit(recordIntent(booking, openPayment(booking)?.id, intent, now()));
  }

  function settle() {
    const { paidAt, revision } = openOrder(seller.booking) ?? {};
    if (!paidAt || seller.isSupplierSilent) return edit(expireOrder(seller.booking, now()));
    return edit(
      confirmOrder(seller.booking, { revision, supplierRef: 'ref', pnr: 'PDV7K2M9' }, now()),
    );
  }

  function pay(attempt) {
    if (!seller.isBankSilent) bankAnswers(CALLED_OFF);
    if (openPayment(seller.booking)) return { outcome: 'settled', booking: seller.booking };
    const { revision, totalPaise: newTotalPaise } = openOrder(seller.booking);
    const oldTotalPaise = attempt.acceptedTotalPaise;
    if (newTotalPaise !== oldTotalPaise)
      return { outcome: 'price_changed', oldTotalPaise, newTotalPaise, booking: seller.booking };
    const booking = edit(beginPayment(seller.booking, { ...attempt, revision }, now()));
    return openPayment(booking)
      ? { outcome: 'needs_action', url: 'https://pay.example/1', booking }
      : { outcome: 'settled', booking: settle() };
  }

  const answers = {
    'checkout.hold': ({ requestId, selection, code }) =>
      edit(
        newBooking(
          requestId,
          TRAVELER.id,
          { selection, offer: seller.offer, price: priced(code) },
          now(),
          'calendar',
        ),
      ),
    'checkout.applyCode': ({ code }) =>
      edit({
        ...seller.booking,
        ...(code ? priceWithCode(purchaseOf(seller.offer), deals, now(), code) : priced()),
      }),
    'checkout.review': ({ review }) => edit(withReview(seller.booking, review)),
    'checkout.release': () => edit(abandonOrder(seller.booking, 'released', now())),
    'checkout.pay': pay,
    'checkout.settle': settle,
    'bookings.startChange': (request) => {
      const price = priceOfChange(seller.booking, seller.offer, deals, now());
      return edit(
        beginChange(
          seller.booking,
          { ...request, offer: seller.offer, price, travelers: [], byAgent: false },
          now(),
        ),
      );
    },
  };

  const seller = {
    offer,
    deals,
    booking: null,
    isBankSilent: false,
    isSupplierSilent: false,
    bankAnswers,
    editOrder: (fields) => edit(withOrder(seller.booking, fields)),
    /** What the app sent to an action, oldest first. */
    sent: (action) => seller.calls[action].mock.calls.map(([input]) => input),
    calls: Object.fromEntries(
      Object.entries(answers).map(([name, answer]) => {
        const [area, action] = name.split('.');
        return [name, jest.fn((input) => answer(contract[area][action].input.parse(input)))];
      }),
    ),
    /** Takes a booking as far as Payment without the app, and answers with its id. */
    review() {
      answers['checkout.hold']({ requestId: 'reviewed', selection: aWalk() });
      const review = { travelers: [aProfile()], contact: { name: TRAVELER.name, email: null } };
      return answers['checkout.review']({ review }).id;
    },
    book() {
      seller.review();
      pay({ requestId: 'first', method: 'card', acceptedTotalPaise: seller.booking.totalPaise });
      bankAnswers(APPROVED);
      return settle().id;
    },
  };
  return seller;
}

export const openCheckout = (link, { calls, deals }, docs = {}) =>
  openApp(link, {
    signedIn: true,
    calls,
    docs: { deals, travelerProfiles: [aProfile()], savedPaymentMethods: [aSavedCard()], ...docs },
  });

/** Opens Review as if the seller's offer had just been chosen. */
export function openReview(seller, { docs, ...request } = {}) {
  const { mode, offerId, date, basePaise, taxPaise } = seller.offer;
  const selection = mode === 'package' ? aWalk({ date }) : { mode, offerId };
  choose({ selection, shownTotalPaise: basePaise + taxPaise, ...request });
  return openCheckout('/review', seller, docs);
}

export const findButton = (name) => screen.findByRole('button', { name, disabled: false });
