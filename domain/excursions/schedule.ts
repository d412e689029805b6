import { DAY, instantOf, localTime, MINUTE, weekdayOf } from '../time';
import type { Instant, LocalTime, PlainDate } from '../time';
import type { Excursion, ExcursionOption } from './schema';

export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
export const BOOKING_HORIZON_DAYS = 365;

type Schedule = Pick<ExcursionOption, 'weekdays' | 'startTimes' | 'season' | 'closedDates'>;

function isInSeason({ season }: Schedule, date: PlainDate): boolean {
  if (!season) return true;
  const [begun, notOver] = [date.slice(5) >= season.from, date.slice(5) <= season.to];
  return season.from <= season.to ? begun && notOver : begun || notOver;
}

export function startTimesOn(schedule: Schedule, date: PlainDate): string[] {
  const runs =
    schedule.weekdays.some((weekday) => weekday === WEEKDAYS[weekdayOf(date)]) &&
    isInSeason(schedule, date) &&
    !schedule.closedDates.includes(date);
  return runs ? schedule.startTimes : [];
}

/** A date and clock time at the excursion's place. */
export function timeAtPlace(
  { utcOffsets }: Pick<Excursion, 'utcOffsets'>,
  date: PlainDate,
  clock: string,
): LocalTime {
  const offset = utcOffsets.filter(({ from }) => from <= `${date}T${clock}`).pop() ?? utcOffsets[0];
  return localTime(date, clock, offset.minutes);
}

type Cutoff = Pick<Excursion, 'cutoffMinutes'>;

export function salesCloseAt({ cutoffMinutes }: Cutoff, start: LocalTime): Instant {
  return instantOf(start) - cutoffMinutes * MINUTE;
}

export function isOnSale(excursion: Cutoff, start: LocalTime, now: Instant): boolean {
  return (
    now < salesCloseAt(excursion, start) && instantOf(start) <= now + BOOKING_HORIZON_DAYS * DAY
  );
}
