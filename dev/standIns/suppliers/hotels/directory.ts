import type { Hotel } from '@/domain/hotels/offer';
import { allPlaces, cityOf, placeById, rankOf, townsIn } from '@/domain/places/directory';
import { distanceKm } from '@/domain/places/distance';
import { lazy } from '@/domain/places/lazy';
import type { Place } from '@/domain/places/place';
import { fold } from '@/domain/places/spelling';

import { diceFor } from '../dice';
import { inventedPhone, listOf } from '../invented';
import { identityOf } from './names';

const KM_PER_DEGREE = 111;
const IN_TOWN_KM = 35;
const HOTELS_PER_SIGHT = 3;
const MAX_TOWNS_IN_REGION = 8;
const HOTELS_IN_REGION = 64;
const MAX_NAMESAKES = 20;
const STREETS_IN_INDIA = listOf(`Station Road, MG Road, Temple Street, Market Road, Club Road,
  Ring Road, College Road, Nehru Marg, Post Office Lane`);
const STREETS_ABROAD = listOf(
  'Market Street, Park Avenue, Garden Road, Museum Lane, Central Square',
);
/** Each with the stars from which a hotel is likely to have it. */
const AMENITIES = Object.entries({
  'Free Wi-Fi': 1,
  'Air conditioning': 2,
  Parking: 2,
  Restaurant: 3,
  'Room service': 3,
  'Airport transfer': 4,
  'Swimming pool': 4,
  Gym: 4,
  'Step-free access': 4,
  Spa: 5,
});

const sightsByTown = lazy(() => {
  const sights = new Map<string, Place[]>();
  for (const place of allPlaces().filter(({ id, cityId }) => id !== cityId)) {
    sights.set(place.cityId, [...(sights.get(place.cityId) ?? []), place]);
  }
  return sights;
});

function centralHotelCount(town: Place): number {
  if (town.kind === 'region') return townsIn(town).length ? 0 : 16;
  if (rankOf(town) < 190) return 33;
  return rankOf(town) < 800 ? 16 : 6;
}

/** What each of a town's hotels stands near: its centre, or one of its landmarks and airports. */
function sitesIn(town: Place): Place[] {
  const sights = sightsByTown().get(town.id) ?? [];
  return [
    ...Array<Place>(centralHotelCount(town)).fill(town),
    ...sights.flatMap((sight) => Array<Place>(HOTELS_PER_SIGHT).fill(sight)),
  ];
}

function hotelAt(site: Place, serial: number): Hotel {
  const town = cityOf(site);
  const id = `${town.id}_${serial}`;
  const dice = diceFor('hotel', id);
  const { name, stars } = identityOf(town, serial);
  const degrees = dice.between(0.2, site === town ? 1.5 + serial / 10 : 1.2) / KM_PER_DEGREE;
  const bearing = dice.between(0, 2 * Math.PI);
  const street = dice.pick(town.country === 'IN' ? STREETS_IN_INDIA : STREETS_ABROAD);
  const spot = site === town ? `${dice.whole(1, 180)} ${street}` : `Near ${site.name}`;
  return {
    id,
    name,
    city: town.name,
    address: `${spot}, ${town.name}, ${town.area}`,
    phone: inventedPhone(dice),
    lat: Number((site.lat + degrees * Math.cos(bearing)).toFixed(5)),
    lng: Number((site.lng + degrees * Math.sin(bearing)).toFixed(5)),
    stars,
    rating: dice.whole(27 + stars * 3, 44 + stars) / 10,
    reviewCount: dice.whole(20, 900 * stars),
    popularity: dice.whole(1, 1000),
    amenities: AMENITIES.filter(([, from]) => stars + dice.between(-0.4, 1.3) >= from).map(
      ([amenity]) => amenity,
    ),
  };
}

function hotelsAround(place: Place): Hotel[] {
  const town = cityOf(place);
  return sitesIn(town).flatMap((site, serial) =>
    site.id === place.id || distanceKm(site, town) <= IN_TOWN_KM ? hotelAt(site, serial) : [],
  );
}

export function hotelsNear(place: Place): Hotel[] {
  const towns = townsIn(cityOf(place)).slice(0, MAX_TOWNS_IN_REGION);
  const inTowns = towns.flatMap((town) =>
    hotelsAround(town).slice(0, HOTELS_IN_REGION / towns.length),
  );
  return [...inTowns, ...hotelsAround(place)];
}

export function hotelById(id: string): Hotel | undefined {
  const [townId = '', serial] = id.split('_');
  const town = placeById(townId);
  const site = town && sitesIn(town)[Number(serial)];
  const hotel = site && hotelAt(site, Number(serial));
  return hotel?.id === id ? hotel : undefined;
}

const nameIndex = lazy(() =>
  allPlaces()
    .filter(({ id, cityId }) => id === cityId)
    .flatMap((town) =>
      sitesIn(town).map((site, serial) => {
        const { brand, name } = identityOf(town, serial);
        return { site, serial, brand: ` ${fold(brand)}`, words: ` ${fold(name)}` };
      }),
    ),
);

/** Every typed word starts a word of the name, and not only of the town in it. */
export function hotelsNamed(typed: string): Hotel[] {
  const starts = fold(typed)
    .split(' ')
    .filter((word) => word && word !== 'the' && word !== 'hotel')
    .map((word) => ` ${word}`);
  return nameIndex()
    .filter(({ brand }) => starts.some((start) => brand.includes(start)))
    .filter(({ words }) => starts.every((start) => words.includes(start)))
    .slice(0, MAX_NAMESAKES)
    .map(({ site, serial }) => hotelAt(site, serial));
}
