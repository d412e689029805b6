import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { plusDays, todayInIndia } from '@/domain/time';

import type { Backend } from '../../support/backend';
import { shopper } from '../../support/shopper';
import { anExcursion, aWalk } from '../../support/wares';

export const inDays = (days: number) => plusDays(todayInIndia(Date.now()), days);

/** Buys a ₹1,000 walk that no other journey can sell out. */
export async function buyWalk(backend: Backend, uid: string, departure = {}, review = {}) {
  const packageId = `walk-${randomUUID()}`;
  await backend.db.doc(`packages/${packageId}`).set(anExcursion({ id: packageId }));
  return shopper(backend, uid).buy(aWalk({ packageId, date: inDays(20), ...departure }), review);
}

/** Text on the screen that is on top. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const ticketOn = (page: Page) => page.getByTestId('ticket').filter({ visible: true });

/** What a scanner pointed at the phone would read. */
export async function scanScreen(page: Page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

export const scheduledReminders = (page: Page): Promise<{ title: string }[]> =>
  page.evaluate(() => JSON.parse(localStorage.getItem('standIn.reminders') ?? '[]'));

export const storedOnPhone = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
