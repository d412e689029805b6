import type { Booking } from '../booking/booking';
import { isLive } from '../booking/state';
import { distanceKm, type Point } from '../places/distance';
import { MINUTE, shiftTime, type PlainDate } from '../time';
import { clashesWith } from '../trips/clashes';
import type { Listed } from './browse';
import type { ExcursionCard } from './cards';
import { byPopularity, DAY_TRIP_KM } from './catalogue';
import { quoteFor } from './quotes';
import type { Market } from './starts';

const MAX_SUGGESTIONS = 3;

export interface FreeDay {
  near: Point;
  date: PlainDate;
  bookings: readonly Booking[];
}

/** Popular excursions within reach that have room that day, at a time that fits the trip. */
export function suggestionsFor(
  { near, date, bookings }: FreeDay,
  cards: readonly ExcursionCard[],
  market: Market,
): Listed[] {
  const booked = bookings.flatMap((booking) =>
    isLive(booking) && booking.details.mode === 'package' ? booking.details.packageId : [],
  );
  const candidates = cards
    .filter(({ id, meetsAt }) => !booked.includes(id) && distanceKm(meetsAt, near) <= DAY_TRIP_KM)
    .sort(byPopularity);

  const suggestions: Listed[] = [];
  for (const card of candidates) {
    const quote = quoteFor(card, { date }, market, ({ at: start }) => {
      const end = shiftTime(start, card.durationMinutes * MINUTE);
      return !clashesWith({ mode: 'package', start, end, meetingPoint: card.meetsAt }, bookings)
        .length;
    });
    if (quote) suggestions.push({ ...quote, card });
    if (suggestions.length === MAX_SUGGESTIONS) break;
  }
  return suggestions;
}
