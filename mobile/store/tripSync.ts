import { MINUTE } from '@/domain/time';
import { wasAbandoned } from '@/domain/trips/standing';
import {
  readBookingUpdates,
  readOwnBookings,
  watchBookingUpdates,
} from '@/mobile/db/bookingUpdates';
import { readTrips } from '@/mobile/db/trips';
import { serverNow } from '@/mobile/services/clock';
import { onSignOut } from './account';
import { useSavedTripsStore as store, withBookings } from './savedTrips';
import { EMPTY_CACHE, readTripCache, writeTripCache, type TripCache } from './tripCache';

/** The cache as the server now has it. Trips are read last, so each booking's trip is among them. */
async function fetchUpdates(accountId: string, cache: TripCache): Promise<TripCache> {
  const { bookings: updated, cursor } = await readBookingUpdates(accountId, cache.cursor);
  const missed = cache.unchecked.filter((id) => !updated.some((booking) => booking.id === id));
  const fresh = [...updated, ...(await readOwnBookings(accountId, missed))];
  return {
    bookings: fresh.length ? withBookings(cache.bookings, fresh) : cache.bookings,
    trips: await readTrips(accountId),
    cursor,
    unchecked: [],
    syncedAt: serverNow(),
  };
}

/** Keeps one account's trips in step between the server, the store and the phone's storage. */
class TripSync {
  private readonly accountId: string;
  private readonly subscriptions: (() => void)[] = [];
  private stopWatching: (() => void) | undefined;
  private stopped = false;
  private stored = EMPTY_CACHE;
  private readonly restoring: Promise<void>;
  private saving = Promise.resolve();
  private syncing: Promise<void> | undefined;
  private isWanted = false;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;

  constructor(accountId: string) {
    this.accountId = accountId;
    this.subscriptions.push(onSignOut(() => this.stop()));
    this.restoring = this.restore();
  }

  stop() {
    this.stopped = true;
    clearTimeout(this.retry);
    this.stopWatching?.();
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Asked during a sync, it runs once more afterwards. */
  sync() {
    this.isWanted = true;
    this.syncing ??= this.restoring.then(() => this.syncWhileWanted());
    return this.syncing;
  }

  private async restore() {
    this.stored = await readTripCache(this.accountId).catch(() => EMPTY_CACHE);
    if (this.stopped) return;
    store.setState(({ bookings, unchecked }) => ({
      ...this.stored,
      bookings: withBookings(this.stored.bookings, bookings),
      unchecked: [...this.stored.unchecked, ...unchecked],
      restored: true,
    }));
    this.subscriptions.push(
      store.subscribe(({ edits }, before) => {
        if (edits <= before.edits) return;
        this.save();
        void this.sync();
      }),
    );
  }

  private async syncWhileWanted() {
    while (this.isWanted && !this.stopped) {
      this.isWanted = false;
      const before = store.getState();
      store.setState({ syncing: true });
      const outcome = await fetchUpdates(this.accountId, before).then(
        // An answer that set out before the latest edit could undo it. Another is on its way.
        (cache) => (store.getState().edits === before.edits ? { ...cache, syncError: null } : {}),
        (syncError: unknown) => ({ syncError }),
      );
      if (this.stopped) return;
      store.setState({ ...outcome, syncing: this.isWanted });
      if ('syncedAt' in outcome) {
        this.save();
        this.watch();
      }
    }
    this.syncing = undefined;
    this.retryIfFailed();
  }

  // A weak signal comes back without the phone ever having said that it was offline.
  private retryIfFailed() {
    clearTimeout(this.retry);
    this.failures = store.getState().syncError ? this.failures + 1 : 0;
    if (!this.failures) return;
    this.retry = setTimeout(() => void this.sync(), Math.min(MINUTE, 1000 * 2 ** this.failures));
  }

  private watch() {
    this.stopWatching ??= watchBookingUpdates(
      this.accountId,
      store.getState().cursor,
      () => void this.sync(),
      () => (this.stopWatching = undefined),
    );
  }

  private save() {
    this.saving = this.saving.then(async () => {
      if (this.stopped) return;
      const saved = store.getState();
      // Only the server's word drops a hold, since the phone's clock may be wrong.
      const bookings = saved.bookings.filter(
        (booking) => !wasAbandoned(booking, booking.createdAt),
      );
      const cache = { ...saved, bookings };
      const unsaved = await writeTripCache(this.accountId, cache, this.stored).then(
        () => false,
        () => true,
      );
      if (!unsaved) this.stored = cache;
      if (!this.stopped) store.setState({ unsaved });
    });
  }
}

let current: TripSync | undefined;

/** Shows the account's saved trips, and keeps them current until the returned function is called. */
export function keepTripsInStep(accountId: string) {
  const sync = new TripSync(accountId);
  current = sync;
  void sync.sync();
  return () => sync.stop();
}

/** Never rejects: a failure is left in `syncError`, and the trips and their stamp stay as they were. */
export const syncTrips = async () => current?.sync();
