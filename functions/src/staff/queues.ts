import type { User } from '@/domain/account';
import { COLLECTIONS } from '@/domain/collections';
import { Refusal } from '@/domain/refusal';
import type { Enquiry, SupportTicket } from '@/domain/support';

import { queueNotice } from '../notices/queue';
import type { Handlers, Server } from '../server';

const QUEUE_PAGE = 100;

async function oldestWith<T>({ db }: Server, collection: string, status: string): Promise<T[]> {
  const queue = db.collection(collection).where('status', '==', status).orderBy('createdAt');
  return (await queue.limit(QUEUE_PAGE).get()).docs.map((doc) => doc.data() as T);
}

async function existing({ db }: Server, collection: string, id: string) {
  const snapshot = await db.collection(collection).doc(id).get();
  if (!snapshot.exists) throw new Refusal('not_found', `Nothing in that queue has the id ${id}.`);
  return snapshot;
}

export const queueActions: Handlers<
  'staff',
  'tickets' | 'workTicket' | 'enquiries' | 'workEnquiry'
> = {
  async tickets(server, { status }) {
    const tickets = await oldestWith<SupportTicket>(server, COLLECTIONS.supportTickets, status);
    return Promise.all(
      tickets.map(async (ticket) => {
        const user = await server.db.collection(COLLECTIONS.users).doc(ticket.userId).get();
        return { ...ticket, phone: (user.data() as User | undefined)?.phone ?? null };
      }),
    );
  },

  async workTicket(server, { id, status, reply }) {
    const snapshot = await existing(server, COLLECTIONS.supportTickets, id);
    const ticket = snapshot.data() as SupportTicket;
    const batch = server.db.batch().update(snapshot.ref, { status, reply: reply ?? ticket.reply });
    if (reply && reply !== ticket.reply) {
      queueNotice(server, batch, ticket, {
        kind: 'support',
        title: 'Support replied',
        body: reply,
      });
    }
    await batch.commit();
    return null;
  },

  enquiries: (server, { status }) => oldestWith<Enquiry>(server, COLLECTIONS.enquiries, status),

  async workEnquiry(server, { id, status }) {
    await (await existing(server, COLLECTIONS.enquiries, id)).ref.update({ status });
    return null;
  },
};
