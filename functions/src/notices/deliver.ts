import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { User } from '@/domain/account';
import { COLLECTIONS } from '@/domain/collections';
import type { Notice, NoticeChannel } from '@/domain/notices';
import { MINUTE } from '@/domain/time';

import { BookingFile } from '../booking/file';
import { logFailure } from '../log';
import type { Server } from '../server';
import { composeMail } from './mail';

// With doubling waits this is about 17 hours. The notice stays in the inbox whatever happens.
const MAX_ATTEMPTS = 10;

type Send = (server: Server, notice: Notice, user: User) => Promise<void>;

const SENDERS: Record<NoticeChannel, Send> = {
  async mail(server, notice, user) {
    const booking = notice.bookingId
      ? (await BookingFile.open(server, notice.bookingId)).booking
      : null;
    const address = booking?.contact?.email ?? user.email;
    if (!address) return;
    const to = { name: booking?.contact?.name ?? user.name, address };
    await server.mail.send({ key: notice.id, to, ...(await composeMail(server, notice, booking)) });
  },
  sms: (server, { title, body }, { phone }) =>
    server.sms.send({ to: phone, text: `Padaav: ${title}. ${body}` }),
};

export async function deliverNotice(server: Server, doc: QueryDocumentSnapshot): Promise<void> {
  const notice = doc.data() as Notice;
  const attempts = notice.attempts + 1;
  const dueAt = attempts < MAX_ATTEMPTS ? server.clock.now() + MINUTE * 2 ** attempts : null;
  // Booking the next try first means that of two sweeps at once, only one gets to send.
  await doc.ref.update({ attempts, dueAt }, { lastUpdateTime: doc.updateTime });

  const account = await server.db.collection(COLLECTIONS.users).doc(notice.userId).get();
  const user = account.data() as User | undefined;
  let left = notice.unsent.length;
  for (const channel of notice.unsent) {
    try {
      if (user?.preferences[channel]) await SENDERS[channel](server, notice, user);
      left -= 1;
      await doc.ref.update({ unsent: FieldValue.arrayRemove(channel), dueAt: left ? dueAt : null });
    } catch (error) {
      logFailure(`A notice could not be sent by ${channel}`, error, { noticeId: notice.id });
    }
  }
}
