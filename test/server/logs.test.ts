import { inspect } from 'node:util';

import * as logger from 'firebase-functions/logger';

import { openShop } from '../support/shop';
import { PASSPORT } from '../support/shopper';

test('an outside company that quotes our request in its error gets nothing secret into the logs', async () => {
  const { asha, server, call } = await openShop();
  const sent = [];
  server.flights.book = server.sms.send = async (request) => {
    sent.push(request);
    throw new Error(`Rejected:\n${JSON.stringify(request)}`);
  };
  await asha.buy(await asha.findFlight('Delhi', 'Dubai', '2027-03-10'));
  // What a handler throws is logged by the platform.
  const thrown = await call(null, 'account', 'sendCode', { phone: '9876543210' }).catch(
    (error) => error,
  );

  const logged = inspect([logger.warn.mock.calls, logger.error.mock.calls, thrown], {
    depth: null,
  });
  expect(logged).toContain('confirmWithSeller');
  expect(sent[0].travelers[0].passportNo).toBe(PASSPORT);
  expect(logged).not.toContain(PASSPORT);
  expect(logged).not.toContain(/\d{6}/.exec(sent.at(-1).text)[0]);
});
