import { create } from 'zustand';
import type { Booking } from '@/domain/booking/booking';
import { updateTrip, type TripChanges } from '@/mobile/db/trips';
import { onSignOut, useAccountStore } from './account';
import { EMPTY_CACHE, type TripCache } from './tripCache';

type SavedTrips = TripCache & {
  /** Whether the phone's copy has been read. */
  restored: boolean;
  /** Counts what the app has learnt outside a sync. Each rise starts a sync. */
  edits: number;
  syncing: boolean;
  syncError: unknown;
  /** Whether the last write to the phone failed, as it does when storage is full. */
  unsaved: boolean;
  remindersOn: boolean;
};

export const useSavedTripsStore = create<SavedTrips>(() => ({
  ...EMPTY_CACHE,
  restored: false,
  edits: 0,
  syncing: false,
  syncError: null,
  unsaved: false,
  remindersOn: false,
}));

onSignOut(() => useSavedTripsStore.setState(useSavedTripsStore.getInitialState()));

export const withBookings = (bookings: readonly Booking[], newer: readonly Booking[]) => [
  ...new Map([...bookings, ...newer].map((booking) => [booking.id, booking])).values(),
];

function edit(change: (saved: SavedTrips) => Partial<TripCache>) {
  useSavedTripsStore.setState((saved) => ({ ...change(saved), edits: saved.edits + 1 }));
}

const including = (ids: string[], id: string) => [...new Set([...ids, id])];

/** Shows a callable's answer at once. It may already be out of date, so a sync then checks it. */
export function rememberBooking(booking: Booking) {
  if (booking.userId !== useAccountStore.getState().account?.id) return;
  edit(({ bookings, unchecked }) => ({
    bookings: withBookings(bookings, [booking]),
    unchecked: including(unchecked, booking.id),
  }));
}

/** Asks the server for a booking that is not on the phone. */
export function lookForBooking(id: string) {
  edit(({ unchecked }) => ({ unchecked: including(unchecked, id) }));
}

/** The change shows only once the server has acknowledged it. */
export const changeTrip = (id: string, changes: TripChanges) =>
  updateTrip(id, changes, () =>
    edit(({ trips }) => ({
      trips: trips.map((trip) => (trip.id === id ? { ...trip, ...changes } : trip)),
    })),
  );
