import Fuse from 'fuse.js';

import { exactMatches, prefixMatches } from '../places/matches';
import type { Place } from '../places/place';
import { placeNamed, searchPlaces } from '../places/search';
import { fold, soundOf } from '../places/spelling';
import type { HolidayCard, PackageCard } from './cards';
import { destinationCovering, vocabularyOf, type Area, type Vocabulary } from './catalogue';
import { keywordsOf } from './keywords';

// Firestore's limit for `array-contains-any`.
const MAX_READINGS = 30;
const MAX_WORDS = 8;
const MIN_TYPO_LENGTH = 4;

export interface Search {
  /** For each typed word, the keywords that it may mean; the rarest word comes first. */
  terms: string[][];
  /** What is being looked for, when that is not what was typed. */
  readAs: string | null;
  /** The destinations that were named, if any. */
  within: string[];
}

/** Dive, diving; raft, rafting; trek, trekking. */
const stemOf = (word: string) => word.replace(/(...)(?:ing|e)$/, '$1').replace(/(.)\1$/, '$1');

const SAME_THING = [
  ['scuba', 'dive'],
  ['hike', 'trek'],
  ['bike', 'cycle', 'bicycle'],
].map((words) => words.map(stemOf));

const undoubled = (word: string) => word.replace(/(.)\1/g, '$1');
const lettersOf = (word: string) => [...word].sort().join('');

function closestTo(typed: string, words: readonly string[]): string | undefined {
  if (typed.length < MIN_TYPO_LENGTH) return undefined;
  const sound = soundOf(undoubled(typed));
  const alike = words.find((word) => soundOf(undoubled(word)) === sound);
  if (alike) return alike;

  const slips = typed.length > 6 ? 2 : 1;
  const near = words.filter(({ length }) => Math.abs(length - typed.length) <= slips);
  // fuse.js counts two swapped letters as two slips, though it is the commonest single one.
  const letters = lettersOf(typed);
  const swapped = near.find((word) => lettersOf(word) === letters);
  const threshold = (slips + 0.1) / typed.length;
  return swapped ?? new Fuse(near, { threshold, ignoreFieldNorm: true }).search(typed)[0]?.item;
}

/** The destinations that typed text may be leading to, each with the place that it named. */
export function suggestDestinations<T extends Area>(typed: string, destinations: readonly T[]) {
  const folded = fold(typed);
  if (!folded) return [];
  const spelled = [...exactMatches(folded), ...prefixMatches(folded), placeNamed(typed)];
  const found = new Map<T, Place>();
  for (const place of searchPlaces(typed, 'holidays')) {
    const destination = destinationCovering(destinations, place);
    if (!destination || found.has(destination)) continue;
    // Nearly any word is a typo for some small town: "rafting" must not lead to Attingal.
    const isLikelyTypo = place.id === destination.id && fold(place.name)[0] === folded[0];
    if (isLikelyTypo || spelled.some((each) => each?.cityId === place.cityId)) {
      found.set(destination, place);
    }
  }
  return [...found].map(([destination, place]) => ({ destination, place }));
}

interface Reading {
  meant: string;
  terms: string[][];
}

const readingOf = (meant: string): Reading => ({
  meant,
  terms: keywordsOf(meant).map((keyword) => [keyword]),
});

/** Null for a real place where nothing is sold, which no other word can make up for. */
function readPlace(place: Place, areas: readonly Area[]): Reading | null {
  const area = destinationCovering(areas, place);
  return area ? readingOf(area.name) : null;
}

