import { readFile } from 'node:fs/promises';

import ICAL from 'ical.js';

import { departureOf } from '@/domain/flights/offer';
import { dateOf, HOUR, instantOf, plusDays } from '@/domain/time';
import { formatDate, formatDay } from '@/domain/timeWords';

import { expect, test } from '../support/fixtures';
import { PASSPORT, shopper } from '../support/shopper';
import { confirmChange } from './steps/checkout';
import { buyWalk, inDays, scanScreen, scheduledReminders, shown, ticketOn } from './steps/trips';

test('acceptance 1: a new account sees an empty My trips', async ({ page, signedIn }) => {
  await signedIn();
  await page.goto('/');
  await page.getByRole('tab', { name: 'My trips' }).click();
  await expect(shown(page, 'No trips yet')).toBeVisible();
  await page.getByRole('button', { name: 'Plan your first trip' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('acceptance 10: a shared link shows the itinerary until it is revoked', async ({
  page,
  context,
  backend,
  signedIn,
  allowConsoleError,
}) => {
  const name = '<b>Goa</b> & "us"';
  const { uid, phone } = await signedIn();
  const { tripId, pnr } = await buyWalk(backend, uid);
  await page.goto(`/trip/${tripId}`);
  await page.getByRole('button', { name: 'Rename trip' }).click();
  await page.getByRole('textbox', { name: 'Trip name' }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();

  await page.getByRole('button', { name: 'Share trip' }).click();
  await expect(page.getByTestId('share-preview')).toContainText('Amber Fort walk');
  await page.getByRole('button', { name: 'Share link' }).click();
  const [link] = (await page.getByTestId('shared-text').innerText()).match(/http\S+/);
  await page
    .getByRole('dialog', { name: 'Share sheet' })
    .getByRole('button', { name: 'Close' })
    .click();

  const friend = await context.newPage();
  await friend.goto(link);
  await expect(friend.getByRole('heading', { name })).toBeVisible();
  await expect(friend.locator('body')).toContainText(/Amber Fort walk[^]*Asha Rao/);
  for (const secret of [pnr, phone, PASSPORT, '₹'])
    expect(await friend.content()).not.toContain(secret);

  await page.bringToFront();
  await page.getByRole('button', { name: 'Revoke link' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(shown(page, 'Link revoked')).toBeVisible();
  allowConsoleError(/status of 404/);
  await friend.reload();
  await expect(friend.getByRole('heading', { name: /link disabled/i })).toBeVisible();
  await expect(friend.locator('body')).not.toContainText('Amber Fort walk');
});

test('a traveler flying tomorrow checks in, and the reminder goes away', async ({
  page,
  context,
  backend,
  signedIn,
}) => {
  const { uid } = await signedIn();
  const party = { adults: 1, children: 0, infants: 0, cabin: 'economy' } as const;
  const fares = await backend.call(uid, 'search', 'flights', {
    from: 'DEL',
    to: 'BOM',
    date: inDays(1),
    returnDate: inDays(6),
    ...party,
  });
  const { offer } = fares.find(
    ({
      offer: {
        journeys: [out],
      },
    }) =>
      out.segments[0].airline === '6E' && instantOf(departureOf(out).at) > Date.now() + 6 * HOUR,
  );
  const { pnr } = await shopper(backend, uid).buy({ mode: 'flight', offerId: offer.offerId });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await context.route('https://www.goindigo.in/**', (route) =>
    route.fulfill({ body: 'Web check-in' }),
  );
  const reminderTitles = async () => (await scheduledReminders(page)).map(({ title }) => title);
  const lastCall = 'Check-in closes soon for your flight to Mumbai';

  await page.goto('/trips');
  await page.getByRole('button', { name: 'Check in now' }).click();
  const [out, back] = [0, 1].map((index) =>
    page.getByRole('group', { name: /^Check-in, / }).nth(index),
  );
  await expect(out).toContainText(new RegExp(`Open until.*${pnr}.*Rao`));
  await expect(back).toContainText('Opens');
  await expect.poll(reminderTitles).toContain(lastCall);

  const opening = context.waitForEvent('page');
  await out.getByRole('button', { name: 'Check in with IndiGo' }).click();
  const airline = await opening;
  await expect(airline).toHaveURL('https://www.goindigo.in/web-check-in.html');
  await airline.close();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(pnr);

  await out.getByRole('button', { name: 'I’ve checked in' }).click();
  await expect(out).toContainText('Your boarding pass comes from the airline');
  await expect.poll(reminderTitles).not.toContain(lastCall);

  await page.getByRole('button', { name: /^View trip/ }).click();
  await expect(shown(page, /free days? in Mumbai/).first()).toBeVisible();
  const suggestion = page.getByRole('button', { name: /\d\d:\d\d · .* · ₹/ }).first();
  await suggestion.click();
  await expect(page).toHaveURL(/\/holidays\/mumbai.*date=/);
});

test('an excursion is moved to another day, and then cancelled for the amount shown', async ({
  page,
  backend,
  signedIn,
}) => {
  const { uid } = await signedIn();
  // The 10th and the 11th, so that both are on one page of the calendar.
  const date = `${inDays(45).slice(0, 8)}10`;
  const nextDay = plusDays(date, 1);
  const { id, pnr } = await buyWalk(backend, uid, { date });
  await page.goto(`/booking/${id}`);
  await page.getByRole('button', { name: /^Modify/ }).click();
  await page.getByTestId(`day-${nextDay}`).click();
  await page.getByRole('radio', { name: /05:00/ }).click();
  await page.getByRole('button', { name: /^(Continue|Review)/ }).click();
  await confirmChange(page);
  await page.getByRole('button', { name: 'View booking' }).click();

  await expect(page.getByTestId('history')).toContainText('Booking changed');
  await expect(ticketOn(page)).toContainText(`${formatDay(nextDay)} 05:00`);
  await expect(ticketOn(page)).not.toContainText(pnr);
  expect((await scheduledReminders(page))[0].title).toBe('Tomorrow at 05:00: Amber Fort walk');

  await page.getByRole('button', { name: /^Cancel booking/ }).click();
  await page.getByRole('button', { name: 'Cancel and refund ₹1,000' }).click();
  await expect(ticketOn(page)).toContainText('No longer valid');
  await expect(page.getByTestId('history')).toContainText(
    /Cancellation requested.*Cancellation confirmed/,
  );
  await expect(page.getByTestId('refund')).toContainText(/₹1,000.*Refunded/);
  await expect.poll(() => scheduledReminders(page)).toEqual([]);
});

test.describe('with the phone in Los Angeles, in the dark', () => {
  test.use({ timezoneId: 'America/Los_Angeles', colorScheme: 'dark' });

  test('a 05:00 tour in India reads 05:00 everywhere, and its voucher scans', async ({
    page,
    backend,
    signedIn,
  }) => {
    const { uid } = await signedIn();
    const { pnr, details } = await buyWalk(backend, uid, { time: '05:00' });
    const date = dateOf(details.start);
    await page.goto('/trips');
    await expect(page.getByTestId('next-step')).toContainText(`${formatDate(date, 'd MMM')} 05:00`);
    await page.getByRole('button', { name: /^Jaipur, / }).click();
    await expect(page.getByRole('heading', { name: formatDay(date) })).toBeVisible();
    await page.getByRole('button', { name: /05:00 – 08:00/ }).click();
    await expect(ticketOn(page)).toContainText(`${formatDay(date)} 05:00`);
    await expect.poll(() => scanScreen(page)).toBe(pnr);

    await page.getByRole('button', { name: 'Print' }).click();
    await expect(page.frameLocator('#printed-page').locator('body')).toContainText(
      `${formatDate(date, 'd MMM')} 05:00`,
    );

    const downloading = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Add to calendar' }).click();
    const calendar = ICAL.Component.fromString(
      await readFile(await (await downloading).path(), 'utf8'),
    );
    const { startDate } = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
    expect(startDate.toJSDate().toISOString()).toBe(`${plusDays(date, -1)}T23:30:00.000Z`);
  });
});
