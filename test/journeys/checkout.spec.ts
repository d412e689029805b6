import type { Page } from '@playwright/test';

import { plusDays, todayInIndia } from '@/domain/time';

import { providerPageIn } from '../support/app';
import type { Backend } from '../support/backend';
import { expect, test } from '../support/fixtures';
import {
  ADULT,
  checkOut,
  completeReview,
  confirmedBookingId,
  fillReview,
  pay,
  shownTotal,
  travelerCard,
} from './steps/checkout';

const CRUISE = /Mandovi sunset cruise/;

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });

/** One adult at ₹900 and 5% tax, on a day that no automatic deal covers. */
async function reviewCruise(page: Page) {
  await page.goto(
    `/holidays/goa-sunset-cruise/departures?date=${plusDays(todayInIndia(Date.now()), 9)}`,
  );
  await button(page, 'Continue').click();
  await expect(travelerCard(page)).toBeVisible();
}

async function bookingsOf({ db }: Backend, uid: string) {
  const { docs } = await db.collection('bookings').where('userId', '==', uid).get();
  return docs.map((doc) => doc.data()).sort((a, b) => a.createdAt - b.createdAt);
}

test('a guest picks an excursion, signs in, pays and finds it in My trips', async ({
  page,
  backend,
  signInOnScreen,
}) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Holidays' }).last().click();
  await button(page, /^Goa/).first().click();
  await button(page, CRUISE).first().click();
  await button(page, 'Book').click();
  await button(page, 'More: Adult').click();
  const total = await shownTotal(page).innerText();
  await button(page, 'Continue').click();
  const { uid } = await signInOnScreen();

  await expect(page.getByRole('timer')).toHaveText(/^(09:\d\d|10:00)$/);
  await expect(shownTotal(page)).toHaveText(total);
  await completeReview(page, [ADULT, { ...ADULT, firstName: 'Nisha', gender: 'Female' }]);
  await page.getByRole('checkbox', { name: 'Save this card for next time' }).click();
  await button(page, 'Pay now').click();
  await expect(providerPageIn(page).getByText(total)).toBeVisible();
  await providerPageIn(page).getByRole('button', { name: 'Call back twice' }).click();

  await confirmedBookingId(page);
  const [booking] = await bookingsOf(backend, uid);
  expect(booking).toMatchObject({ status: 'confirmed', payments: [{ status: 'succeeded' }] });
  await expect(page.getByTestId('ticket')).toContainText(booking.pnr);

  await button(page, 'Go to My trips').click();
  await expect(page.getByRole('tab', { name: 'My trips', selected: true })).toBeVisible();
  await expect(button(page, CRUISE).first()).toBeVisible();

  await page.goto('/cards');
  await expect(page.getByText('Visa •••• 4242')).toBeVisible();
});

