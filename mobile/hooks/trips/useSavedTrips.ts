import { useSavedTripsStore } from '@/mobile/store/savedTrips';

export const useSavedTrips = () => useSavedTripsStore((saved) => saved.trips);

export const useSavedTrip = (tripId: string | null) =>
  useSavedTripsStore(({ trips }) => trips.find(({ id }) => id === tripId));
