import type { BusOffer } from '../buses/offer';
import type { Purchase } from '../deals/rules';
import type { ExcursionOffer } from '../excursions/offer';
import { arrivalOf, departureOf, lastSegmentOf, type FlightOffer } from '../flights/offer';
import type { HotelOffer } from '../hotels/offer';
import type { Fare, Price } from '../pricing';
import type { Instant, LocalTime } from '../time';
import type { CancellationPolicy } from './policy';

export const MODES = ['flight', 'hotel', 'bus', 'package'] as const;
export type Mode = (typeof MODES)[number];

export interface OfferTerms extends Fare {
  policy: CancellationPolicy;
  salesCloseAt: Instant;
}

export type Offer = FlightOffer | HotelOffer | BusOffer | ExcursionOffer;

/** An offer with its total after the best automatic deal. */
export interface Priced<T extends Offer> {
  offer: T;
  price: Price;
}

export interface Outline {
  title: string;
  start: LocalTime;
  end: LocalTime;
  destination: Purchase['destination'];
}

/** What every mode has in common. */
export function outlineOf(offer: Offer): Outline {
  switch (offer.mode) {
    case 'flight': {
      const [from, to] = [departureOf(offer.journeys[0]), arrivalOf(offer.journeys[0])];
      const title = `${from.city} to ${to.city}${offer.journeys[1] ? ' and back' : ''}`;
      return { title, start: from.at, end: lastSegmentOf(offer).to.at, destination: to };
    }
    case 'hotel': {
      const { hotel, checkIn, checkOut } = offer;
      return { title: hotel.name, start: checkIn, end: checkOut, destination: hotel };
    }
    case 'bus': {
      const { from, to } = offer.trip;
      const title = `${from.city} to ${to.city}`;
      return { title, start: offer.boardingPoint.at, end: to.at, destination: to };
    }
    case 'package': {
      const { title, start, end, destinationId } = offer;
      return { title, start, end, destination: destinationId };
    }
  }
}

export function purchaseOf(offer: Offer): Purchase {
  const { start, destination } = outlineOf(offer);
  const { mode, basePaise, taxPaise } = offer;
  return { mode, basePaise, taxPaise, start, destination };
}
