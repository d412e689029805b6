import { fold, hasDevanagari } from '@/domain/places/spelling';

import { countryName, zoneAt, type Draft } from './draft';
import type { SourceTown } from './sources';
import { listOf, pointOf, readTable, required, type TableRow } from './tables';

const MIN_POPULATION = 30_000;
// Size alone ranks a town below every listed destination, and one abroad below its like in India.
const FAME_PER_TENFOLD = { india: 8, abroad: 6.5 };

export function townDraft(town: SourceTown): Draft {
  const { name, country, state, lat, lng, zone, population } = town;
  return {
    id: '',
    kind: 'city',
    name,
    aliases: town.otherNames.filter((other) => hasDevanagari(other) && !/[a-z]/i.test(other)),
    country,
    state,
    area: state && state !== name ? state : countryName(country),
    lat,
    lng,
    zone,
    airports: [],
    fame: Math.log10(population + 1) * FAME_PER_TENFOLD[country === 'IN' ? 'india' : 'abroad'],
  };
}

/** A town that GeoNames lacks. */
export function unlistedTown(
  town: Omit<SourceTown, 'otherNames' | 'population' | 'isNeighbourhood'>,
): SourceTown {
  return { ...town, otherNames: [], population: MIN_POPULATION, isNeighbourhood: false };
}

function sourceOf({ cells }: TableRow, towns: SourceTown[]): SourceTown {
  const [country = '', name = '', where] = cells;
  const [known = name, state] = listOf(where);
  const point = pointOf(known);
  if (point) {
    return unlistedTown({ ...point, name, country, state, zone: zoneAt(point, country, towns) });
  }
  const wanted = fold(known);
  const found = towns.find(
    (town) =>
      town.country === country && (!state || town.state === state) && fold(town.name) === wanted,
  );
  return required(found, `${known} (${country}) in GeoNames`);
}

/** India's towns, and the listed cities abroad. */
export function buildTowns(towns: SourceTown[]): Draft[] {
  const rows = [
    ...readTable('towns').map((row) => ({ ...row, cells: ['IN', ...row.cells] })),
    ...readTable('abroad'),
  ];
  const corrected = new Map<SourceTown, Draft>();
  for (const row of rows) {
    const [, name = '', , aliases, airports] = row.cells;
    const source = sourceOf(row, towns);
    const draft = townDraft({ ...source, name });
    corrected.set(source, {
      ...draft,
      aliases: [...listOf(aliases), source.name, ...draft.aliases],
      airports: listOf(airports, ' '),
      fame: row.fame || draft.fame,
    });
  }

  const dropped = new Set(readTable('dropped').map(({ cells }) => cells.join()));
  const others = towns
    .filter((town) => town.country === 'IN' && town.population >= MIN_POPULATION)
    .filter((town) => !town.isNeighbourhood && !corrected.has(town))
    .filter((town) => !dropped.has([town.name, town.state].join()));
  return [...corrected.values(), ...others.map(townDraft)];
}
