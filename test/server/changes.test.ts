import { cancelRefund } from '@/domain/booking/state';
import { MINUTE } from '@/domain/time';

import { openShop } from '../support/shop';
import { reviewFor } from '../support/shopper';
import { aDeal, aWalk } from '../support/wares';

const earlyBird = aDeal({ earlyBirdDays: 30, discountPct: 20 });
const soon = aWalk({ date: '2027-02-10' });
const soldByDate = async (all) =>
  Object.fromEntries((await all('departures')).map(({ date, sold }) => [date, sold]));

test('an excursion moves to another date, with its pickup, and gives up the old place', async () => {
  const { asha, all, ledger } = await openShop();
  const booking = await asha.buy(aWalk(), { pickup: { kind: 'point', pointId: 'station' } });
  expect(await asha.change(booking, soon)).toMatchObject({
    status: 'modified',
    details: { start: '2027-02-10T09:00:00+05:30' },
    pickup: { at: '2027-02-10T08:15:00+05:30' },
  });
  expect(await soldByDate(all)).toEqual({ '2027-02-10': 1, '2027-03-15': 0 });
  expect(ledger()).toEqual([[100_000, 0]]);
});

test('a move that loses the early-bird deal costs the difference, and cancelling refunds both payments', async () => {
  const { asha, ledger } = await openShop({ deals: [earlyBird] });
  const moved = await asha.change(await asha.buy(aWalk()), soon);
  expect(ledger()).toEqual([
    [80_000, 0],
    [20_000, 0],
  ]);
  await asha.cancel(moved, 100_000);
  expect(ledger()).toEqual([
    [80_000, 80_000],
    [20_000, 20_000],
  ]);
});

test('a move to a cheaper date refunds the difference', async () => {
  const { asha, ledger } = await openShop({ deals: [earlyBird] });
  await asha.change(await asha.buy(soon), aWalk());
  expect(ledger()).toEqual([[100_000, 20_000]]);
});

test('moving to a later date does not win back free cancellation', async () => {
  const { asha, clock } = await openShop();
  const booking = await asha.buy(soon);
  clock.set('2027-02-09T20:00:00+05:30');
  expect(cancelRefund(await asha.change(booking, aWalk()), clock.now())).toBe(50_000);
});

test('a change that is paid too late is refunded, and the booking stands as it was', async () => {
  const { asha, clock, all, ledger } = await openShop({ deals: [earlyBird] });
  const booking = await asha.buy(aWalk());
  const attempt = await asha.pay(await asha.startChange(booking, soon));
  clock.advance(11 * MINUTE);

  expect(await asha.finish(attempt)).toMatchObject({
    status: 'confirmed',
    change: null,
    pnr: booking.pnr,
  });
  expect(await soldByDate(all)).toEqual({ '2027-02-10': 0, '2027-03-15': 1 });
  expect(ledger()).toEqual([
    [80_000, 0],
    [20_000, 20_000],
  ]);
});

test('a change keeps the party, and a child must still be a child on the new date', async () => {
  const { asha } = await openShop();
  const party = { adult: 1, child: 1 };
  const held = await asha.hold({ ...soon, party });
  const { travelers } = reviewFor(held.details);
  travelers[1].dob = '2015-03-01';
  const booking = await asha.finish(await asha.pay(await asha.review(held, { travelers })));

  await expect(asha.startChange(booking, aWalk())).rejects.toThrow('keeps the same travelers');
  await expect(asha.startChange(booking, aWalk({ party }))).rejects.toThrow('is 12 on 15 Mar 2027');
});

test('on a bus she keeps one seat and swaps the other', async () => {
  const { asha, ravi, all } = await openShop();
  const seats = await asha.findSeats('Mumbai', 'Pune', '2027-02-10');
  const changed = await asha.change(await asha.buy(seats(0, 1)), seats(0, 2));

  expect(changed.travelers.map(({ label }) => label)).toEqual(
    seats(0, 2).seats.map((seat) => `Seat ${seat}`),
  );
  expect((await all('busSeatHolds')).map(({ seatNo }) => seatNo).sort()).toEqual(
    seats(0, 2).seats.sort(),
  );
  expect((await ravi.buy(seats(1))).status).toBe('confirmed');
});

test('a flight is changed by an agent, and the traveler pays any difference', async () => {
  const shop = await openShop();
  const { asha, call, ledger } = shop;
  const booking = await asha.buy(await asha.findFlight('Delhi', 'Mumbai', '2027-03-10'));
  const selection = await asha.findFlight('Delhi', 'Mumbai', '2027-03-11', { cabin: 'business' });
  await expect(asha.startChange(booking, selection)).rejects.toThrow('Our support team');

  const input = { bookingId: booking.id, requestId: 'move', selection };
  const offered = await call((await shop.agent()).uid, 'staff', 'changeBooking', input);
  expect(offered.status).toBe('confirmed');
  const changed = await asha.finish(await asha.pay(offered));
  expect(changed).toMatchObject({ status: 'modified', details: { cabin: 'business' } });
  expect(ledger()[1]).toEqual([changed.totalPaise - booking.totalPaise, 0]);
});
