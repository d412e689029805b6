import lines from './data/places.json';
import { lazy } from './lazy';
import type { Place } from './place';
import { unpackRow } from './rows';

export interface Entry {
  place: Place;
  /** Its own name first. */
  names: string[];
  /** 0 for the best known place. */
  rank: number;
}

const entriesById = lazy(() => {
  const byId = new Map<string, Entry>();
  lines.forEach((line, rank) => {
    const row = unpackRow(line);
    const { id, kind, name, area, lat, lng, airports, country, zone } = row;
    const cityId = row.cityId || id;
    const place: Place = {
      id,
      kind,
      name,
      area,
      lat,
      lng,
      airports,
      country,
      zone,
      cityId,
      city: name,
    };
    if (kind === 'airport') place.code = id;
    if (row.regionId) place.regionId = row.regionId;
    byId.set(id, { place, names: [name].concat(row.aliases), rank });
  });
  byId.forEach(({ place, names }) => {
    const town = place.cityId !== place.id && byId.get(place.cityId);
    if (!town) return;
    place.city = town.place.name;
    // An airport answers to every name of its town.
    if (place.kind === 'airport') names.push(...town.names);
  });
  return byId;
});

/** Best known first. */
export const entries = lazy(() => Array.from(entriesById().values()));

/** Best known first. */
export const allPlaces = lazy(() => entries().map(({ place }) => place));

export function placeById(id: string): Place | undefined {
  return entriesById().get(id)?.place;
}

export function rankOf(place: Place): number {
  return entriesById().get(place.id)?.rank ?? Infinity;
}

export function airportByCode(code: string): Place | undefined {
  return placeById(code.trim().toUpperCase());
}

/** The town or region of an airport or landmark. Any other place is its own. */
export function cityOf(place: Place): Place {
  return placeById(place.cityId) ?? place;
}

/** The towns of a holiday region, best known first. */
export function townsIn(region: Place): Place[] {
  return allPlaces().filter(({ kind, regionId }) => kind === 'city' && regionId === region.id);
}
