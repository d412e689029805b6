import { randomUUID } from 'node:crypto';

import { purchaseOf } from '@/domain/booking/offer';
import { newBooking } from '@/domain/booking/orders';
import type { Selection } from '@/domain/booking/selection';
import { payableOrder } from '@/domain/booking/state';
import { COLLECTIONS } from '@/domain/collections';
import { priceOf } from '@/domain/deals/rules';
import { Refusal } from '@/domain/refusal';
import type { Instant } from '@/domain/time';

import { currentDeals } from '../deals';
import { ownedId } from '../ids';
import type { Handler, Server } from '../server';
import { putIfUnchanged, retryOnConflict, versioned } from '../versioned';
import { BookingFile, bookingRef } from './file';
import { releaseOrder } from './release';
import { requireOffer } from './sellers';

const MAX_LIVE_HOLDS = 3;

interface OpenHold {
  bookingId: string;
  subject: string;
  expiresAt: Instant | null;
}

function subjectOf(selection: Selection): string {
  if (selection.mode === 'package') return selection.packageId;
  return selection.mode === 'bus' ? selection.busTripId : selection.offerId;
}

async function staysLive(server: Server, hold: OpenHold, isReplaced: boolean): Promise<boolean> {
  if ((hold.expiresAt ?? 0) <= server.clock.now()) return false;
  const file = await BookingFile.open(server, hold.bookingId);
  if (!payableOrder(file.booking, server.clock.now()) || file.booking.change) return false;
  if (!isReplaced) return true;
  await releaseOrder(file);
  if (file.booking.paidAt && file.booking.status !== 'failed') {
    throw new Refusal(
      'not_now',
      'Your earlier payment has just gone through. Check My trips before booking again.',
    );
  }
  return file.booking.status === 'pending';
}

export const hold: Handler<'checkout', 'hold'> = (server, input, uid) => {
  const { selection, code, replaces } = input;
  // The same request always names the same booking, so sending it twice makes one.
  const id = ownedId(uid, input.requestId);
  const subject = subjectOf(selection);
  // Every new hold rewrites this one document, which is what makes the limit hold in a race.
  const ledgerRef = server.db.collection(COLLECTIONS.openHolds).doc(uid);

  return retryOnConflict(async () => {
    const [[existing, ledgerSnapshot], offer, deals] = await Promise.all([
      server.db.getAll(bookingRef(server, id), ledgerRef),
      requireOffer(server, selection, id),
      currentDeals(server),
    ]);
    if (existing?.exists) return BookingFile.of(server, existing).update((booking) => booking);

    const ledger = versioned<{ holds: OpenHold[] }>(ledgerSnapshot!);
    const holds: OpenHold[] = [];
    for (const earlier of ledger.data?.holds ?? []) {
      const isReplaced = earlier.subject === subject || earlier.bookingId === replaces;
      if (!(await staysLive(server, earlier, isReplaced))) continue;
      // Its payment may yet succeed, and the traveler would have bought the same thing twice.
      if (earlier.subject === subject) throw new Refusal('payment_pending');
      holds.push(earlier);
    }
    if (holds.length >= MAX_LIVE_HOLDS) throw new Refusal('too_many_holds');

    const now = server.clock.now();
    const price = priceOf(purchaseOf(offer), deals, now, code);
    const booking = newBooking(id, uid, { selection, offer, price }, now, randomUUID());
    const batch = server.db.batch();
    holds.push({ bookingId: id, subject, expiresAt: booking.expiresAt });
    putIfUnchanged(batch, ledger, { holds });
    await BookingFile.create(server, booking, batch);
    return booking;
  });
};
