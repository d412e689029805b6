import { distanceKm } from '@/domain/places/distance';

import { zoneAt, type Draft } from './draft';
import type { SourceTown } from './sources';
import { listOf, pointOf, readTable, required } from './tables';

export interface RegionDraft extends Draft {
  covers: string;
}

export function buildRegions(towns: SourceTown[]): RegionDraft[] {
  return readTable('regions').map(({ fame, cells }) => {
    const [country = '', name = '', where, covers = '', area = '', aliases, airports] = cells;
    const point = required(pointOf(where), `where ${name} is`);
    return {
      ...point,
      id: '',
      kind: 'region',
      name,
      aliases: listOf(aliases),
      country,
      area,
      zone: zoneAt(point, country, towns),
      airports: listOf(airports, ' '),
      fame,
      covers,
    };
  });
}

export function regionOf(town: Draft, regions: RegionDraft[]): Draft | undefined {
  const nearby = regions.filter(({ country }) => country === town.country);
  return (
    nearby.find((region) => distanceKm(region, town) <= Number(region.covers)) ??
    nearby.find(({ covers }) => covers === 'all' || covers === town.state)
  );
}
