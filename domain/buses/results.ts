import { sortedBy } from '../lists';
import type { Place } from '../places/place';
import { instantOf } from '../time';
import type { BusResult, BusType } from './offer';

export type BusSort = 'earliest' | 'cheapest' | 'bestRated';

export const hasBuses = ({ id, regionId, country }: Place) =>
  country === 'IN' && ![id, regionId].includes('andamans');

const CLIMATES: BusType[] = ['ac', 'nonAc'];

/** A bus must be of every chosen type. No bus is both AC and non-AC, so choosing both means either. */
export function filterBuses(results: readonly BusResult[], types: readonly BusType[]): BusResult[] {
  const anyClimate = CLIMATES.every((climate) => types.includes(climate));
  const needed = anyClimate ? types.filter((type) => !CLIMATES.includes(type)) : types;
  return results.filter(({ trip }) => needed.every((type) => trip.types.includes(type)));
}

const MEASURES: Record<BusSort, (result: BusResult) => number> = {
  earliest: ({ trip }) => instantOf(trip.from.at),
  cheapest: ({ price }) => price.totalPaise,
  bestRated: ({ trip }) => -trip.rating,
};

export function sortBuses(results: readonly BusResult[], sort: BusSort): BusResult[] {
  return sortedBy(results, MEASURES[sort], MEASURES.cheapest, MEASURES.earliest);
}
