import type { Booking } from '../booking/booking';
import type { Offer } from '../booking/offer';
import { isLive } from '../booking/state';
import { arrivalOf } from '../flights/offer';
import { itemsOf, type ItineraryItem, type Spot } from '../itinerary/items';
import { startRank } from '../itinerary/order';
import { sortedBy } from '../lists';
import { distanceKm } from '../places/distance';
import { DAY, instantOf, type Instant } from '../time';
import { formatDate } from '../timeWords';
import type { Trip } from './trip';

const SAME_CITY_KM = 75;
// Delhi to Agra, or Kochi to Munnar: a drive that people make without booking it here.
const DAY_TRIP_KM = 200;
/** The longest gap that two bookings of one trip can have: between going out and coming back. */
export const LONGEST_GAP = 45 * DAY;

interface Course {
  start: Instant;
  end: Instant;
  first: Spot;
  last: Spot;
  spots: Spot[];
  /** Where its first flight or bus leaves from, if it has one. */
  origin: Spot | undefined;
}

function itemsInOrder(offers: readonly Offer[]): [ItineraryItem, ...ItineraryItem[]] {
  const items = offers.flatMap(itemsOf);
  const [first, ...rest] = sortedBy(items, (item) => startRank(item, items));
  if (!first) throw new Error('A trip needs at least one booking');
  return [first, ...rest];
}

function courseOf(offers: readonly Offer[]): Course {
  const items = itemsInOrder(offers);
  const final = items.at(-1) ?? items[0];
  return {
    start: instantOf(items[0].start),
    end: Math.max(...items.map(({ end }) => instantOf(end))),
    first: items[0].from,
    last: final.to ?? final.from,
    spots: items.flatMap(({ from, to }) => (to ? [from, to] : [from])),
    origin: items.find(({ to }) => to)?.from,
  };
}

const endsAt = (course: Course, home: Spot | undefined) =>
  home !== undefined && distanceKm(course.last, home) <= SAME_CITY_KM;

function allowedGap(earlier: Course, later: Course): number {
  if (endsAt(earlier, earlier.origin) || endsAt(later, later.origin)) return DAY;
  if (later.origin && endsAt(later, earlier.origin)) return LONGEST_GAP;
  // With no journey there, the earlier booking may be an outing in the traveler's home town.
  return (earlier.origin ? 14 : 4) * DAY;
}

const gapBetween = (a: Course, b: Course) => Math.max(a.start, b.start) - Math.min(a.end, b.end);

function areOneTrip(a: Course, b: Course): boolean {
  const [earlier, later] = a.start <= b.start ? [a, b] : [b, a];
  const isNear = (one: Spot, other: Spot) => distanceKm(one, other) <= DAY_TRIP_KM;
  const gap = gapBetween(a, b);
  if (gap <= 0) return a.spots.some((one) => b.spots.some((other) => isNear(one, other)));
  return isNear(earlier.last, later.first) && gap <= allowedGap(earlier, later);
}

type Placed = Pick<Booking, 'tripId' | 'status' | 'details'>;

export function offersIn(trips: readonly Trip[], bookings: readonly Placed[]): Offer[] {
  return bookings
    .filter((booking) => isLive(booking) && trips.some(({ id }) => id === booking.tripId))
    .map(({ details }) => details);
}

/** The trips that this offer belongs with, closest first, including those that it joins up. */
export function tripsAround(
  offer: Offer,
  trips: readonly Trip[],
  bookings: readonly Placed[],
): Trip[] {
  const others = trips.flatMap((trip) => {
    const offers = offersIn([trip], bookings);
    return offers.length ? { trip, course: courseOf(offers) } : [];
  });
  const joined: Trip[] = [];
  for (;;) {
    const whole = courseOf([offer, ...offersIn(joined, bookings)]);
    const [nearest] = others
      .filter(({ trip, course }) => !joined.includes(trip) && areOneTrip(whole, course))
      .sort((a, b) => gapBetween(whole, a.course) - gapBetween(whole, b.course));
    if (!nearest) return joined;
    joined.push(nearest.trip);
  }
}

export interface Placement {
  /** Undefined when the booking starts a new trip. */
  trip: Trip | undefined;
  absorbed: Trip[];
}

export function placeBooking(
  { details, joinsSharedTrip }: Pick<Booking, 'details' | 'joinsSharedTrip'>,
  trips: readonly Trip[],
  bookings: readonly Placed[],
): Placement {
  const agreed = trips.find(({ id }) => id === joinsSharedTrip);
  if (agreed) return { trip: agreed, absorbed: [] };

  const unshared = trips.filter(({ shareEnabled }) => !shareEnabled);
  const around = tripsAround(details, unshared, bookings);
  const isCurated = (trip: Trip) => trip.arranged || trip.name !== trip.givenName;
  const trip = around.find(isCurated) ?? around[0];
  return { trip, absorbed: around.filter((other) => other !== trip && !isCurated(other)) };
}

/** "Goa, February" */
export function nameTrip(offers: readonly Offer[]): string {
  const items = itemsInOrder(offers);
  const [opening] = items;
  const flight = offers.find((offer) => itemsOf(offer)[0]?.start === opening.start);
  // A first flight may only be a connection, so its journey's end is the place.
  const arrival = flight?.mode === 'flight' ? arrivalOf(flight.journeys[0]) : opening.to;
  const stay = items.find(({ to }) => !to)?.from;
  const isStayElsewhere = stay && (!arrival || distanceKm(stay, arrival) > SAME_CITY_KM);
  const { city } = isStayElsewhere ? stay : (arrival ?? opening.from);
  return `${city}, ${formatDate(opening.start, 'MMMM')}`;
}
