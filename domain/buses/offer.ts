import type { OfferTerms } from '../booking/offer';
import type { Point } from '../places/distance';
import type { Fare, Price } from '../pricing';
import type { Instant, LocalTime } from '../time';

export const BUS_TYPES = ['ac', 'nonAc', 'sleeper', 'deluxe', 'volvo'] as const;
export type BusType = (typeof BUS_TYPES)[number];
export const MAX_SEATS = 6;

export interface BusStop extends Point {
  placeId: string;
  city: string;
  /** The stand or terminus. */
  name: string;
  at: LocalTime;
}

export interface BusTrip {
  /** Letters, digits, dashes and underscores, as it is part of a seat hold's document id. */
  id: string;
  operator: string;
  operatorPhone: string;
  types: BusType[];
  rating: number;
  from: BusStop;
  to: BusStop;
}

/** A bus in the results, with the fare of its cheapest free seat. */
export interface BusListing extends Fare {
  trip: BusTrip;
  seatsLeft: number;
}

export interface BusResult extends BusListing {
  price: Price;
}

export interface BoardingPoint {
  id: string;
  name: string;
  at: LocalTime;
}

export interface Seat extends Fare {
  seatNo: string;
  deck: 'lower' | 'upper';
  /** From 0. A column with no seat in it is the aisle. */
  row: number;
  column: number;
  berth: boolean;
  booked: boolean;
}

export interface SeatMap {
  trip: BusTrip;
  seats: Seat[];
  boardingPoints: BoardingPoint[];
}

/** The fare is the sum of its seats' fares. */
export interface BusOffer extends OfferTerms {
  mode: 'bus';
  trip: BusTrip;
  seats: string[];
  boardingPoint: BoardingPoint;
}

export interface BusSeatHold {
  busTripId: string;
  seatNo: string;
  bookingId: string;
  /** Null once the seat is paid for. */
  expiresAt: Instant | null;
}

export function isSeatTaken({ expiresAt }: BusSeatHold, now: Instant): boolean {
  return expiresAt === null || expiresAt > now;
}
