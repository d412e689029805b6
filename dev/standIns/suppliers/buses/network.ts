import { sortedBy } from '@/domain/lists';
import { allPlaces, cityOf, townsIn } from '@/domain/places/directory';
import { distanceKm } from '@/domain/places/distance';
import { lazy } from '@/domain/places/lazy';
import type { Place } from '@/domain/places/place';

const ISLANDS = ['andamans', 'lakshadweep'];
const MIN_KM = 25;
/** How many of the best known towns are metros, then big destinations, then well known. */
const TIER_ENDS = [9, 48, 260];
/** How far apart, as the crow flies, towns of two tiers can be and still have a direct bus. */
const REACH_KM = [
  [1250, 1000, 800, 640],
  [1000, 700, 450, 260],
  [800, 450, 250, 70],
  [640, 260, 70, 0],
];

/** Best known first. */
export const busTowns = lazy(() =>
  allPlaces().filter(
    ({ kind, country, regionId = '' }) =>
      kind === 'city' && country === 'IN' && !ISLANDS.includes(regionId),
  ),
);

const tiers = lazy(
  () =>
    new Map(busTowns().map(({ id }, rank) => [id, TIER_ENDS.filter((end) => rank >= end).length])),
);

/** 0 for a metro and 3 for a small town. */
export const tierOf = ({ id }: Place): number => tiers().get(id) ?? Infinity;

// However remote a town is, a bus runs to the nearest well-known one.
const lifelines = lazy(() => {
  const hubs = busTowns().slice(0, TIER_ENDS.at(-1));
  const nearestHub = (town: Place) => {
    const reachable = hubs
      .map((hub) => ({ hub, km: distanceKm(hub, town) }))
      .filter(({ km }) => km >= MIN_KM && km < 400);
    return sortedBy(reachable, ({ km }) => km)[0]?.hub.id;
  };
  return new Map(busTowns().map((town) => [town.id, nearestHub(town)]));
});

/** Whether buses run between two towns. They always run both ways. */
export function hasRoute(a: Place, b: Place): boolean {
  const km = distanceKm(a, b);
  if (km < MIN_KM) return false;
  if (km <= (REACH_KM[tierOf(a)]?.[tierOf(b)] ?? 0)) return true;
  return lifelines().get(a.id) === b.id || lifelines().get(b.id) === a.id;
}

/** The two towns to run between. A region is served at its best known town that has a bus. */
export function routeBetween(start: Place, end: Place): { from: Place; to: Place } | undefined {
  const townsOf = (place: Place) => (place.kind === 'region' ? townsIn(place) : [place]);
  const ends = townsOf(cityOf(end));
  return townsOf(cityOf(start))
    .flatMap((from) => ends.map((to) => ({ from, to })))
    .find(({ from, to }) => hasRoute(from, to));
}
