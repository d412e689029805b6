import { distanceKm, type Point } from '../places/distance';
import { dateOf, instantOf, type Instant } from '../time';
import type { ItineraryItem } from './items';

// A room is ready from 14:00, but nobody checks in before they land or out after they leave.

const headsFor = ({ from, to }: ItineraryItem, place: Point) =>
  to !== null && distanceKm(to, place) < distanceKm(from, place);

/** Where an item's start falls in the order that the trip is lived. */
export function startRank(item: ItineraryItem, trip: readonly ItineraryItem[]): Instant {
  if (item.mode !== 'hotel') return instantOf(item.start);
  const inbound = trip.filter(
    (each) =>
      [each.start, each.end].map(dateOf).includes(dateOf(item.start)) && headsFor(each, item.from),
  );
  return Math.max(instantOf(item.start), ...inbound.map(({ start }) => instantOf(start) + 1));
}

export function checkOutRank(stay: ItineraryItem, trip: readonly ItineraryItem[]): Instant {
  const onward = trip.filter(
    (each) => each.to && dateOf(each.start) === dateOf(stay.end) && !headsFor(each, stay.from),
  );
  return Math.min(instantOf(stay.end), ...onward.map(({ start }) => instantOf(start) - 1));
}
