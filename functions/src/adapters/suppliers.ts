import type { Contact } from '@/domain/account';
import type { Offer } from '@/domain/booking/offer';
import type { Reservation } from '@/domain/booking/orders';
import type { SelectionOf } from '@/domain/booking/selection';
import type { BusListing, BusOffer, SeatMap } from '@/domain/buses/offer';
import type { FlightOffer } from '@/domain/flights/offer';
import type { FlightQuery } from '@/domain/flights/query';
import type { HotelDetail, HotelOffer } from '@/domain/hotels/offer';
import type { Stay } from '@/domain/hotels/query';
import type { Place } from '@/domain/places/place';
import type { PlainDate } from '@/domain/time';
import type { Traveler } from '@/domain/travelers';

/** The idempotency key of a purchase (revision 0) or of a change to it. */
export interface OrderKey {
  bookingId: string;
  revision: number;
}

export interface SupplierOrder<T extends Offer> extends OrderKey {
  offer: T;
  travelers: Traveler[];
  contact: Contact;
}

export type { Reservation };

/** `reason` is shown to the traveler. */
export interface Refused {
  outcome: 'refused';
  reason: string;
}

export type BookAnswer = { outcome: 'confirmed'; reservation: Reservation } | Refused;
export type CancelAnswer = { outcome: 'cancelled' } | Refused;

/** A rejection means that the outcome is unknown. An adapter gives up within 15 seconds. */
export interface Supplier<T extends Offer> {
  /** Today's offer, or null if it is gone. Seats that this booking already has count as free. */
  quote(selection: SelectionOf<T['mode']>, bookingId: string): Promise<T | null>;
  /**
   * A later revision replaces the reservation in one step, or is refused and leaves it as it was.
   * A key that has been answered gets the same answer again, and nothing more happens.
   */
  book(order: SupplierOrder<T>): Promise<BookAnswer>;
  /** The live reservation made under our booking id, if there is one. */
  lookUp(bookingId: string): Promise<Reservation | null>;
  /**
   * Calls off an order whose answer never came, so that it cannot go through later. If it turns
   * out to have gone through, it stands, and this answers with its reservation.
   */
  withdraw(key: OrderKey): Promise<Reservation | null>;
  /** A key that has been answered gets the same answer again. */
  cancel(request: { bookingId: string; key: string }): Promise<CancelAnswer>;
}

export interface FlightSupplier extends Supplier<FlightOffer> {
  /** `from` and `to` are the IATA codes of every airport that will do. */
  search(
    query: Omit<FlightQuery, 'from' | 'to'> & { from: string[]; to: string[] },
  ): Promise<FlightOffer[]>;
}

export interface HotelSupplier extends Supplier<HotelOffer> {
  /** Each hotel once, with its cheapest room. */
  search(query: Stay & ({ near: Place } | { name: string })): Promise<HotelOffer[]>;
  detail(query: Stay & { hotelId: string }): Promise<HotelDetail<HotelOffer> | null>;
}

export interface BusSupplier extends Supplier<BusOffer> {
  search(query: { from: Place; to: Place; date: PlainDate }): Promise<BusListing[]>;
  seatMap(busTripId: string): Promise<SeatMap | null>;
}
