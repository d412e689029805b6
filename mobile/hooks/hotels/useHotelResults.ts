import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { HotelQuery } from '@/domain/hotels/query';
import { originOf, sortHotels, type HotelSort } from '@/domain/hotels/results';
import { strings } from '@/mobile/constants/strings';
import { callServer } from '@/mobile/services/server';
import { usePhone } from '../usePhone';

export function useHotelResults(search: HotelQuery) {
  const phone = usePhone();
  const [sort, setSort] = useState<HotelSort>('mostPopular');
  const query = useQuery({
    queryKey: ['availability', 'hotels', search],
    queryFn: () => callServer('search', 'hotels', search),
  });
  const position = useMutation({
    async mutationFn() {
      const fix = await phone.locate();
      return fix && { lat: fix.latitude, lng: fix.longitude };
    },
  });

  const { data } = query;
  const here = position.data ?? null;
  const origin = useMemo(() => (data ? originOf(data, here) : null), [data, here]);
  const shown = useMemo(
    () => (data ? sortHotels(data.offers, sort, origin?.point ?? here) : []),
    [data, origin, sort, here],
  );

  /** The phone is asked where it is only when the traveler wants the closest and gave no landmark. */
  function sortBy(next: HotelSort) {
    setSort(next);
    if (next === 'closest' && origin?.kind !== 'landmark' && !here) position.mutate();
  }

  const why = position.isPending ? 'locating' : here ? 'away' : 'unknown';
  const centreNote =
    sort === 'closest' && origin?.kind === 'centre'
      ? strings.hotels.centreNote[why](origin.point.name)
      : null;

  return { query, shown, origin, sort, sortBy, centreNote };
}
