import { romanize } from './devanagari';
import { airportByCode, cityOf, placeById, rankOf } from './directory';
import { areaMatches, exactMatches, prefixMatches, surroundingsOf, wordMatches } from './matches';
import type { Place, PlaceUse } from './place';
import { fold, hasDevanagari } from './spelling';
import { typoMatches } from './typos';

export { airportByCode, allPlaces, cityOf, placeById } from './directory';

const MAX_RESULTS = 12;
// Longer than any name with its town and state.
const MAX_TYPED_LENGTH = 120;
const WELL_KNOWN_PLACES = 450;
const IDLE_WORDS =
  /^(?:(?:hotels?|flights?|bus|buses|trip) )?(?:in|to|from|near|the) | (?:city|town|district|islands?|hotels?)$/g;
const AIRPORT_WORDS =
  / (?:(?:international|intl|domestic) )?(?:air ?po?r?t?s?|एयरपोर्ट|हवाई अड्डा)(?= |$)|^airport (?:in |of |near )?/;

/** What to offer when a place matches: a bus goes to Agra, not to the Taj Mahal. */
const OFFERED: Record<PlaceUse, (place: Place) => Place | undefined> = {
  any: (place) => place,
  hotels: (place) => place,
  flights: (place) => (place.kind === 'landmark' ? cityOf(place) : place),
  holidays: (place) => (place.kind === 'airport' ? cityOf(place) : place),
  buses: (place) => (place.country === 'IN' ? cityOf(place) : undefined),
};

const POPULAR: Record<PlaceUse, string> = {
  any: 'goa delhi mumbai jaipur kerala manali dubai-ae bali-id',
  flights: 'delhi mumbai bengaluru goa hyderabad chennai kolkata dubai-ae singapore-sg bangkok-th',
  hotels: 'goa jaipur udaipur manali mumbai delhi bengaluru dubai-ae',
  buses: 'bengaluru chennai hyderabad mumbai pune goa delhi jaipur manali',
  holidays: 'goa kerala rajasthan ladakh andamans dubai-ae bali-id thailand-th',
};

const isWellKnown = (place: Place) => rankOf(place) < WELL_KNOWN_PLACES;

function offered(matches: Place[], use: PlaceUse): Place[] {
  const places = new Set<Place>();
  for (const match of matches) {
    const place = OFFERED[use](match);
    if (place && places.add(place).size === MAX_RESULTS) break;
  }
  return Array.from(places);
}

/** Tries the whole text, then takes its last words for a state or country: "Manali, Himachal". */
function withArea(folded: string, match: (name: string) => Place[]): Place[] {
  const words = folded.split(' ');
  for (let length = words.length; length > 0; length--) {
    const area = words.slice(length);
    const found = match(words.slice(0, length).join(' ')).filter((place) =>
      area.every((word) => surroundingsOf(place).includes(` ${word}`)),
    );
    if (found.length) return found;
  }
  return [];
}

/** "Hotels in Goa" and "Mumbai city" lose a word or two; "Cape Town" keeps its own. */
function withoutIdleWords(folded: string): string {
  const shorter = folded.replace(IDLE_WORDS, '');
  return shorter === folded || prefixMatches(folded).length ? folded : shorter;
}

function find(folded: string, use: PlaceUse): Place[] {
  const exact = exactMatches(folded);
  let found = offered(exact.concat(prefixMatches(folded)), use);
  if (found.length < MAX_RESULTS) {
    found = offered(found.concat(wordMatches(folded), areaMatches(folded, MAX_RESULTS)), use);
  }
  if (found.some(isWellKnown) || found.length === MAX_RESULTS) return found;

  if (hasDevanagari(folded)) {
    const latin = romanize(folded);
    return latin && !exact.length ? offered(found.concat(find(latin, use)), use) : found;
  }
  // "Puna" does begin Punalur, but Pune is more likely meant.
  const guesses = withArea(folded, typoMatches);
  return offered(found.concat(found.length ? guesses.filter(isWellKnown) : guesses), use);
}

/** Best first. A list is short, and empty when nothing comes close. */
export function searchPlaces(typed: string, use: PlaceUse = 'any'): Place[] {
  const folded = typed.trim().length > MAX_TYPED_LENGTH ? '' : fold(typed);
  if (!folded) return [];
  const name = folded.replace(AIRPORT_WORDS, '');
  if (name === folded) return find(withoutIdleWords(folded), use);

  const named = exactMatches(name).slice(0, 1);
  const serving = (named.length ? named : find(name, 'any'))
    .flatMap(({ airports }) => airports)
    .flatMap((code) => airportByCode(code) ?? []);
  return offered(exactMatches(folded).concat(serving), use);
}

/** The place with just this name, old name, code or id. It never guesses. */
export function placeNamed(typed: string, use: PlaceUse = 'any'): Place | undefined {
  const name = typed.trim();
  if (name.length > MAX_TYPED_LENGTH) return undefined;
  const byId = placeById(name.toLowerCase());
  return offered(byId ? [byId] : withArea(withoutIdleWords(fold(name)), exactMatches), use)[0];
}

/** What to suggest before anything is typed. */
export function popularPlaces(use: PlaceUse = 'any'): Place[] {
  return POPULAR[use].split(' ').flatMap((id) => placeById(id) ?? []);
}
