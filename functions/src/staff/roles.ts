import type { Role } from '@/domain/account';
import { Refusal } from '@/domain/refusal';

import type { Handler, Server } from '../server';

/** Asks Auth, because the claim in a caller's token can be an hour old. */
export async function requireRole({ auth }: Server, uid: string, needed: Role): Promise<void> {
  const [user] = (await auth.getUsers([{ uid }])).users;
  const role: unknown = user?.disabled ? null : user?.customClaims?.role;
  if (role !== 'admin' && role !== needed) {
    throw new Refusal('forbidden', `Only an ${needed} can do that.`);
  }
}

export const setRole: Handler<'staff', 'setRole'> = async ({ auth }, { phone, role }, uid) => {
  const [user] = (await auth.getUsers([{ phoneNumber: phone }])).users;
  if (!user) throw new Refusal('not_found', `${phone} has not signed in to Padaav yet.`);
  // This is also what keeps the last admin from being removed.
  if (user.uid === uid) throw new Refusal('forbidden', 'Ask another admin to change your role.');
  await auth.setCustomUserClaims(user.uid, role && { role });
  return null;
};