test('acceptance 7: a declined payment stays on Payment, pending, and can be retried', async ({
  page,
  backend,
  signedIn,
}) => {
  const { uid } = await signedIn({ profile: true, card: true });
  await reviewCruise(page);
  await completeReview(page);
  await pay(page, 'Decline');

  await expect(page.getByText('Your bank declined this payment.')).toBeVisible();
  await expect(page).toHaveURL(/\/payment\//);
  expect(await bookingsOf(backend, uid)).toMatchObject([{ status: 'pending' }]);

  await page.getByRole('radio', { name: 'Net banking' }).click();
  await pay(page);
  await confirmedBookingId(page);
  expect(await bookingsOf(backend, uid)).toMatchObject([
    {
      status: 'confirmed',
      payments: [{ status: 'failed' }, { status: 'succeeded', method: 'netbanking' }],
    },
  ]);
});

test('acceptance 12: a saved traveler is selectable and prefills the form', async ({
  page,
  signedIn,
}) => {
  await signedIn({ profile: true });
  await reviewCruise(page);
  const saved = page.getByRole('radio', { name: 'Asha Rao' });
  await expect(saved).toBeChecked();

  await page.getByRole('radio', { name: 'New traveler' }).click();
  await expect(field(page, 'First name')).toHaveValue('');
  await expect(field(page, 'Date of birth')).toHaveValue('');

  await saved.click();
  await expect(field(page, 'First name')).toHaveValue('Asha');
  await expect(field(page, 'Last name')).toHaveValue('Rao');
  await expect(field(page, 'Date of birth')).toHaveValue('18/04/1991');
  await expect(page.getByRole('radio', { name: 'Female' })).toBeChecked();
});

test('a traveler called only Meena is saved, prefilled and booked', async ({
  page,
  backend,
  signedIn,
}) => {
  const { uid } = await signedIn();
  await page.goto('/travelers');
  await button(page, 'Add traveler').click();
  await field(page, 'First name').fill('Meena');
  await field(page, 'Date of birth').pressSequentially('14031990');
  await page.getByRole('radio', { name: 'Female' }).click();
  await button(page, 'Save traveler').click();
  await expect(page.getByText('Born 14 Mar 1990')).toBeVisible();

  await reviewCruise(page);
  await expect(field(page, 'Contact name')).toHaveValue('Meena');
  await checkOut(page);
  expect(await bookingsOf(backend, uid)).toMatchObject([
    { travelers: [{ firstName: 'Meena', lastName: '' }] },
  ]);
});

test('a coupon typed as " goa30 " is GOA30, and its total is the one charged', async ({
  page,
  backend,
  signedIn,
}) => {
  const { uid } = await signedIn({ profile: true, card: true });
  await reviewCruise(page);
  await field(page, 'Coupon code').fill('stay30');
  await button(page, 'Apply').click();
  await expect(page.getByText('STAY30 is for hotels only.')).toBeVisible();

  await field(page, 'Coupon code').fill(' goa30 ');
  await button(page, 'Apply').click();
  await expect(page.getByText('GOA30 applied')).toBeVisible();
  await expect(shownTotal(page)).toHaveText('₹675');

  await checkOut(page);
  expect(await bookingsOf(backend, uid)).toMatchObject([{ payments: [{ amountPaise: 67_500 }] }]);
});

test('a hold that lapses offers to start again, and keeps what was typed', async ({
  page,
  backend,
  signedIn,
}) => {
  const { uid } = await signedIn();
  await reviewCruise(page);
  await fillReview(page, [ADULT]);
  const [held] = await bookingsOf(backend, uid);
  await backend.db.doc(`bookings/${held.id}`).update({ expiresAt: Date.now() });

  await button(page, 'Continue').click();
  await expect(page.getByText('Your time ran out')).toBeVisible();
  await button(page, 'Start again').click();
  await expect(page.getByText('Your places are held')).toBeVisible();
  await expect(field(page, 'Date of birth')).toHaveValue(ADULT.dob);

  await checkOut(page);
  expect(await bookingsOf(backend, uid)).toMatchObject([
    { status: 'failed' },
    { status: 'confirmed', travelers: [{ firstName: ADULT.firstName }] },
  ]);
});

test('a payment that hangs is picked up after a restart, and charged once', async ({
  page,
  backend,
  signedIn,
}) => {
  const { uid } = await signedIn({ profile: true, card: true });
  await reviewCruise(page);
  await completeReview(page);
  await pay(page, 'Hang');
  await expect(providerPageIn(page).getByText('Waiting for your bank')).toBeVisible();

  await page.goto('/');
  await expect(page).toHaveURL(/\/payment\//);
  await expect(page.getByText('If you paid, this updates by itself')).toBeVisible();

  const [pending] = await bookingsOf(backend, uid);
  await backend.bank.approve(pending.payments[0].id);
  await confirmedBookingId(page);
  expect(await bookingsOf(backend, uid)).toMatchObject([
    { status: 'confirmed', payments: [{ status: 'succeeded' }] },
  ]);
});
