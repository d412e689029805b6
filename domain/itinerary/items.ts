import { outlineOf, type Mode, type Offer } from '../booking/offer';
import type { FlightStop } from '../flights/offer';
import type { Point } from '../places/distance';
import type { LocalTime } from '../time';

export interface Spot extends Point {
  name: string;
  city: string;
  /** An airport's IATA code. */
  code: string | null;
  /** A terminal, an address, or how to find the place. */
  detail: string | null;
}

/** One thing that happens on a trip. It holds nothing that a stranger should not see. */
export interface ItineraryItem {
  mode: Mode;
  title: string;
  /** The airline or the operator. */
  provider: string;
  flightNumber: string | null;
  start: LocalTime;
  end: LocalTime;
  from: Spot;
  /** Null for a stay or an excursion, which ends where it began. */
  to: Spot | null;
}

function spot({ lat, lng }: Point, name: string, city: string, detail: string | null = null): Spot {
  return { lat, lng, name, city, detail, code: null };
}

function airport(stop: FlightStop): Spot {
  const terminal = stop.terminal && `Terminal ${stop.terminal}`;
  return { ...spot(stop, stop.airport, stop.city, terminal), code: stop.code };
}

export function itemsOf(offer: Offer): ItineraryItem[] {
  const { title, start, end } = outlineOf(offer);
  const item = { mode: offer.mode, title, start, end, flightNumber: null, to: null };
  switch (offer.mode) {
    case 'flight':
      return offer.journeys
        .flatMap(({ segments }) => segments)
        .map(({ from, to, airlineName, flightNumber }) => ({
          mode: 'flight',
          title: `${from.city} to ${to.city}`,
          provider: airlineName,
          flightNumber,
          start: from.at,
          end: to.at,
          from: airport(from),
          to: airport(to),
        }));
    case 'hotel': {
      const { name, city, address } = offer.hotel;
      return [{ ...item, provider: name, from: spot(offer.hotel, name, city, address) }];
    }
    case 'bus': {
      const { from, to, operator } = offer.trip;
      const boarding = spot(from, offer.boardingPoint.name, from.city);
      return [{ ...item, provider: operator, from: boarding, to: spot(to, to.name, to.city) }];
    }
    case 'package': {
      const { meetingPoint, destination, operator } = offer;
      const from = spot(meetingPoint, meetingPoint.name, destination, meetingPoint.directions);
      return [{ ...item, provider: operator.name, from }];
    }
  }
}
