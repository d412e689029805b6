import { randomInt } from 'node:crypto';

import { createAccount, type AccountOptions } from '@/dev/seed/accounts';

/** A valid Indian mobile number that no other test has. */
export const freshPhone = () => `+9198${randomInt(10_000_000, 100_000_000)}`;

type Arguments = Parameters<typeof createAccount>;

export function accountMakers(server: Arguments[0], bank: Arguments[1]) {
  const traveler = (options: Partial<AccountOptions> = {}) =>
    createAccount(server, bank, { phone: freshPhone(), ...options });
  return {
    traveler,
    agent: () => traveler({ role: 'agent' }),
    admin: () => traveler({ role: 'admin' }),
  };
}
