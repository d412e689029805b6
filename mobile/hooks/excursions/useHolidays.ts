import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import type { HolidayCard } from '@/domain/excursions/cards';
import { searchHolidays } from '@/domain/excursions/search';
import { sortedBy } from '@/domain/lists';
import { readHolidayCards } from '@/mobile/db/catalogue';
import { madeFrom } from './madeFrom';

export type RegionChoice = HolidayCard['region'] | 'all';

/** The holiday packages that match, cheapest first. */
export function useHolidays(typed: string, region: RegionChoice) {
  const cards = useQuery({ queryKey: ['catalogue', 'holidays'], queryFn: readHolidayCards });
  const words = useDeferredValue(typed);
  const matching = useMemo(() => {
    if (!cards.data) return undefined;
    const found = searchHolidays(words, cards.data);
    const inRegion = found.filter((card) => region === 'all' || card.region === region);
    return sortedBy(inRegion, ({ fromPricePaise }) => fromPricePaise);
  }, [cards.data, words, region]);
  return madeFrom([cards], matching);
}
