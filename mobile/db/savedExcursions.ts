import { arrayRemove, arrayUnion } from 'firebase/firestore';
import { updateUser } from './users';

// Changed in place, so that two phones on one account do not overwrite each other's list.

export const saveExcursions = (userId: string, ids: string[]) =>
  updateUser(userId, { savedExcursions: arrayUnion(...ids) });

export const forgetExcursions = (userId: string, ids: string[]) =>
  updateUser(userId, { savedExcursions: arrayRemove(...ids) });
