import type { OfferTerms, Priced } from '../booking/offer';
import type { Point } from '../places/distance';
import type { LocalTime } from '../time';

export interface Hotel extends Point {
  id: string;
  name: string;
  city: string;
  address: string;
  phone: string;
  stars: number;
  /** Guests' score out of 5. */
  rating: number;
  reviewCount: number;
  /** Higher for hotels that are booked more. */
  popularity: number;
  amenities: string[];
}

/** One room type, priced for all rooms and nights. */
export interface HotelOffer extends OfferTerms {
  mode: 'hotel';
  offerId: string;
  hotel: Hotel;
  room: { name: string; beds: string; breakfast: boolean };
  rooms: number;
  guests: number;
  checkIn: LocalTime;
  checkOut: LocalTime;
}

export interface NamedPoint extends Point {
  name: string;
}

export interface HotelResults {
  /** Each hotel once, with its cheapest room. */
  offers: Priced<HotelOffer>[];
  /** Null when nothing matched the keyword, or hotels in several towns did. */
  cityCentre: NamedPoint | null;
  landmark: NamedPoint | null;
}

export interface HotelDetail<Room = Priced<HotelOffer>> {
  hotel: Hotel;
  description: string;
  rooms: Room[];
}
