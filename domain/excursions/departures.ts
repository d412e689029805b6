import { sumOf } from '../money';
import type { Instant, PlainDate } from '../time';

export interface DepartureKey {
  packageId: string;
  optionId: string;
  date: PlainDate;
  time: string;
}

/** Exists once someone has held a place. It is public, so it names no traveler. */
export interface Departure extends DepartureKey {
  destinationId: string;
  /** Copied from the option; publishing keeps it in step. */
  capacity: number;
  sold: number;
  /** Unpaid holds by booking id. A lapsed one may linger, and counts for nothing. */
  holds: Record<string, { places: number; expiresAt: Instant }>;
  /** `cancelling` until every booking on a cancelled departure has been dealt with. */
  state: 'open' | 'cancelling' | 'cancelled';
  cancelReason?: string;
}

export function departureId({ packageId, optionId, date, time }: DepartureKey): string {
  return [packageId, optionId, date, time.replace(':', '')].join('_');
}

export function placesTaken({ sold, holds }: Departure, now: Instant): number {
  return sold + sumOf(Object.values(holds), (hold) => (hold.expiresAt > now ? hold.places : 0));
}

export function placesLeft(departure: Departure, now: Instant): number {
  if (departure.state !== 'open') return 0;
  return Math.max(0, departure.capacity - placesTaken(departure, now));
}

/** As its holder sees it: choosing again releases that hold, so its places are free to pick. */
export function withoutHold(departure: Departure, bookingId: string | null): Departure {
  const { [bookingId ?? '']: own, ...holds } = departure.holds;
  return { ...departure, holds };
}
