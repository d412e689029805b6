import { statusAt } from '@/domain/booking/state';
import { MINUTE } from '@/domain/time';

import { openShop } from '../support/shop';
import { anExcursion, aWalk } from '../support/wares';

const lastTwo = aWalk({ party: { adult: 2 } });
const nearlyFull = () => openShop({ excursion: { option: { capacity: 2 } } });

test('two travelers hold the last 2 places at once: one gets them', async () => {
  const { asha, ravi } = await nearlyFull();
  const results = await Promise.allSettled([asha.hold(lastTwo), ravi.hold(lastTwo)]);
  expect(results.map(({ value, reason }) => value?.status ?? reason.message).sort()).toEqual([
    'This option is no longer available',
    'pending',
  ]);
});

test('an abandoned hold frees its places after 10 minutes, before any sweep', async () => {
  const { asha, ravi, clock, stored, sweep, all } = await nearlyFull();
  const first = await asha.hold(lastTwo);
  clock.advance(10 * MINUTE - 1);
  await expect(ravi.hold(lastTwo)).rejects.toMatchObject({ reason: 'unavailable' });
  clock.advance(1);
  const second = await ravi.hold(lastTwo);
  expect(statusAt(await stored(first), clock.now())).toBe('failed');

  await sweep();
  expect((await stored(first)).status).toBe('failed');
  expect(Object.keys((await all('departures'))[0].holds)).toEqual([second.id]);
});

test('choosing again releases the earlier hold, even of the very same places', async () => {
  const { asha, stored } = await nearlyFull();
  const first = await asha.hold(lastTwo);
  expect((await asha.hold(lastTwo)).status).toBe('pending');
  expect((await stored(first)).status).toBe('failed');
});

test('choosing again waits while the earlier payment is with the bank', async () => {
  const { asha, hangPayment } = await openShop();
  await hangPayment((await asha.reachPayment(aWalk())).url);
  await expect(asha.hold(aWalk())).rejects.toMatchObject({ reason: 'payment_pending' });
});

test('a traveler has at most 3 live holds, however many are asked for at once', async () => {
  const { asha, put } = await openShop();
  const ids = ['a', 'b', 'c', 'd', 'e'];
  await Promise.all(ids.map((id) => put('packages', anExcursion({ id }))));
  const results = await Promise.allSettled(ids.map((packageId) => asha.hold(aWalk({ packageId }))));
  expect(results.flatMap(({ reason }) => reason?.reason ?? [])).toEqual(
    Array(2).fill('too_many_holds'),
  );
});

test('a hold ends at the booking cut-off, in the place’s own time', async () => {
  const { asha, clock } = await openShop({ now: '2027-03-15T06:56:00+05:30' });
  expect((await asha.hold(aWalk())).expiresAt).toBe(Date.parse('2027-03-15T07:00:00+05:30'));
  clock.advance(4 * MINUTE);
  await expect(asha.hold(aWalk())).rejects.toMatchObject({ reason: 'unavailable' });
});

test('an infant takes no place, and a child needs an adult', async () => {
  const { asha } = await nearlyFull();
  await expect(asha.hold(aWalk({ party: { child: 1 } }))).rejects.toThrow('Children need an adult');
  expect((await asha.buy(aWalk({ party: { adult: 2, infant: 1 } }))).travelers).toHaveLength(3);
});

test('bus seats are taken all or none, and come free when the hold lapses', async () => {
  const { asha, ravi, all, clock } = await openShop();
  const seats = await asha.findSeats('Mumbai', 'Pune', '2027-02-10');
  await asha.hold(seats(0, 1));
  await expect(ravi.hold(seats(2, 1))).rejects.toMatchObject({ reason: 'unavailable' });
  expect(await all('busSeatHolds')).toHaveLength(2);

  clock.advance(10 * MINUTE);
  expect((await ravi.buy(seats(2, 1))).status).toBe('confirmed');
});

test('what anyone can read of inventory names no traveler', async () => {
  const { asha, all } = await openShop();
  await asha.hold(aWalk());
  await asha.hold((await asha.findSeats('Mumbai', 'Pune', '2027-02-10'))(0));
  const inventory = [...(await all('departures')), ...(await all('busSeatHolds'))];
  expect(inventory).toHaveLength(2);
  expect(JSON.stringify(inventory)).not.toContain(asha.uid);
});

test('a departure first held just as its capacity is lowered sells no more than the new figure', async () => {
  const { asha, ravi, put } = await openShop();
  const held = await asha.review(await asha.hold(lastTwo));
  await put('packages', anExcursion({ option: { capacity: 1 } }));
  await expect(ravi.hold(aWalk())).rejects.toMatchObject({ reason: 'unavailable' });
  await expect(asha.pay(held)).rejects.toMatchObject({ reason: 'unavailable' });
});

test('choosing again finds that the earlier payment went through, and says so', async () => {
  const { asha, approvePayment, all } = await openShop();
  await approvePayment((await asha.reachPayment(aWalk())).url, { webhook: false });
  await expect(asha.hold(aWalk())).rejects.toThrow('Your earlier payment has just gone through');
  expect(await all('bookings')).toMatchObject([{ status: 'confirmed' }]);
});
