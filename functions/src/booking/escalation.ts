import type { WriteBatch } from 'firebase-admin/firestore';

import type { Booking } from '@/domain/booking/booking';
import { COLLECTIONS } from '@/domain/collections';
import type { SupportTicket } from '@/domain/support';

import type { Server } from '../server';

export const ticketRef = ({ db }: Server, id: string) =>
  db.collection(COLLECTIONS.supportTickets).doc(id);

/** Asks a person to look at money that retrying has not moved. */
export function openTicket(
  server: Server,
  batch: WriteBatch,
  booking: Booking,
  id: string,
  problem: string,
) {
  return batch.set(ticketRef(server, id), {
    id,
    bookingId: booking.id,
    userId: booking.userId,
    category: 'payment',
    message: `${problem}, so we opened this request for you.`,
    status: 'open',
    reply: null,
    createdAt: server.clock.now(),
  } satisfies SupportTicket);
}
