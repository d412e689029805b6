import type { ExcursionCard } from './cards';
import { byPopularity } from './catalogue';
import { isWithin, LENGTH_BANDS, PRICE_BANDS, type Filters } from './filters';
import { quoteFor, type Quote } from './quotes';
import type { Market } from './starts';

export interface Listed extends Quote {
  card: ExcursionCard;
}

export const SORTS = ['popular', 'cheapest', 'dearest', 'rating', 'shortest'] as const;
export type Sort = (typeof SORTS)[number];

const RANK: Record<Sort, (listed: Listed) => number> = {
  popular: ({ card }) => -card.ratingCount,
  cheapest: ({ price }) => price.totalPaise,
  dearest: ({ price }) => -price.totalPaise,
  rating: ({ card }) => -card.rating,
  shortest: ({ card }) => card.durationMinutes,
};

function suits(card: ExcursionCard, filters: Filters): boolean {
  return (
    (!filters.categories.length || filters.categories.includes(card.category)) &&
    (!filters.hotelPickup || card.hotelPickup) &&
    card.rating >= filters.minRating &&
    isWithin(LENGTH_BANDS, filters.lengths, card.durationMinutes)
  );
}

/** Filters, prices and sorts a whole result. What cannot be booked at all is left out. */
export function browse(
  cards: readonly ExcursionCard[],
  filters: Filters,
  sort: Sort,
  market: Market,
): Listed[] {
  const rank = RANK[sort];
  return cards
    .filter((card) => suits(card, filters))
    .flatMap((card) => {
      const quote = quoteFor(card, filters, market);
      return quote ? [{ ...quote, card }] : [];
    })
    .filter(({ price }) => isWithin(PRICE_BANDS, filters.prices, price.totalPaise))
    .sort((a, b) => rank(a) - rank(b) || byPopularity(a.card, b.card));
}
