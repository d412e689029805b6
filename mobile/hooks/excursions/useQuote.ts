import { openingQuote, type Picks } from '@/domain/excursions/choice';
import type { Quote } from '@/domain/excursions/quotes';
import type { Excursion } from '@/domain/excursions/schema';
import { useMarketFor } from './useMarket';

/** The departure that a card was priced on. */
export type Leaning = Pick<Picks, 'optionId' | 'date' | 'likedTime'>;

/** What Book will open with. Undefined until it is known, and null when nothing is on sale. */
export function useQuote(excursion: Excursion, leaning: Leaning): Quote | null | undefined {
  const { data: market } = useMarketFor(excursion.id);
  return market && (openingQuote(excursion, leaning, market) ?? null);
}
