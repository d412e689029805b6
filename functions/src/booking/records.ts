import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';

import type { Booking } from '@/domain/booking/booking';
import { claimsOf } from '@/domain/booking/claims';
import { messagesAbout } from '@/domain/booking/messages';
import { outlineOf } from '@/domain/booking/offer';
import { FAILURES_BEFORE_TICKET } from '@/domain/booking/refunds';
import { needsTrip, openOrder, openPayment } from '@/domain/booking/state';
import type { BookingIndex } from '@/domain/booking/stored';
import { COLLECTIONS } from '@/domain/collections';
import { formatRupees } from '@/domain/money';
import { instantOf, type Instant } from '@/domain/time';

import { queueNotice } from '../notices/queue';
import type { Server } from '../server';
import { documentsRef } from './documents';
import { openTicket } from './escalation';

const AT_ONCE = 0;

function dueAt(booking: Booking): Instant | null {
  const order = openOrder(booking);
  if (openPayment(booking) || booking.status === 'cancel_requested' || needsTrip(booking)) {
    return AT_ONCE;
  }
  const times = [
    ...(order ? [order.expiresAt ?? AT_ONCE] : []),
    ...booking.refunds.filter(({ status }) => status === 'pending').map(({ retryAt }) => retryAt),
  ];
  return times.length ? Math.min(...times) : null;
}

export function bookingDocument(booking: Booking): Booking & BookingIndex {
  return {
    ...booking,
    dueAt: dueAt(booking),
    endsAt: instantOf(outlineOf(booking.details).end),
    claims: [...claimsOf(booking).keys()],
    updatedAt: FieldValue.serverTimestamp(),
  };
}

/** Adds what follows from a write to a booking: its money records, notices and tickets. */
export function writeConsequences(
  server: Server,
  batch: WriteBatch,
  before: Booking,
  after: Booking,
): void {
  const { db } = server;
  const owner = { bookingId: after.id, userId: after.userId };

  for (const kind of ['payments', 'refunds'] as const) {
    const unchanged: object[] = before[kind];
    for (const record of after[kind]) {
      if (unchanged.includes(record)) continue;
      batch.set(db.collection(COLLECTIONS[kind]).doc(record.id), { ...record, ...owner });
    }
  }

  for (const { id, failures, amountPaise } of after.refunds) {
    const earlier = before.refunds.find((refund) => refund.id === id);
    if (failures !== FAILURES_BEFORE_TICKET || earlier?.failures === failures) continue;
    openTicket(
      server,
      batch,
      after,
      id,
      `A refund of ${formatRupees(amountPaise)} has not gone through`,
    );
  }

  // With no contact, the account has been deleted or the traveler never got as far as paying.
  if (!after.contact) return;
  // Passports and birth dates are of no further use to a booking that is over.
  if (after.status === 'failed' || after.status === 'cancelled') {
    batch.delete(documentsRef(server, after.id));
  }
  for (const message of messagesAbout(before, after)) queueNotice(server, batch, owner, message);
}
