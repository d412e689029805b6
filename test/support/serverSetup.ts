import '@/dev/launcher/offline';

import { deleteApp, getApps } from 'firebase-admin/app';

// Many tests cause failures on purpose. What the server logs is kept for them to inspect, as in
// `warn.mock.calls`, and printed only with SERVER_LOGS=1.
jest.doMock('firebase-functions/logger', () => {
  const logger = jest.requireActual('firebase-functions/logger');
  const recorded = ['debug', 'log', 'info', 'warn', 'error'].map((level) => [
    level,
    jest.fn(process.env.SERVER_LOGS ? logger[level] : undefined),
  ]);
  return { ...logger, ...Object.fromEntries(recorded) };
});

afterAll(() => Promise.all(getApps().map(deleteApp)));
