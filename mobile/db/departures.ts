import { where } from 'firebase/firestore';
import type { Departure } from '@/domain/excursions/departures';
import type { PlainDate } from '@/domain/time';
import { readDocs } from './firestore';

// Firestore's limit for `in`.
const MAX_LISTED = 30;

/** One query, however many destinations a result spans. */
export async function readDeparturesOn(date: PlainDate, destinationIds: string[]) {
  if (!destinationIds.length) return [];
  const narrowed =
    destinationIds.length > MAX_LISTED ? [] : [where('destinationId', 'in', destinationIds)];
  return readDocs<Departure>('departures', where('date', '==', date), ...narrowed);
}

/** Only departures with sales have documents, so one query serves every month of the calendar. */
export const readDeparturesOf = (packageId: string, from: PlainDate) =>
  readDocs<Departure>('departures', where('packageId', '==', packageId), where('date', '>=', from));
