import { z } from 'zod';

import { clockField, dateField } from './fields';
import { PAISE_PER_RUPEE, parseRupees } from './money';
import { parseTypedDate } from './typedDate';

// Fields that staff write by hand. Whatever has one possible meaning is read as that.

const tidied = <T extends z.ZodType>(field: T, tidy: (typed: string) => unknown) =>
  z.preprocess(
    (value) => (typeof value === 'string' ? (tidy(value.trim()) ?? value) : value),
    field,
  );

/** Also takes "12", "1,500" and "5%". */
export const figure = <T extends z.ZodType>(field: T) =>
  tidied(field, (typed) => {
    const hundredths = parseRupees(typed.replace(/\s*%$/, ''));
    return hundredths === null ? null : hundredths / PAISE_PER_RUPEE;
  });

export const whole = (min: number, max: number) =>
  figure(
    z
      .int({
        error: ({ input }) =>
          input === undefined ? undefined : `Write a whole number from ${min} to ${max}`,
      })
      .min(min)
      .max(max),
  );

export const degrees = (limit: number) =>
  tidied(z.number().min(-limit).max(limit), (typed) => Number(typed) || null);

/** A spreadsheet saves 15% as 0.15, which here would be a hundredth of what was meant. */
export const percentage = (max: number) =>
  figure(
    z
      .number()
      .min(0)
      .max(max)
      .refine((pct) => pct === 0 || pct >= 1, 'Write 15 for 15%, not 0.15'),
  );

/** One of these words, in any case. */
export const keyword = <const T extends string>(
  choices: readonly T[],
  shorten = (word: string) => word,
) =>
  tidied(z.enum(choices, `Write one of: ${choices.join(', ')}`), (typed) =>
    shorten(typed.toLowerCase()),
  );

/** Also takes "9:00" and "5 PM". */
export const editedClock = tidied(clockField, (typed) => {
  const [, hour, minutes, half] =
    /^(\d\d?)(?:[:.](\d\d))?\s*(?:([ap])\.?m\.?)?$/i.exec(typed) ?? [];
  if (!hour || (half ? Number(hour) > 12 : !minutes)) return null;
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour;
  return `${String(hours).padStart(2, '0')}:${minutes ?? '00'}`;
});

/** Also takes "31/12/2027" and "1 Dec 2027", but not "01/12/2027", which could be January. */
export const editedDate = tidied(dateField, (typed) => {
  const [, first, second] = /^(\d\d?)\D?(\d\d?)\D?\d{4}$/.exec(typed) ?? [];
  const couldSwap = Number(first) <= 12 && Number(first) !== Number(second);
  return couldSwap ? null : parseTypedDate(typed);
});
