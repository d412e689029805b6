import type { CheckInWindow } from '../airlines';
import type { OfferTerms } from '../booking/offer';
import type { Point } from '../places/distance';
import type { LocalTime } from '../time';

export const CABINS = ['economy', 'premium', 'business', 'first'] as const;
export type Cabin = (typeof CABINS)[number];

export interface Passengers {
  adults: number;
  children: number;
  infants: number;
}

export interface FlightStop extends Point {
  code: string;
  airport: string;
  city: string;
  country: string;
  terminal: string | null;
  at: LocalTime;
}

export interface FlightSegment {
  /** IATA code, "6E". */
  airline: string;
  airlineName: string;
  /** "6E 2134" */
  flightNumber: string;
  from: FlightStop;
  to: FlightStop;
}

/** One direction of a ticket. */
export interface Journey {
  segments: [FlightSegment, ...FlightSegment[]];
  baggage: { cabinKg: number; checkedKg: number };
  /** The supplier's own check-in window and page, which override the airline table. */
  checkInWindow: CheckInWindow | null;
  checkInUrl: string | null;
}

/** Priced for all passengers. */
export interface FlightOffer extends OfferTerms {
  mode: 'flight';
  offerId: string;
  cabin: Cabin;
  passengers: Passengers;
  journeys: [Journey] | [Journey, Journey];
  /** The supplier's saving over two one-way tickets, already inside the base. */
  roundTripSavingPaise: number;
}

export const departureOf = ({ segments }: Journey): FlightStop => segments[0].from;
export const arrivalOf = ({ segments }: Journey): FlightStop => (segments.at(-1) ?? segments[0]).to;

export function lastSegmentOf({ journeys }: FlightOffer): FlightSegment {
  const { segments } = journeys[1] ?? journeys[0];
  return segments.at(-1) ?? segments[0];
}

export function crossesBorder({ segments }: Journey): boolean {
  return segments.some(({ from, to }) => from.country !== to.country);
}
