import { FieldValue } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@/domain/collections';
import { Refusal } from '@/domain/refusal';
import { HOUR, MINUTE, type Instant } from '@/domain/time';

import type { Server } from '../server';

export const RESEND_AFTER = MINUTE / 2;
const SENDS_PER_PHONE_PER_HOUR = 5;

function tooSoon(waitMs: number): Refusal {
  const wait =
    waitMs < MINUTE ? `${Math.ceil(waitMs / 1000)} s` : `${Math.ceil(waitMs / MINUTE)} min`;
  return new Refusal('rate_limited', `You can ask for another code in ${wait}.`);
}

function nextSendAt(sentAt: Instant[]): Instant {
  const afterLatest = (sentAt.at(-1) ?? 0) + RESEND_AFTER;
  const afterHourlyShare = (sentAt.at(-SENDS_PER_PHONE_PER_HOUR) ?? 0) + HOUR;
  return Math.max(afterLatest, afterHourlyShare);
}

/** Counts one send against the phone and the hour, and gives the function that takes it back. */
export async function countSend({ db, clock, settings }: Server, phone: string) {
  const now = clock.now();
  const forPhone = db.collection(COLLECTIONS.signInCodes).doc(phone);
  const forHour = db.collection(COLLECTIONS.signInLimits).doc(String(Math.floor(now / HOUR)));
  // Read by the collections' time-to-live policy.
  const deleteAt = new Date(now + HOUR);

  await db.runTransaction(async (transaction) => {
    const [phoneDoc, hourDoc] = await transaction.getAll(forPhone, forHour);
    const sentAt: Instant[] = phoneDoc?.get('sentAt') ?? [];
    const sent: number = hourDoc?.get('sent') ?? 0;
    if (nextSendAt(sentAt) > now) throw tooSoon(nextSendAt(sentAt) - now);
    if (sent >= settings.signInCodesPerHour) {
      throw new Refusal('rate_limited', 'We cannot send codes just now. Try again in a while.');
    }
    const latest = [...sentAt, now].slice(-SENDS_PER_PHONE_PER_HOUR);
    transaction.set(forPhone, { sentAt: latest, deleteAt }, { merge: true });
    transaction.set(forHour, { sent: sent + 1, deleteAt });
  });

  return () =>
    db
      .batch()
      .update(forPhone, { sentAt: FieldValue.arrayRemove(now) })
      .update(forHour, { sent: FieldValue.increment(-1) })
      .commit();
}
