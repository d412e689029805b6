import { useSavedTripsStore } from '@/mobile/store/savedTrips';

/** The account's bookings as last heard from the server, in any status and no order. */
export const useSavedBookings = () => useSavedTripsStore((saved) => saved.bookings);
