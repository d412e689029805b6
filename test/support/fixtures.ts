import { test as base, expect } from '@playwright/test';

import type { Account, AccountOptions } from '@/dev/seed/accounts';

import { payOnProviderPage, rememberSignIn, signInOnScreen, type PaymentOutcome } from './app';
import { connectToBackend, type Backend } from './backend';
import { networkOf } from './network';

// Chromium itself logs each 4xx answer, and that is how a callable refuses.
const REFUSED_CALL = /status of 4\d\d .*\/asia-south1\//;
const LOST_CONNECTION = /net::ERR_|@firebase\/firestore/;

interface Fixtures {
  /** Makes an account that is already signed in on this phone. Call it before `page.goto`. */
  signedIn(options?: Partial<AccountOptions>): Promise<Account>;
  /** Completes the sign-in screen, with a new number unless one is given in E.164. */
  signInOnScreen(phone?: string): Promise<{ uid: string; phone: string }>;
  payOnProviderPage(outcome?: PaymentOutcome): Promise<void>;
  network: ReturnType<typeof networkOf>;
  /** A journey fails on any console error or uncaught exception that it has not allowed. */
  allowConsoleError(pattern: RegExp): void;
}

export const test = base.extend<Fixtures, { backend: Backend }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from it.
  backend: [({}, provide) => provide(connectToBackend()), { scope: 'worker' }],

  signedIn: ({ page, backend }, provide) =>
    provide(async (options) => {
      const account = await backend.traveler(options);
      await rememberSignIn(page, backend, account.uid);
      return account;
    }),

  signInOnScreen: ({ page, backend }, provide) =>
    provide((phone) => signInOnScreen(page, backend, phone)),

  payOnProviderPage: ({ page }, provide) => provide((outcome) => payOnProviderPage(page, outcome)),

  network: async ({ context, allowConsoleError }, provide) => {
    allowConsoleError(LOST_CONNECTION);
    await provide(networkOf(context));
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },

  allowConsoleError: [
    async ({ context }, provide) => {
      const allowed = [REFUSED_CALL];
      const errors: string[] = [];
      context.on('weberror', (thrown) =>
        errors.push(String(thrown.error().stack ?? thrown.error())),
      );
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
      });
      await provide((pattern) => allowed.push(pattern));
      const unexpected = errors.filter((error) => !allowed.some((pattern) => pattern.test(error)));
      expect(unexpected, 'errors in the browser console').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
