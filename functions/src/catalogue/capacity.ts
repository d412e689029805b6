import type { QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { COLLECTIONS } from '@/domain/collections';
import type { Departure } from '@/domain/excursions/departures';
import type { Excursion } from '@/domain/excursions/schema';
import { plusDays, todayInIndia } from '@/domain/time';

import { putIfUnchanged } from '../versioned';
import type { Store } from './listings';

const QUERIES_AT_ONCE = 16;

export async function comingDepartures(
  { db, clock }: Store,
  excursions: readonly Excursion[],
): Promise<QueryDocumentSnapshot[]> {
  // It is still yesterday in the Americas.
  const from = plusDays(todayInIndia(clock.now()), -1);
  const coming = db.collection(COLLECTIONS.departures).where('date', '>=', from);
  const results = await pLimit(QUERIES_AT_ONCE).map(excursions, ({ id }) =>
    coming.where('packageId', '==', id).get(),
  );
  return results.flatMap(({ docs }) => docs);
}

/** Brings departures into step with their options, provided that none sells a place meanwhile. */
export function alignDepartures(
  batch: WriteBatch,
  excursions: readonly Excursion[],
  departures: readonly QueryDocumentSnapshot[],
): void {
  for (const snapshot of departures) {
    const departure = snapshot.data() as Departure;
    const excursion = excursions.find(({ id }) => id === departure.packageId);
    const option = excursion?.options.find(({ id }) => id === departure.optionId);
    if (!excursion || !option) continue;
    const [{ capacity }, { destinationId }] = [option, excursion];
    if (capacity !== departure.capacity || destinationId !== departure.destinationId) {
      putIfUnchanged(batch, snapshot, { capacity, destinationId });
    }
  }
}
