import { formatRupees } from '@/domain/money';
import { formatDate } from '@/domain/timeWords';

import { expect, test } from '../support/fixtures';
import {
  ADULT,
  checkOut,
  completeReview,
  confirmedBookingId,
  fillReview,
  fillTraveler,
  shownTotal,
} from './steps/checkout';
import {
  ascending,
  bookingIn,
  button,
  cancelForRefund,
  numbersIn,
  pickPlace,
} from './steps/search';
import { inDays, shown } from './steps/trips';

/** Opens the results, and answers with the offers behind its cards. */
async function openResults({ page, backend }, route) {
  await page.goto(`/flights/results?${new URLSearchParams(route)}`);
  await expect(page.getByTestId('flight').first()).toBeVisible();
  return backend.call(null, 'search', 'flights', {
    ...route,
    adults: 1,
    children: 0,
    infants: 0,
    cabin: 'economy',
  });
}

const cardOf = (page, { offer }) =>
  page.getByTestId('flight').filter({
    has: page.getByText(
      offer.journeys[0].segments.map(({ flightNumber }) => flightNumber).join(' · '),
      { exact: true },
    ),
  });

test('acceptance 2: a round trip from a city to an airport lists the cheapest first, with its saving', async ({
  page,
  signedIn,
}) => {
  await signedIn();
  await page.goto('/');
  await button(page, 'Flights').click();
  await page.getByRole('radio', { name: 'Round trip' }).click();
  await pickPlace(page, 'From', 'goa', /^Goa/);
  await pickPlace(page, 'To', 'delhi airport', /DEL/);
  await button(page, 'Search flights').click();

  await expect(page.getByRole('heading', { name: 'Goa to Delhi (DEL)' })).toBeVisible();
  await expect(page.getByText(/^Round trip saves ₹/).first()).toBeVisible();
  const prices = await numbersIn(page.getByTestId('price'));
  expect(prices.length).toBeGreaterThan(3);
  expect(prices).toEqual(ascending(prices));
});

test('a flight is found, bought at the price on its card, and cancelled', async ({
  page,
  backend,
  signedIn,
}) => {
  await signedIn({ profile: true });
  const results = await openResults(
    { page, backend },
    { from: 'delhi', to: 'mumbai', date: inDays(31) },
  );
  const refundable = results.find(({ offer }) => offer.policy.length);
  await cardOf(page, refundable).click();
  await expect(shownTotal(page)).toHaveText(formatRupees(refundable.price.totalPaise));

  const id = await checkOut(page);
  expect((await bookingIn(backend, id)).payments).toMatchObject([
    { amountPaise: refundable.price.totalPaise },
  ]);
  await cancelForRefund(page, backend, id);
});

test('a sold-out flight returns to the results, and a risen fare must be accepted', async ({
  page,
  backend,
  signedIn,
  payOnProviderPage,
}) => {
  await signedIn({ profile: true });
  const [gone, dearer] = await openResults(
    { page, backend },
    { from: 'bengaluru', to: 'kolkata', date: inDays(34) },
  );

  await backend.suppliers.sellOut(gone.offer.offerId);
  await cardOf(page, gone).click();
  await expect(shown(page, 'This option is no longer available').first()).toBeVisible();
  await expect(page).toHaveURL(/flights\/results/);
  await expect(cardOf(page, gone)).toHaveCount(0);

  await cardOf(page, dearer).click();
  await completeReview(page);
  await backend.suppliers.changeFare(dearer.offer.offerId, 50_000);
  await button(page, 'Pay now').click();
  const [was, now] = [0, 50_000].map((rise) => dearer.price.totalPaise + rise);
  await expect(page.getByRole('dialog')).toContainText(
    new RegExp(`Old price${formatRupees(was)}.*New price${formatRupees(now)}`),
  );
  await button(page, 'Accept new price').click();
  await payOnProviderPage();
  const { payments } = await bookingIn(backend, await confirmedBookingId(page));
  expect(payments).toMatchObject([{ amountPaise: now }]);
  await backend.suppliers.restore(gone.offer.offerId);
  await backend.suppliers.restore(dearer.offer.offerId);
});

test('a flight abroad needs a passport that outlasts the return', async ({
  page,
  backend,
  signedIn,
}) => {
  const expiringIn = (days) => ({
    passportNo: 'Z1234567',
    passportExpiry: formatDate(inDays(days), 'dd/MM/yyyy'),
  });
  await signedIn();
  await openResults(
    { page, backend },
    { from: 'mumbai', to: 'dubai-ae', date: inDays(40), returnDate: inDays(47) },
  );
  await page.getByTestId('flight').first().click();

  await fillReview(page, [ADULT]);
  await button(page, 'Continue').click();
  await expect(page.getByText('International flights need a passport number')).toBeVisible();

  await fillTraveler(page, 1, expiringIn(45));
  await button(page, 'Continue').click();
  await expect(page.getByText('International flights need a passport number')).toBeHidden();
  await expect(page.getByText(/The passport must be valid beyond/)).toBeVisible();

  await checkOut(page, [expiringIn(900)]);
});
