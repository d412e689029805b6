import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { FlightQuery } from '@/domain/flights/query';
import {
  airlinesIn,
  filterFlights,
  NO_FLIGHT_FILTERS,
  sortFlights,
} from '@/domain/flights/results';
import type { FlightSort } from '@/domain/flights/results';
import { MINUTE } from '@/domain/time';
import { callServer } from '@/mobile/services/server';
import { useNow } from '../useNow';

export function useFlightResults(search: FlightQuery) {
  const now = useNow(MINUTE);
  const [sort, setSort] = useState<FlightSort>('cheapest');
  const [filters, setFilters] = useState(NO_FLIGHT_FILTERS);
  const query = useQuery({
    queryKey: ['availability', 'flights', search],
    queryFn: () => callServer('search', 'flights', search),
  });

  const sorted = useMemo(() => sortFlights(query.data ?? [], sort), [query.data, sort]);
  const shown = useMemo(() => filterFlights(sorted, filters, now), [sorted, filters, now]);
  const airlines = useMemo(() => airlinesIn(query.data ?? []), [query.data]);

  return { query, found: sorted.length, shown, airlines, sort, setSort, filters, setFilters };
}
