import type { WriteBatch } from 'firebase-admin/firestore';

import type { Card, SavedPaymentMethod } from '@/domain/account';
import { abandonOrder } from '@/domain/booking/orders';
import { recordIntent, type Intent } from '@/domain/booking/payments';
import { openPayment } from '@/domain/booking/state';
import { COLLECTIONS } from '@/domain/collections';
import { isRefusal } from '@/domain/refusal';

import { ownedId } from '../ids';
import { logFailure } from '../log';
import type { Server } from '../server';
import type { BookingFile, Edit } from './file';

function saveCard({ db }: Server, batch: WriteBatch, userId: string, card: Card): void {
  const { providerRef, brand, last4, expMonth, expYear } = card;
  const id = ownedId(userId, providerRef);
  const saved: SavedPaymentMethod = { id, userId, providerRef, brand, last4, expMonth, expYear };
  batch.set(db.collection(COLLECTIONS.savedPaymentMethods).doc(id), saved);
}

/** One write records the provider's word, ends the expiry and pins the hold. */
export async function applyIntent(file: BookingFile, paymentId: string, intent: Intent) {
  const record: Edit = (booking, now, batch) => {
    const next = recordIntent(booking, paymentId, intent, now);
    const wantsSaving = booking.payments.some(({ id, saveCard }) => id === paymentId && saveCard);
    if (next !== booking && wantsSaving && booking.contact && 'card' in intent && intent.card) {
      saveCard(file.server, batch, booking.userId, intent.card);
    }
    return next;
  };
  try {
    await file.update(record);
  } catch (error) {
    if (!isRefusal(error, 'unavailable')) throw error;
    // Paid in time, but the departure was cancelled meanwhile.
    await file.update((booking, now, batch) =>
      record(abandonOrder(booking, 'unavailable', now), now, batch),
    );
  }
}

/** Asks the provider to cancel the open attempt. It stays open if the provider cannot. */
export async function callOffPayment(file: BookingFile): Promise<void> {
  const payment = openPayment(file.booking);
  if (!payment) return;
  const intent = await file.server.payments.cancelIntent(payment.id).catch((error: unknown) => {
    logFailure('A payment could not be cancelled', error, { paymentId: payment.id });
  });
  if (intent) await applyIntent(file, payment.id, intent);
}
