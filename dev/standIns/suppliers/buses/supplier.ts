import { policyBefore } from '@/domain/booking/policy';
import type { SelectionOf } from '@/domain/booking/selection';
import type { BusListing, BusOffer, BusTrip, Seat } from '@/domain/buses/offer';
import { sortedBy } from '@/domain/lists';
import { PAISE_PER_RUPEE, sumOf } from '@/domain/money';
import { instantOf, MINUTE } from '@/domain/time';
import type { BusSupplier } from '@/functions/src/adapters/suppliers';
import type { Clock } from '@/functions/src/server';

import { createDesk } from '../desk';
import { diceFor } from '../dice';
import { faultsOn, overNetwork } from '../faults';
import { wholeRupees } from '../invented';
import type { SupplierState } from '../state';
import { layoutOf } from './coaches';
import { routeBetween } from './network';
import { boardingPointsOf } from './stops';
import { serviceById, servicesOn, type Service } from './timetable';

const SALES_CLOSE_BEFORE = 20 * MINUTE;
const AC_TAX_SHARE = 0.05;

const salesCloseAt = ({ from }: BusTrip) => instantOf(from.at) - SALES_CLOSE_BEFORE;

const refundsOf = ({ operator }: BusTrip) => [
  { hoursBefore: 24, refundPct: diceFor('refunds', operator).pick([100, 90]) },
  { hoursBefore: 12, refundPct: 75 },
  { hoursBefore: 2, refundPct: 50 },
];

export function createBusSupplier(state: SupplierState, clock: Clock): BusSupplier {
  const isOnSale = ({ trip }: Service) => clock.now() < salesCloseAt(trip);

  /** The seats of `bookingId` itself count as free. */
  function seatsOn({ trip, rupees }: Service, bookingId?: string): Seat[] {
    const faults = faultsOn(state, [trip.id, bookingId]);
    const sold = state.ledger
      .filter((entry) => entry.itemId === trip.id && entry.status === 'live')
      .flatMap((entry) => (entry.bookingId === bookingId ? [] : entry.seats))
      .concat(faults.seatsSoldElsewhere ?? []);
    const dice = diceFor('seats', trip.id);
    const fullness = dice.between(0.2, 0.45);

    return layoutOf(trip.types).map(({ dearness, ...position }) => {
      const basePaise = wholeRupees((rupees * dearness) / 10) * 10 + (faults.fareChangePaise ?? 0);
      const taxShare = trip.types.includes('ac') ? AC_TAX_SHARE : 0;
      return {
        ...position,
        basePaise,
        taxPaise: wholeRupees((basePaise / PAISE_PER_RUPEE) * taxShare),
        booked: dice.chance(fullness) || sold.includes(position.seatNo) || Boolean(faults.soldOut),
      };
    });
  }

  function listingOf(service: Service): BusListing | [] {
    const free = seatsOn(service).filter(({ booked }) => !booked);
    const [cheapest] = sortedBy(free, ({ basePaise }) => basePaise);
    if (!cheapest) return [];
    const { basePaise, taxPaise } = cheapest;
    return { trip: service.trip, seatsLeft: free.length, basePaise, taxPaise };
  }

  function offerFor(selection: SelectionOf<'bus'>, bookingId: string): BusOffer | null {
    const service = serviceById(selection.busTripId);
    if (!service) return null;
    const { trip } = service;
    const boardingPoint = boardingPointsOf(trip).find(({ id }) => id === selection.boardingPointId);
    const seats = seatsOn(service, bookingId).filter(
      ({ seatNo, booked }) => !booked && selection.seats.includes(seatNo),
    );
    if (!boardingPoint || seats.length !== selection.seats.length) return null;
    return {
      mode: 'bus',
      trip,
      seats: selection.seats,
      boardingPoint,
      basePaise: sumOf(seats, ({ basePaise }) => basePaise),
      taxPaise: sumOf(seats, ({ taxPaise }) => taxPaise),
      policy: policyBefore(boardingPoint.at, refundsOf(trip)),
      salesCloseAt: salesCloseAt(trip),
    };
  }

  return {
    ...createDesk(state, clock, (selection, bookingId) =>
      selection.mode === 'bus' ? offerFor(selection, bookingId) : null,
    ),
    search: ({ from, to, date }) =>
      overNetwork(faultsOn(state, [date]), 'search', () => {
        const route = routeBetween(from, to);
        return route
          ? servicesOn(date, route.from, route.to).filter(isOnSale).flatMap(listingOf)
          : [];
      }),
    seatMap: (busTripId) =>
      overNetwork(faultsOn(state, [busTripId]), 'search', () => {
        const service = serviceById(busTripId);
        if (!service || !isOnSale(service)) return null;
        const { trip } = service;
        return { trip, seats: seatsOn(service), boardingPoints: boardingPointsOf(trip) };
      }),
  };
}
