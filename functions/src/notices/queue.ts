import type { WriteBatch } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@/domain/collections';
import type { Message, Notice } from '@/domain/notices';

import type { Server } from '../server';

/** Written with the event it tells of. The sweep sends it, so a mail failure fails nothing else. */
export function queueNotice(
  { db, clock }: Server,
  batch: WriteBatch,
  { userId, bookingId }: Pick<Notice, 'userId' | 'bookingId'>,
  message: Message,
): void {
  const ref = db.collection(COLLECTIONS.notices).doc();
  const now = clock.now();
  batch.create(ref, {
    ...message,
    id: ref.id,
    userId,
    bookingId,
    createdAt: now,
    unsent: ['mail', 'sms'],
    attempts: 0,
    dueAt: now,
  } satisfies Notice);
}
