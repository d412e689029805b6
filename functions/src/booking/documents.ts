import { COLLECTIONS } from '@/domain/collections';
import type { Traveler } from '@/domain/travelers';

import type { Server } from '../server';

/** Birth dates and passports, copied before payment to where only the server reads. */
export interface BookingDocuments {
  userId: string;
  travelers: Traveler[];
}

export const documentsRef = ({ db }: Server, bookingId: string) =>
  db.collection(COLLECTIONS.bookingDocuments).doc(bookingId);

export async function travelersOf(server: Server, bookingId: string): Promise<Traveler[]> {
  const snapshot = await documentsRef(server, bookingId).get();
  return (snapshot.data() as BookingDocuments | undefined)?.travelers ?? [];
}
