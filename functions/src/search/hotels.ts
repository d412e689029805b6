import type { Hotel, HotelOffer, NamedPoint } from '@/domain/hotels/offer';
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

function centreNear(hotel: Hotel): NamedPoint {
  const town = searchPlaces(hotel.city).find(
    (place) => distanceKm(place, hotel) <= MAX_KM_FROM_CENTRE,
  );
  return town ? cityOf(town) : { ...hotel, name: hotel.city };
}

/** Reads the keyword as a place's exact name, then as a hotel's, and last as a misspelt place. */
async function findHotels(
  { hotels, clock }: Server,
  { keyword, placeId, ...stay }: HotelQuery,
): Promise<{ offers: HotelOffer[]; place?: Place }> {
  const named = placeId ? requirePlace(placeId) : placeNamed(keyword);
  if (!named) {
    const offers = await hotels.search({ ...stay, name: keyword });
    if (offers.length) return { offers };
  }
  // Nobody gets to vet this guess, and a slip is seldom in the first letter.
  const beginsAlike = ({ name }: Place) =>
    fold(keyword)
      .split(' ')
      .some((word) => word[0] === fold(name)[0]);
  const place = named ?? searchPlaces(keyword, 'hotels').slice(0, 1).find(beginsAlike);
  if (!place) return { offers: [] };
  refusePastDate(stay.checkIn, place, clock.now());
  return { place, offers: await hotels.search({ ...stay, near: place }) };
}

export const searchHotels: Handler<'search', 'hotels'> = async (server, query) => {
  const [{ offers, place }, deals] = await withDeals(server, findHotels(server, query));
  const centre = place ? cityOf(place) : offers[0] && centreNear(offers[0].hotel);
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
