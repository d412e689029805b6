import { chromium } from '@playwright/test';

import { CannotStart } from '@/dev/launcher/lifetime';
import { findOnPath } from '@/dev/launcher/prerequisites';
import { currentStack } from '@/dev/launcher/stack';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The installed Chromium, able to reach this machine only. */
export function launchOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? PROGRAM_NAMES.map(findOnPath).find(Boolean);
  if (!executablePath) {
    throw new CannotStart('Chromium is not on PATH. Install it, or name it in CHROMIUM_PATH.');
  }
  return {
    executablePath,
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
  };
}

export const launchChromium = () => chromium.launch(launchOptions());

/** A traveler's phone in India, pointed at the current stack's app. */
export function phoneContext() {
  return {
    baseURL: `http://localhost:${currentStack().ports.app}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
  };
}
