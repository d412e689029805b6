import { placeById } from '../places/directory';
import { exactMatches } from '../places/matches';
import type { Place, PlaceKind } from '../places/place';
import { fold } from '../places/spelling';

const describe = ({ id, name, area }: Place) => `"${id}" (${name}, ${area})`;

/** The one place with this id, name or old name. Anything less certain is the editor's to settle. */
export function placeCalled(
  name: string,
  kinds: readonly PlaceKind[],
): { place: Place } | { problem: string } {
  const byId = placeById(name);
  const named = byId ? [byId] : [...new Set(exactMatches(fold(name)))];
  const fitting = named.filter(({ kind }) => kinds.includes(kind));
  // An airport answers to its city's name, and is no rival to the city.
  const others = fitting.filter(({ kind }) => kind !== 'airport');
  const [place, ...rivals] = others.length ? others : fitting;

  if (!place) {
    return {
      problem: named.length
        ? `"${name}" is not a city or region`
        : `There is no place called "${name}". Check the spelling`,
    };
  }
  // Bali is the island, though a lesser town was once spelled that way too.
  const isOwnName = (each: Place) => fold(each.name) === fold(name);
  if (!rivals.length || (isOwnName(place) && !rivals.some(isOwnName))) return { place };
  return {
    problem: `"${name}" could be ${[place, ...rivals].map(describe).join(' or ')}. Write the id`,
  };
}
