import type { Priced } from '../booking/offer';
import { sortedBy } from '../lists';
import { distanceKm, type Point } from '../places/distance';
import type { HotelOffer, HotelResults, NamedPoint } from './offer';

export type HotelResult = Priced<HotelOffer>;

export type HotelSort = 'cheapest' | 'closest' | 'bestReview' | 'mostPopular';

// Takes in a big city's suburbs and its airport.
const IN_TOWN_KM = 40;

/** Where distances are measured from. */
export type Origin =
  { kind: 'landmark' | 'centre'; point: NamedPoint } | { kind: 'phone'; point: Point };

/** The searched landmark; else the phone, if it is in that city; else the city centre. */
export function originOf(
  { landmark, cityCentre, offers }: HotelResults,
  phone: Point | null,
): Origin | null {
  if (landmark) return { kind: 'landmark', point: landmark };
  // A region such as Goa reaches much further from its centre than a town does.
  const points = [cityCentre, ...offers.map(({ offer }) => offer.hotel)];
  if (phone && points.some((point) => point && distanceKm(phone, point) <= IN_TOWN_KM)) {
    return { kind: 'phone', point: phone };
  }
  return cityCentre && { kind: 'centre', point: cityCentre };
}

export function sortHotels(
  results: readonly HotelResult[],
  sort: HotelSort,
  from: Point | null,
): HotelResult[] {
  const measures: Record<HotelSort, ((result: HotelResult) => number)[]> = {
    cheapest: [],
    closest: [({ offer }) => (from ? distanceKm(from, offer.hotel) : 0)],
    bestReview: [({ offer }) => -offer.hotel.rating, ({ offer }) => -offer.hotel.reviewCount],
    mostPopular: [({ offer }) => -offer.hotel.popularity],
  };
  return sortedBy(results, ...measures[sort], ({ price }) => price.totalPaise);
}
