import { updateDoc, type UpdateData } from 'firebase/firestore';
import type { User } from '@/domain/account';
import { acknowledged, docRef, readDoc } from './firestore';

export type UserChanges = Partial<Pick<User, 'name' | 'email' | 'preferences' | 'savedExcursions'>>;

export const readUser = (id: string) => readDoc<User>('users', id);

export const updateUser = (id: string, changes: UpdateData<UserChanges>) =>
  acknowledged(() => updateDoc(docRef('users', id), changes));
