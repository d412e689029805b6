import { expect, type Page } from '@playwright/test';

import { payOnProviderPage, type PaymentOutcome } from '../../support/app';

export const ADULT = { firstName: 'Kabir', lastName: 'Shah', dob: '02/11/1988', gender: 'Male' };

type TypedTraveler = Partial<typeof ADULT & { passportNo: string; passportExpiry: string }>;

const FIELD_NAMES = {
  firstName: 'First name',
  lastName: 'Last name',
  dob: 'Date of birth',
  passportNo: 'Passport number',
  passportExpiry: 'Passport expiry',
};

export const travelerCard = (page: Page, number = 1) =>
  page.getByRole('group', { name: `Traveler ${number}`, exact: true });

/** The total beside the main button of the screen on top. */
export const shownTotal = (page: Page) =>
  page.getByTestId('total').filter({ visible: true }).last();

export async function fillTraveler(
  page: Page,
  number: number,
  { gender, ...typed }: TypedTraveler,
) {
  const card = travelerCard(page, number);
  for (const [field, text] of Object.entries(typed)) {
    await card.getByRole('textbox', { name: FIELD_NAMES[field as keyof typeof typed] }).fill(text);
  }
  if (gender) await card.getByRole('radio', { name: gender, exact: true }).click();
}

/**
 * Types these travelers in order (null leaves a prefilled one), and answers whatever the operator
 * insists on.
 */
export async function fillReview(page: Page, travelers: (TypedTraveler | null)[] = []) {
  await expect(travelerCard(page)).toBeVisible();
  for (const [index, traveler] of travelers.entries()) {
    if (traveler) await fillTraveler(page, index + 1, traveler);
  }
  for (const question of await page.getByTestId('required-question').all()) {
    const choices = question.getByRole('radio');
    if (await choices.count()) await choices.first().click();
    else await question.getByRole('textbox').fill('None');
  }
}

/** From Review to Payment. */
export async function completeReview(page: Page, travelers: (TypedTraveler | null)[] = []) {
  await fillReview(page, travelers);
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Pay now' })).toBeVisible();
}

/** Pays in whichever way is selected, and has the provider answer like this. */
export async function pay(page: Page, outcome: PaymentOutcome = 'Approve') {
  await page.getByRole('button', { name: 'Pay now' }).click();
  await payOnProviderPage(page, outcome);
}

/** Waits for Confirmation, and answers with the booking's id. */
export async function confirmedBookingId(page: Page) {
  await expect(page.getByRole('heading', { name: /^Booking (confirmed|changed)$/ })).toBeVisible();
  await expect(page).toHaveURL(/\/confirmation\//);
  return new URL(page.url()).pathname.replace('/confirmation/', '');
}

/** From Review to Confirmation. Answers with the booking's id. */
export async function checkOut(page: Page, travelers: (TypedTraveler | null)[] = []) {
  await completeReview(page, travelers);
  await pay(page);
  return confirmedBookingId(page);
}

/** From a change's Review to Confirmation, paying the difference if there is one. */
export async function confirmChange(page: Page) {
  await expect(page.getByText('Changing to')).toBeVisible();
  const confirm = page.getByRole('button', { name: 'Confirm change' });
  if (await confirm.isVisible()) {
    await confirm.click();
  } else {
    await page.getByRole('button', { name: 'Continue', exact: true }).click();
    await pay(page);
  }
  return confirmedBookingId(page);
}
