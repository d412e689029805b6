import { fold } from '../places/spelling';

// Words that would match nearly everything, or that people add around what they mean.
const FILLER = new Set(
  `an and activity at best by day do excursion for from holiday in near of on or package ride
  sightseeing the thing ticket to top tour trip with`.split(/\s+/),
);

function singular(word: string): string {
  if (word.length < 4) return word;
  return word
    .replace(/ies$/, 'y')
    .replace(/(ch|sh|ss|x)es$/, '$1')
    .replace(/([^isu])s$/, '$1');
}

/** The words that a text is found by. Publishing and searching both use it, so they agree. */
export function keywordsOf(text: string): string[] {
  const words = new Set(fold(text).split(' ').map(singular));
  return [...words].filter((word) => word.length > 1 && !FILLER.has(word));
}
