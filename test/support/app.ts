import { expect, type Page } from '@playwright/test';

import { strings } from '@/mobile/constants/strings';

import { freshPhone } from './accounts';
import type { Backend } from './backend';

const BLANK_PAGE = '/blank';
const TOKEN_LIFE_MS = 3_600_000;

/** Leaves the phone as an earlier sign-in would have. Open the app afterwards. */
export async function rememberSignIn(page: Page, backend: Backend, uid: string) {
  const { idToken: accessToken, refreshToken } = await backend.sessionOf(uid);
  const stsTokenManager = { accessToken, refreshToken, expirationTime: Date.now() + TOKEN_LIFE_MS };
  const stored = {
    'firebase:authUser:emulator:[DEFAULT]': {
      uid,
      emailVerified: false,
      isAnonymous: false,
      stsTokenManager,
    },
    'padaav.lastAccount': { state: { account: { id: uid } }, version: 1 },
  };
  const body = '<link rel="icon" href="data:,">';
  await page.route(BLANK_PAGE, (route) => route.fulfill({ contentType: 'text/html', body }), {
    times: 1,
  });
  await page.goto(BLANK_PAGE);
  await page.evaluate((entries) => {
    for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
  }, Object.entries(stored));
}

/** Completes the sign-in screen, which must be showing. */
export async function signInOnScreen(page: Page, backend: Backend, phone = freshPhone()) {
  const words = strings.account.signIn;
  await page.getByRole('textbox', { name: words.phone }).fill(phone);
  await page.getByRole('button', { name: words.sendCode }).click();
  const codeField = page.getByRole('textbox', { name: words.code });
  await expect(codeField).toBeVisible();
  await codeField.fill((await backend.codeSentTo(phone)) ?? '');
  await expect(codeField).toBeHidden();
  const { uid } = await backend.server.auth.getUserByPhoneNumber(phone);
  return { uid, phone };
}

export type PaymentOutcome = 'Approve' | 'Decline' | 'Hang' | 'Succeed late' | 'Call back twice';

export const providerPageIn = (page: Page) => page.frameLocator('iframe[title="Payment page"]');

export const payOnProviderPage = (page: Page, outcome: PaymentOutcome = 'Approve') =>
  providerPageIn(page).getByRole('button', { name: outcome }).click();
