import './offline';

import { rmSync } from 'node:fs';
import { relative } from 'node:path';
import { parseArgs } from 'node:util';

import { LOGINS } from '../logins';
import { startBackend } from './backend';
import { claimStack } from './emulators';
import { runCommand } from './lifetime';
import { requireNetworkAddress } from './prerequisites';
import { currentStack, stackAt, standInsUrl, type Stack } from './stack';
import { runTool } from './tools';

const welcome = (stack: Stack) => `
Padaav is at http://localhost:${stack.ports.app}

  Sign in with any mobile number; the code appears on screen and here.
  Traveler with a saved profile and card  ${LOGINS.traveler}
  Support agent                           ${LOGINS.agent}
  Content admin                           ${LOGINS.admin}

  Sent mail and SMS  ${standInsUrl(stack)}
  Data and logs      ${relative('.', stack.folder)} (npm run dev -- --fresh starts empty)

Ctrl-C saves the data and stops everything.
`;

runCommand(async () => {
  const { phone, fresh } = parseArgs({
    options: { phone: { type: 'boolean' }, fresh: { type: 'boolean' } },
  }).values;
  const stack = stackAt(currentStack().offset, phone ? requireNetworkAddress() : undefined);
  await claimStack(stack);
  if (fresh) rmSync(stack.folder, { recursive: true, force: true });

  console.log('Starting the emulators…');
  await startBackend(stack, 'developer');
  console.log(welcome(stack));
  if (phone) console.log(`Anyone on this network can reach the test data at ${stack.address}.\n`);

  const reach = phone ? '--lan' : '--localhost';
  // Expo draws the code that a phone scans only when it is not headless.
  const forPhone = { REACT_NATIVE_PACKAGER_HOSTNAME: stack.address, EXPO_UNSTABLE_HEADLESS: '0' };
  return runTool('expo', ['start', 'dev', reach, '--port', String(stack.ports.app)], {
    env: { ...process.env, EXPO_NO_METRO_LAZY: '1', ...(phone && forPhone) },
  });
});
