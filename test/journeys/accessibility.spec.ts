import { randomBytes } from 'node:crypto';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { shareLink } from '@/domain/itinerary/link';

import type { Backend } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { shopper } from '../support/shopper';
import { completeReview } from './steps/checkout';
import { button } from './steps/search';
import { buyWalk, inDays, shown } from './steps/trips';

/** A screen's name, its link or the way on from the last one, and words that it shows once loaded. */
type Stop = [string, string | ((page: Page) => Promise<unknown>), string | RegExp];

const tap = (name: string | RegExp) => (page: Page) => button(page, name).first().click();
const tapTab = (name: string) => (page: Page) => page.getByRole('tab', { name }).click();
const tapFirst = (testId: string) => (page: Page) => page.getByTestId(testId).first().click();

function browsingStops(): Stop[] {
  const date = inDays(20);
  return [
    ['Home', '/', '% off'],
    ['Destination search', tap(/Search a city or landmark/), 'Maharashtra'],
    ['Destination', '/destination/goa', 'Deals for Goa'],
    ['Flight search', `/flights?from=delhi&to=goa&date=${date}`, 'Search flights'],
    ['Flight results', tap('Search flights'), 'with taxes'],
    ['Hotel search', `/hotels?placeId=jaipur&date=${date}`, 'Search hotels'],
    ['Hotel results', tap('Search hotels'), 'with taxes'],
    ['Hotel map', tap('Map'), /^List$/],
    ['Bus search', `/buses?from=mumbai&to=goa&date=${date}`, 'Search buses'],
    ['Bus results', tap('Search buses'), 'with taxes'],
    ['Seat map', tapFirst('bus'), /^Available$/],
    ['Excursion results', '/excursions?destinationId=goa', '₹'],
    ['Holidays', '/holidays', '₹'],
    ['Packages', tapTab('Packages'), /\d nights/],
    ['Package detail', tapFirst('package'), 'Day by day'],
    ['Enquiry', tap('Enquire'), 'Send enquiry'],
    ['Sign in', '/sign-in', 'Send code'],
    ['Data credits', '/data-credits', 'GeoNames'],
  ];
}

/** Books a shared trip in all four modes, and leads through it and the account around it. */
async function bookingStops(backend: Backend, { uid, profileId }): Promise<Stop[]> {
  const me = shopper(backend, uid);
  const flight = await me.buy(await me.findFlight('Mumbai', 'Jaipur', inDays(19)));
  const stay = await me.buy(await me.findRoom('Jaipur', inDays(19), inDays(22)));
  const bus = await me.buy((await me.findSeats('Jaipur', 'Delhi', inDays(22)))(0));
  const walk = await buyWalk(backend, uid);
  const trip = { id: walk.tripId, shareToken: randomBytes(16).toString('hex') };
  await backend.db.doc(`trips/${trip.id}`).update({ ...trip, shareEnabled: true });

  const excursion = `/holidays/${walk.details.packageId}`;
  const hotel = `/hotel/${encodeURIComponent(stay.details.hotel.id)}`;
  const night = `checkIn=${inDays(30)}&checkOut=${inDays(31)}&rooms=1&guests=1`;
  return [
    ['Excursion detail', excursion, 'Sun Gate'],
    ['Choose a departure', `${excursion}/departures?date=${inDays(21)}`, /^Infant/],
    ['Hotel detail', `${hotel}?${night}`, 'Choose a room'],
    ['Review', tap('Select'), 'Coupon code'],
    ['Payment', completeReview, 'Pay now'],
    ['Confirmation', `/confirmation/${walk.id}`, 'Booking confirmed'],
    ['My trips', '/trips', 'Amber Fort walk'],
    ['Trip', `/trip/${trip.id}`, 'Amber Fort walk'],
    ...[flight, stay, bus, walk].map(({ id, mode }): Stop => [
      `Booking detail (${mode})`,
      `/booking/${id}`,
      'Cancel booking',
    ]),
    ['Cancel', tap(/^Cancel booking/), 'Cancel and refund'],
    ['Share trip', `/share/${trip.id}`, 'Amber Fort walk'],
    ['Share page', shareLink(backend.urlOf('share'), trip), 'Amber Fort walk'],
    ['Profile', '/profile', 'Asha Rao'],
    ['Your details', '/your-details', 'You sign in with this number'],
    ['Travelers', '/travelers', 'Asha Rao'],
    ['Add traveler', tap('Add traveler'), 'First name'],
    ['Edit traveler', `/travelers/${profileId}`, 'First name'],
    ['Saved cards', '/cards', '4242'],
    ['Inbox', '/notifications', 'Amber Fort walk'],
    ['Notification preferences', tapTab('Preferences'), 'Text messages'],
    ['New ticket', `/support/new?bookingId=${stay.id}&category=modify`, 'What is it about?'],
    ['Support', sendTicket, 'as soon as an agent replies'],
    ['Delete account', '/delete-account', 'open bookings'],
  ];
}

async function sendTicket(page: Page) {
  await page.getByRole('textbox', { name: 'Message' }).fill('Can we stay one more night?');
  await button(page, 'Send').click();
}

async function arriveAt(page: Page, [name, way, words]: Stop) {
  await (typeof way === 'string' ? page.goto(way) : way(page));
  await expect(shown(page, words).first(), name).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' }), name).toHaveCount(0);
}

/**
 * The app clips what overflows, so the page's own width tells nothing. This finds the words and
 * controls that cross an edge, outside the rows that are meant to scroll sideways.
 */
const pastTheEdge = (page: Page) =>
  page.evaluate(() => {
    const all = [...document.body.querySelectorAll('*')];
    const rows = all.filter((element) => {
      const { overflowX, overflowY } = getComputedStyle(element);
      return overflowX === 'auto' && overflowY === 'hidden';
    });
    return all
      .filter(
        (element) => element.matches('button, input') || element.firstChild?.nodeValue?.trim(),
      )
      .filter((element) => !element.closest('[aria-hidden=true], [aria-label="Map of hotels"]'))
      .filter((element) => !rows.some((row) => row.contains(element)))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });

async function seriousFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // Spares a blank page for each run, which only frames from other origins need.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function inspect(page: Page, stops: Stop[]) {
  for (const stop of stops) {
    const [name] = stop;
    await arriveAt(page, stop);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      // Polled, since colours are in between while a sheet fades in or the theme turns.
      await expect
        .configure({ soft: true, timeout: 10_000 })
        .poll(() => seriousFaults(page), `${name}, ${colorScheme}`)
        .toEqual([]);
    }
    expect.soft(await pastTheEdge(page), `${name} overflows`).toEqual([]);
  }
}

test.use({ viewport: { width: 320, height: 640 } });
test.slow();

test('a guest on a narrow phone can read every screen, in both themes', async ({ page }) => {
  await inspect(page, browsingStops());
});

test('a traveler on a narrow phone can read every booking, account and share screen, in both themes', async ({
  page,
  backend,
  signedIn,
}) => {
  const account = await signedIn({ profile: true, card: true });
  await inspect(page, await bookingStops(backend, account));
});
