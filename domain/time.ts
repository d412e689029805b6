import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

/** Milliseconds since 1970. The only kind of time that is queried or compared. */
export type Instant = number;
/** "2027-02-10": a day on the calendar, in no zone. */
export type PlainDate = string;
/** "2027-02-10T04:30:00+05:30": the clock at a place, with its offset. */
export type LocalTime = string;

export const MINUTE = millisecondsInMinute;
export const HOUR = millisecondsInHour;
export const DAY = millisecondsInDay;
export const INDIA_OFFSET_MINUTES = 330;

export const instantOf = (time: LocalTime): Instant => Date.parse(time);
export const dateOf = (time: LocalTime): PlainDate => time.slice(0, 10);
/** "04:30" */
export const clockOf = (time: LocalTime): string => time.slice(11, 16);

export function offsetMinutesOf(time: LocalTime): number {
  return (Date.parse(`${time.slice(0, 19)}Z`) - instantOf(time)) / MINUTE;
}

function offsetText(minutes: number): string {
  return (minutes < 0 ? '-' : '+') + clockOf(new Date(Math.abs(minutes) * MINUTE).toISOString());
}

export function localTime(date: PlainDate, clock: string, offsetMinutes: number): LocalTime {
  return `${date}T${clock}:00${offsetText(offsetMinutes)}`;
}

export function localTimeAt(instant: Instant, offsetMinutes: number): LocalTime {
  const wallClock = new Date(instant + offsetMinutes * MINUTE).toISOString().slice(0, 19);
  return wallClock + offsetText(offsetMinutes);
}

/** A later or earlier time on the same clock. */
export function shiftTime(time: LocalTime, milliseconds: number): LocalTime {
  return localTimeAt(instantOf(time) + milliseconds, offsetMinutesOf(time));
}

export const timeInIndia = (now: Instant): LocalTime => localTimeAt(now, INDIA_OFFSET_MINUTES);
export const todayInIndia = (now: Instant): PlainDate => dateOf(timeInIndia(now));

/** Today on the calendar of the place that this time belongs to. */
export function todayAt(place: LocalTime, now: Instant): PlainDate {
  return dateOf(localTimeAt(now, offsetMinutesOf(place)));
}

// Plain dates are reckoned in UTC, so the phone's own zone cannot move them.
export function plusDays(date: PlainDate, days: number): PlainDate {
  return dateOf(new Date(Date.parse(date) + days * DAY).toISOString());
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** 0 is Sunday. */
export const weekdayOf = (date: PlainDate): number => new Date(date).getUTCDay();

export function ageOn(dob: PlainDate, date: PlainDate): number {
  const years = Number(date.slice(0, 4)) - Number(dob.slice(0, 4));
  return date.slice(5) < dob.slice(5) ? years - 1 : years;
}
