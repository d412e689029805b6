import { countryName } from './countries';
import { airportByCode, entries, type Entry } from './directory';
import { lazy } from './lazy';
import type { Place } from './place';
import { fold, hasDevanagari, withoutSpaces } from './spelling';

export interface Spelling {
  entry: Entry;
  /** Folded, with a space before each word, so that `includes` can look for a word's start. */
  words: string;
  joined: string;
  /** An airport's usual name is its town's; few people start typing the formal one. */
  role: 'usual' | 'alias' | 'formal';
}

// One or two letters are too few to mean an old name or a later word: "b" is not yet Bombay.
const MIN_LOOSE_LENGTH = 3;
const OTHER_COUNTRY_NAMES: Record<string, string> = {
  IN: 'bharat',
  AE: 'uae',
  GB: 'uk england britain',
  US: 'usa america',
  TR: 'turkey',
  NL: 'holland',
  CZ: 'czech republic',
};

function roleOf(name: string, place: Place): Spelling['role'] {
  if (name === (place.code ? place.city : place.name)) return 'usual';
  return name === place.name ? 'formal' : 'alias';
}

/** Every name of every place, best known first. */
export const spellings = lazy(() => {
  const all: Spelling[] = [];
  entries().forEach((entry) => {
    entry.names.forEach((name) => {
      const folded = fold(name);
      const role = roleOf(name, entry.place);
      all.push({ entry, words: ` ${folded}`, joined: withoutSpaces(folded), role });
    });
  });
  return all;
});

function remembered<T>(work: (key: string) => T): (key: string) => T {
  const known = new Map<string, T>();
  return (key) => {
    const value = known.get(key) ?? work(key);
    known.set(key, value);
    return value;
  };
}

const withInitial = remembered((initial) => {
  const wordStart = ` ${initial}`;
  return spellings().filter(({ words }) => words.includes(wordStart));
});

const foldedArea = remembered((key) => {
  const country = key.slice(0, 2);
  return ` ${fold(`${key.slice(2)} ${countryName(country)} ${OTHER_COUNTRY_NAMES[country] ?? ''}`)} `;
});

/** The town, state and country around a place, as folded words between spaces. */
export const surroundingsOf = ({ country, area }: Place): string => foldedArea(country + area);

const placeOf = ({ entry }: Spelling) => entry.place;

/** Places with just this name, and then the airport with this code: GOA is Goa before Genoa. */
export function exactMatches(folded: string): Place[] {
  const joined = withoutSpaces(folded);
  const named = withInitial(joined.charAt(0)).filter((spelling) => spelling.joined === joined);
  return named.map(placeOf).concat(airportByCode(joined) ?? []);
}

export function prefixMatches(folded: string): Place[] {
  const joined = withoutSpaces(folded);
  const isLoose = joined.length >= MIN_LOOSE_LENGTH || hasDevanagari(joined);
  return withInitial(joined.charAt(0))
    .filter((spelling) => spelling.joined.startsWith(joined))
    .filter(({ role }) => role === 'usual' || (role === 'alias' && isLoose))
    .map(placeOf);
}

/** Each word starts a word of the name or of what is around it, in any order: "agra taj". */
export function wordMatches(folded: string): Place[] {
  if (folded.length < MIN_LOOSE_LENGTH) return [];
  const starts = folded.split(' ').map((word) => ` ${word}`);
  const fits = ({ words, entry: { place } }: Spelling) => {
    const known = `${words}${surroundingsOf(place)}${place.code?.toLowerCase() ?? ''}`;
    return starts.every((start) => known.includes(start));
  };
  // A name that was typed whole comes before one that only shares a word with it.
  const untyped = ({ words }: Spelling) => Number(!` ${folded} `.includes(`${words} `));
  return starts
    .filter((start) => start.length > MIN_LOOSE_LENGTH)
    .flatMap((start) => withInitial(start.charAt(1)).filter(({ words }) => words.includes(start)))
    .filter(fits)
    .sort((a, b) => untyped(a) - untyped(b) || a.entry.rank - b.entry.rank)
    .map(placeOf);
}

const townsBySurroundings = lazy(() => {
  const groups = new Map<string, Entry[]>();
  entries().forEach((entry) => {
    if (entry.place.kind !== 'city') return;
    const surroundings = surroundingsOf(entry.place);
    if (!groups.get(surroundings)?.push(entry)) groups.set(surroundings, [entry]);
  });
  return Array.from(groups, ([surroundings, towns]) => ({ surroundings, towns }));
});

/** The best known towns of the state or country that was typed. */
export function areaMatches(folded: string, limit: number): Place[] {
  const wanted = folded.length > MIN_LOOSE_LENGTH ? ` ${folded}` : ` ${folded} `;
  const joined = withoutSpaces(folded);
  return townsBySurroundings()
    .filter(
      ({ surroundings }) =>
        surroundings.includes(wanted) ||
        (joined.length > MIN_LOOSE_LENGTH && withoutSpaces(surroundings).startsWith(joined)),
    )
    .flatMap(({ towns }) => towns.slice(0, limit))
    .sort((a, b) => a.rank - b.rank)
    .map(({ place }) => place);
}
