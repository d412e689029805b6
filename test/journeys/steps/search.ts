import { expect, type Locator, type Page } from '@playwright/test';

import { formatRupees, parseRupees } from '@/domain/money';

import type { Backend } from '../../support/backend';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export async function pickPlace(page: Page, field: string, typed: string, suggestion: RegExp) {
  await button(page, new RegExp(`^${field}:`)).click();
  const sheet = page.getByRole('dialog', { name: field });
  await sheet.getByRole('searchbox').fill(typed);
  await sheet.getByRole('button', { name: suggestion }).first().click();
}

/** The last number in each of these texts, such as a price or a distance. */
export async function numbersIn(texts: Locator) {
  return (await texts.allTextContents()).map((text) =>
    Number(
      text
        .replaceAll(',', '')
        .match(/\d+(\.\d+)?/g)
        ?.at(-1),
    ),
  );
}

export const ascending = (numbers: number[]) => [...numbers].sort((a, b) => a - b);

/** From Confirmation: cancels, and checks that the refund is the amount that was shown. */
export async function cancelForRefund(page: Page, backend: Backend, bookingId: string) {
  await button(page, 'View booking').click();
  await button(page, /^Cancel booking/).click();
  const confirm = button(page, /^Cancel and refund/);
  const amountPaise = parseRupees((await confirm.innerText()).replace('Cancel and refund ', ''));
  await confirm.click();

  await expect(page.getByTestId('history')).toContainText(
    /Cancellation requested.*Cancellation confirmed/,
  );
  await expect(page.getByTestId('refund')).toContainText(formatRupees(amountPaise));
  const refunds = await backend.db.collection('refunds').where('bookingId', '==', bookingId).get();
  expect(refunds.docs.map((refund) => refund.data())).toMatchObject([{ amountPaise }]);
}

export const bookingIn = async ({ db }: Backend, id: string) =>
  (await db.doc(`bookings/${id}`).get()).data();
