import { Refusal } from '@/domain/refusal';
import { DAY, MINUTE } from '@/domain/time';

import { openShop, statusesOf } from '../support/shop';
import { PASSPORT, reviewFor } from '../support/shopper';
import { aWalk } from '../support/wares';

const lost = { webhook: false };

test('a paid excursion is confirmed with a voucher, a trip and a notice', async () => {
  const { asha, all, ledger } = await openShop();
  const booking = await asha.buy(aWalk(), { pickup: { kind: 'point', pointId: 'station' } });

  expect(statusesOf(booking)).toEqual(['pending', 'confirmed']);
  expect(booking.pnr).toMatch(/^\w{4}-\w{4}$/);
  expect(booking.pickup.at).toBe('2027-03-15T08:15:00+05:30');
  expect(await all('trips')).toMatchObject([{ id: booking.tripId, name: 'Jaipur, March' }]);
  expect(await all('payments')).toMatchObject([{ bookingId: booking.id, status: 'succeeded' }]);
  expect(await all('notices')).toMatchObject([{ kind: 'confirmed', userId: asha.uid }]);
  expect(ledger()).toEqual([[100_000, 0]]);
  expect(JSON.stringify(await all('bookings'))).not.toContain(PASSPORT);
});

test('a traveler called only "Meena" books', async () => {
  const { asha } = await openShop();
  const held = await asha.hold(aWalk());
  const travelers = [
    { ...reviewFor(held.details).travelers[0], firstName: ' Meena ', lastName: '' },
  ];
  const booking = await asha.finish(await asha.pay(await asha.review(held, { travelers })));
  expect(booking).toMatchObject({
    status: 'confirmed',
    travelers: [{ firstName: 'Meena', lastName: '' }],
  });
});

test('the same request sent twice makes one booking and one charge', async () => {
  const { asha, all, ledger, approvePayment } = await openShop();
  const twice = (send) => Promise.all([send(), send()]);
  const [held] = await twice(() => asha.hold(aWalk(), { requestId: 'once' }));
  await asha.review(held);
  const [first, second] = await twice(() => asha.pay(held, { requestId: 'once' }));
  expect(second.url).toBe(first.url);
  await twice(() => approvePayment(first.url));

  expect(await all('bookings')).toMatchObject([{ status: 'confirmed' }]);
  expect(await all('notices')).toHaveLength(1);
  expect(await all('trips')).toHaveLength(1);
  expect(ledger()).toEqual([[100_000, 0]]);
});

test('a declined payment leaves the booking pending, and the next one pays for it', async () => {
  const { asha, declinePayment, ledger } = await openShop();
  const { url, booking } = await asha.reachPayment(aWalk());
  await declinePayment(url);
  expect(await asha.settle(booking)).toMatchObject({
    status: 'pending',
    payments: [{ status: 'failed', declineReason: 'Your bank declined this payment.' }],
  });
  expect((await asha.finish(await asha.pay(booking))).status).toBe('confirmed');
  expect(ledger()).toEqual([[100_000, 0]]);
});

test('a payment that succeeds 10 min 1 s into the hold is refunded in full', async () => {
  const { asha, clock, ledger, all } = await openShop();
  const attempt = await asha.reachPayment(aWalk());
  clock.advance(10 * MINUTE + 1000);
  const booking = await asha.finish(attempt);

  expect(booking).toMatchObject({
    status: 'failed',
    pnr: null,
    payments: [{ status: 'refunded' }],
  });
  expect(ledger()).toEqual([[100_000, 100_000]]);
  expect((await all('notices')).map(({ kind }) => kind).sort()).toEqual(['problem', 'refunded']);
});

test('the callback is lost and Pay is tapped again: the first payment is found', async () => {
  const { asha, approvePayment, ledger } = await openShop();
  const { url, booking } = await asha.reachPayment(aWalk());
  await approvePayment(url, lost);
  expect(await asha.pay(booking)).toMatchObject({
    outcome: 'settled',
    booking: { status: 'confirmed' },
  });
  expect(ledger()).toEqual([[100_000, 0]]);
});

