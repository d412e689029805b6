import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { clockOf, dateOf, daysBetween, instantOf, MINUTE } from './time';
import type { LocalTime, PlainDate } from './time';

/** A plain date, or the date of a local time, in a date-fns pattern. */
export function formatDate(date: PlainDate | LocalTime, pattern = 'EEE d MMM yyyy'): string {
  return format(parseISO(dateOf(date)), pattern);
}

/** "Mon 15 Mar" */
export const formatDay = (date: PlainDate | LocalTime): string => formatDate(date, 'EEE d MMM');

/** "15 Mar 05:00", on the place's own clock wherever the reader is. */
export const formatTime = (time: LocalTime): string =>
  `${formatDate(time, 'd MMM')} ${clockOf(time)}`;

/** "3 h 45 min" */
export function formatMinutes(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (!hours) return `${rest} min`;
  return rest ? `${hours} h ${rest} min` : `${hours} h`;
}

export function formatElapsed(start: LocalTime, end: LocalTime): string {
  return formatMinutes(Math.round((instantOf(end) - instantOf(start)) / MINUTE));
}

/** "+1 day" or "−1 day" when the end falls on another local date, else null. */
export function formatDayShift(start: LocalTime, end: LocalTime): string | null {
  const days = daysBetween(dateOf(start), dateOf(end));
  if (!days) return null;
  return `${days < 0 ? '−' : '+'}${Math.abs(days)} ${Math.abs(days) === 1 ? 'day' : 'days'}`;
}
