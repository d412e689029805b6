import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { plainDigits } from './digits';
import type { PlainDate } from './time';

// The day comes before the month, as in India. A two-digit year could be either century.
const WRITINGS: [shape: RegExp, pattern: string][] = [
  [/^\d{4}(19|20)\d\d$/, 'ddMMyyyy'],
  [/^\d\d? \d\d? (19|20)\d\d$/, 'd M yyyy'],
  [/^\d\d? [a-z]+ (19|20)\d\d$/i, 'd MMMM yyyy'],
  [/^(19|20)\d\d \d\d? \d\d?$/, 'yyyy M d'],
];

/** A date as people type or paste it ("14/3/1990", "14 Mar 1990"); null if it is unclear. */
export function parseTypedDate(typed: string): PlainDate | null {
  const text = plainDigits(typed).replace(/[\s/.,-]+/g, ' ');
  const pattern = WRITINGS.find(([shape]) => shape.test(text))?.[1];
  const date = pattern && parse(text, pattern, 0);
  return date && isValid(date) ? format(date, 'yyyy-MM-dd') : null;
}

/** Adds the slashes that a number pad lacks, as the digits arrive. */
export function withDateSlashes(typed: string): string {
  return typed.replace(/^(\d\d)(\d+)$/, '$1/$2').replace(/^(\d\d?\/\d\d)(\d+)$/, '$1/$2');
}
