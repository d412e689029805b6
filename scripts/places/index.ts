import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { packRow, unpackRow } from '@/domain/places/rows';
import { fold } from '@/domain/places/spelling';

import { airportsServing, buildAirports } from './airports';
import { assignIds, countryName, type Draft } from './draft';
import { buildLandmarks } from './landmarks';
import { buildRegions, regionOf } from './regions';
import { fetchSources, type Sources } from './sources';
import { buildTowns } from './towns';

const dataFile = (name: string) => path.join(__dirname, '../../domain/places/data', `${name}.json`);

/** Best known first, with each airport straight after its town. */
function buildPlaces(sources: Sources): Draft[] {
  const regions = buildRegions(sources.towns);
  const places: Draft[] = [...buildTowns(sources.towns), ...regions];
  const airports = buildAirports(sources, places);
  for (const place of places) {
    place.airports = airportsServing(place, airports);
    if (place.kind === 'city') place.region = regionOf(place, regions);
  }
  const destinations = assignIds(places);
  return assignIds([...destinations, ...buildLandmarks(destinations)]).flatMap((place) => {
    const order = ({ id }: Draft) => [...place.airports, id].indexOf(id);
    const own = airports.filter(({ city }) => city === place);
    return [place, ...own.sort((a, b) => order(a) - order(b))];
  });
}

function rowOf(draft: Draft): string {
  const spellings = new Map(draft.aliases.map((alias) => [fold(alias), alias]));
  spellings.delete(fold(draft.name));
  const region = draft.city?.kind === 'region' ? draft.city : (draft.city ?? draft).region;
  return packRow({
    ...draft,
    aliases: [...spellings.values()],
    cityId: draft.city?.id ?? '',
    regionId: region?.id ?? '',
  });
}

/** Bookings, deals and recent picks hold ids, so one must not vanish unnoticed. */
function refuseLostIds(rows: string[]): void {
  const idOf = (row: string) => unpackRow(row).id;
  const kept = new Set(rows.map(idOf));
  const before: string[] = JSON.parse(readFileSync(dataFile('places'), 'utf8'));
  const lost = before.map(idOf).filter((id) => !kept.has(id));
  if (lost.length) {
    throw new Error(`These ids would be lost: ${lost.join(', ')}. Pass --drop-ids to go ahead.`);
  }
}

function countriesOf({ towns }: Sources): Record<string, string> {
  const codes = [...new Set(towns.map(({ country }) => country))];
  codes.sort((a, b) => countryName(a).localeCompare(countryName(b), 'en'));
  return Object.fromEntries(codes.map((code) => [code, countryName(code)]));
}

function write(name: string, data: unknown): void {
  writeFileSync(dataFile(name), `${JSON.stringify(data, null, 2)}\n`);
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { 'drop-ids': { type: 'boolean' } } });
  const sources = await fetchSources();
  const rows = buildPlaces(sources).map(rowOf);
  if (!values['drop-ids']) refuseLostIds(rows);
  write('places', rows);
  write('countries', countriesOf(sources));
  console.log(`Wrote ${rows.length} places.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
