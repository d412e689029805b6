import type { Role } from '@/domain/account';
import { Refusal } from '@/domain/refusal';

import type { Handler, Server } from '../server';
import { uidOfPhone } from './lookups';

/** Asks Auth, because the claim in a caller's token can be an hour old. */
export async function requireRole({ auth }: Server, uid: string, needed: Role): Promise<void> {
  const [user] = (await auth.getUsers([{ uid }])).users;
  const role: unknown = user?.disabled ? null : user?.customClaims?.role;
  if (role !== 'admin' && role !== needed) {
    throw new Refusal('forbidden', `Only an ${needed} can do that.`);
  }
}

export const setRole: Handler<'staff', 'setRole'> = async (server, { phone, role }, uid) => {
  const theirUid = await uidOfPhone(server, phone);
  // This is also what keeps the last admin from being removed.
  if (theirUid === uid) throw new Refusal('forbidden', 'Ask another admin to change your role.');
  await server.auth.setCustomUserClaims(theirUid, role && { role });
  return null;
};
