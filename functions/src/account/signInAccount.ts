import type { User } from '@/domain/account';
import { COLLECTIONS } from '@/domain/collections';
import { Refusal } from '@/domain/refusal';

import type { Server } from '../server';

/** The id of the account with this phone, which is made if this is its first sign-in. */
export async function accountFor({ auth, db, clock }: Server, phone: string): Promise<string> {
  const [known] = (await auth.getUsers([{ phoneNumber: phone }])).users;
  if (known?.disabled) throw new Refusal('forbidden', 'This account has been suspended.');
  const { uid } = known ?? (await auth.createUser({ phoneNumber: phone }));

  const profile = db.collection(COLLECTIONS.users).doc(uid);
  if (!(await profile.get()).exists) {
    await profile.create({
      id: uid,
      phone,
      name: '',
      email: null,
      preferences: { mail: true, sms: true, reminders: true },
      savedExcursions: [],
      createdAt: clock.now(),
    } satisfies User);
  }
  return uid;
}
