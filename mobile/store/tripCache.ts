import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Booking } from '@/domain/booking/booking';
import type { Instant } from '@/domain/time';
import type { Trip } from '@/domain/trips/trip';
import type { SyncCursor } from '@/mobile/db/bookingUpdates';
import { keptUntilSignOut } from './storage';

export type TripCache = {
  trips: Trip[];
  bookings: Booking[];
  cursor: SyncCursor | null;
  /** Bookings that the next sync must read, whatever their `updatedAt`. */
  unchecked: string[];
  syncedAt: Instant | null;
};

/** Raise it when `Booking`, `Trip` or the layout changes, and go on reading the older versions. */
const FORMAT_VERSION = 1;

// Android cannot read back a row over 2 MB, so each booking has its own row beside this one.
type Index = Omit<TripCache, 'bookings'> & { version: number; bookingIds: string[] };

export const EMPTY_CACHE: TripCache = {
  trips: [],
  bookings: [],
  cursor: null,
  unchecked: [],
  syncedAt: null,
};

const indexKey = (accountId: string) => keptUntilSignOut(`trips.${accountId}`, FORMAT_VERSION).name;
const rowKey = (accountId: string, bookingId: string) => `${indexKey(accountId)}.${bookingId}`;

function parsed<Value>(text: string | null): Value | null {
  try {
    return JSON.parse(text ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

export async function readTripCache(accountId: string): Promise<TripCache> {
  const index = parsed<Index>(await AsyncStorage.getItem(indexKey(accountId)));
  if (index?.version !== FORMAT_VERSION) return EMPTY_CACHE;
  const { version, bookingIds, ...cache } = index;
  const keys = bookingIds.map((id) => rowKey(accountId, id));
  const rows = keys.length ? await AsyncStorage.multiGet(keys) : [];
  const bookings = rows.flatMap(([, text]) => parsed<Booking>(text) ?? []);
  // A damaged row costs only its own booking, and only until the next sync starts over.
  return { ...cache, bookings, cursor: bookings.length === keys.length ? cache.cursor : null };
}

/** Writes only what differs from `stored`, and the index last, so that it never runs ahead. */
export async function writeTripCache(accountId: string, cache: TripCache, stored: TripCache) {
  const { bookings, trips, cursor, unchecked, syncedAt } = cache;
  const bookingIds = bookings.map(({ id }) => id);
  const index: Index = { version: FORMAT_VERSION, bookingIds, trips, cursor, unchecked, syncedAt };
  const rows = bookings
    .filter((booking) => !stored.bookings.includes(booking))
    .map((booking): [string, string] => [rowKey(accountId, booking.id), JSON.stringify(booking)]);
  await AsyncStorage.multiSet([...rows, [indexKey(accountId), JSON.stringify(index)]]);

  const dropped = stored.bookings.filter(({ id }) => !bookingIds.includes(id));
  await Promise.all(dropped.map(({ id }) => AsyncStorage.removeItem(rowKey(accountId, id))));
}
