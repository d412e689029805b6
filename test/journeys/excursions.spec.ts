import type { Page } from '@playwright/test';

import { parseRupees } from '@/domain/money';
import { plusDays, todayInIndia } from '@/domain/time';

import { expect, test } from '../support/fixtures';
import { shopper } from '../support/shopper';
import { confirmChange, confirmedBookingId, pay, shownTotal, travelerCard } from './steps/checkout';

const CRUISE = 'Mandovi sunset cruise';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const cards = (page: Page) => page.getByRole('button').and(page.getByTestId('excursion'));
const inDays = (days: number) => plusDays(todayInIndia(Date.now()), days);

/** Counts what the browser receives, on the provider's page as well as in the app. */
async function countInput(page: Page) {
  const counts = { pointerdown: 0, keydown: 0, input: 0 };
  await page.exposeFunction('countInput', (type) => void (counts[type] += 1));
  await page.addInitScript((types) => {
    for (const type of types) addEventListener(type, () => window.countInput(type), true);
  }, Object.keys(counts));
  return counts;
}

test('a returning traveler gets from a card to a paid booking in seven taps, with no typing', async ({
  page,
  signedIn,
}) => {
  await signedIn({ profile: true, card: true });
  const counts = await countInput(page);
  await page.goto('/excursions?destinationId=goa');

  await cards(page).filter({ hasText: CRUISE }).click();
  await button(page, 'Book').click();
  await page.getByTestId(/^day-/).filter({ hasText: '₹' }).last().click();
  await button(page, 'Continue').click();
  await expect(travelerCard(page)).toBeVisible();
  await button(page, 'Continue').click();
  await pay(page);

  await confirmedBookingId(page);
  expect(counts).toEqual({ pointerdown: 7, keydown: 0, input: 0 });
});

test('the discounted price on a card is the price at every step, and the amount charged', async ({
  page,
  backend,
  signedIn,
}) => {
  const { uid } = await signedIn({ profile: true, card: true });
  await page.goto(`/excursions?destinationId=COK&date=${inDays(40)}`);
  await button(page, 'Sort by: Most popular').click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  const card = cards(page).filter({ hasText: 'Kathakali' });
  await expect(card).toContainText('% off');
  const price = await card.getByTestId('price').innerText();

  await card.click();
  await expect(shownTotal(page)).toHaveText(price);
  await button(page, 'Book').click();
  await expect(page.getByText(/^Booking closes/)).toBeVisible();
  await expect(shownTotal(page)).toHaveText(price);
  await button(page, 'Continue').click();
  await expect(travelerCard(page)).toBeVisible();
  await expect(shownTotal(page)).toHaveText(price);
  await button(page, 'Continue').click();
  await pay(page);
  await confirmedBookingId(page);

  const charges = (await backend.bank.charges()).filter(({ customerId }) => customerId === uid);
  expect(charges).toMatchObject([{ amountPaise: parseRupees(price) }]);
});

test('a guest searches with typos, filters, comes back to the same spot and saves a favourite', async ({
  page,
  backend,
  signInOnScreen,
}) => {
  await page.goto('/holidays');
  await button(page, 'Search a place or a thing to do').click();
  await page.getByRole('searchbox').fill('sunset cruse');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Showing results for “sunset cruise”')).toBeVisible();
  await expect(cards(page)).toContainText([CRUISE]);
  await button(page, 'Back').click();

  await button(page, 'Search a place or a thing to do').click();
  await page.getByRole('searchbox').fill('panjim');
  await page.getByRole('dialog').getByRole('button', { name: /^Goa/ }).click();
  await button(page, 'Sort by: Most popular').click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await page.getByRole('checkbox', { name: 'Free cancellation' }).click();
  const third = cards(page).nth(2);
  await third.evaluate((card) => card.scrollIntoView({ block: 'center' }));
  const prices = (await cards(page).getByTestId('price').allInnerTexts()).map(parseRupees);
  expect(prices).toEqual([...prices].sort((a, b) => a - b));
  await expect(cards(page).first()).not.toBeInViewport({ ratio: 0.5 });
  const spot = await third.boundingBox();

  await third.click();
  await expect(button(page, 'Book')).toBeVisible();
  await button(page, /^Save /).click();
  const { uid } = await signInOnScreen();
  const heart = await button(page, /^Remove .* from saved$/).getAttribute('aria-label');
  await button(page, 'Back').click();
  await expect(page.getByRole('checkbox', { name: 'Free cancellation' })).toBeChecked();
  await expect(button(page, 'Sort by: Lowest price')).toBeAttached();
  await expect.poll(() => third.boundingBox()).toEqual(spot);

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(cards(page)).toHaveCount(1);
  await expect(button(page, heart)).toBeVisible();
  await expect
    .poll(async () => (await backend.db.doc(`users/${uid}`).get()).get('savedExcursions'))
    .toHaveLength(1);
});

test('a couple move their cruise to the later sailing', async ({ page, backend, signedIn }) => {
  const traveler = shopper(backend, (await signedIn({ card: true })).uid);
  const sailing = {
    packageId: 'goa-sunset-cruise',
    optionId: 'shared',
    date: inDays(12),
    party: { adult: 2 },
  };
  const booking = await traveler.buy({ mode: 'package', ...sailing, time: '17:00' });

  await page.goto(`/holidays/goa-sunset-cruise/departures?changeBookingId=${booking.id}`);
  await expect(page.getByRole('radio', { name: '17:00 Your booking' })).toBeDisabled();
  await expect(button(page, 'More: Adult')).toHaveCount(0);
  await button(page, 'Continue').click();
  await confirmChange(page);

  expect(await traveler.settle(booking)).toMatchObject({
    status: 'modified',
    selection: { ...sailing, time: '18:30' },
  });
});
