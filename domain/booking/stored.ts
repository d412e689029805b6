import type { Instant } from '../time';
import type { Booking } from './booking';

/** Stored beside a booking's own fields, only so that it can be found. */
export interface BookingIndex {
  /** When the sweep next has work to do on it; null when nothing is outstanding. */
  dueAt: Instant | null;
  endsAt: Instant;
  /** The paths of the inventory documents that it holds a share of. */
  claims: string[];
  /** A Firestore server timestamp, which phones sync by. */
  updatedAt: unknown;
}

export function bookingFrom(document: object): Booking {
  const { dueAt, endsAt, claims, updatedAt, ...booking } = document as Booking & BookingIndex;
  return booking;
}
