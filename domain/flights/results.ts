import type { Priced } from '../booking/offer';
import { isLastMinute } from '../deals/rules';
import { sortedBy } from '../lists';
import { sumOf } from '../money';
import { clockOf, instantOf, type Instant, type LocalTime } from '../time';
import { arrivalOf, departureOf, type FlightOffer } from './offer';

export type FlightResult = Priced<FlightOffer>;

export type FlightSort = 'cheapest' | 'fastest' | 'earliest';

/** When each part of the day ends, on the departure airport's clock. */
const DAY_PART_ENDS = { early: '06:00', morning: '12:00', afternoon: '18:00', evening: '24:00' };
export type DayPart = keyof typeof DAY_PART_ENDS;
export const DAY_PARTS = Object.keys(DAY_PART_ENDS) as DayPart[];

/** An empty list leaves that filter off. */
export interface FlightFilters {
  maxStops: number;
  airlines: string[];
  dayParts: DayPart[];
  lastMinute: boolean;
}

export const NO_FLIGHT_FILTERS: FlightFilters = {
  maxStops: Infinity,
  airlines: [],
  dayParts: [],
  lastMinute: false,
};

const takeOff = ({ offer }: FlightResult): LocalTime => departureOf(offer.journeys[0]).at;
const segmentsOf = ({ offer }: FlightResult) => offer.journeys.flatMap(({ segments }) => segments);
const dayPartOf = (time: LocalTime) =>
  DAY_PARTS.find((part) => clockOf(time) < DAY_PART_ENDS[part]);

/** Stops are limited in both directions; the time of day is that of the flight out. */
export function filterFlights(
  results: readonly FlightResult[],
  { maxStops, airlines, dayParts, lastMinute }: FlightFilters,
  now: Instant,
): FlightResult[] {
  return results.filter(
    (result) =>
      result.offer.journeys.every(({ segments }) => segments.length - 1 <= maxStops) &&
      (!airlines.length || segmentsOf(result).some(({ airline }) => airlines.includes(airline))) &&
      (!dayParts.length || dayParts.some((part) => part === dayPartOf(takeOff(result)))) &&
      (!lastMinute || isLastMinute(takeOff(result), now)),
  );
}

const MEASURES: Record<FlightSort, (result: FlightResult) => number> = {
  cheapest: ({ price }) => price.totalPaise,
  fastest: ({ offer }) =>
    sumOf(offer.journeys, (way) => instantOf(arrivalOf(way).at) - instantOf(departureOf(way).at)),
  earliest: (result) => instantOf(takeOff(result)),
};

export function sortFlights(results: readonly FlightResult[], sort: FlightSort): FlightResult[] {
  return sortedBy(results, MEASURES[sort], MEASURES.cheapest, MEASURES.earliest);
}

export interface AirlineChoice {
  code: string;
  name: string;
  fromPaise: number;
}

/** The airlines in these results, each with its lowest total, cheapest first. */
export function airlinesIn(results: readonly FlightResult[]): AirlineChoice[] {
  const choices = new Map<string, AirlineChoice>();
  for (const result of sortedBy(results, MEASURES.cheapest)) {
    for (const { airline: code, airlineName: name } of segmentsOf(result)) {
      if (!choices.has(code)) choices.set(code, { code, name, fromPaise: result.price.totalPaise });
    }
  }
  return [...choices.values()];
}
