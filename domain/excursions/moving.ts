import type { Booking } from '../booking/booking';
import { priceOfChange } from '../booking/changes';
import { departureId } from './departures';
import type { ExcursionOffer } from './offer';
import type { Market } from './starts';

export type ExcursionBooking = Booking & { details: ExcursionOffer };

export function isExcursionBooking(booking: Booking): booking is ExcursionBooking {
  return booking.details.mode === 'package';
}

/** The market for a booking that is moving: its own departure is taken, and its deal may follow it. */
export function marketForMove(booking: ExcursionBooking, market: Market): Market {
  const { details } = booking;
  const own = { ...details, sold: details.capacity, holds: {}, state: 'open' } as const;
  return {
    ...market,
    departures: new Map(market.departures).set(departureId(details), own),
    price: ({ basePaise, taxPaise, start }) =>
      priceOfChange(booking, { ...details, basePaise, taxPaise, start }, market.deals, market.now),
  };
}
