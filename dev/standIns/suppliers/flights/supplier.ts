import type { FlightOffer } from '@/domain/flights/offer';
import { flightQuery } from '@/domain/flights/query';
import { airportByCode } from '@/domain/places/directory';
import { HOUR, instantOf, type PlainDate } from '@/domain/time';
import type { FlightSupplier } from '@/functions/src/adapters/suppliers';
import type { Clock } from '@/functions/src/server';

import { createDesk } from '../desk';
import { faultsOn, overNetwork, withFaults } from '../faults';
import type { SupplierState } from '../state';
import { offerOf } from './offers';
import { departuresOn, type Departure } from './timetable';

type Query = Parameters<FlightSupplier['search']>[0];

const MIN_TURNAROUND = 2 * HOUR;
const RETURNS_PER_DEPARTURE = 4;
const OFFER_ID = /^(\w+)_(\d)(\d)(\d)_(\w{3})-(\w{3})-([\d-]{10})-\d+(?:_.{8}([\d-]{10})-\d+)?$/;

function departuresBetween(fromCode: string, toCode: string, date: PlainDate): Departure[] {
  const [from, to] = [airportByCode(fromCode), airportByCode(toCode)];
  return from && to ? departuresOn(date, from, to) : [];
}

function returnsFor(out: Departure, backs: Departure[]): Departure[] {
  const lands = Math.max(...out.segments.map(({ to }) => instantOf(to.at)));
  return backs
    .filter(({ carrier }) => carrier === out.carrier)
    .filter(({ segments }) => segments.length === out.segments.length)
    .filter(({ segments }) => instantOf(segments[0].from.at) >= lands + MIN_TURNAROUND)
    .slice(-RETURNS_PER_DEPARTURE);
}

/** The search that an offer came from, narrowed to its two airports. */
function queryOf(offerId: string): Query | undefined {
  const [, cabin, adults, children, infants, from, to, date, returnDate] =
    OFFER_ID.exec(offerId) ?? [];
  const party = { adults: Number(adults), children: Number(children), infants: Number(infants) };
  const { data } = flightQuery.safeParse({ ...party, cabin, from, to, date, returnDate });
  return data && { ...data, from: [data.from], to: [data.to] };
}

export function createFlightSupplier(state: SupplierState, clock: Clock): FlightSupplier {
  function offersFor(query: Query, bookingId?: string): FlightOffer[] {
    const { date, returnDate, cabin, adults, children, infants } = query;
    const passengers = { adults, children, infants };
    return query.from
      .flatMap((from) => query.to.map((to) => ({ from, to })))
      .flatMap(({ from, to }) => {
        const backs = returnDate && departuresBetween(to, from, returnDate);
        return departuresBetween(from, to, date).flatMap((out) =>
          (backs ? returnsFor(out, backs) : [undefined]).map((back) => ({
            out,
            back,
            cabin,
            passengers,
          })),
        );
      })
      .filter(({ out }) => out.carrier.cabins.includes(cabin))
      .map((ticket) => offerOf(ticket, clock.now()))
      .flatMap((offer) => withFaults(offer, faultsOn(state, [offer.offerId, bookingId])) ?? []);
  }

  return {
    ...createDesk(state, clock, (selection, bookingId) => {
      if (selection.mode !== 'flight') return null;
      const query = queryOf(selection.offerId);
      const offers = query ? offersFor(query, bookingId) : [];
      return offers.find(({ offerId }) => offerId === selection.offerId) ?? null;
    }),
    search: (query) =>
      overNetwork(faultsOn(state, [query.date]), 'search', () =>
        offersFor(query).filter(({ salesCloseAt }) => clock.now() < salesCloseAt),
      ),
  };
}
