import Fuse from 'fuse.js';

import type { Entry } from './directory';
import { lazy } from './lazy';
import { spellings } from './matches';
import type { Place } from './place';
import { hasDevanagari, soundOf } from './spelling';

interface Sound {
  text: string;
  letters: number;
  entries: Entry[];
}

const MIN_LENGTH = 3;
// fuse.js takes tens of microseconds a name without a JIT, so it sees only the likeliest few.
const SHORTLIST_LENGTH = 16;
// Costs are counted in slips of the finger.
const SWAP_COST = 0.9;
const UNFINISHED_COST = 0.7;
const MAX_OBSCURITY_COST = 1.1;
const RANKS_PER_SLIP = 700;
const MAX_COST_BEHIND_BEST = 1;

/** One bit for each letter in the text. */
function lettersOf(text: string): number {
  let letters = 0;
  for (let index = 0; index < text.length; index++) letters |= 1 << (text.charCodeAt(index) % 32);
  return letters;
}

const sounds = lazy(() => {
  const byText = new Map<string, Sound>();
  spellings().forEach(({ joined, entry, role }) => {
    if (role === 'formal' || hasDevanagari(joined)) return;
    const text = soundOf(joined);
    const known = byText.get(text);
    if (known) known.entries.push(entry);
    else byText.set(text, { text, letters: lettersOf(text), entries: [entry] });
  });
  return Array.from(byText.values());
});

/** The names that have nearly all the typed letters, and most of them in the right place. */
function shortlist(typed: string, slips: number): Sound[] {
  const letters = lettersOf(typed);
  const close: { sound: Sound; misses: number }[] = [];
  sounds().forEach((sound) => {
    let lacking = letters & ~sound.letters;
    for (let slip = 0; slip < slips; slip++) lacking &= lacking - 1;
    if (lacking || sound.text.length < typed.length - slips) return;

    // A slip spoils at most three of the pairs of neighbouring letters.
    let misses = Number(sound.text[0] !== typed[0]);
    for (let index = 0; index < typed.length - 1 && misses <= slips + 2; index++) {
      const found = sound.text.indexOf(typed.slice(index, index + 2), index - slips);
      if (found < 0 || found > index + slips) misses++;
    }
    if (misses > slips + 2) return;
    close.push({
      sound,
      misses: misses + 2 * (unfinished(typed, sound) + obscurity(sound.entries[0])),
    });
  });
  close.sort((a, b) => a.misses - b.misses);
  return close.slice(0, SHORTLIST_LENGTH).map(({ sound }) => sound);
}

function unfinished(typed: string, { text }: Sound): number {
  return text.length > typed.length + 1 ? UNFINISHED_COST : 0;
}

function obscurity(entry: Entry | undefined): number {
  return Math.min(MAX_OBSCURITY_COST, (entry?.rank ?? 0) / RANKS_PER_SLIP);
}

/** fuse.js counts two swapped letters as two slips, though it is the commonest single one. */
function isSwap(typed: string, text: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === text[at]) at++;
  const swapped = typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2);
  return at < typed.length && text.startsWith(swapped, at);
}

/** Places whose name is a slip or two away from what was typed, likeliest first. */
export function typoMatches(folded: string): Place[] {
  const typed = soundOf(folded);
  if (typed.length < MIN_LENGTH) return [];
  const allowed = folded.length > 6 ? 2 : 1;
  const candidates = shortlist(typed, allowed);
  const fuse = new Fuse(
    candidates.map(({ text }) => text.slice(0, typed.length + allowed)),
    {
      includeScore: true,
      ignoreFieldNorm: true,
      threshold: (allowed + 0.5) / typed.length,
      distance: 4 * typed.length,
    },
  );
  const scores = new Map(fuse.search(typed).map(({ refIndex, score }) => [refIndex, score]));

  const guesses = candidates
    .flatMap((sound, index) => {
      const score = isSwap(typed, sound.text) ? SWAP_COST / typed.length : scores.get(index);
      if (score === undefined) return [];
      const slips = score * typed.length + unfinished(typed, sound);
      return sound.entries.map((entry) => ({ entry, cost: slips + obscurity(entry) }));
    })
    .sort((a, b) => a.cost - b.cost || a.entry.rank - b.entry.rank);
  const ceiling = (guesses[0]?.cost ?? 0) + MAX_COST_BEHIND_BEST;
  return guesses.filter(({ cost }) => cost <= ceiling).map(({ entry }) => entry.place);
}
