import { cancelRefund } from '@/domain/booking/state';
import { MINUTE } from '@/domain/time';

import { openShop, statusesOf } from '../support/shop';
import { reviewFor } from '../support/shopper';

const timeOut = () => Promise.reject(new Error('timed out'));

async function flightShop() {
  const shop = await openShop();
  return {
    ...shop,
    flights: shop.server.flights,
    flight: await shop.asha.findFlight('Delhi', 'Goa', '2027-03-10'),
  };
}

test('a supplier that fails to quote reads as no longer available', async () => {
  const { asha, flights, flight } = await flightShop();
  flights.quote = timeOut;
  await expect(asha.hold(flight)).rejects.toThrow('This option is no longer available');
});

test('paid, and the supplier refuses: refunded in full', async () => {
  const { asha, flights, flight, ledger } = await flightShop();
  flights.book = async () => ({ outcome: 'refused', reason: 'Sold out.' });
  const { status, totalPaise } = await asha.buy(flight);
  expect([status, ledger()]).toEqual(['failed', [[totalPaise, totalPaise]]]);
});

test('the supplier books but its answer is lost: it is asked, not booked again', async () => {
  const { asha, flights, flight } = await flightShop();
  const { book } = flights;
  flights.book = jest.fn((order) => book(order).then(timeOut));
  expect((await asha.buy(flight)).status).toBe('confirmed');
  expect(flights.book).toHaveBeenCalledTimes(1);
});

test('a silent supplier leaves the booking paid and confirming, until the deadline refunds it', async () => {
  const { asha, flights, flight, clock, sweep, stored, ledger } = await flightShop();
  flights.book = timeOut;
  const booking = await asha.buy(flight);
  clock.advance(29 * MINUTE);
  await sweep();
  expect(await stored(booking)).toMatchObject({ status: 'pending', expiresAt: null });

  clock.advance(MINUTE);
  await sweep();
  expect((await stored(booking)).status).toBe('failed');
  expect(ledger()).toEqual([[booking.totalPaise, booking.totalPaise]]);
});

test('a supplier that refuses to cancel leaves the booking standing, with the reason', async () => {
  const { asha, flights, flight, clock, all } = await flightShop();
  const bought = await asha.buy(flight);
  flights.cancel = async () => ({ outcome: 'refused', reason: 'Already checked in.' });
  const { booking } = await asha.cancel(bought, cancelRefund(bought, clock.now()));

  expect(statusesOf(booking)).toEqual(['pending', 'confirmed', 'cancel_requested', 'confirmed']);
  expect(booking.history.at(-1).note).toBe('Already checked in.');
  expect(await all('refunds')).toEqual([]);
});

test('an international flight needs a passport that outlasts the return', async () => {
  const { asha } = await openShop();
  const held = await asha.hold(
    await asha.findFlight('Delhi', 'Dubai', '2027-03-10', { returnDate: '2027-03-20' }),
  );
  const flying = (fields) =>
    asha.review(held, { travelers: [{ ...reviewFor(held.details).travelers[0], ...fields }] });

  await expect(flying({ passportNo: '' })).rejects.toThrow('need a passport number');
  await expect(flying({ passportExpiry: '2027-03-20' })).rejects.toThrow('must be valid beyond');
  await expect(flying({ firstName: 'मीना' })).rejects.toThrow('English letters');
  expect((await flying({ passportExpiry: '2027-04-20' })).travelers).toHaveLength(1);
});

test('a supplier that is still down at the deadline opens one ticket', async () => {
  const { asha, flights, flight, clock, sweep, all } = await flightShop();
  flights.book = flights.withdraw = timeOut;
  const { id } = await asha.buy(flight);
  clock.advance(30 * MINUTE);
  await sweep().then(sweep);
  expect(await all('supportTickets')).toMatchObject([{ bookingId: id, status: 'open' }]);
});
