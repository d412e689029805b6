import './dev/launcher/offline';
import { defineConfig } from '@playwright/test';
import { launchOptions, phoneContext } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...phoneContext(),
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
