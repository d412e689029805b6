import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { browse } from '@/domain/excursions/browse';
import { NO_FILTERS } from '@/domain/excursions/filters';
import { readPopularCards } from '@/mobile/db/catalogue';
import { madeFrom } from './madeFrom';
import { useFrontPage } from './useFrontPage';
import { useMarketOn } from './useMarket';

const POPULAR_PICKS = 10;

/** What Holidays opens on. It reads the same few documents however large the catalogue is. */
export function usePopular() {
  const front = useFrontPage();
  const market = useMarketOn(null);
  const cards = useQuery({
    queryKey: ['catalogue', 'popular'],
    queryFn: () => readPopularCards(POPULAR_PICKS),
  });
  const picks = useMemo(
    () => cards.data && market.data && browse(cards.data, NO_FILTERS, 'popular', market.data),
    [cards.data, market.data],
  );
  return madeFrom([front, cards, market], front.data && picks && { ...front.data, picks });
}
