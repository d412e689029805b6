import type { Booking, BookingStatus, Pickup } from '../booking/booking';
import { sortedBy } from '../lists';
import { fullName } from '../names';
import { privateFacts, type Fact } from './facts';
import { itemsOf, type ItineraryItem, type Spot } from './items';
import { startRank } from './order';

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
  pickup: Pickup | null;
}

/** What the share page, the text, the calendar file, the PDF and the mail are all drawn from. */
export interface Plan {
  name: string;
  entries: PlanEntry[];
  /** Flights that a change did away with. Only a calendar needs telling. */
  retired: PlanEntry[];
}

type Private = Pick<PlanEntry, 'facts' | 'pickup'>;

function planOf(
  name: string,
  bookings: readonly Booking[],
  reveal: (booking: Booking) => Private,
): Plan {
  const entries: PlanEntry[] = [];
  const retired: PlanEntry[] = [];
  for (const booking of bookings) {
    const status = PLAN_STATUSES[booking.status];
    if (!status) continue;
    const items = itemsOf(booking.details);
    [...items, ...(booking.retiredItems ?? [])].forEach((item, index) => {
      const stands = index < items.length;
      (stands ? entries : retired).push({
        ...item,
        ...reveal(booking),
        uid: `${booking.calendarId}-${index}@padaav`,
        sequence: booking.sequence,
        status: stands ? status : 'Cancelled',
        travelers: booking.travelers.map(fullName),
      });
    });
  }
  return { name, retired, entries: sortedBy(entries, (entry) => startRank(entry, entries)) };
}

/** For other people: names, places, times, flight numbers and status, and nothing else. */
export const sharedPlan = (tripName: string, bookings: readonly Booking[]): Plan =>
  planOf(tripName, bookings, () => ({ facts: [], pickup: null }));

export const ownPlan = (tripName: string, bookings: readonly Booking[]): Plan =>
  planOf(tripName, bookings, (booking) => ({
    facts: privateFacts(booking),
    pickup: booking.pickup,
  }));

export const withCity = ({ name, city }: Pick<Spot, 'name' | 'city'>): string =>
  name.includes(city) ? name : `${name}, ${city}`;

/** "Delhi (DEL), Terminal 1" or "Santa Monica Jetty, Goa" */
export function describeSpot({ name, city, code, detail }: Spot): string {
  if (code) return [`${city} (${code})`, detail].filter(Boolean).join(', ');
  return withCity({ name, city });
}

/** "Delhi to Goa · IndiGo 6E 2134" */
export function headlineOf({ title, provider, flightNumber, to }: ItineraryItem): string {
  return to ? `${title} · ${[provider, flightNumber].filter(Boolean).join(' ')}` : title;
}
