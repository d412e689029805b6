import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { browse, type Sort } from '@/domain/excursions/browse';
import { categoriesOf } from '@/domain/excursions/catalogue';
import { NO_FILTERS, type Filters } from '@/domain/excursions/filters';
import type { PlainDate } from '@/domain/time';
import { findExcursions, type ExcursionQuery } from './findExcursions';
import { madeFrom } from './madeFrom';
import { useMarketOn } from './useMarket';

export function useResults({ date, ...asked }: ExcursionQuery & { date?: PlainDate }) {
  const [sort, setSort] = useState<Sort>('popular');
  const [filters, setFilters] = useState<Filters>({
    ...NO_FILTERS,
    date: date ?? null,
    categories: asked.category && (asked.destinationId || asked.words) ? [asked.category] : [],
  });

  const found = useQuery({
    queryKey: ['catalogue', 'results', asked],
    queryFn: () => findExcursions(asked),
  });
  const cards = found.data?.cards;
  const market = useMarketOn(filters.date, cards);
  const listed = useMemo(
    () => cards && market.data && browse(cards, filters, sort, market.data),
    [cards, filters, sort, market.data],
  );

  return {
    found: found.data,
    query: madeFrom([found, market], listed),
    categories: categoriesOf(cards ?? []),
    sort,
    setSort,
    filters,
    filter: (changes: Partial<Filters>) => setFilters((before) => ({ ...before, ...changes })),
    clearFilters: () => setFilters((before) => ({ ...NO_FILTERS, date: before.date })),
  };
}

export type Results = ReturnType<typeof useResults>;
