import { useState } from 'react';
import type { Instant } from '@/domain/time';
import { overviewOf } from '@/domain/trips/overview';
import { useSavedBookings } from './useSavedBookings';
import { useSavedTrip } from './useSavedTrips';
import { useSyncOnFocus } from './useSyncOnFocus';

/** A trip. If it is merged or emptied while on screen, the trip that its bookings went to. */
export function useTrip(openedId: string, now: Instant) {
  const bookings = useSavedBookings();
  const [followedId, follow] = useState<string>();
  useSyncOnFocus();

  const member =
    bookings.find(({ tripId }) => tripId === openedId) ??
    bookings.find(({ id }) => id === followedId);
  if (member && member.id !== followedId) follow(member.id);

  const id = member?.tripId ?? openedId;
  return overviewOf(
    useSavedTrip(id),
    bookings.filter(({ tripId }) => tripId === id),
    now,
  );
}
