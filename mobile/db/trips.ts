import { updateDoc, where } from 'firebase/firestore';
import type { Trip } from '@/domain/trips/trip';
import { acknowledged, docRef, readDocs } from './firestore';

export type TripChanges = Partial<Pick<Trip, 'name' | 'shareEnabled' | 'shareToken'>>;

export const readTrips = (userId: string) => readDocs<Trip>('trips', where('userId', '==', userId));

/** `onStored` also runs for a write that arrives after it was reported as timed out. */
export const updateTrip = (id: string, changes: TripChanges, onStored: () => void) =>
  acknowledged(() => updateDoc(docRef('trips', id), changes).then(onStored));