test('the app says paid and the provider does not: still pending, with no voucher', async () => {
  const { asha } = await openShop();
  const { booking } = await asha.reachPayment(aWalk());
  expect(await asha.settle(booking)).toMatchObject({ status: 'pending', pnr: null, paidAt: null });
});

test('the server stops between the charge and the confirmation: a sweep confirms', async () => {
  const { asha, approvePayment, sweep, stored } = await openShop();
  const { url, booking } = await asha.reachPayment(aWalk());
  await approvePayment(url, lost);
  await sweep();
  expect(await stored(booking)).toMatchObject({ status: 'confirmed', tripId: expect.any(String) });
});

test('while a payment is with the bank, there is no second attempt and no release', async () => {
  const { asha, hangPayment } = await openShop();
  const { url, booking } = await asha.reachPayment(aWalk());
  await hangPayment(url);
  expect((await asha.pay(booking)).booking.payments).toMatchObject([{ status: 'requires_action' }]);
  await expect(asha.release(booking)).rejects.toMatchObject({ reason: 'payment_pending' });
});

test('a payment that the bank first declines and later takes is refunded as surplus', async () => {
  const { asha, declinePayment, state, callBack, ledger, stored } = await openShop();
  const { url, booking } = await asha.reachPayment(aWalk());
  const declined = await declinePayment(url);
  await asha.finish(await asha.pay(booking));
  Object.assign(state.payments.intents[declined].intent, { status: 'succeeded', card: null });
  await callBack(declined);

  expect(ledger()).toEqual([
    [100_000, 100_000],
    [100_000, 0],
  ]);
  expect(await stored(booking)).toMatchObject({
    status: 'confirmed',
    refunds: [{ reason: 'surplus' }],
  });
});

test('paying after the hold has lapsed, or before naming travelers, takes nothing', async () => {
  const { asha, clock, state } = await openShop();
  const held = await asha.hold(aWalk());
  await expect(asha.pay(held)).rejects.toMatchObject({ reason: 'travelers' });
  await asha.review(held);
  clock.advance(10 * MINUTE);
  await expect(asha.pay(held)).rejects.toMatchObject({ reason: 'hold_lapsed' });
  expect(state.payments.intents).toEqual({});
});

test('with no provider connected, the attempt is closed and the traveler told', async () => {
  const { asha, server, stored } = await openShop();
  server.payments.createIntent = () => Promise.reject(new Refusal('not_connected'));
  const held = await asha.review(await asha.hold(aWalk()));
  await expect(asha.pay(held)).rejects.toThrow('not available');
  expect((await stored(held)).payments).toMatchObject([{ status: 'failed' }]);
});

test('a card is saved only if the traveler asks, and only she can use or remove it', async () => {
  const { asha, ravi, all, call, bank } = await openShop();
  const ready = async (who) => who.review(await who.hold(aWalk()));
  await asha.buy(aWalk());
  expect(await all('savedPaymentMethods')).toEqual([]);

  await asha.finish(await asha.pay(await ready(asha), { saveCard: true }));
  const [{ id, last4 }] = await all('savedPaymentMethods');
  expect(last4).toBe('4242');
  await expect(ravi.pay(await ready(ravi), { savedMethodId: id })).rejects.toThrow(
    'no longer saved',
  );
  await expect(call(ravi.uid, 'account', 'removeCard', { methodId: id })).rejects.toThrow();

  await call(asha.uid, 'account', 'removeCard', { methodId: id });
  expect([await all('savedPaymentMethods'), bank.savedCards()]).toEqual([[], []]);
});

test('a refund that keeps failing opens one ticket, and is still paid in the end', async () => {
  const { asha, bank, clock, sweep, all, ledger } = await openShop();
  const booking = await asha.buy(aWalk());
  bank.answerRefundsWith('failed');
  await asha.cancel(booking, 100_000);
  for (let day = 0; day < 7; day += 1) {
    if (day === 6) bank.answerRefundsWith('succeeded');
    clock.advance(DAY);
    await sweep();
  }
  expect(await all('supportTickets')).toMatchObject([
    { category: 'payment', bookingId: booking.id },
  ]);
  expect(ledger()).toEqual([[100_000, 100_000]]);
});
