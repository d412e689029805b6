import type { Purchase } from '../deals/rules';
import { toggled } from '../lists';
import { sumOf } from '../money';
import type { Instant } from '../time';
import { isSeatTaken } from './offer';
import type { BoardingPoint, BusSeatHold, BusTrip, Seat } from './offer';

export type SeatState = 'available' | 'held' | 'booked';

export interface SeatNow extends Seat {
  state: SeatState;
}

/**
 * Each seat as this traveler finds it. A lapsed hold frees its seat without waiting for the sweep,
 * and the seats of the booking that they are replacing or changing are theirs to pick again.
 */
export function seatsNow(
  seats: readonly Seat[],
  holds: readonly BusSeatHold[],
  now: Instant,
  ownBookingId: string | null,
): SeatNow[] {
  const taken = new Map(
    holds.filter((hold) => isSeatTaken(hold, now)).map((hold) => [hold.seatNo, hold]),
  );
  const stateOf = ({ seatNo, booked }: Seat): SeatState => {
    const hold = taken.get(seatNo);
    if (!hold) return booked ? 'booked' : 'available';
    const isPaid = hold.expiresAt === null;
    if (hold.bookingId === ownBookingId && (isPaid || !booked)) return 'available';
    return isPaid || booked ? 'booked' : 'held';
  };
  return seats.map((seat) => ({ ...seat, state: stateOf(seat) }));
}

/** The picks after a tap, or null if that would pass the limit. A limit of one moves the pick. */
export function pickSeat(
  picked: readonly string[],
  seatNo: string,
  limit: number,
): string[] | null {
  const next = toggled(picked, seatNo);
  if (next.length <= limit) return next;
  return limit === 1 ? [seatNo] : null;
}

/** The picked seats that nobody else has taken since, in the order they were picked. */
export function stillAvailable(picked: readonly string[], seats: readonly SeatNow[]): SeatNow[] {
  return picked.flatMap((seatNo) =>
    seats.filter((seat) => seat.seatNo === seatNo && seat.state === 'available'),
  );
}

export interface Deck<T extends Seat = SeatNow> {
  name: Seat['deck'];
  /** Front to back, left to right; null is the aisle or a gap. */
  rows: (T | null)[][];
}

export function decksOf<T extends Seat>(seats: readonly T[]): Deck<T>[] {
  return (['lower', 'upper'] as const).flatMap((name) => {
    const onDeck = seats.filter(({ deck }) => deck === name);
    const width = Math.max(...onDeck.map(({ column }) => column + 1));
    const rows = [...new Set(onDeck.map(({ row }) => row))]
      .sort((a, b) => a - b)
      .map((row) =>
        Array.from(
          { length: width },
          (_, column) => onDeck.find((seat) => seat.row === row && seat.column === column) ?? null,
        ),
      );
    return rows.length ? [{ name, rows }] : [];
  });
}

/** What these seats come to before any deal, as the supplier will quote them. */
export function seatPurchase(
  trip: BusTrip,
  seats: readonly Seat[],
  boardingPoint: BoardingPoint | undefined,
): Purchase {
  return {
    mode: 'bus',
    basePaise: sumOf(seats, ({ basePaise }) => basePaise),
    taxPaise: sumOf(seats, ({ taxPaise }) => taxPaise),
    start: (boardingPoint ?? trip.from).at,
    destination: trip.to,
  };
}

/** Travelers sit in the order of the seats, so in a change those who keep a seat keep their turn. */
export function inBookedOrder(picked: string[], booked?: readonly string[]): string[] {
  const fresh = picked.filter((seatNo) => !booked?.includes(seatNo));
  return (
    booked?.flatMap((seatNo) => (picked.includes(seatNo) ? seatNo : fresh.splice(0, 1))) ?? picked
  );
}
