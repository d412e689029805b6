import type { BrowserContext, Page } from '@playwright/test';

import { currentStack } from '@/dev/launcher/stack';

/** A phone tells an app that starts with no signal; a browser reports only changes. */
const announceOffline = (page: Page) => page.evaluate(() => dispatchEvent(new Event('offline')));

/** The ways a phone loses its connection. The app itself still loads, as an installed one would. */
export function networkOf(context: BrowserContext) {
  const { ports } = currentStack();
  const isApp = (url: URL) => Number(url.port) === ports.app;
  const isBackend = (url: URL) =>
    [ports.auth, ports.firestore, ports.functions].includes(Number(url.port));

  return {
    /** No signal, and the phone knows it. */
    async goOffline() {
      await context.route(isApp, async (route) => route.fulfill({ response: await route.fetch() }));
      // Chromium takes a page served that way for a public one, which needs leave to call loopback.
      await context.grantPermissions(['local-network-access']);
      await context.setOffline(true);
      for (const page of context.pages()) page.on('load', announceOffline);
    },
    /** The phone believes it is online, but each new request fails. */
    refuseRequests: () => context.route(isBackend, (route) => route.abort()),
    /** The phone believes it is online, but no new request is answered. */
    hang: () => context.route(isBackend, () => {}),
    async restore() {
      for (const page of context.pages()) page.off('load', announceOffline);
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.setOffline(false);
    },
  };
}
