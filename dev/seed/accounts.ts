import type { Role, SavedPaymentMethod } from '@/domain/account';
import { COLLECTIONS } from '@/domain/collections';
import { fullName } from '@/domain/names';
import type { Traveler, TravelerProfile } from '@/domain/travelers';
import { accountFor } from '@/functions/src/account/signInAccount';
import { ownedId } from '@/functions/src/ids';
import type { Server } from '@/functions/src/server';

import type { Bank } from '../standIns/payments/bank';
import type { Remote } from '../standIns/remote';

export const SAMPLE_TRAVELER: Traveler = {
  firstName: 'Asha',
  lastName: 'Rao',
  dob: '1991-04-18',
  gender: 'female',
  nationality: 'IN',
  passportNo: 'Z4821937',
  passportExpiry: '2039-08-31',
};

export interface AccountOptions {
  phone: string;
  role?: Role;
  email?: string;
  /** Saves the sample traveler, and gives the account her name. */
  profile?: boolean;
  card?: boolean;
}

/** Makes an account as a first sign-in does, then fills it in as its owner would. */
export async function createAccount(
  server: Server,
  bank: Bank | Remote<Bank>,
  { phone, role, email, profile, card }: AccountOptions,
) {
  const { db, auth } = server;
  const uid = await accountFor(server, phone);
  const user = db.collection(COLLECTIONS.users).doc(uid);

  async function addOwned<T>(collection: string, fields: Omit<T, 'id' | 'userId'>, key: string) {
    const doc = db.collection(collection).doc(ownedId(uid, key));
    await doc.create({ ...fields, id: doc.id, userId: uid });
    return doc.id;
  }

  if (role) await auth.setCustomUserClaims(uid, { role });
  if (email) await user.update({ email });
  if (profile) await user.update({ name: fullName(SAMPLE_TRAVELER) });
  const profileId = profile
    ? await addOwned<TravelerProfile>(COLLECTIONS.travelerProfiles, SAMPLE_TRAVELER, 'sample')
    : null;
  const saved = card ? await bank.saveCard(uid) : null;
  const cardId =
    saved &&
    (await addOwned<SavedPaymentMethod>(COLLECTIONS.savedPaymentMethods, saved, saved.providerRef));
  return { uid, phone, email: email ?? null, profileId, cardId };
}

export type Account = Awaited<ReturnType<typeof createAccount>>;
