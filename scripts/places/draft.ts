import { distanceKm, type Point } from '@/domain/places/distance';
import type { PlaceKind } from '@/domain/places/place';
import { fold } from '@/domain/places/spelling';

/** A place while it is being put together. */
export interface Draft extends Point {
  /** Empty until `assignIds` has run. */
  id: string;
  kind: PlaceKind;
  name: string;
  aliases: string[];
  country: string;
  area: string;
  zone: string;
  airports: string[];
  /** From 0 to 100: decides between places that match a search equally well. */
  fame: number;
  state?: string;
  city?: Draft;
  region?: Draft;
}

const regionNames = new Intl.DisplayNames('en', { type: 'region' });
const SHORT_NAMES: Record<string, string> = { HK: 'Hong Kong', MO: 'Macau', MM: 'Myanmar' };

export function countryName(code: string): string {
  return SHORT_NAMES[code] ?? (regionNames.of(code) ?? code).replace('&', 'and');
}

export const byFame = (a: Draft, b: Draft) => b.fame - a.fame;

export function leastBy<T>(items: T[], cost: (item: T) => number): T {
  return items.reduce((best, item) => (cost(item) < cost(best) ? item : best));
}

export function zoneAt(
  point: Point,
  country: string,
  known: (Point & { country: string; zone: string })[],
): string {
  const compatriots = known.filter((place) => place.country === country);
  return leastBy(compatriots, (place) => distanceKm(place, point)).zone;
}

/** The line under the name of an airport or a landmark. */
export function areaWithin({ name, area }: Draft): string {
  return name === area ? name : `${name}, ${area}`;
}

/** The better known of two namesakes gets the short id. A second one in a state is left out. */
export function assignIds(drafts: Draft[]): Draft[] {
  const taken = new Set<string>();
  const seen = new Set<string>();
  const slug = (text: string) => fold(text).replaceAll(' ', '-');
  return drafts.sort(byFame).filter((draft) => {
    const shortId = (name: string) =>
      slug(draft.country === 'IN' ? name : `${name} ${draft.country}`);
    const short = shortId(draft.name);
    const long = slug(`${short} ${draft.state ?? draft.airports[0]}`);
    if (seen.has(long)) return false;
    seen.add(long);
    draft.id = taken.has(short) ? long : short;
    for (const id of [draft.id, ...draft.aliases.map(shortId)]) taken.add(id);
    return true;
  });
}
