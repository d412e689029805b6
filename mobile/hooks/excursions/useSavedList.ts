import { useQueries } from '@tanstack/react-query';
import { quoteFor } from '@/domain/excursions/quotes';
import { readCard } from '@/mobile/db/catalogue';
import { useUser } from '../account/useUser';
import { madeFrom } from './madeFrom';
import { useMarketOn } from './useMarket';

/** The saved excursions at today's prices, latest first, and the ids of any no longer on sale. */
export function useSavedList() {
  const user = useUser();
  const market = useMarketOn(null);
  const ids = [...(user.data?.savedExcursions ?? [])].reverse();
  const cards = useQueries({
    queries: ids.map((id) => ({
      queryKey: ['catalogue', 'card', id],
      queryFn: () => readCard(id),
    })),
  });

  const listed = cards.flatMap(({ data: card }) => {
    const quote = card && market.data && quoteFor(card, {}, market.data);
    return quote ? [{ ...quote, card }] : [];
  });
  const goneIds = ids.filter((id) => !listed.some(({ card }) => card.id === id));
  const queries = [user, market, ...cards];
  const isLoaded = queries.every(({ data }) => data !== undefined);
  return madeFrom(queries, isLoaded ? { listed, goneIds } : undefined);
}
