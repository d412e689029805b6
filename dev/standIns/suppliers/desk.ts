import type { SelectionOf } from '@/domain/booking/selection';
import type { BusOffer } from '@/domain/buses/offer';
import type { FlightOffer } from '@/domain/flights/offer';
import type { HotelOffer } from '@/domain/hotels/offer';
import type {
  BookAnswer,
  CancelAnswer,
  OrderKey,
  Refused,
  Reservation,
  Supplier,
  SupplierOrder,
} from '@/functions/src/adapters/suppliers';
import type { Clock } from '@/functions/src/server';

import { diceFor } from './dice';
import { faultsOn, overNetwork } from './faults';
import type { SupplierState } from './state';

type SupplierOffer = FlightOffer | HotelOffer | BusOffer;
type SupplierSelection = SelectionOf<SupplierOffer['mode']>;

const PNR_LETTERS = [...'ABCDEFGHJKLMNPQRSTUVWXYZ23456789'];

function selectionOf(offer: SupplierOffer): SupplierSelection {
  if (offer.mode !== 'bus') return { mode: offer.mode, offerId: offer.offerId };
  const { trip, seats, boardingPoint } = offer;
  return { mode: 'bus', busTripId: trip.id, seats, boardingPointId: boardingPoint.id };
}

const itemIdOf = (chosen: SupplierSelection) =>
  chosen.mode === 'bus' ? chosen.busTripId : chosen.offerId;
const keyOf = ({ bookingId, revision }: OrderKey) => `${bookingId}/${revision}`;
const refused = (reason: string): Refused => ({ outcome: 'refused', reason });

/** The half of a supplier that sells and cancels, which is the same for every mode. */
export function createDesk<T extends SupplierOffer>(
  state: SupplierState,
  clock: Clock,
  offerFor: (selection: SupplierSelection, bookingId: string) => T | null,
): Supplier<T> {
  const liveEntry = (id: string) =>
    state.ledger.find(({ bookingId, status }) => bookingId === id && status === 'live');
  const faultsFor = (bookingId: string, itemId = liveEntry(bookingId)?.itemId) =>
    faultsOn(state, [itemId, bookingId]);

  function reserve({ bookingId, revision }: OrderKey, selection: SupplierSelection): BookAnswer {
    const itemId = itemIdOf(selection);
    const { bookingRefusal } = faultsFor(bookingId, itemId);
    const earlier = state.ledger.findLast((entry) => entry.bookingId === bookingId);
    if (bookingRefusal) return refused(bookingRefusal);
    if (earlier?.status === 'cancelled') return refused('This booking has been cancelled.');
    if (earlier && earlier.revision > revision) return refused('This booking has since changed.');
    if (!offerFor(selection, bookingId)) return refused('It has just sold out.');

    const dice = diceFor('pnr', bookingId);
    const reservation: Reservation = {
      revision,
      supplierRef: `${selection.mode.toUpperCase()}-${100_001 + state.ledger.length}`,
      pnr: Array.from({ length: 6 }, () => dice.pick(PNR_LETTERS)).join(''),
    };
    const seats = selection.mode === 'bus' ? [...selection.seats] : [];
    if (earlier) earlier.status = 'replaced';
    state.ledger.push({ ...reservation, bookingId, itemId, seats, status: 'live' });
    return { outcome: 'confirmed', reservation };
  }

  function release(bookingId: string): CancelAnswer {
    const { cancellationRefusal } = faultsFor(bookingId);
    if (cancellationRefusal) return refused(cancellationRefusal);
    const entry = liveEntry(bookingId);
    if (entry) entry.status = 'cancelled';
    return { outcome: 'cancelled' };
  }

  return {
    quote: (selection: SupplierSelection, bookingId) =>
      overNetwork(faultsFor(bookingId, itemIdOf(selection)), 'quote', () => {
        const offer = offerFor(selection, bookingId);
        return offer && clock.now() < offer.salesCloseAt ? offer : null;
      }),
    book(order: SupplierOrder<T>) {
      const selection = selectionOf(order.offer);
      return overNetwork(
        faultsFor(order.bookingId, itemIdOf(selection)),
        'book',
        () => (state.bookAnswers[keyOf(order)] ??= reserve(order, selection)),
      );
    },
    lookUp: (bookingId) =>
      overNetwork(faultsFor(bookingId), 'lookUp', () => {
        const entry = liveEntry(bookingId);
        return entry
          ? { revision: entry.revision, supplierRef: entry.supplierRef, pnr: entry.pnr }
          : null;
      }),
    withdraw: (key) =>
      overNetwork(faultsFor(key.bookingId), 'withdraw', () => {
        const answer = (state.bookAnswers[keyOf(key)] ??= refused('This order was called off.'));
        return answer.outcome === 'confirmed' ? answer.reservation : null;
      }),
    cancel: ({ bookingId, key }) =>
      overNetwork(
        faultsFor(bookingId),
        'cancel',
        () => (state.cancelAnswers[`${bookingId}/${key}`] ??= release(bookingId)),
      ),
  };
}
