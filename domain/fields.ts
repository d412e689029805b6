import { z } from 'zod';

import { parseRupees } from './money';
import { toE164 } from './phone';

/** Safe as a Firestore document id and in a link. */
export const idField = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'Use only letters, digits and dashes');

const tooLong = (max: number) => `Use at most ${max} characters`;

/** One line of text with stray spaces removed; it may be empty. */
export const optionalLine = (max: number) =>
  z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .max(max, tooLong(max));

export const line = (max: number, whenEmpty = 'Fill this in') =>
  optionalLine(max).min(1, whenEmpty);

export const paragraph = (max: number) => z.string().trim().max(max, tooLong(max));

/** A field that may be left out or left blank, and is then null. */
export const orNull = <T extends z.ZodType>(field: T) =>
  z.preprocess(
    (value?: z.input<T> | null) => (typeof value === 'string' && !value.trim() ? null : value),
    field.nullable().default(null),
  );

/** Text read by a parser that answers null for what it cannot understand. */
export const parsedWith = <T>(parse: (typed: string) => T | null, message: string) =>
  z
    .string(message)
    .max(60, message)
    .transform((typed, context) => {
      const value = parse(typed);
      if (value !== null) return value;
      context.addIssue({ code: 'custom', message, input: typed });
      return z.NEVER;
    });

export const dateField = z.iso.date('Enter a date as YYYY-MM-DD');
export const clockField = z.iso.time({ precision: -1, error: 'Enter a time as HH:MM, like 09:30' });

export const phoneField = parsedWith(
  toE164,
  'Enter a valid phone number, with its country code if it is not Indian',
);

/** An amount typed in rupees; the value is paise. */
export const rupeesField = parsedWith(parseRupees, 'Enter an amount like 50,000 or 1.5 lakh');

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, tooLong(254))
  .pipe(z.email('Enter an e-mail address like name@example.com'));

export const couponField = z
  .string()
  .overwrite((code) => code.replace(/\s/g, '').toUpperCase())
  .min(1, 'Enter a code')
  .max(24, tooLong(24));
