import { openShop, statusesOf } from '../support/shop';
import { anExcursion, aWalk } from '../support/wares';

const DEPARTURE = { packageId: 'fort-walk', optionId: 'shared', date: '2027-03-15', time: '09:00' };

test('cancel sent twice at once on ₹1,000 makes one refund of ₹1,000 and frees the place', async () => {
  const { asha, all, ledger, stored } = await openShop();
  const booking = await asha.buy(aWalk());
  await Promise.all([asha.cancel(booking, 100_000), asha.cancel(booking, 100_000)]);

  expect(statusesOf(await stored(booking))).toEqual([
    'pending',
    'confirmed',
    'cancel_requested',
    'cancelled',
  ]);
  expect(await all('refunds')).toMatchObject([{ amountPaise: 100_000, status: 'succeeded' }]);
  expect(ledger()).toEqual([[100_000, 100_000]]);
  expect(await all('departures')).toMatchObject([{ sold: 0 }]);
  expect(await all('bookingDocuments')).toEqual([]);
});

test('the deadline passes while she reads the refund: she is asked again, by the policy she bought', async () => {
  const { asha, clock, ledger, put } = await openShop();
  const booking = await asha.buy(aWalk());
  await put('packages', anExcursion({ cancellation: [] }));
  clock.set('2027-03-14T09:00:01+05:30');

  expect(await asha.cancel(booking, 100_000)).toMatchObject({
    outcome: 'refund_changed',
    refundPaise: 50_000,
    booking: { status: 'confirmed' },
  });
  expect((await asha.cancel(booking, 50_000)).booking).toMatchObject({
    status: 'cancelled',
    feePaise: 50_000,
  });
  expect(ledger()).toEqual([[100_000, 50_000]]);
});

test('an excursion that has started cannot be cancelled', async () => {
  const { asha, clock } = await openShop();
  const booking = await asha.buy(aWalk());
  clock.set('2027-03-15T09:00:00+05:30');
  await expect(asha.cancel(booking, 0)).rejects.toMatchObject({ reason: 'not_now' });
});

test('the operator cancels a departure: sales close and everyone is refunded in full and told', async () => {
  const shop = await openShop({ excursion: { cancellation: [] } });
  const { asha, ravi, call, ledger, all, stored } = shop;
  const { uid } = await shop.admin();
  const booking = await asha.buy(aWalk({ party: { adult: 2 } }));
  const midPayment = await ravi.reachPayment(aWalk());

  const impact = { bookings: 1, travelers: 2, refundPaise: 200_000 };
  expect(await call(uid, 'staff', 'departureImpact', DEPARTURE)).toEqual(impact);
  expect(await call(uid, 'staff', 'cancelDeparture', { ...DEPARTURE, reason: 'Storm' })).toEqual(
    impact,
  );

  expect((await stored(booking)).status).toBe('cancelled');
  expect((await ravi.finish(midPayment)).status).toBe('failed');
  expect(ledger()).toEqual([[200_000, 200_000]]);
  await expect(ravi.hold(aWalk())).rejects.toMatchObject({ reason: 'unavailable' });
  expect((await all('notices')).find(({ kind }) => kind === 'cancelled').body).toMatch(
    /₹2,000.*Storm/,
  );
});
