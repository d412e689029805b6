import { COLLECTIONS } from '@/domain/collections';
import type { Trip } from '@/domain/trips/trip';

import type { Server } from '../server';

export async function findTrip({ db }: Server, id: string): Promise<Trip | undefined> {
  return (await db.collection(COLLECTIONS.trips).doc(id).get()).data() as Trip | undefined;
}

export async function bookingsIn({ db }: Server, tripId: string) {
  return (await db.collection(COLLECTIONS.bookings).where('tripId', '==', tripId).get()).docs;
}