function readWord(word: string, known: readonly string[], areas: readonly Area[]): Reading | null {
  const [keyword] = keywordsOf(word);
  if (!keyword) return readingOf(word);
  const alike = known.filter((each) => each[0] === keyword[0]);
  const stem = stemOf(keyword);
  const stems = SAME_THING.find((group) => group.includes(stem)) ?? [stem];
  const forms = known.filter((each) =>
    stems.some((one) => each.startsWith(one) && stemOf(each) === one),
  );
  if (forms.length) return { meant: word, terms: [forms] };

  const place = placeNamed(word);
  const asPlace = place && readPlace(place, areas);
  if (asPlace) return asPlace;
  const longer = alike.filter((each) => each.startsWith(keyword));
  if (longer.length) return { meant: word, terms: [longer.slice(0, MAX_READINGS)] };
  // Many a short word is also an airport's code.
  if (place && place.kind !== 'airport') return null;

  if (word.length < MIN_TYPO_LENGTH) return readingOf('');
  const guess = closestTo(keyword, alike) ?? suggestDestinations(word, areas)[0]?.destination.name;
  return readingOf(guess ?? '');
}

/** "House boat" is a houseboat. */
function withCompounds(words: string[], known: readonly string[]): string[] {
  const [first, second, ...rest] = words;
  if (!first || !second) return words;
  return keywordsOf(first + second).some((joined) => known.includes(joined))
    ? [first + second, ...withCompounds(rest, known)]
    : [first, ...withCompounds([second, ...rest], known)];
}

/** Reads typed words against the catalogue's own, forgiving typos, old names and stray words. */
export function readSearch(typed: string, vocabulary: Vocabulary, areas: readonly Area[]): Search {
  const commonestFirst = vocabulary.words.split(' ').reverse();
  const words = withCompounds(fold(typed).split(' ').slice(0, MAX_WORDS), commonestFirst);
  const byWord = words.map((word) => readWord(word, commonestFirst, areas));
  // "Taj Mahal" asks for what goes there, but "New Delhi" for everything in Delhi.
  const place = words.length > 1 ? placeNamed(typed) : undefined;
  const isVisited =
    place?.kind === 'landmark' && byWord.every((each, at) => each?.meant === words[at]);
  const readings = place && !isVisited ? [readPlace(place, areas)] : byWord;
  if (!readings.every((reading) => reading !== null))
    return { terms: [], readAs: null, within: [] };

  const rarity = ([commonest = '']: string[]) => commonestFirst.indexOf(commonest);
  const meant = readings.flatMap((reading) => reading.meant || []).join(' ');
  return {
    terms: readings.flatMap(({ terms }) => terms).sort((a, b) => rarity(b) - rarity(a)),
    readAs: meant && fold(meant) !== fold(typed) ? meant : null,
    within: (place ? [place] : meant.split(' ').map((word) => placeNamed(word))).flatMap((named) =>
      named && named.kind !== 'airport' ? (destinationCovering(areas, named)?.id ?? []) : [],
    ),
  };
}

/** The cards that match the most terms, and whether that is all of them. */
export function bestMatches<T extends PackageCard>(all: readonly T[], { terms, within }: Search) {
  const cards = all.filter(({ destinationId }) => !within.length || within.includes(destinationId));
  const scores = cards.map(
    ({ keywords }) => terms.filter((term) => term.some((word) => keywords.includes(word))).length,
  );
  const best = Math.max(1, ...scores);
  return { cards: cards.filter((_, at) => scores[at] === best), isExact: best === terms.length };
}

/** The keywords to fetch cards by: the rarest word's, and for a second try, every word's. */
export function fetchKeywords({ terms }: Search): string[][] {
  const tries = [terms[0] ?? [], [...new Set(terms.flat())].slice(0, MAX_READINGS)];
  return tries.slice(0, terms.length);
}

/** Holiday packages are few enough to be searched on the phone. */
export function searchHolidays(typed: string, cards: readonly HolidayCard[]): HolidayCard[] {
  if (!keywordsOf(typed).length) return [...cards];
  const areas = cards.map((card) => ({
    id: card.destinationId,
    name: card.destination,
    spots: [card.centre],
  }));
  const search = readSearch(typed, vocabularyOf(cards), areas);
  // A package goes to more places than the one it is filed under.
  return bestMatches(cards, { ...search, within: [] }).cards;
}
