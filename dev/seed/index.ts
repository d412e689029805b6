import type { Server } from '@/functions/src/server';

import { publishSampleContent } from '../content';
import { LOGINS } from '../logins';
import type { Bank } from '../standIns/payments/bank';
import type { Remote } from '../standIns/remote';
import { createAccount, type AccountOptions } from './accounts';

/** Runs at every start: logins that exist are left alone, and content is dated from today again. */
export async function seed(server: Server, bank: Remote<Bank>) {
  async function login(options: AccountOptions) {
    const [known] = (await server.auth.getUsers([{ phoneNumber: options.phone }])).users;
    return (known ?? (await createAccount(server, bank, options))).uid;
  }

  await login({ phone: LOGINS.traveler, email: 'asha@example.com', profile: true, card: true });
  await login({ phone: LOGINS.agent, role: 'agent' });
  await publishSampleContent(server, await login({ phone: LOGINS.admin, role: 'admin' }));
}
