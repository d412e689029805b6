import { PAISE_PER_RUPEE } from '../money';
import type { PlainDate } from '../time';
import type { Category } from './categories';

/** Runs from above its first value up to and including its second. */
export type Band = readonly [above: number, upTo: number];

const rupees = (amount: number) => amount * PAISE_PER_RUPEE;

export const PRICE_BANDS = {
  budget: [-1, rupees(1000)],
  modest: [rupees(1000), rupees(2500)],
  higher: [rupees(2500), rupees(5000)],
  premium: [rupees(5000), Infinity],
} as const satisfies Record<string, Band>;

/** Minutes from start to finish. */
export const LENGTH_BANDS = {
  short: [0, 120],
  halfDay: [120, 300],
  fullDay: [300, Infinity],
} as const satisfies Record<string, Band>;

/** The hour of the start. */
export const TIME_BANDS = {
  morning: [-1, 11],
  afternoon: [11, 16],
  evening: [16, 23],
} as const satisfies Record<string, Band>;

export const RATING_FLOORS = [3.5, 4, 4.5] as const;

/** Choices within a list widen the result; an empty list allows everything. */
export interface Filters {
  date: PlainDate | null;
  categories: Category[];
  prices: (keyof typeof PRICE_BANDS)[];
  lengths: (keyof typeof LENGTH_BANDS)[];
  times: (keyof typeof TIME_BANDS)[];
  minRating: number;
  freeCancellation: boolean;
  hotelPickup: boolean;
}

export const NO_FILTERS: Filters = {
  date: null,
  categories: [],
  prices: [],
  lengths: [],
  times: [],
  minRating: 0,
  freeCancellation: false,
  hotelPickup: false,
};

export function isWithin<Key extends string>(
  bands: Record<Key, Band>,
  chosen: readonly Key[],
  value: number,
): boolean {
  return !chosen.length || chosen.some((key) => value > bands[key][0] && value <= bands[key][1]);
}

/** How many choices narrow the result, apart from the date. */
export function countFilters({ date, ...choices }: Filters): number {
  return Object.values(choices).flat().filter(Boolean).length;
}
