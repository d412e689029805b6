import type { Card, Contact } from '../account';
import type { ItineraryItem } from '../itinerary/items';
import type { Named } from '../names';
import type { Price } from '../pricing';
import type { Instant, LocalTime } from '../time';
import type { Mode, Offer } from './offer';
import type { Selection } from './selection';

export type BookingStatus =
  'pending' | 'confirmed' | 'failed' | 'cancel_requested' | 'cancelled' | 'modified';

/** Why an order came to nothing. */
export type Setback = 'expired' | 'released' | 'unavailable' | 'unconfirmed' | 'operator_cancelled';

export interface StatusChange {
  status: BookingStatus;
  at: Instant;
  cause: Setback | 'cancel_refused' | null;
  /** The supplier's or operator's own words. */
  note: string | null;
}

export const PAYMENT_METHODS = ['card', 'netbanking', 'wallet'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export interface Payment {
  /** Also the idempotency key at the provider. */
  id: string;
  requestId: string;
  /** The order it is for: 0 is the booking itself, and each change takes the next number. */
  revision: number;
  method: PaymentMethod;
  status: 'requires_action' | 'succeeded' | 'failed' | 'refunded';
  amountPaise: number;
  intentRef: string | null;
  saveCard: boolean;
  card: Pick<Card, 'brand' | 'last4'> | null;
  /** The provider's reason for a decline; null when the attempt was just abandoned. */
  declineReason: string | null;
  createdAt: Instant;
}

export interface Refund {
  /** Also the idempotency key at the provider. */
  id: string;
  paymentId: string;
  amountPaise: number;
  reason: 'cancelled' | 'not_booked' | 'surplus' | 'cheaper_change';
  status: 'pending' | 'succeeded';
  failures: number;
  /** When to ask the provider next. */
  retryAt: Instant;
  createdAt: Instant;
  completedAt: Instant | null;
}

/** Something being bought: the booking itself, or a change to it. */
export interface Order extends Price {
  revision: number;
  selection: Selection;
  /** The offer as it was sold, with its cancellation policy. */
  details: Offer;
  /** Null once it is paid. */
  expiresAt: Instant | null;
  paidAt: Instant | null;
}

export interface Change extends Order {
  requestId: string;
  /** What cancelling would have refunded when the change began, which caps the new policy. */
  refundPct: number;
  byAgent: boolean;
}

export interface BookedTraveler extends Named {
  /** "Adult", "Seat L4", "Room 1" */
  label: string;
}

export interface Pickup {
  kind: 'point' | 'hotel';
  name: string;
  /** Null for a hotel, where the operator gives the time. */
  at: LocalTime | null;
}

export interface Booking extends Order {
  id: string;
  userId: string;
  mode: Mode;
  /** As last written. Read it with `statusAt`, which knows when a hold has lapsed. */
  status: BookingStatus;
  history: StatusChange[];
  currency: 'INR';
  createdAt: Instant;

  travelerIds: string[];
  travelers: BookedTraveler[];
  /** Null until Review is complete, and after the account is deleted. */
  contact: Contact | null;
  pickup: Pickup | null;
  answers: { question: string; answer: string }[];

  supplierRef: string | null;
  /** The airline's PNR, the hotel's confirmation number, the bus ticket or the voucher code. */
  pnr: string | null;
  tripId: string | null;
  /** The shared trip that the traveler agreed, at Review, to show this booking on. */
  joinsSharedTrip: string | null;

  change: Change | null;
  lastRevision: number;
  /** Names the booking in calendars. `id` will not do: a seat hold shows it to anyone. */
  calendarId: string;
  /** Counts what calendars must treat as an update: each change, and the cancellation. */
  sequence: number;
  /** The later flights of an earlier routing that had more of them. Absent until a change. */
  retiredItems?: ItineraryItem[];
  cancellation: { key: string; refundPaise: number } | null;

  payments: Payment[];
  refunds: Refund[];
  /** What the policy kept on a cancellation or a change to something cheaper. */
  feePaise: number;

  /** Indexes of the flight journeys that the traveler marked as checked in. */
  checkedIn: number[];
  rating: number | null;
}
