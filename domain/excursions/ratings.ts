import type { Booking } from '../booking/booking';
import { isLive } from '../booking/state';
import { sumOf } from '../money';
import { instantOf, type Instant } from '../time';
import type { Excursion } from './schema';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;
export type StarValue = (typeof STAR_VALUES)[number];
export type Stars = Excursion['stars'];

export const NO_STARS: Stars = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };

export interface Rating {
  ratingCount: number;
  /** To one decimal place, as it is shown; 0 until someone rates it. */
  rating: number;
}

export function ratingOf(stars: Stars): Rating {
  const ratingCount = sumOf(STAR_VALUES, (value) => stars[value]);
  const total = sumOf(STAR_VALUES, (value) => value * stars[value]);
  return { ratingCount, rating: ratingCount && Math.round((total * 10) / ratingCount) / 10 };
}

/** Whether this is an excursion that was paid for, never cancelled, and is now over. */
export function wentOnExcursion(booking: Booking, now: Instant): boolean {
  const { details } = booking;
  return details.mode === 'package' && isLive(booking) && now >= instantOf(details.end);
}
