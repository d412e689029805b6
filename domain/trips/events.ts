import type { Booking } from '../booking/booking';
import { isLive } from '../booking/state';
import { itemsOf, type ItineraryItem } from '../itinerary/items';
import { checkOutRank, startRank } from '../itinerary/order';
import { instantOf, type Instant, type LocalTime } from '../time';

/** A moment at which the traveler has to be somewhere. */
export interface TripEvent {
  kind: 'flight' | 'bus' | 'excursion' | 'hotel_in' | 'hotel_out';
  key: string;
  /** For an excursion with a pickup, the time of the pickup. */
  at: LocalTime;
  booking: Booking;
  item: ItineraryItem;
  /** On a connecting flight, when the one before it lands. */
  connectsFrom: LocalTime | null;
  /** Its place in the order of the trip, which for a hotel may not be its own time. */
  rank: Instant;
}

function landingsBefore({ details }: Booking): (LocalTime | undefined)[] {
  if (details.mode !== 'flight') return [];
  return details.journeys.flatMap(({ segments }) =>
    segments.map((_, index) => segments[index - 1]?.to.at),
  );
}

function eventsOfBooking(booking: Booking): TripEvent[] {
  const landings = landingsBefore(booking);
  return itemsOf(booking.details).flatMap((item, index) => {
    const event = (kind: TripEvent['kind'], at: LocalTime): TripEvent => ({
      kind,
      key: `${booking.id}-${kind}-${index}`,
      at,
      booking,
      item,
      connectsFrom: landings[index] ?? null,
      rank: instantOf(at),
    });
    if (item.mode === 'hotel') return [event('hotel_in', item.start), event('hotel_out', item.end)];
    if (item.mode === 'package') return event('excursion', booking.pickup?.at ?? item.start);
    return event(item.mode, item.start);
  });
}

function rankAmong(items: readonly ItineraryItem[], { kind, item, rank }: TripEvent) {
  if (kind === 'hotel_in') return startRank(item, items);
  return kind === 'hotel_out' ? checkOutRank(item, items) : rank;
}

/** What happens in the confirmed bookings among these, in the order that it is lived. */
export function eventsOf(bookings: readonly Booking[]): TripEvent[] {
  const events = bookings.filter(isLive).flatMap(eventsOfBooking);
  const journeys = events.map(({ item }) => item).filter(({ to }) => to);
  return events
    .map((event) => ({ ...event, rank: rankAmong(journeys, event) }))
    .sort((a, b) => a.rank - b.rank);
}
