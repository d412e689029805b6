import type { HotelOffer, NamedPoint } from '@/domain/hotels/offer';
import type { HotelQuery } from '@/domain/hotels/query';
import { distanceKm } from '@/domain/places/distance';
import type { Place } from '@/domain/places/place';
import { cityOf, placeNamed, searchPlaces } from '@/domain/places/search';
import { fold } from '@/domain/places/spelling';
import { Refusal } from '@/domain/refusal';

import type { Handler, Server } from '../server';
import { refusePastDate, requirePlace } from './checks';
import { priced, withDeals } from './offers';

// Further than this from a hotel, a town of the right name is only a namesake.
const MAX_KM_FROM_CENTRE = 120;

const pointOf = ({ name, lat, lng }: NamedPoint): NamedPoint => ({ name, lat, lng });

/** Hotels of one name in several towns have no centre in common. */
function centreOfAll(offers: HotelOffer[]): NamedPoint | undefined {
  const hotel = offers[0]?.hotel;
  if (!hotel || offers.some((offer) => offer.hotel.city !== hotel.city)) return undefined;
  const town = searchPlaces(hotel.city).find(
    (place) => distanceKm(place, hotel) <= MAX_KM_FROM_CENTRE,
  );
  return town ? cityOf(town) : { ...hotel, name: hotel.city };
}

/** Nobody gets to vet this guess, and a looser one would turn the Leela into Milan. */
function misspeltTown(keyword: string): Place | undefined {
  const [guess] = searchPlaces(keyword, 'hotels');
  const isIndianTown = guess?.country === 'IN' && guess.id === guess.cityId;
  return isIndianTown && fold(guess.name)[0] === fold(keyword)[0] ? guess : undefined;
}

/** Reads the keyword as a place's exact name, then as a hotel's, and last as a misspelt town. */
async function findHotels(
  { hotels, clock }: Server,
  { keyword, placeId, ...stay }: HotelQuery,
): Promise<{ offers: HotelOffer[]; place?: Place }> {
  const named = placeId ? requirePlace(placeId) : placeNamed(keyword);
  const offers = named ? [] : await hotels.search({ ...stay, name: keyword });
  const place = named ?? (offers.length ? undefined : misspeltTown(keyword));
  if (!place) return { offers };
  refusePastDate(stay.checkIn, place, clock.now());
  return { place, offers: await hotels.search({ ...stay, near: place }) };
}

export const searchHotels: Handler<'search', 'hotels'> = async (server, query) => {
  const [{ offers, place }, deals] = await withDeals(server, findHotels(server, query));
  const centre = place ? cityOf(place) : centreOfAll(offers);
  return {
    offers: priced(offers, deals, server.clock.now()),
    cityCentre: centre ? pointOf(centre) : null,
    landmark: place && place.id !== place.cityId ? pointOf(place) : null,
  };
};

export const showHotel: Handler<'search', 'hotel'> = async (server, query) => {
  const [detail, deals] = await withDeals(server, server.hotels.detail(query));
  const rooms = priced(detail?.rooms ?? [], deals, server.clock.now());
  if (!detail || !rooms.length) throw new Refusal('unavailable');
  return { ...detail, rooms };
};
