import { documentId, limit, orderBy, startAfter, Timestamp, where } from 'firebase/firestore';
import type { Booking } from '@/domain/booking/booking';
import { bookingFrom } from '@/domain/booking/stored';
import { readDocs, watchDocs } from './firestore';

/** The last booking that a sync read, and its server-written `updatedAt`. */
export type SyncCursor = { seconds: number; nanoseconds: number; id: string };

type Stored = Booking & { updatedAt: Timestamp };

// Small enough that a weak signal delivers each page before it times out.
const PAGE_SIZE = 40;

const updatedAfter = (userId: string, cursor: SyncCursor | null) => [
  where('userId', '==', userId),
  orderBy('updatedAt'),
  orderBy(documentId()),
  ...(cursor ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)] : []),
];

export async function readBookingUpdates(userId: string, since: SyncCursor | null) {
  const bookings: Booking[] = [];
  let cursor = since;
  for (;;) {
    const page = await readDocs<Stored>(
      'bookings',
      ...updatedAfter(userId, cursor),
      limit(PAGE_SIZE),
    );
    for (const stored of page) {
      const { seconds, nanoseconds } = stored.updatedAt;
      cursor = { seconds, nanoseconds, id: stored.id };
      bookings.push(bookingFrom(stored));
    }
    if (page.length < PAGE_SIZE) return { bookings, cursor };
  }
}

/** Asked as queries, so that an id which is not this traveler's is left out instead of refused. */
export async function readOwnBookings(userId: string, ids: readonly string[]) {
  const found = await Promise.all(
    ids.map((id) =>
      readDocs<Stored>('bookings', where('userId', '==', userId), where('id', '==', id)),
    ),
  );
  return found.flat().map(bookingFrom);
}

export function watchBookingUpdates(
  userId: string,
  since: SyncCursor | null,
  onUpdate: () => void,
  onError: (error: Error) => void,
) {
  return watchDocs(
    'bookings',
    updatedAfter(userId, since),
    (docs) => docs.length && onUpdate(),
    onError,
  );
}
