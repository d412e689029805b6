import Fuse from 'fuse.js';

import type { Place } from '../places/place';
import { placeNamed, searchPlaces } from '../places/search';
import { fold } from '../places/spelling';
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
}

/** Dive, diving; raft, rafting; trek, trekking. */
const stemOf = (word: string) => word.replace(/(...)(?:ing|e)$/, '$1').replace(/(.)\1$/, '$1');

const lettersOf = (word: string) => [...word].sort().join('');

function closestTo(typed: string, words: readonly string[]): string | undefined {
  if (typed.length < MIN_TYPO_LENGTH) return undefined;
  const slips = typed.length > 6 ? 2 : 1;
  const near = words.filter(({ length }) => Math.abs(length - typed.length) <= slips);
  // fuse.js counts two swapped letters as two slips, though it is the commonest single one.
  const letters = lettersOf(typed);
  const swapped = near.find((word) => lettersOf(word) === letters);
  const threshold = (slips + 0.1) / typed.length;
  return swapped ?? new Fuse(near, { threshold, ignoreFieldNorm: true }).search(typed)[0]?.item;
}

/** Reads typed words against the catalogue's own, forgiving typos, old names and unfinished words. */
export function readSearch(typed: string, vocabulary: Vocabulary, areas: readonly Area[]): Search {
  const commonestFirst = vocabulary.words.split(' ').reverse();
  const areaWords = (place: Place | undefined) =>
    keywordsOf((place && destinationCovering(areas, place)?.name) ?? '');

  function read(word: string): { meant: string; terms: string[][] } {
    const [keyword] = keywordsOf(word);
    if (!keyword) return { meant: word, terms: [] };
    const alike = commonestFirst.filter((known) => known[0] === keyword[0]);
    const stem = stemOf(keyword);
    const forms = alike.filter((known) => known.startsWith(stem) && stemOf(known) === stem);
    if (forms.length) return { meant: word, terms: [forms] };

    const place = placeNamed(word);
    const covered = areaWords(place);
    const longer = alike.filter((known) => known.startsWith(keyword));
    if (!covered.length && longer.length) {
      return { meant: word, terms: [longer.slice(0, MAX_READINGS)] };
    }
    // A real place where nothing is sold is not a typo for something else.
    const closest = place ? undefined : closestTo(keyword, alike);
    const guess = closest ? [closest] : place ? covered : areaWords(searchPlaces(word)[0]);
    return { meant: guess.join(' '), terms: guess.length ? guess.map((each) => [each]) : [[]] };
  }

  const words = fold(typed).split(' ').slice(0, MAX_WORDS);
  let readings = words.map(read);
  const wholePlace = placeNamed(typed);
  const isUnread = readings.some(({ meant }, index) => meant !== words[index]);
  if (words.length > 1 && wholePlace && (isUnread || wholePlace.kind !== 'landmark')) {
    const area = areaWords(wholePlace);
    if (area.length || isUnread) readings = area.map((meant) => ({ meant, terms: [[meant]] }));
  }

  const terms = readings.flatMap((reading) => reading.terms);
  if (!terms.length || terms.some(({ length }) => !length)) return { terms: [], readAs: null };
  const rarity = ([commonest = '']: string[]) => commonestFirst.indexOf(commonest);
  const meant = readings.map((reading) => reading.meant).join(' ');
  return {
    terms: terms.sort((a, b) => rarity(b) - rarity(a)),
    readAs: meant === words.join(' ') ? null : meant,
  };
}

export function matchesSearch({ keywords }: PackageCard, { terms }: Search): boolean {
  return terms.length > 0 && terms.every((term) => term.some((word) => keywords.includes(word)));
}

/** The destinations that typed text may be leading to, each with the place that it named. */
export function suggestDestinations<T extends Area>(typed: string, destinations: readonly T[]) {
  const found = new Map<T, Place>();
  for (const place of searchPlaces(typed, 'holidays')) {
    const destination = destinationCovering(destinations, place);
    if (destination && !found.has(destination)) found.set(destination, place);
  }
  return [...found].map(([destination, place]) => ({ destination, place }));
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
  return cards.filter((card) => matchesSearch(card, search));
}
