import { useQuery } from '@tanstack/react-query';
import { destinationsNear } from '@/domain/excursions/catalogue';
import { suggestionsFor, type FreeDay } from '@/domain/excursions/suggestions';
import { readCardsIn } from '@/mobile/db/catalogue';
import { useFrontPage } from './useFrontPage';
import { useMarketOn } from './useMarket';

/** Empty until there is something to suggest. */
export function useSuggestions(day: FreeDay) {
  const destinations = useFrontPage().data?.destinations ?? [];
  const nearby = destinationsNear(destinations, day.near).map(({ id }) => id);
  const { data: cards } = useQuery({
    queryKey: ['catalogue', 'nearby', nearby],
    queryFn: async () => (await Promise.all(nearby.map(readCardsIn))).flat(),
  });
  const { data: market } = useMarketOn(day.date, cards);
  return cards && market ? suggestionsFor(day, cards, market) : [];
}
