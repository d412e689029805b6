import type { Booking } from '../booking/booking';
import { freeUntil } from '../booking/policy';
import { canCancel } from '../booking/state';
import type { Spot } from '../itinerary/items';
import {
  dateOf,
  daysBetween,
  instantOf,
  localTime,
  localTimeAt,
  offsetMinutesOf,
  plusDays,
  todayAt,
} from '../time';
import type { Instant, LocalTime, PlainDate } from '../time';
import { checkInsOf, checkInStage, type CheckIn } from './checkIn';
import { eventsOf, type TripEvent } from './events';

type Placed = Pick<TripEvent, 'key' | 'at' | 'rank'>;

export type Deadline = Placed & { booking: Booking } & (
    { kind: 'check_in'; checkIn: CheckIn; closes: LocalTime } | { kind: 'free_cancellation' }
  );

/** One or more days in a row with nothing planned, and where the traveler is on them. */
export interface FreeDays extends Placed {
  kind: 'free';
  dates: [PlainDate, ...PlainDate[]];
  near: Spot;
}

export type TimelineEntry = TripEvent | Deadline | FreeDays;

export interface TimelineDay {
  date: PlainDate;
  /** Later than `date` for a run of free days. */
  lastDate: PlainDate;
  /** From 1. Null before the trip begins, when there are only deadlines. */
  number: number | null;
  isToday: boolean;
  entries: [TimelineEntry, ...TimelineEntry[]];
}

const placed = (key: string, at: LocalTime): Placed => ({ key, at, rank: instantOf(at) });

function endOf(entry: TimelineEntry): LocalTime {
  return 'item' in entry && entry.item.mode !== 'hotel' ? entry.item.end : entry.at;
}

function deadlinesOf(booking: Booking, now: Instant): Deadline[] {
  const checkIns = checkInsOf(booking).flatMap((checkIn): Deadline[] => {
    const { phase } = checkInStage(checkIn, now);
    if (!checkIn.window || (phase !== 'waiting' && phase !== 'open')) return [];
    const { opens, closes } = checkIn.window;
    const key = `${booking.id}-check-in-${checkIn.journey}`;
    const at = phase === 'open' ? localTimeAt(now, offsetMinutesOf(opens)) : opens;
    return [{ ...placed(key, at), kind: 'check_in', booking, checkIn, closes }];
  });
  const until = canCancel(booking, now) && freeUntil(booking.details.policy, now);
  if (!until) return checkIns;
  return [
    ...checkIns,
    { ...placed(`${booking.id}-free`, until), kind: 'free_cancellation', booking },
  ];
}

/** The days still to come between one event and the next. */
function freeDaysAfter(event: TripEvent, next: TripEvent, events: TripEvent[], now: Instant) {
  const { item } = event;
  const over = endOf(event);
  const length = Math.max(0, daysBetween(dateOf(over), dateOf(next.at)) - 1);
  const spanning = (date: PlainDate) =>
    events
      .map((each) => each.item)
      .filter(({ start, end }) => dateOf(start) <= date && date <= dateOf(end));
  const [first, ...rest] = Array.from({ length }, (_, index) => plusDays(dateOf(over), index + 1))
    .filter((date) => date >= todayAt(over, now))
    .filter((date) => spanning(date).every(({ mode }) => mode === 'hotel'));
  if (!first) return [];
  const free: FreeDays = {
    ...placed(`${event.key}-free`, localTime(first, '00:00', offsetMinutesOf(over))),
    kind: 'free',
    dates: [first, ...rest],
    near: spanning(first)[0]?.from ?? item.to ?? item.from,
  };
  return [free];
}

/** A flight east over the date line lands the day before it left, and the count starts there. */
function dayNumber({ at, rank }: Placed, opening: TripEvent): number | null {
  const since = (first: LocalTime) => daysBetween(dateOf(first), dateOf(at)) + 1;
  if (rank <= opening.rank) return since(opening.at) > 0 ? 1 : null;
  return Math.max(1, since(opening.at), since(opening.item.end));
}

/** A trip day by day, each entry under the date on its own place's calendar. */
export function timelineOf(bookings: readonly Booking[], now: Instant): TimelineDay[] {
  const events = eventsOf(bookings);
  const [opening] = events;
  if (!opening) return [];
  const entries = [
    ...events,
    ...bookings.flatMap((booking) => deadlinesOf(booking, now)),
    ...events.flatMap((event, index) => {
      const next = events[index + 1];
      return next ? freeDaysAfter(event, next, events, now) : [];
    }),
  ].sort((a, b) => a.rank - b.rank);

  const days: TimelineDay[] = [];
  for (const entry of entries) {
    const day = days.at(-1);
    const date = dateOf(entry.at);
    if (day && day.date <= date && date <= day.lastDate && entry.kind !== 'free') {
      day.entries.push(entry);
      continue;
    }
    days.push({
      date,
      lastDate: (entry.kind === 'free' && entry.dates.at(-1)) || date,
      number: dayNumber(entry, opening),
      isToday: date === todayAt(entry.at, now),
      entries: [entry],
    });
  }
  return days;
}

/** How many days of a trip under way are behind the traveler; none before it or after it. */
export function daysBehind(days: readonly TimelineDay[], now: Instant): number {
  const isCurrent = (end: LocalTime) => dateOf(end) >= todayAt(end, now);
  return Math.max(
    0,
    days.findIndex(({ entries }) => entries.map(endOf).some(isCurrent)),
  );
}
