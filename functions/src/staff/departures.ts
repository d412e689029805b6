import pLimit from 'p-limit';

import { isOnDeparture, loseDeparture } from '@/domain/booking/cancellation';
import { netPaid } from '@/domain/booking/state';
import { COLLECTIONS } from '@/domain/collections';
import type { DepartureImpact } from '@/domain/contract';
import { departureId, type Departure, type DepartureKey } from '@/domain/excursions/departures';
import { startTimesOn } from '@/domain/excursions/schedule';
import type { Package } from '@/domain/excursions/schema';
import { sumOf } from '@/domain/money';
import { Refusal } from '@/domain/refusal';
import { daysBetween, todayInIndia } from '@/domain/time';

import { BookingFile } from '../booking/file';
import { settle } from '../booking/settle';
import type { Handlers, Server } from '../server';
import { commit, putIfUnchanged, retryOnConflict, versioned } from '../versioned';

const REFUNDS_AT_ONCE = 8;
const OLDEST_DAYS = 7;

const departureRef = ({ db }: Server, key: DepartureKey) =>
  db.collection(COLLECTIONS.departures).doc(departureId(key));

/** The stored departure, or one on the schedule that nobody has held yet. */
async function findDeparture(server: Server, key: DepartureKey) {
  // Far enough back for a departure that was called off at the last moment, and no further.
  if (daysBetween(key.date, todayInIndia(server.clock.now())) > OLDEST_DAYS) {
    throw new Refusal('invalid', `${key.date} is over ${OLDEST_DAYS} days ago. Check the year.`);
  }
  const stored = versioned<Departure>(await departureRef(server, key).get());
  if (stored.data) return { stored, departure: stored.data };

  const snapshot = await server.db.collection(COLLECTIONS.packages).doc(key.packageId).get();
  const item = snapshot.data() as Package | undefined;
  const option = item?.isExcursion && item.options.find(({ id }) => id === key.optionId);
  if (!option || !startTimesOn(option, key.date).includes(key.time)) {
    throw new Refusal('not_found', 'That excursion has no such option, date and time.');
  }
  const [{ destinationId }, { capacity }] = [item, option];
  const departure: Departure = {
    ...key,
    destinationId,
    capacity,
    sold: 0,
    holds: {},
    state: 'open',
  };
  return { stored, departure };
}

async function filesOn(server: Server, key: DepartureKey): Promise<BookingFile[]> {
  const { docs } = await server.db
    .collection(COLLECTIONS.bookings)
    .where('claims', 'array-contains', departureRef(server, key).path)
    .get();
  return docs.map((doc) => BookingFile.of(server, doc));
}

async function impactOn(server: Server, key: DepartureKey): Promise<DepartureImpact> {
  const [id, now] = [departureId(key), server.clock.now()];
  const bookings = (await filesOn(server, key)).map(({ booking }) => booking);
  const aboard = bookings.filter((booking) => booking.paidAt && isOnDeparture(booking, id));
  return {
    bookings: aboard.length,
    travelers: sumOf(aboard, ({ travelers }) => travelers.length),
    refundPaise: sumOf(
      bookings,
      (each) => netPaid(each) - netPaid(loseDeparture(each, id, '', now)),
    ),
  };
}

/** Refunds everyone on a departure whose sales are closed. The sweep resumes it if cut short. */
export async function clearDeparture(server: Server, departure: Departure): Promise<void> {
  const [id, reason] = [departureId(departure), departure.cancelReason ?? ''];
  await pLimit(REFUNDS_AT_ONCE).map(await filesOn(server, departure), async (file) => {
    await file.update((booking, now) => loseDeparture(booking, id, reason, now));
    await settle(file);
  });
  await departureRef(server, departure).update({ state: 'cancelled' });
}

export const departureActions: Handlers<'staff', 'departureImpact' | 'cancelDeparture'> = {
  async departureImpact(server, key) {
    await findDeparture(server, key);
    return impactOn(server, key);
  },

  async cancelDeparture(server, { reason, ...key }) {
    const closed = await retryOnConflict(async () => {
      const { stored, departure } = await findDeparture(server, key);
      const next: Departure = { ...departure, state: 'cancelling', cancelReason: reason };
      const batch = server.db.batch();
      putIfUnchanged(batch, stored, next);
      await commit(batch);
      return next;
    });
    const impact = await impactOn(server, key);
    await clearDeparture(server, closed);
    return impact;
  },
};
