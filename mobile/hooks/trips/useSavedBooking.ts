import { useEffect } from 'react';
import { lookForBooking, useSavedTripsStore } from '@/mobile/store/savedTrips';
import { useSyncOnFocus } from './useSyncOnFocus';

/** One booking from the phone. The server is asked for it if it is not there. */
export function useSavedBooking(bookingId: string) {
  const booking = useSavedTripsStore(({ bookings }) => bookings.find(({ id }) => id === bookingId));
  const isMissing = useSavedTripsStore(({ restored }) => restored) && !booking;
  useSyncOnFocus();
  useEffect(() => {
    if (isMissing) lookForBooking(bookingId);
  }, [isMissing, bookingId]);
  return booking;
}
