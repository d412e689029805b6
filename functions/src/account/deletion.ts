import type { SavedPaymentMethod } from '@/domain/account';
import type { Booking } from '@/domain/booking/booking';
import { abandonOrder } from '@/domain/booking/orders';
import { openOrder, openPayment } from '@/domain/booking/state';
import { COLLECTIONS } from '@/domain/collections';
import { Refusal } from '@/domain/refusal';
import type { Instant } from '@/domain/time';

import { BookingFile } from '../booking/file';
import { callOffPayment } from '../booking/intents';
import type { Handler } from '../server';
import { forgetCard } from './cards';

const OWNED = [
  COLLECTIONS.trips,
  COLLECTIONS.travelerProfiles,
  COLLECTIONS.bookingDocuments,
  COLLECTIONS.enquiries,
  COLLECTIONS.supportTickets,
  COLLECTIONS.notices,
];
const KEYED_BY_USER = [COLLECTIONS.users, COLLECTIONS.openHolds, COLLECTIONS.tripGuards];

function requireSettled(booking: Booking): void {
  if (openPayment(booking) || openOrder(booking)?.paidAt) {
    throw new Refusal(
      'not_now',
      'A payment of yours is still being confirmed. Try again once it is.',
    );
  }
}

/** The money side of a booking stays, so that its refunds still finish and the books add up. */
function withoutPeople(booking: Booking, now: Instant): Booking {
  requireSettled(booking);
  return {
    ...abandonOrder(booking, 'released', now),
    travelerIds: [],
    travelers: [],
    contact: null,
    pickup: null,
    answers: [],
    tripId: null,
    joinsSharedTrip: null,
  };
}

/** The sign-in goes last, so that a deletion which is cut short can be asked for again. */
export const deleteAccount: Handler<'account', 'deleteAccount'> = async (server, _, uid) => {
  const { db, auth } = server;
  const own = async (name: string) =>
    (await db.collection(name).where('userId', '==', uid).get()).docs;

  const files = (await own(COLLECTIONS.bookings)).map((doc) => BookingFile.of(server, doc));
  await Promise.all(files.map(callOffPayment));
  for (const { booking } of files) requireSettled(booking);

  const cards = await own(COLLECTIONS.savedPaymentMethods);
  await Promise.all(cards.map((doc) => forgetCard(server, doc.data() as SavedPaymentMethod)));
  await Promise.all(files.map((file) => file.update(withoutPeople)));

  const batch = db.batch();
  for (const { ref } of (await Promise.all(OWNED.map(own))).flat()) batch.delete(ref);
  for (const name of KEYED_BY_USER) batch.delete(db.collection(name).doc(uid));
  await batch.commit();
  await auth.deleteUsers([uid]);
  return null;
};
