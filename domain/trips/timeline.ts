import type { Booking } from '../booking/booking';
import { freeUntil } from '../booking/policy';
import { canCancel } from '../booking/state';
import type { Spot } from '../itinerary/items';
import {
  dateOf,
  daysBetween,
  instantOf,
  localTime,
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
  /** From 1. Null before the trip begins, when there are only deadlines. */
  number: number | null;
  isToday: boolean;
  entries: [TimelineEntry, ...TimelineEntry[]];
}

const placed = (key: string, at: LocalTime): Placed => ({ key, at, rank: instantOf(at) });

function deadlinesOf(booking: Booking, now: Instant): Deadline[] {
  const checkIns = checkInsOf(booking).flatMap((checkIn): Deadline[] => {
    const { phase } = checkInStage(checkIn, now);
    if (!checkIn.window || (phase !== 'waiting' && phase !== 'open')) return [];
    const { opens, closes } = checkIn.window;
    const key = `${booking.id}-check-in-${checkIn.journey}`;
    return [{ ...placed(key, opens), kind: 'check_in', booking, checkIn, closes }];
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
  const over = item.mode === 'hotel' ? event.at : item.end;
  const length = Math.max(0, daysBetween(dateOf(over), dateOf(next.at)) - 1);
  const spanning = (date: PlainDate) =>
    events
      .map((each) => each.item)
      .filter(({ start, end }) => dateOf(start) <= date && date <= dateOf(end));
  return Array.from({ length }, (_, index) => plusDays(dateOf(over), index + 1))
    .filter(
      (date) => date >= todayAt(over, now) && spanning(date).every(({ mode }) => mode === 'hotel'),
    )
    .map((date): FreeDays => ({
      ...placed(`${event.key}-${date}`, localTime(date, '23:59', offsetMinutesOf(over))),
      kind: 'free',
      dates: [date],
      near: spanning(date)[0]?.from ?? item.to ?? item.from,
    }));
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
    const previous = day?.entries.at(-1);
    const date = dateOf(entry.at);
    if (entry.kind === 'free' && previous?.kind === 'free') previous.dates.push(date);
    else if (day?.date === date) day.entries.push(entry);
    else {
      const isToday = date === todayAt(entry.at, now);
      days.push({ date, number: dayNumber(entry, opening), isToday, entries: [entry] });
    }
  }
  return days;
}
