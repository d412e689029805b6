import type { FlightSegment, FlightStop, Journey } from '@/domain/flights/offer';
import { distanceKm } from '@/domain/places/distance';
import type { Place } from '@/domain/places/place';
import { MINUTE, type Instant, type PlainDate } from '@/domain/time';

import { diceFor } from '../dice';
import { instantIn, timeIn } from '../zones';
import type { Carrier } from './carriers';
import { isTrunk, routesBetween, type Leg, type Route } from './routes';

/** One way to get from one airport to another on one day. */
export interface Departure {
  /** "DEL-GOI-2027-02-10-3" */
  id: string;
  carrier: Carrier;
  segments: Journey['segments'];
  km: number;
  isInternational: boolean;
}

const CRUISE_KM_PER_MINUTE = 13.8;
const TAXI_AND_CLIMB_MINUTES = 42;
/** For budget domestic, full-service domestic and international flights. */
const TERMINALS: Record<string, [string, string, string]> = {
  DEL: ['1', '3', '3'],
  BOM: ['1', '2', '2'],
  BLR: ['1', '2', '2'],
  MAA: ['1', '4', '2'],
  AMD: ['1', '1', '2'],
  COK: ['1', '1', '3'],
  JAI: ['2', '2', '1'],
};
const TERMINALS_ABROAD: Record<string, string[]> = {
  DXB: ['3', '1'],
  SIN: ['3', '2'],
  LHR: ['5', '2'],
  CDG: ['2E', '2C'],
  FRA: ['1', '2'],
  HND: ['3'],
  JFK: ['4'],
  KUL: ['1'],
  AUH: ['A'],
};

const toFiveMinutes = (minutes: number) => Math.floor(minutes / 5) * 5;

function minutesInAir({ from, to }: Leg): number {
  // The jet stream makes a flight to the east the quicker one.
  const wind = Math.sin(((to.lng - from.lng) * Math.PI) / 180) > 0 ? 0.97 : 1.04;
  return toFiveMinutes(
    TAXI_AND_CLIMB_MINUTES + (distanceKm(from, to) * wind) / CRUISE_KM_PER_MINUTE,
  );
}

function terminalAt({ id }: Place, { carrier, from, to }: Leg): string | null {
  const use = from.country !== to.country ? 2 : Number(carrier.cabins.includes('first'));
  // Abroad, the home airline has the first terminal listed and visitors the last.
  return (
    TERMINALS[id]?.[use] ?? TERMINALS_ABROAD[id]?.at(carrier.hubs.includes(id) ? 0 : -1) ?? null
  );
}

function stopAt(airport: Place, leg: Leg, instant: Instant): FlightStop {
  const { id: code, name, city, country, lat, lng, zone } = airport;
  const terminal = terminalAt(airport, leg);
  return { code, airport: name, city, country, lat, lng, terminal, at: timeIn(zone, instant) };
}

function segmentsOf({ legs }: Route, takeOff: Instant, serial: number): FlightSegment[] {
  let leaves = takeOff;
  return legs.map((leg) => {
    const { carrier, from, to } = leg;
    const dice = diceFor(carrier.code, from.id, to.id);
    const series = from.country === to.country ? dice.whole(2000, 6800) : dice.whole(100, 800);
    const lands = leaves + minutesInAir(leg) * MINUTE;
    const segment = {
      airline: carrier.code,
      airlineName: carrier.name,
      flightNumber: `${carrier.code} ${series + serial * 2}`,
      from: stopAt(from, leg, leaves),
      to: stopAt(to, leg, lands),
    };
    leaves = lands + toFiveMinutes(diceFor(to.id, serial).whole(80, 240)) * MINUTE;
    return segment;
  });
}

/** Minutes past midnight, spread from the first flight of the day to the last. */
function takeOffTimes({ carrier, legs }: Route, from: Place, to: Place): number[] {
  const dice = diceFor(carrier.code, from.id, to.id, legs.length);
  const nonStops = legs.every(isTrunk) ? Math.min(5, carrier.hubs.length) : dice.whole(1, 2);
  const count = legs.length === 1 ? nonStops : Number(carrier.cabins.length > 1) + 1;
  const first = from.country === to.country ? 5 * 60 : 30;
  const gap = (24 * 60 - first) / count;
  return Array.from({ length: count }, (_, turn) =>
    toFiveMinutes(first + gap * (turn + dice.between(0, 0.9))),
  );
}

/** The timetable is the same every day. */
export function departuresOn(date: PlainDate, from: Place, to: Place): Departure[] {
  return routesBetween(from, to)
    .flatMap((route) => takeOffTimes(route, from, to).map((minute) => ({ route, minute })))
    .flatMap(({ route, minute }, serial) => {
      const [first, ...onward] = segmentsOf(route, instantIn(from.zone, date, minute), serial);
      if (!first) return [];
      return {
        id: [from.id, to.id, date, serial].join('-'),
        carrier: route.carrier,
        segments: [first, ...onward],
        km: distanceKm(from, to),
        isInternational: from.country !== to.country,
      };
    });
}
