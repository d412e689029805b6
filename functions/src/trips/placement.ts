import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';

import type { Booking } from '@/domain/booking/booking';
import { outlineOf, type Offer } from '@/domain/booking/offer';
import { needsTrip } from '@/domain/booking/state';
import { bookingFrom } from '@/domain/booking/stored';
import { COLLECTIONS } from '@/domain/collections';
import { Refusal } from '@/domain/refusal';
import { instantOf } from '@/domain/time';
import { LONGEST_GAP, nameTrip, offersIn, placeBooking } from '@/domain/trips/grouping';
import type { Trip } from '@/domain/trips/trip';

import { BookingFile } from '../booking/file';
import type { Handler, Server } from '../server';
import { putIfUnchanged, versioned } from '../versioned';
import { bookingsIn } from './trips';

/** Makes the batch fail if another of the traveler's bookings is placed or moved meanwhile. */
async function guardTrips({ db }: Server, batch: WriteBatch, uid: string): Promise<void> {
  const guard = versioned(await db.collection(COLLECTIONS.tripGuards).doc(uid).get());
  putIfUnchanged(batch, guard, { edits: FieldValue.increment(1) });
}

function createTrip({ db }: Server, batch: WriteBatch, booking: Booking, arranged: boolean) {
  const ref = db.collection(COLLECTIONS.trips).doc();
  const name = nameTrip([booking.details]);
  batch.create(ref, {
    id: ref.id,
    userId: booking.userId,
    name,
    givenName: name,
    arranged,
    shareEnabled: false,
    shareToken: null,
  } satisfies Trip);
  return ref.id;
}

function renamed(trip: Trip, offers: Offer[]): Pick<Trip, 'name' | 'givenName'> {
  const givenName = nameTrip(offers);
  return { givenName, name: trip.name === trip.givenName ? givenName : trip.name };
}

export function placeInTrip(file: BookingFile): Promise<Booking> {
  const { server } = file;
  return file.update(async (booking, _, batch) => {
    if (!needsTrip(booking)) return booking;
    const own = (name: string) => server.db.collection(name).where('userId', '==', booking.userId);
    const earliest = instantOf(outlineOf(booking.details).start) - LONGEST_GAP;
    await guardTrips(server, batch, booking.userId);
    const [trips, nearby] = await Promise.all([
      own(COLLECTIONS.trips).get(),
      own(COLLECTIONS.bookings).where('endsAt', '>=', earliest).get(),
    ]);
    const others = nearby.docs.map((doc) => bookingFrom(doc.data()));
    const { trip, absorbed } = placeBooking(
      booking,
      trips.docs.map((doc) => doc.data() as Trip),
      others,
    );
    if (!trip) return { ...booking, tripId: createTrip(server, batch, booking, false) };

    const offers = [booking.details, ...offersIn([trip, ...absorbed], others)];
    // These conditions stop a trip that was shared a moment ago from gaining or losing bookings.
    for (const doc of trips.docs) {
      if (doc.id === trip.id) putIfUnchanged(batch, doc, renamed(trip, offers));
      if (!absorbed.some(({ id }) => id === doc.id)) continue;
      putIfUnchanged(batch, doc, undefined);
      for (const { ref } of await bookingsIn(server, doc.id)) {
        batch.update(ref, { tripId: trip.id, updatedAt: FieldValue.serverTimestamp() });
      }
    }
    return { ...booking, tripId: trip.id };
  });
}

export const moveBooking: Handler<'bookings', 'move'> = async (server, input, uid) => {
  const trips = server.db.collection(COLLECTIONS.trips);
  const file = await BookingFile.openOwn(server, input.bookingId, uid);
  return file.update(async (booking, _, batch) => {
    if (!booking.tripId)
      throw new Refusal('not_now', 'A booking can be moved once it is confirmed.');
    await guardTrips(server, batch, uid);
    const isAlone = (await bookingsIn(server, booking.tripId)).length === 1;
    if (input.tripId === booking.tripId || (isAlone && !input.tripId)) return booking;

    if (isAlone) batch.delete(trips.doc(booking.tripId));
    else batch.update(trips.doc(booking.tripId), { arranged: true });
    if (!input.tripId) return { ...booking, tripId: createTrip(server, batch, booking, true) };

    const target = versioned<Trip>(await trips.doc(input.tripId).get());
    if (target.data?.userId !== uid) throw new Refusal('not_found', 'We could not find that trip.');
    putIfUnchanged(batch, target, { arranged: true });
    return { ...booking, tripId: input.tripId };
  });
};
