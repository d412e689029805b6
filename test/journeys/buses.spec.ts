import { randomUUID } from 'node:crypto';

import { dateOf, MINUTE } from '@/domain/time';
import { formatDate } from '@/domain/timeWords';

import { expect, test } from '../support/fixtures';
import { shopper } from '../support/shopper';
import { ADULT, checkOut, confirmChange, shownTotal } from './steps/checkout';
import { bookingIn, button, cancelForRefund, pickPlace } from './steps/search';
import { inDays } from './steps/trips';

const freeSeats = (page) => page.getByRole('checkbox', { name: /, available$/, checked: false });
const seat = (page, seatNo) => page.getByRole('checkbox', { name: new RegExp(` ${seatNo},`) });

async function boardAtLastStop(page) {
  await button(page, 'Boarding point').click();
  await page.getByRole('dialog').getByRole('radio').last().check();
  const total = await shownTotal(page).innerText();
  await button(page, 'Continue').click();
  return total;
}

async function aFreeSeat(backend, route) {
  const [{ trip }] = await backend.call(null, 'search', 'buses', route);
  const { seats, boardingPoints } = await backend.call(null, 'search', 'seatMap', {
    busTripId: trip.id,
  });
  const { seatNo } = seats.find(({ booked }) => !booked);
  return {
    mode: 'bus',
    busTripId: trip.id,
    seats: [seatNo],
    boardingPointId: boardingPoints[0].id,
  };
}

test('acceptance 8: two berths on an AC sleeper are found, bought, cancelled and refunded', async ({
  page,
  backend,
  signedIn,
}) => {
  await signedIn({ profile: true });
  await page.goto(`/buses?date=${inDays(12)}`);
  await pickPlace(page, 'From', 'banglore', /^Bengaluru/);
  await pickPlace(page, 'To', 'hyderabad', /^Hyderabad/);
  await button(page, 'Search buses').click();
  await page.getByRole('checkbox', { name: 'AC', exact: true }).check();
  await page.getByRole('checkbox', { name: 'Sleeper' }).check();
  await expect(page.getByTestId('bus-types').first()).toHaveText(/^AC.*Sleeper/);
  await page.getByTestId('bus').first().click();

  await freeSeats(page).first().click();
  await freeSeats(page).last().click();
  const total = await boardAtLastStop(page);
  await expect(page.getByTestId('price-breakdown')).toContainText(total);
  const id = await checkOut(page, [null, ADULT]);

  await cancelForRefund(page, backend, id);
  const { history } = await bookingIn(backend, id);
  expect(history.map(({ status }) => status)).toEqual([
    'pending',
    'confirmed',
    'cancel_requested',
    'cancelled',
  ]);
});

test('acceptance 6: a seat held for 10 minutes unpaid is available again, and its booking failed', async ({
  page,
  backend,
}) => {
  const selection = await aFreeSeat(backend, { from: 'delhi', to: 'jaipur', date: inDays(14) });
  const { busTripId, seats } = selection;
  await page.goto(`/bus/${busTripId}`);
  await expect(seat(page, seats[0])).toHaveAccessibleName(/available$/);

  const { uid } = await backend.traveler();
  const held = await backend.call(uid, 'checkout', 'hold', { requestId: randomUUID(), selection });
  await expect(seat(page, seats[0])).toHaveAccessibleName(/held$/);
  await expect(seat(page, seats[0])).toBeDisabled();

  // Other journeys share the server's clock, so the hold is made 10 minutes older instead.
  const aged = { expiresAt: held.expiresAt - 10 * MINUTE };
  await backend.db.doc(`busSeatHolds/${busTripId}_${seats[0]}`).update(aged);
  await expect(seat(page, seats[0])).toHaveAccessibleName(/available$/);
  await backend.db.doc(`bookings/${held.id}`).update(aged);
  expect(await backend.call(uid, 'checkout', 'settle', { bookingId: held.id })).toMatchObject({
    status: 'failed',
  });
});

test('a bus booking is moved to the next day, which frees its old seat', async ({
  page,
  backend,
  signedIn,
}) => {
  const { uid } = await signedIn();
  const [date, nextDay] = [inDays(16), inDays(17)];
  const selection = await aFreeSeat(backend, { from: 'mumbai', to: 'goa', date });
  const { id } = await shopper(backend, uid).buy(selection);

  await page.goto(`/booking/${id}`);
  await button(page, /^Modify/).click();
  await expect(button(page, 'From: Mumbai')).toBeDisabled();
  await button(page, 'Search buses').click();
  await page.getByRole('radio', { name: formatDate(nextDay, 'EEEE d MMMM') }).click();
  await expect(page).toHaveURL(new RegExp(nextDay));
  await page.getByTestId('bus').first().click();
  await freeSeats(page).last().click();
  await boardAtLastStop(page);
  await confirmChange(page);

  const { status, details } = await bookingIn(backend, id);
  expect([status, dateOf(details.trip.from.at)]).toEqual(['modified', nextDay]);
  await page.goto(`/bus/${selection.busTripId}`);
  await expect(seat(page, selection.seats[0])).toHaveAccessibleName(/available$/);
});
