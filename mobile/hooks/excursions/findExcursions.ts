import type { ExcursionCard } from '@/domain/excursions/cards';
import { destinationCovering } from '@/domain/excursions/catalogue';
import type { Category } from '@/domain/excursions/categories';
import { keywordsOf } from '@/domain/excursions/keywords';
import { bestMatches, fetchKeywords, readSearch } from '@/domain/excursions/search';
import { placeById } from '@/domain/places/search';
import { MINUTE } from '@/domain/time';
import { strings } from '@/mobile/constants/strings';
import * as catalogue from '@/mobile/db/catalogue';
import { queryClient } from '@/mobile/services/queryClient';
import { frontPageQuery } from './useFrontPage';

const { categories, results, search: searchWords } = strings.excursions;
const MOST_POPULAR = 200;

export type ExcursionQuery = { destinationId?: string; category?: Category; words?: string };

type Found = { title: string; note?: string; cards: ExcursionCard[] };

async function findIn(placeId: string): Promise<Found> {
  const { destinations } = await queryClient.fetchQuery(frontPageQuery);
  const own = destinations.find(({ id }) => id === placeId);
  const place = own ? undefined : placeById(placeId);
  const destination = place ? destinationCovering(destinations, place) : own;
  if (!destination)
    return { title: place ? results.inPlace(place.city) : results.title, cards: [] };
  return {
    title: results.inPlace(destination.name),
    note: place && searchWords.nearest(destination.name, place.name),
    cards: await catalogue.readCardsIn(destination.id),
  };
}

async function findByWords(words: string): Promise<Found> {
  const [{ destinations }, vocabulary] = await Promise.all([
    queryClient.fetchQuery(frontPageQuery),
    queryClient.fetchQuery({
      queryKey: ['catalogue', 'vocabulary'],
      queryFn: catalogue.readVocabulary,
      staleTime: 10 * MINUTE,
    }),
  ]);
  const search = readSearch(words, vocabulary, destinations);
  let best = bestMatches<ExcursionCard>([], search);
  for (const keywords of fetchKeywords(search)) {
    best = bestMatches(await catalogue.readCardsWithAny(keywords), search);
    if (best.isExact) break;
  }
  const correction = search.readAs ? searchWords.readAs(search.readAs) : undefined;
  return {
    title: results.forWords(words),
    note: best.isExact ? correction : searchWords.closest,
    cards: best.cards,
  };
}

/** The whole result for a place, some words or a category. The phone filters and sorts it. */
export async function findExcursions({
  destinationId,
  words,
  category,
}: ExcursionQuery): Promise<Found> {
  if (destinationId) return findIn(destinationId);
  if (words && keywordsOf(words).length) return findByWords(words);
  return category
    ? { title: categories[category], cards: await catalogue.readCardsOf(category) }
    : { title: results.popular, cards: await catalogue.readPopularCards(MOST_POPULAR) };
}
