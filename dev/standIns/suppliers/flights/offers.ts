import { policyBefore } from '@/domain/booking/policy';
import type { Cabin, FlightOffer, Journey, Passengers } from '@/domain/flights/offer';
import { sumOf } from '@/domain/money';
import { dateOf, daysBetween, HOUR, instantOf, todayAt, type Instant } from '@/domain/time';

import { cycle, diceFor } from '../dice';
import { wholeRupees } from '../invented';
import type { Departure } from './timetable';

export interface Ticket {
  out: Departure;
  back: Departure | undefined;
  cabin: Cabin;
  passengers: Passengers;
}

const SALES_CLOSE_BEFORE = 1.5 * HOUR;
const CABIN_TERMS: Record<Cabin, { dearness: number; cabinKg: number; extraKg: number }> = {
  economy: { dearness: 1, cabinKg: 7, extraKg: 0 },
  premium: { dearness: 1.7, cabinKg: 7, extraKg: 5 },
  business: { dearness: 3.6, cabinKg: 10, extraKg: 15 },
  first: { dearness: 6.5, cabinKg: 14, extraKg: 25 },
};
const FARE_FAMILIES = [
  {
    dearness: 1,
    refunds: [
      { hoursBefore: 72, refundPct: 70 },
      { hoursBefore: 4, refundPct: 40 },
    ],
  },
  {
    dearness: 1.18,
    refunds: [
      { hoursBefore: 24, refundPct: 100 },
      { hoursBefore: 3, refundPct: 60 },
    ],
  },
  { dearness: 0.94, refunds: [] },
];

const familyOf = ({ id }: Departure) => cycle(FARE_FAMILIES, Number(id.split('-').at(-1)));

function urgency(daysAhead: number): number {
  if (daysAhead <= 3) return 1.45;
  if (daysAhead <= 12) return 1.2;
  return daysAhead <= 36 ? 1 : 0.9;
}

function adultRupees(departure: Departure, now: Instant): number {
  const { id, km, carrier, segments, isInternational } = departure;
  const { at } = segments[0].from;
  return (
    (isInternational ? 3800 + km * 3.1 : 1700 + km * 1.9) *
    carrier.dearness *
    urgency(daysBetween(todayAt(at, now), dateOf(at))) *
    // A stop saves money on a long flight, and costs it on a short one.
    (isInternational ? 0.9 : 1.15) ** (segments.length - 1) *
    diceFor('fare', id).between(0.85, 1.3)
  );
}

function journeyOf({ segments, isInternational }: Departure, cabin: Cabin): Journey {
  const { cabinKg, extraKg } = CABIN_TERMS[cabin];
  const baggage = { cabinKg, checkedKg: (isInternational ? 25 : 15) + extraKg };
  return { segments, baggage, checkInWindow: null, checkInUrl: null };
}

export function offerOf({ out, back, cabin, passengers }: Ticket, now: Instant): FlightOffer {
  const { adults, children, infants } = passengers;
  const ways = back ? [out, back] : [out];
  const family = familyOf(out);
  const start = out.segments[0].from.at;

  const fares = adults + children * 0.8 + infants * 0.15;
  const rupees = sumOf(ways, (way) =>
    Math.round(
      adultRupees(way, now) * familyOf(way).dearness * CABIN_TERMS[cabin].dearness * fares,
    ),
  );
  const saving = back ? Math.round((rupees * diceFor('saving', out.id).whole(5, 12)) / 100) : 0;
  const fees = sumOf(ways, (way) => way.segments.length * (way.isInternational ? 1650 : 480));
  const gst = (rupees - saving) * (cabin === 'economy' ? 0.05 : 0.18);

  return {
    mode: 'flight',
    offerId: [cabin, `${adults}${children}${infants}`, ...ways.map(({ id }) => id)].join('_'),
    cabin,
    passengers,
    journeys: back ? [journeyOf(out, cabin), journeyOf(back, cabin)] : [journeyOf(out, cabin)],
    basePaise: wholeRupees(rupees - saving),
    taxPaise: wholeRupees(gst + fees * (adults + children)),
    roundTripSavingPaise: wholeRupees(saving),
    policy: policyBefore(start, family.refunds),
    salesCloseAt: instantOf(start) - SALES_CLOSE_BEFORE,
  };
}
