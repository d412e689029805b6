import { priceOf, type Purchase } from '../deals/rules';
import type { Deal } from '../deals/schema';
import type { Price } from '../pricing';
import { plusDays, todayAt, todayInIndia } from '../time';
import type { Instant, LocalTime, PlainDate } from '../time';
import { leadTickets, type Bookable, type Timetable } from './cards';
import { departureId, placesLeft, type Departure } from './departures';
import { fareFor, placesFor, type Party } from './party';
import { BOOKING_HORIZON_DAYS, isOnSale, startTimesOn, timeAtPlace } from './schedule';

const FEW_PLACES = 5;

/** What is known of sales and deals at a moment. A departure that is not listed is empty. */
export interface Market {
  departures: ReadonlyMap<string, Departure>;
  deals: readonly Deal[];
  now: Instant;
  price(purchase: Purchase): Price;
}

export function marketOf(
  departures: readonly Departure[],
  deals: readonly Deal[],
  now: Instant,
): Market {
  return {
    departures: new Map(departures.map((each) => [departureId(each), each])),
    deals,
    now,
    price: (purchase) => priceOf(purchase, deals, now),
  };
}

/** A departure that is on sale, though it may be full. */
export interface Start {
  optionId: string;
  date: PlainDate;
  time: string;
  at: LocalTime;
  left: number;
  /** True only when sales have made it so: a jeep with all four seats free is not scarce. */
  scarce: boolean;
}

export function todayFor(excursion: Bookable, now: Instant): PlainDate {
  return todayAt(timeAtPlace(excursion, todayInIndia(now), '12:00'), now);
}

export function lastDateFor(excursion: Bookable, now: Instant): PlainDate {
  return plusDays(todayFor(excursion, now), BOOKING_HORIZON_DAYS);
}

/** One adult, or as many as the option needs. */
export function smallestParty(option: Timetable): Party {
  return Object.fromEntries(leadTickets(option).map(({ id }) => [id, option.minParty]));
}

export function startsOn(
  excursion: Bookable,
  option: Timetable,
  date: PlainDate,
  { departures, now }: Market,
): Start[] {
  return startTimesOn(option, date).flatMap((time) => {
    const at = timeAtPlace(excursion, date, time);
    if (!isOnSale(excursion, at, now)) return [];
    const key = { optionId: option.id, date, time };
    const departure = departures.get(departureId({ packageId: excursion.id, ...key }));
    const left = departure ? placesLeft(departure, now) : option.capacity;
    return [{ ...key, at, left, scarce: left > 0 && left <= FEW_PLACES && left < option.capacity }];
  });
}

export function hasRoom({ left }: Start, option: Timetable, party: Party): boolean {
  return left >= Math.max(1, placesFor(option, party));
}

/** The first start with room for the party, on this date or after it. */
export function nextFreeStart(
  excursion: Bookable,
  option: Timetable,
  party: Party,
  from: PlainDate,
  market: Market,
): Start | undefined {
  for (let day = 0; day <= BOOKING_HORIZON_DAYS; day += 1) {
    const starts = startsOn(excursion, option, plusDays(from, day), market);
    const free = starts.find((start) => hasRoom(start, option, party));
    if (free) return free;
  }
  return undefined;
}

/** The total that Review will open with, by the same rules as the server's. */
export function priceAt(
  { taxPct, destinationId }: Bookable,
  option: Timetable,
  party: Party,
  start: LocalTime,
  market: Market,
): Price {
  const fare = fareFor(option, party, taxPct);
  return market.price({ ...fare, mode: 'package', start, destination: destinationId });
}
