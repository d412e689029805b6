import { distanceKm, type Point } from '../places/distance';
import type { Place } from '../places/place';
import type { ExcursionCard, PackageCard } from './cards';
import { CATEGORIES, type Category } from './categories';

/** The documents of the `catalogue` collection, which publishing rewrites. */
export const FRONT_PAGE = 'front';
export const VOCABULARY = 'vocabulary';

/** How far a traveler will go for a day out. */
export const DAY_TRIP_KM = 80;
const SAME_SPOT_KM = 20;

export interface Area {
  id: string;
  name: string;
  /** Its centre and outlying meeting points, since a region such as Kerala is 500 km long. */
  spots: Point[];
}

export interface Destination extends Area, Pick<ExcursionCard, 'area' | 'region' | 'image'> {
  excursions: number;
}

export interface FrontPage {
  /** In the order of their most popular excursions. */
  destinations: Destination[];
  categories: Category[];
}

export interface Vocabulary {
  /** Every keyword, rarest first, with a space between each. */
  words: string;
}

export const byPopularity = (a: ExcursionCard, b: ExcursionCard): number =>
  b.ratingCount - a.ratingCount || (a.id < b.id ? -1 : 1);

export function categoriesOf(cards: readonly ExcursionCard[]): Category[] {
  return CATEGORIES.filter((each) => cards.some(({ category }) => category === each));
}

export function frontPageOf(cards: readonly PackageCard[]): FrontPage {
  const excursions = cards.filter((card) => card.isExcursion).sort(byPopularity);
  const destinations = new Map<string, Destination>();
  for (const { destinationId: id, destination: name, area, region, ...card } of excursions) {
    const destination = destinations.get(id) ?? {
      id,
      name,
      area,
      region,
      image: null,
      excursions: 0,
      spots: [card.centre],
    };
    destination.excursions += 1;
    destination.image ??= card.image;
    if (distanceTo(destination, card.meetsAt) > SAME_SPOT_KM) destination.spots.push(card.meetsAt);
    destinations.set(id, destination);
  }
  return {
    destinations: [...destinations.values()],
    categories: categoriesOf(excursions),
  };
}

export function vocabularyOf(cards: readonly PackageCard[]): Vocabulary {
  const uses = new Map<string, number>();
  for (const word of cards.flatMap(({ keywords }) => keywords)) {
    uses.set(word, (uses.get(word) ?? 0) + 1);
  }
  const rarestFirst = [...uses].sort(([, a], [, b]) => a - b);
  return { words: rarestFirst.map(([word]) => word).join(' ') };
}

function distanceTo({ spots }: Area, point: Point): number {
  return Math.min(...spots.map((spot) => distanceKm(spot, point)));
}

/** The destinations within a day trip of a point, nearest first. */
export function destinationsNear<T extends Area>(destinations: readonly T[], point: Point): T[] {
  return destinations
    .filter((destination) => distanceTo(destination, point) <= DAY_TRIP_KM)
    .sort((a, b) => distanceTo(a, point) - distanceTo(b, point));
}

/** The destination whose excursions suit someone going to this airport, town or landmark. */
export function destinationCovering<T extends Area>(
  destinations: readonly T[],
  place: Place,
): T | undefined {
  const named = [place.id, place.cityId, place.regionId].flatMap((placeId) =>
    destinations.filter(({ id }) => id === placeId),
  );
  return named[0] ?? destinationsNear(destinations, place)[0];
}
