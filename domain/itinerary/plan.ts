import type { Booking, BookingStatus } from '../booking/booking';
import { fullName } from '../names';
import { instantOf } from '../time';
import { privateFacts, type Fact } from './facts';
import { itemsOf, type ItineraryItem, type Spot } from './items';

export type PlanStatus = 'Confirmed' | 'Being cancelled' | 'Cancelled';

// A booking that was never confirmed is on no plan.
const PLAN_STATUSES: Partial<Record<BookingStatus, PlanStatus>> = {
  confirmed: 'Confirmed',
  modified: 'Confirmed',
  cancel_requested: 'Being cancelled',
  cancelled: 'Cancelled',
};

export interface PlanEntry extends ItineraryItem {
  uid: string;
  sequence: number;
  status: PlanStatus;
  travelers: string[];
  facts: Fact[];
}

/** What the share page, the text, the calendar file, the PDF and the mail are all drawn from. */
export interface Plan {
  name: string;
  entries: PlanEntry[];
}

function planOf(name: string, bookings: readonly Booking[], factsOf: typeof privateFacts): Plan {
  const entries = bookings.flatMap((booking) => {
    const status = PLAN_STATUSES[booking.status];
    if (!status) return [];
    return itemsOf(booking.details).map((item, index) => ({
      ...item,
      uid: `${booking.calendarId}-${index}@padaav`,
      sequence: booking.sequence,
      status,
      travelers: booking.travelers.map(fullName),
      facts: factsOf(booking),
    }));
  });
  return { name, entries: entries.sort((a, b) => instantOf(a.start) - instantOf(b.start)) };
}

/** For other people: names, places, times, flight numbers and status, and nothing else. */
export const sharedPlan = (tripName: string, bookings: readonly Booking[]): Plan =>
  planOf(tripName, bookings, () => []);

export const ownPlan = (tripName: string, bookings: readonly Booking[]): Plan =>
  planOf(tripName, bookings, privateFacts);

/** "Delhi (DEL), Terminal 1" or "Santa Monica Jetty, Goa" */
export function describeSpot({ name, city, code, detail }: Spot): string {
  if (code) return [`${city} (${code})`, detail].filter(Boolean).join(', ');
  return name.includes(city) ? name : `${name}, ${city}`;
}

/** "Delhi to Goa · IndiGo 6E 2134" */
export function headlineOf({ title, provider, flightNumber, to }: ItineraryItem): string {
  return to ? `${title} · ${[provider, flightNumber].filter(Boolean).join(' ')}` : title;
}
