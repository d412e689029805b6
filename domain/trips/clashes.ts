import type { Booking } from '../booking/booking';
import type { Offer } from '../booking/offer';
import { isLive } from '../booking/state';
import { arrivalOf, departureOf } from '../flights/offer';
import type { HotelOffer } from '../hotels/offer';
import { distanceKm, type Point } from '../places/distance';
import { clockOf, dateOf, DAY, HOUR, instantOf, MINUTE, type LocalTime } from '../time';
import { formatDate, formatElapsed } from '../timeWords';

type Outing = { mode: 'package'; start: LocalTime; end: LocalTime; meetingPoint: Point };
type Stop = Point & { city: string; at: LocalTime };
type Leg = { mode: keyof typeof VEHICLES; from: Stop; to: Stop };

/** The time needed before boarding and after arriving. */
const VEHICLES = {
  flight: { arrives: 'lands', before: 3 * HOUR, after: 90 * MINUTE },
  bus: { arrives: 'arrives', before: HOUR, after: 45 * MINUTE },
};
/** The farthest that people drive for a day out, such as Delhi to Jaipur. */
const REACH_KM = 250;
/** A journey further off in time than this says nothing of where the traveler will be. */
const HORIZON = 2 * DAY;
/** Less than this is too little to get to a place that is out of reach. */
const LONG_WAY = 6 * HOUR;

const gap = (from: LocalTime, to: LocalTime) => instantOf(to) - instantOf(from);

/** "14:10", with the date when it is not the excursion's own. */
function when(time: LocalTime, { start }: Outing): string {
  const day = dateOf(time) === dateOf(start) ? '' : ` on ${formatDate(time, 'd MMM')}`;
  return clockOf(time) + day;
}

function legsOf(offer: Offer): Leg[] {
  if (offer.mode === 'bus') {
    const { from, to } = offer.trip;
    return [{ mode: 'bus', from: { ...from, at: offer.boardingPoint.at }, to }];
  }
  if (offer.mode !== 'flight') return [];
  return offer.journeys.map((each) => ({
    mode: 'flight',
    from: departureOf(each),
    to: arrivalOf(each),
  }));
}

/** Whether this end of a journey, and clearly not the other, is the one for the excursion. */
function serves(end: Point, other: Point, { meetingPoint }: Outing): boolean {
  const distance = distanceKm(end, meetingPoint);
  return distance <= REACH_KM && distanceKm(other, meetingPoint) > 2 * distance;
}

function legClashes(outing: Outing, legs: readonly Leg[]): string[] {
  const { start, end, meetingPoint } = outing;
  const leaves = ({ mode, from }: Leg) => `your ${mode} leaves at ${when(from.at, outing)}`;
  const arrives = ({ mode, to }: Leg) =>
    `your ${mode} ${VEHICLES[mode].arrives} at ${when(to.at, outing)}`;
  const isFar = (stop: Stop) => distanceKm(stop, meetingPoint) > REACH_KM;

  function afterLeg(leg: Leg): string | null {
    const spare = gap(leg.to.at, start);
    if (spare < HORIZON && serves(leg.from, leg.to, outing)) return `Starts after ${leaves(leg)}`;
    if (isFar(leg.to))
      return spare < LONG_WAY ? `Too far from ${leg.to.city}, where ${arrives(leg)}` : null;
    if (spare >= VEHICLES[leg.mode].after) return null;
    return `Starts ${spare ? `only ${formatElapsed(leg.to.at, start)} after` : 'just as'} ${arrives(leg)}`;
  }

  function beforeLeg(leg: Leg): string | null {
    const spare = gap(end, leg.from.at);
    if (spare < HORIZON && serves(leg.to, leg.from, outing)) return `Starts before ${arrives(leg)}`;
    if (spare < 0) return `${gap(leg.from.at, start) > 0 ? 'Starts' : 'Ends'} after ${leaves(leg)}`;
    if (isFar(leg.from))
      return spare < LONG_WAY ? `Too far from ${leg.from.city}, where ${leaves(leg)}` : null;
    if (spare >= VEHICLES[leg.mode].before) return null;
    return `Ends ${spare ? `only ${formatElapsed(end, leg.from.at)} before` : 'just as'} ${leaves(leg)}`;
  }

  const last = legs.filter(({ to }) => gap(to.at, start) >= 0).at(-1);
  const next = legs.find(({ to }) => gap(to.at, start) < 0);
  const found = [last && afterLeg(last), next && beforeLeg(next)].flatMap((words) => words ?? []);
  if (found.length || !last || !next) return found;
  // Between leaving here and coming back, the traveler is somewhere else.
  const isAway = serves(last.from, last.to, outing) && serves(next.to, next.from, outing);
  return isAway ? [`Starts after ${leaves(last)}`] : [];
}

function stayClash({ start, meetingPoint }: Outing, stay: HotelOffer): string[] {
  const isDuring = gap(stay.checkIn, start) >= 0 && gap(start, stay.checkOut) > 0;
  return isDuring && distanceKm(stay.hotel, meetingPoint) > REACH_KM
    ? [`Too far from ${stay.hotel.city}, where you are staying that day`]
    : [];
}

function outingClash(outing: Outing, other: Outing & { title: string }): string[] {
  const spare = Math.max(gap(outing.end, other.start), gap(other.end, outing.start));
  const booked = `${other.title}, which you have at ${when(other.start, outing)}`;
  if (spare < 0) return [`Overlaps ${booked}`];
  const isFar = distanceKm(outing.meetingPoint, other.meetingPoint) > REACH_KM;
  return isFar && spare < LONG_WAY ? [`Too far from ${booked}`] : [];
}

/**
 * Why an excursion does not fit the traveler's confirmed bookings; empty when it does, and for
 * other modes. When moving a booking, leave that booking out.
 */
export function clashesWith(
  offer: Offer | Outing,
  bookings: readonly Pick<Booking, 'status' | 'details'>[],
): string[] {
  if (offer.mode !== 'package') return [];
  const booked = bookings.filter(isLive).map(({ details }) => details);
  const legs = booked.flatMap(legsOf).sort((a, b) => gap(b.from.at, a.from.at));
  const reasons = [
    ...legClashes(offer, legs),
    ...booked.flatMap((other) => (other.mode === 'package' ? outingClash(offer, other) : [])),
    ...booked.flatMap((other) => (other.mode === 'hotel' ? stayClash(offer, other) : [])),
  ];
  return [...new Set(reasons)];
}
