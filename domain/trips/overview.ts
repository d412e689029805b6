import type { Booking } from '../booking/booking';
import { outlineOf } from '../booking/offer';
import { statusAt } from '../booking/state';
import { itemsOf } from '../itinerary/items';
import { startRank } from '../itinerary/order';
import { sortedBy } from '../lists';
import { instantOf, type Instant, type LocalTime } from '../time';
import { nameTrip } from './grouping';
import { wasAbandoned } from './standing';
import type { Trip } from './trip';

export interface TripOverview {
  key: string;
  /** Null for a booking that is in no trip, because it was never confirmed. */
  tripId: string | null;
  name: string;
  isShared: boolean;
  /** In the order they start. */
  bookings: Booking[];
  start: LocalTime;
  end: LocalTime;
  /** Every booking in it was cancelled or failed. */
  isCalledOff: boolean;
}

const earlier = (a: LocalTime, b: LocalTime) => (instantOf(b) < instantOf(a) ? b : a);
const later = (a: LocalTime, b: LocalTime) => (instantOf(b) > instantOf(a) ? b : a);

/** Null when there are no bookings. A trip that has not reached the phone yet is named here. */
export function overviewOf(
  trip: Trip | undefined,
  members: readonly Booking[],
  now: Instant,
): TripOverview | null {
  const items = members.flatMap(({ details }) => itemsOf(details));
  const bookings = sortedBy(members, ({ details }) =>
    Math.min(...itemsOf(details).map((item) => startRank(item, items))),
  );
  const [first] = bookings;
  if (!first) return null;
  const going = bookings.filter((each) => !['cancelled', 'failed'].includes(statusAt(each, now)));
  const offers = (going.length ? going : bookings).map(({ details }) => details);
  const outlines = offers.map(outlineOf);
  return {
    key: first.tripId ?? first.id,
    tripId: first.tripId,
    name: trip?.name ?? nameTrip(offers),
    isShared: trip?.shareEnabled ?? false,
    bookings,
    start: outlines.map(({ start }) => start).reduce(earlier),
    end: outlines.map(({ end }) => end).reduce(later),
    isCalledOff: !going.length,
  };
}

/** A hold is worth listing once it has its travelers, and until it is abandoned. */
function isListed(booking: Booking, now: Instant): boolean {
  return booking.contact !== null && !wasAbandoned(booking, now);
}

/** Upcoming trips soonest first, with those called off last; past trips latest first. */
export function tripOverviews(trips: readonly Trip[], bookings: readonly Booking[], now: Instant) {
  const tripsById = new Map(trips.map((trip) => [trip.id, trip]));
  const groups = new Map<string, Booking[]>();
  for (const booking of bookings.filter((each) => isListed(each, now))) {
    const key = booking.tripId ?? booking.id;
    groups.set(key, [...(groups.get(key) ?? []), booking]);
  }
  const all = [...groups].flatMap(
    ([key, group]) => overviewOf(tripsById.get(key), group, now) ?? [],
  );
  return {
    upcoming: all
      .filter(({ end }) => now < instantOf(end))
      .sort((a, b) => +a.isCalledOff - +b.isCalledOff || instantOf(a.start) - instantOf(b.start)),
    past: all
      .filter(({ end }) => now >= instantOf(end))
      .sort((a, b) => instantOf(b.end) - instantOf(a.end)),
  };
}
