import { useFocusEffect } from '@react-navigation/native';
import { MINUTE } from '@/domain/time';
import { serverNow } from '@/mobile/services/clock';
import { useSavedTripsStore } from '@/mobile/store/savedTrips';
import { syncTrips } from '@/mobile/store/tripSync';

function syncIfStale() {
  const { syncedAt, syncing } = useSavedTripsStore.getState();
  if (!syncing && Math.abs(serverNow() - (syncedAt ?? 0)) > MINUTE) void syncTrips();
}

/** Bookings announce their own changes. This catches a trip renamed or shared on another phone. */
export const useSyncOnFocus = () => useFocusEffect(syncIfStale);
