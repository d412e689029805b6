import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { BusType } from '@/domain/buses/offer';
import type { BusQuery } from '@/domain/buses/query';
import { filterBuses, sortBuses, type BusSort } from '@/domain/buses/results';
import { callServer } from '@/mobile/services/server';

export function useBusResults(search: BusQuery) {
  const [sort, setSort] = useState<BusSort>('earliest');
  const [types, setTypes] = useState<BusType[]>([]);
  const query = useQuery({
    queryKey: ['availability', 'buses', search],
    queryFn: () => callServer('search', 'buses', search),
  });

  const sorted = useMemo(() => sortBuses(query.data ?? [], sort), [query.data, sort]);
  const shown = useMemo(() => filterBuses(sorted, types), [sorted, types]);

  return { query, found: sorted.length, shown, sort, setSort, types, setTypes };
}
