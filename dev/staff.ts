import { logIn } from '@/scripts/staff/connection';

import { currentStack, functionUrl, LOOPBACK, standInsUrl } from './launcher/stack';
import { LOGINS } from './logins';
import { latestCode } from './standIns/messages/sms';

/** Signs the staff command in to the running local stack, as a test login or any phone number. */
async function signIn(who = 'admin') {
  const stack = currentStack();
  const phone = new Map<string, string>(Object.entries(LOGINS)).get(who) ?? who;
  const project = {
    functionsUrl: functionUrl(stack, '').slice(0, -1),
    authPrefix: `http://${LOOPBACK}:${stack.ports.auth}/`,
    apiKey: 'local',
  };
  await logIn(project, phone, async () => {
    const sent = await fetch(`${standInsUrl(stack)}/sms`);
    return latestCode(await sent.json(), phone) ?? '';
  });
  console.log(`npm run staff now acts on the local stack as ${who}.`);
}

signIn(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
