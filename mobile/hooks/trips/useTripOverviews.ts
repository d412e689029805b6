import { useMemo } from 'react';
import type { Instant } from '@/domain/time';
import { tripOverviews } from '@/domain/trips/overview';
import { useSavedBookings } from './useSavedBookings';
import { useSavedTrips } from './useSavedTrips';

export function useTripOverviews(now: Instant) {
  const trips = useSavedTrips();
  const bookings = useSavedBookings();
  return useMemo(() => tripOverviews(trips, bookings, now), [trips, bookings, now]);
}
