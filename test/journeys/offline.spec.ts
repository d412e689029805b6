import { MINUTE } from '@/domain/time';

import { expect, test } from '../support/fixtures';
import { PASSPORT } from '../support/shopper';
import {
  buyWalk,
  scanScreen,
  scheduledReminders,
  shown,
  storedOnPhone,
  ticketOn,
} from './steps/trips';

const stampOn = (page) => shown(page, /^Last updated/).last();

/** Opens My trips once with a connection, and never opens the booking. */
async function saveOneTrip({ page, backend, signedIn }) {
  const { uid } = await signedIn();
  const { pnr } = await buyWalk(
    backend,
    uid,
    {},
    { pickup: { kind: 'point', pointId: 'station' } },
  );
  await page.goto('/trips');
  await expect.poll(() => storedOnPhone(page)).toContain(pnr);
  return { uid, pnr };
}

/** Moves the phone's clock on, so that a stamp wrongly renewed would read differently. */
const minutesPass = (page) => page.clock.setSystemTime(Date.now() + 5 * MINUTE);

test('acceptance 11: after a restart with no network, the trip and its voucher open', async ({
  page,
  backend,
  signedIn,
  network,
}) => {
  const { pnr } = await saveOneTrip({ page, backend, signedIn });
  expect(await storedOnPhone(page)).not.toContain(PASSPORT);
  await network.goOffline();
  const stamp = await stampOn(page).innerText();
  await minutesPass(page);
  await page.reload();

  await expect(shown(page, /You’re offline/)).toBeVisible();
  await page.getByRole('button', { name: /Amber Fort walk/ }).click();
  await expect(ticketOn(page)).toContainText(pnr);
  await expect(stampOn(page)).toHaveText(stamp);
  await expect.poll(() => scanScreen(page)).toBe(pnr);
  await expect(shown(page, 'By the ticket window.')).toBeVisible();
  await expect(shown(page, /Be there by .* 08:15/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Cancel booking.*Needs a connection/ }),
  ).toBeDisabled();

  await network.restore();
  await expect(stampOn(page)).not.toHaveText(stamp);
});

test('when Firestore cannot be reached or hangs, the trip and its stamp stay as they were', async ({
  page,
  backend,
  signedIn,
  network,
}) => {
  const { pnr } = await saveOneTrip({ page, backend, signedIn });
  const refresh = page.getByRole('button', { name: 'Refresh' });
  await network.refuseRequests();
  const stamp = await stampOn(page).innerText();
  await minutesPass(page);
  await page.reload();
  await expect(shown(page, 'Showing what is saved on your phone')).toBeVisible({ timeout: 20_000 });
  await refresh.click();
  await expect(refresh).toBeEnabled({ timeout: 20_000 });
  await expect(page.getByRole('button', { name: /Amber Fort walk/ })).toBeVisible();
  await expect(stampOn(page)).toHaveText(stamp);

  await network.hang();
  await page.reload();
  await page.getByRole('button', { name: 'Show voucher' }).click();
  await expect(ticketOn(page)).toContainText(pnr);
  await expect(stampOn(page)).toHaveText(stamp);
});

test('after signing out and in as someone else, nothing of the first account is shown or stored', async ({
  page,
  backend,
  signedIn,
  signInOnScreen,
}) => {
  const { uid, pnr } = await saveOneTrip({ page, backend, signedIn });
  await expect.poll(() => scheduledReminders(page)).toHaveLength(2);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => scheduledReminders(page)).toEqual([]);

  await page.getByRole('tab', { name: 'My trips' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await signInOnScreen();
  await expect(page.getByRole('button', { name: 'Plan your first trip' })).toBeVisible();
  for (const trace of [uid, pnr, 'Amber Fort walk', 'Asha']) {
    expect(await storedOnPhone(page)).not.toContain(trace);
    expect(await page.locator('body').textContent()).not.toContain(trace);
  }
});
