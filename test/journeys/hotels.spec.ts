import { formatRupees } from '@/domain/money';

import { expect, test } from '../support/fixtures';
import { checkOut, shownTotal } from './steps/checkout';
import { ascending, button, cancelForRefund, numbersIn, pickPlace } from './steps/search';
import { inDays } from './steps/trips';

const IN_JAIPUR = `/hotels/results?keyword=Jaipur&placeId=jaipur&date=${inDays(10)}&checkOut=${inDays(12)}`;

test('acceptance 3: best review puts the ratings in descending order', async ({ page }) => {
  await page.goto(IN_JAIPUR);
  await page.getByRole('radio', { name: 'Best review' }).check();

  const ratings = await numbersIn(page.getByTestId('hotel').getByTestId('rating'));
  expect(ratings.length).toBeGreaterThan(3);
  expect(ratings).toEqual(ascending(ratings).reverse());
});

test('acceptance 4: with location denied, closest sorts from the city centre and says so', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto(IN_JAIPUR);
  await page.getByRole('radio', { name: 'Closest' }).check();

  await expect(page.getByText(/We don’t have your location.*city centre of Jaipur/)).toBeVisible();
  await expect(page.getByTestId('whereabouts').first()).toContainText('km from the centre');
  const distances = await numbersIn(page.getByTestId('whereabouts'));
  expect(distances.length).toBeGreaterThan(3);
  expect(distances).toEqual(ascending(distances));
});

test('acceptance 5: a 30% coupon capped at ₹2,000 takes ₹2,000 off a ₹10,000 room', async ({
  page,
  backend,
  signedIn,
}) => {
  const stay = { checkIn: inDays(17), checkOut: inDays(18), rooms: 1, guests: 1 };
  const { offers } = await backend.call(null, 'search', 'hotels', { ...stay, keyword: 'Udaipur' });
  const { offerId, basePaise, taxPaise, hotel, room } = offers[0].offer;
  await backend.suppliers.changeFare(offerId, 1_000_000 - basePaise);

  await signedIn({ profile: true });
  await page.goto(`/hotel/${encodeURIComponent(hotel.id)}?${new URLSearchParams(stay)}`);
  await page
    .getByRole('radio', { name: room.name })
    .filter({ hasText: formatRupees(1_000_000 + taxPaise) })
    .check();
  await button(page, 'Select').click();
  await page.getByRole('textbox', { name: 'Coupon code' }).fill('stay30');
  await button(page, 'Apply').click();

  await expect(page.getByTestId('price-breakdown')).toContainText(/₹10,000.*STAY30.*−₹2,000/);
  await expect(shownTotal(page)).toHaveText(formatRupees(800_000 + taxPaise));
  await backend.suppliers.restore(offerId);
});

test('a hotel near a landmark is found on the map, booked and cancelled', async ({
  page,
  backend,
  signedIn,
}) => {
  await signedIn({ profile: true });
  await page.goto(`/hotels?date=${inDays(40)}`);
  await pickPlace(page, 'Where', 'taj mahal', /^Taj Mahal, Agra/);
  await button(page, 'Search hotels').click();
  await expect(page.getByTestId('hotel').first()).toContainText(
    /km from Taj Mahal.*% off.*Early booking bonus/,
  );

  await button(page, 'Map').click();
  const pins = page.getByRole('group', { name: 'Map of hotels' }).getByRole('button');
  await expect(async () => {
    const [priced, cluster] = [pins.filter({ hasText: '₹' }), pins.filter({ hasText: /^\d+$/ })];
    await ((await priced.count()) ? priced : cluster).first().press('Enter');
    await expect(page.getByTestId('hotel')).toBeVisible({ timeout: 500 });
  }).toPass();
  const price = await page.getByTestId('price').innerText();
  await page.getByTestId('hotel').click();
  await expect(shownTotal(page)).toHaveText(price);

  await page
    .getByRole('radio', { name: /Free cancellation/ })
    .first()
    .check();
  await button(page, 'Select').click();
  await cancelForRefund(page, backend, await checkOut(page));
});
