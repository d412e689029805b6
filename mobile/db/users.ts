import { updateDoc, type UpdateData } from 'firebase/firestore';
import type { User } from '@/domain/account';
import { Refusal } from '@/domain/refusal';
import { strings } from '@/mobile/constants/strings';
import { acknowledged, docRef, readDoc } from './firestore';

export type UserChanges = Partial<Pick<User, 'name' | 'email' | 'preferences' | 'savedExcursions'>>;

export async function readUser(id: string) {
  const user = await readDoc<User>('users', id);
  // The account was deleted on another phone, and this one's token has not run out yet.
  if (!user) throw new Refusal('not_found', strings.account.gone);
  return user;
}

export const updateUser = (id: string, changes: UpdateData<UserChanges>) =>
  acknowledged(() => updateDoc(docRef('users', id), changes));
