import { randomUUID } from 'node:crypto';

import { paymentKeyOf } from '@/dev/standIns/payments/provider';
import { webhookFor } from '@/dev/standIns/payments/webhook';
import { cancelRefund, isLive, isSelfService, openOrder } from '@/domain/booking/state';
import { isRefusal } from '@/domain/refusal';
import { receiveWebhook } from '@/functions/src/booking/webhook';
import { dispatch } from '@/functions/src/dispatch';
import { sweep } from '@/functions/src/sweep';

import { shopper } from '../support/shopper';
import { faultyServer } from './faultyServer';

const nth = (items, index) => items[index % items.length];

function actsOn(world, server, act) {
  const call = async (uid, area, action, input) =>
    (await dispatch(server, area, uid, { action, input })).result;
  const as = (uid) => shopper({ call }, uid);
  const callBack = (paymentId) => receiveWebhook(server, webhookFor(paymentId));

  async function bankAnswers(booking, paymentId) {
    world.bank[act.bank]?.(paymentId);
    if (act.callback === 'once') await callBack(paymentId);
    if (act.callback === 'twice')
      await callBack(paymentId).then(() => world.inFlight.push(() => world.callBack(paymentId)));
    if (act.callback === 'appReturns') await as(booking.userId).settle(booking);
  }

  async function pay(booking) {
    const { url } = await as(booking.userId).pay(booking);
    if (url) await bankAnswers(booking, paymentKeyOf(url));
  }

  /** Mostly picks a booking that the act makes sense for, and now and then any at all. */
  const withBooking = (work, suits) => async () => {
    const bookings = await Promise.all(world.bookingIds.map((id) => world.stored({ id })));
    const suitable = suits && act.target > 1 ? bookings.filter(suits) : [];
    return bookings.length && work(nth(suitable.length ? suitable : bookings, act.target));
  };

  return {
    async buy() {
      const traveler = as(nth(world.travelers, act.target));
      const held = await traveler.hold(nth(world.onSale[act.mode], act.choice));
      world.bookingIds.push(held.id);
      await pay(await traveler.review(held));
    },
    payAgain: withBooking(pay, openOrder),
    bankAnswers: withBooking(
      (booking) =>
        booking.payments.length && bankAnswers(booking, nth(booking.payments, act.choice).id),
    ),
    release: withBooking((booking) => as(booking.userId).release(booking), openOrder),
    change: withBooking(async (booking) => {
      const selection = nth(world.onSale[booking.mode], act.choice);
      const input = { bookingId: booking.id, requestId: randomUUID(), selection };
      const held = await (isSelfService(booking)
        ? call(booking.userId, 'bookings', 'startChange', input)
        : call(world.adminId, 'staff', 'changeBooking', input));
      await pay(held);
    }, isLive),
    cancel: withBooking((booking) => {
      const refundPaise = cancelRefund(booking, world.clock.now());
      world.acceptedRefunds.push(`${booking.id} ${refundPaise}`);
      return as(booking.userId).cancel(booking, refundPaise);
    }, isLive),
    cancelDeparture: () =>
      call(world.adminId, 'staff', 'cancelDeparture', {
        ...nth(world.onSale.package, act.choice),
        reason: 'Storm',
      }),
    sweep: () => sweep(server),
    wait: async () => world.clock.advance(act.jump),
  };
}

/** Runs one act on an instance of its own. Only a refusal or an injected timeout may end it early. */
export function perform(world, act) {
  const { server, crashed } = faultyServer(world, act.faults);
  const finished = actsOn(world, server, act)
    [act.kind]()
    .catch((error) => {
      if (!isRefusal(error) && error.message !== 'timed out') throw error;
    });
  return Promise.race([finished, crashed]);
}
