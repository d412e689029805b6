import { isSeatTaken, type BusOffer, type BusSeatHold } from '../buses/offer';
import { COLLECTIONS } from '../collections';
import { departureId, placesLeft, type Departure } from '../excursions/departures';
import type { ExcursionOffer } from '../excursions/offer';
import { Refusal } from '../refusal';
import type { Instant } from '../time';
import type { Booking, Order } from './booking';

export type Stock = Departure | BusSeatHold;

/** A booking's share of one inventory document. A null `expiresAt` means sold. */
export type Claim = { bookingId: string; expiresAt: Instant | null } & (
  { offer: ExcursionOffer } | { offer: BusOffer; seatNo: string }
);

export interface ClaimMove {
  path: string;
  from: Claim | undefined;
  to: Claim | undefined;
}

function claimsOfOrder(bookingId: string, { details: offer, expiresAt }: Order): [string, Claim][] {
  if (offer.mode === 'package') {
    return [[`${COLLECTIONS.departures}/${departureId(offer)}`, { bookingId, expiresAt, offer }]];
  }
  if (offer.mode !== 'bus') return [];
  return offer.seats.map((seatNo) => [
    `${COLLECTIONS.busSeatHolds}/${offer.trip.id}_${seatNo}`,
    { bookingId, expiresAt, offer, seatNo },
  ]);
}

/** By document path. Inventory follows from the booking, so the two cannot fall out of step. */
export function claimsOf(booking: Booking | undefined): Map<string, Claim> {
  if (!booking || booking.status === 'failed' || booking.status === 'cancelled') return new Map();
  // The booking comes last, so that a seat kept through a change stays sold.
  const orders = booking.change ? [booking.change, booking] : [booking];
  return new Map(orders.flatMap((order) => claimsOfOrder(booking.id, order)));
}

export function claimMoves(before: Booking | undefined, after: Booking): ClaimMove[] {
  const [had, has] = [claimsOf(before), claimsOf(after)];
  return [...new Set([...has.keys(), ...had.keys()])]
    .map((path) => ({ path, from: had.get(path), to: has.get(path) }))
    .filter(({ from, to }) => from?.expiresAt !== to?.expiresAt);
}

function moveOnDeparture(
  stored: Departure | undefined,
  { from, to }: ClaimMove,
  { bookingId, offer }: { bookingId: string; offer: ExcursionOffer },
  now: Instant,
): Departure {
  const { packageId, optionId, date, time, destinationId, capacity, places } = offer;
  const without: Departure = {
    ...(stored ?? { packageId, optionId, date, time, destinationId, capacity, state: 'open' }),
    sold: (stored?.sold ?? 0) - (from?.expiresAt === null ? places : 0),
    holds: Object.fromEntries(
      Object.entries(stored?.holds ?? {}).filter(
        ([id, { expiresAt }]) => id !== bookingId && expiresAt > now,
      ),
    ),
  };
  if (!to) return without;
  // A departure first held while its capacity was being lowered still has the old figure.
  const limit = from ? without.capacity : Math.min(without.capacity, capacity);
  if (placesLeft({ ...without, capacity: limit }, now) < places) throw new Refusal('unavailable');
  const { expiresAt } = to;
  return expiresAt === null
    ? { ...without, sold: without.sold + places }
    : { ...without, holds: { ...without.holds, [bookingId]: { places, expiresAt } } };
}

/** The inventory document after the move; undefined where there should be none. */
export function applyMove(stock: Stock | undefined, move: ClaimMove, now: Instant) {
  const claim = move.to ?? move.from;
  if (!claim) return stock;
  if (!('seatNo' in claim))
    return moveOnDeparture(stock as Departure | undefined, move, claim, now);

  const { bookingId, expiresAt, offer, seatNo } = claim;
  const held = stock as BusSeatHold | undefined;
  const theirs = held?.bookingId === bookingId ? undefined : held;
  if (!move.to) return theirs;
  if (theirs && isSeatTaken(theirs, now)) throw new Refusal('unavailable');
  return { busTripId: offer.trip.id, seatNo, bookingId, expiresAt } satisfies BusSeatHold;
}
