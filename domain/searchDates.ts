import { daysBetween, plusDays, type PlainDate } from './time';

/** Suppliers open their sales about a year ahead. */
export const BOOKING_WINDOW_DAYS = 360;

/** The date that a link or deal asked for, if it can still be searched; otherwise tomorrow. */
export function startingDate(wanted: string | undefined, today: PlainDate): PlainDate {
  const ahead = daysBetween(today, wanted ?? '');
  return plusDays(today, Number.isInteger(ahead) && ahead >= 0 ? ahead : 1);
}

/** The end of a stay or round trip whose start moves, keeping its length. */
export function movedEnd(start: PlainDate, end: PlainDate, newStart: PlainDate): PlainDate {
  return plusDays(newStart, daysBetween(start, end));
}

/** A return date stays put unless the new departure has overtaken it. */
export function returnAfter(start: PlainDate, end: PlainDate | null, newStart: PlainDate) {
  return end && newStart > end ? movedEnd(start, end, newStart) : end;
}
