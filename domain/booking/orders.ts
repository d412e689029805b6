import { itemsOf } from '../itinerary/items';
import type { Price } from '../pricing';
import { instantOf, MINUTE, shiftTime, type Instant } from '../time';
import type { Booking, BookingStatus, Order, Pickup, Setback, StatusChange } from './booking';
import { outlineOf, type Offer } from './offer';
import { capPolicy } from './policy';
import { refundAmount, refundInFull } from './refunds';
import type { Selection } from './selection';
import { inSlots } from './slots';
import { changeRefund, hasLapsed, netPaid, openOrder } from './state';

// Held seats and places are kept from other travelers, so those holds are the short ones.
const HOLD_MINUTES = { package: 10, bus: 10, flight: 30, hotel: 30 };

export interface Choice {
  selection: Selection;
  offer: Offer;
  price: Price;
}

export interface Reservation {
  revision: number;
  supplierRef: string;
  pnr: string;
}

export function newOrder({ selection, offer, price }: Choice, revision: number, now: Instant) {
  const expiresAt = Math.min(now + HOLD_MINUTES[offer.mode] * MINUTE, offer.salesCloseAt);
  return { ...price, revision, selection, details: offer, expiresAt, paidAt: null } satisfies Order;
}

export function newBooking(
  id: string,
  userId: string,
  choice: Choice,
  now: Instant,
  calendarId: string,
): Booking {
  return {
    ...newOrder(choice, 0, now),
    id,
    userId,
    mode: choice.offer.mode,
    status: 'pending',
    history: [{ status: 'pending', at: now, cause: null, note: null }],
    currency: 'INR',
    createdAt: now,
    travelerIds: [],
    travelers: [],
    contact: null,
    pickup: null,
    answers: [],
    supplierRef: null,
    pnr: null,
    tripId: null,
    joinsSharedTrip: null,
    change: null,
    lastRevision: 0,
    calendarId,
    sequence: 0,
    cancellation: null,
    payments: [],
    refunds: [],
    feePaise: 0,
    checkedIn: [],
    rating: null,
  };
}

export function withStatus(
  booking: Booking,
  status: BookingStatus,
  at: Instant,
  { cause = null, note = null }: Partial<Pick<StatusChange, 'cause' | 'note'>> = {},
): Booking {
  return { ...booking, status, history: [...booking.history, { status, at, cause, note }] };
}

/** Edits the open order, wherever it sits. */
export function withOrder(booking: Booking, edit: Partial<Order>): Booking {
  const { change } = booking;
  return change ? { ...booking, change: { ...change, ...edit } } : { ...booking, ...edit };
}

export function markPaid(booking: Booking, now: Instant): Booking {
  return withOrder(booking, { paidAt: now, expiresAt: null });
}

/** Fails the booking, or drops its change, and refunds whatever was paid for it. */
export function abandonOrder(
  booking: Booking,
  cause: Setback,
  now: Instant,
  note: string | null = null,
): Booking {
  const order = openOrder(booking);
  if (!order) return booking;
  const without = booking.change
    ? { ...booking, change: null }
    : withStatus(booking, 'failed', now, { cause, note });
  return refundInFull(without, ({ revision }) => revision === order.revision, 'not_booked', now);
}

export function expireOrder(booking: Booking, now: Instant): Booking {
  const order = openOrder(booking);
  return order && hasLapsed(order, now) ? abandonOrder(booking, 'expired', now) : booking;
}

function movePickup(pickup: Pickup | null, from: Offer, to: Offer): Pickup | null {
  if (!pickup?.at) return pickup;
  const lead = instantOf(pickup.at) - instantOf(outlineOf(from).start);
  return { ...pickup, at: shiftTime(outlineOf(to).start, lead) };
}

export function confirmOrder(booking: Booking, reservation: Reservation, now: Instant): Booking {
  if (openOrder(booking)?.revision !== reservation.revision) return booking;
  const { supplierRef, pnr } = reservation;
  if (!booking.change) return withStatus({ ...booking, supplierRef, pnr }, 'confirmed', now);

  const { requestId, byAgent, refundPct, ...order } = booking.change;
  const changed: Booking = {
    ...withStatus(booking, 'modified', now),
    ...order,
    details: { ...order.details, policy: capPolicy(order.details.policy, refundPct) },
    travelers: inSlots(order.details, booking.travelers),
    pickup: movePickup(booking.pickup, booking.details, order.details),
    supplierRef,
    pnr,
    change: null,
    sequence: booking.sequence + 1,
    retiredItems: [...itemsOf(booking.details), ...(booking.retiredItems ?? [])].slice(
      itemsOf(order.details).length,
    ),
    checkedIn: [],
  };
  const refunded = refundAmount(changed, changeRefund(booking), 'cheaper_change', now);
  return { ...refunded, feePaise: netPaid(refunded) - order.totalPaise };
}
