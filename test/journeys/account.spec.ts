import { freshPhone } from '../support/accounts';
import { expect, test } from '../support/fixtures';

const button = (scope, name) => scope.getByRole('button', { name });
const field = (page, name) => page.getByRole('textbox', { name });
const codeOnScreen = async (page) =>
  (await page.getByTestId('sms-text').innerText()).match(/\d{6}/)[0];

test('a new traveler mistypes the code, asks for another, and is still signed in after a restart', async ({
  page,
  backend,
}) => {
  const phone = freshPhone();
  await page.goto('/profile');
  await button(page, 'Sign in').click();

  await field(page, 'Phone number').fill('12345');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('Enter a valid phone number');

  await field(page, 'Phone number').fill(`0${phone.slice(3, 8)}-${phone.slice(8)}`);
  await button(page, 'Send code').click();
  const first = await codeOnScreen(page);
  await field(page, '6-digit code').fill(first === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('not right');

  await button(page, 'Resend code').click({ timeout: 45_000 });
  await expect(button(page, /Resend in \d+ s/)).toBeDisabled();
  expect(await backend.smsTo(phone)).toHaveLength(2);
  await field(page, '6-digit code').fill(await codeOnScreen(page));

  await button(page, 'Add your name').click();
  await field(page, 'Name').fill('Meena');
  await field(page, 'E-mail').fill('Meena@Example.com');
  await button(page, /^Save$/).click();
  await expect(button(page, 'Meena')).toContainText('meena@example.com');

  await page.reload();
  await expect(button(page, 'Meena')).toContainText(phone.slice(8));
});

test('a shared phone keeps its theme after sign-out, and nothing of the traveler', async ({
  page,
  signedIn,
  signInOnScreen,
}) => {
  const first = await signedIn();
  await page.emulateMedia({ colorScheme: 'light' });
  await page.goto('/profile');
  const title = page.getByRole('heading', { name: 'Profile' });
  await expect(title).toHaveCSS('color', 'rgb(15, 23, 42)');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(title).toHaveCSS('color', 'rgb(255, 255, 255)');

  await button(page, 'Sign out').click();
  await button(page.getByRole('alertdialog'), 'Sign out').click();
  await button(page, 'Sign in').click();
  const second = await signInOnScreen();
  await expect(button(page, 'Add your name')).toContainText(second.phone.slice(8));
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(first.uid);

  await page.reload();
  await expect(title).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('a traveler turns text messages off, and later deletes the account', async ({
  page,
  backend,
  signedIn,
}) => {
  const { uid } = await signedIn();
  const stored = async () => (await backend.db.doc(`users/${uid}`).get()).data();
  await page.goto('/profile');

  await button(page, 'Notifications').click();
  await page.getByRole('tab', { name: 'Preferences' }).click();
  await page.getByRole('switch', { name: 'Text messages' }).click();
  await expect.poll(stored).toMatchObject({ preferences: { sms: false, mail: true } });
  await button(page, 'Back').click();

  await button(page, 'Delete account').click();
  await expect(page.getByText('Shared links stop working')).toBeVisible();
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your trips, all in one place')).toBeVisible();
  expect(await stored()).toBeUndefined();
});
