import { distanceKm } from '@/domain/places/distance';
import { fold } from '@/domain/places/spelling';

import { areaWithin, leastBy, type Draft } from './draft';
import type { SourceAirport, Sources, SourceTown } from './sources';
import { listOf, readTable, required } from './tables';
import { townDraft, unlistedTown } from './towns';

const MAX_KM_FROM_TOWN = 120;
// Travelers drive past a small airport to reach one with more flights.
const DETOUR_KM: Record<string, number> = { medium_airport: 30, small_airport: 80 };

export interface AirportDraft extends Draft {
  city: Draft;
  detourKm: number;
}

function hasAirlines({ scheduled, country, size }: SourceAirport): boolean {
  return scheduled && (country === 'IN' || size === 'large_airport');
}

/** Finds the town that an airport serves, adding it to `places` if it is not there yet. */
function townFor(airport: SourceAirport, name: string, places: Draft[], towns: SourceTown[]) {
  const isNear = (place: Draft | SourceTown) =>
    place.country === airport.country && distanceKm(place, airport) <= MAX_KM_FROM_TOWN;
  const isName = (candidate: string) => fold(candidate) === fold(name);
  const known = places.filter(isNear);
  const listed = known.find((place) => [place.name, ...place.aliases].some(isName));
  if (listed) return listed;

  const near = towns.filter(isNear);
  const source =
    near.find((town) => isName(town.name)) ??
    near.find((town) => town.otherNames.some(isName)) ??
    unlistedTown({ ...airport, name, state: near[0]?.state });
  const respelled = known.find((place) => place.name === source.name);
  if (respelled) return respelled;

  const added = townDraft(airport.country === 'IN' ? source : { ...source, name });
  places.push(added);
  return added;
}

/** Every airport with airline service. Their towns are added to `places`. */
export function buildAirports({ airports, towns }: Sources, places: Draft[]): AirportDraft[] {
  const corrections = new Map(readTable('airports').map(({ cells }) => [cells[0], cells]));
  return airports
    .filter((airport) => hasAirlines(airport) || corrections.has(airport.code))
    .filter(({ code }) => corrections.get(code)?.[1] !== '-')
    .map((airport) => {
      const { code, lat, lng, zone, size } = airport;
      const [, town, name, aliases] = corrections.get(code) ?? [];
      const served = required(town || airport.city, `the town of ${code}`);
      const city = townFor(airport, served, places, towns);
      return {
        ...city,
        id: code,
        kind: 'airport',
        name: name || airport.name,
        aliases: listOf(aliases),
        area: areaWithin(city),
        lat,
        lng,
        zone,
        airports: [code],
        city,
        detourKm: DETOUR_KM[size] ?? 0,
      };
    });
}

export function airportsServing(place: Draft, airports: AirportDraft[]): string[] {
  const byCode = (code: string) => airports.find(({ id }) => id === code);
  if (place.airports.length) {
    return place.airports.map((code) => required(byCode(code), `${code} for ${place.name}`).id);
  }
  const own = airports.filter(({ city }) => city === place);
  if (own.length) return own.map(({ id }) => id);
  const domestic = airports.filter(({ country }) => country === place.country);
  return [leastBy(domestic, (airport) => distanceKm(airport, place) + airport.detourKm).id];
}
