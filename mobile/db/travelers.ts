import { deleteDoc, setDoc, where } from 'firebase/firestore';

import type { TravelerProfile } from '@/domain/travelers';

import { acknowledged, docRef, readDocs } from './firestore';

export const readTravelers = (userId: string) =>
  readDocs<TravelerProfile>('travelerProfiles', where('userId', '==', userId));

export const saveTraveler = (profile: TravelerProfile) =>
  acknowledged(() => setDoc(docRef('travelerProfiles', profile.id), profile));

export const deleteTraveler = (id: string) =>
  acknowledged(() => deleteDoc(docRef('travelerProfiles', id)));
