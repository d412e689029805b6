import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { seatsNow } from '@/domain/buses/seats';
import { Refusal } from '@/domain/refusal';
import { readSeatHolds, watchSeatHolds } from '@/mobile/db/busSeatHolds';
import { queryClient } from '@/mobile/services/queryClient';
import { callServer } from '@/mobile/services/server';
import { showError } from '@/mobile/store/toast';
import { useBackWhenGone } from '../search/useBackWhenGone';
import { useNow } from '../useNow';

const REFRESH_MS = 30_000;
const EXPIRY_CHECK_MS = 5_000;
const SOLD_OUT = new Refusal('unavailable');

const holdsKey = (busTripId: string) => ['availability', 'seatHolds', busTripId];

/**
 * A bus's seats as they stand. Holds arrive by listener; the refresh brings what the operator sold
 * elsewhere, and the holds too in case the listener has stalled.
 */
export function useLiveSeats(busTripId: string, ownBookingId: string | null) {
  const inView = useIsFocused();
  const now = useNow(EXPIRY_CHECK_MS);
  const refreshing = { enabled: inView, staleTime: 0, refetchInterval: REFRESH_MS };

  const map = useQuery({
    ...refreshing,
    queryKey: ['availability', 'seatMap', busTripId],
    queryFn: () => callServer('search', 'seatMap', { busTripId }),
  });
  const holds = useQuery({
    ...refreshing,
    queryKey: holdsKey(busTripId),
    queryFn: () => readSeatHolds(busTripId),
  });
  const data = map.data &&
    holds.data && { ...map.data, seats: seatsNow(map.data.seats, holds.data, now, ownBookingId) };
  const isFetching = map.isFetching || holds.isFetching;
  const isFull = data?.seats.every(({ state }) => state === 'booked');
  useBackWhenGone({ isFetching, error: isFull ? SOLD_OUT : map.error });

  useEffect(() => {
    if (!inView) return;
    return watchSeatHolds(
      busTripId,
      (live) => queryClient.setQueryData(holdsKey(busTripId), live),
      showError,
    );
  }, [busTripId, inView]);

  return {
    data,
    error: map.error ?? holds.error,
    isFetching,
    refetch: () => Promise.all([map.refetch(), holds.refetch()]),
  };
}
