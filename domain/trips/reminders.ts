import type { Booking } from '../booking/booking';
import {
  clockOf,
  dateOf,
  HOUR,
  instantOf,
  localTime,
  offsetMinutesOf,
  plusDays,
  shiftTime,
} from '../time';
import type { Instant, LocalTime } from '../time';
import { checkInsOf, type CheckIn } from './checkIn';
import { eventsOf, type TripEvent } from './events';

export type TripReminder = { id: string; at: Instant; bookingId: string } & (
  | { kind: 'check_in_opens' | 'check_in_closing'; checkIn: CheckIn; closes: LocalTime }
  | { kind: 'tomorrow' | 'soon'; event: TripEvent }
);

/** iOS keeps 64 scheduled notifications. Later ones take their turn as these pass. */
export const MAX_REMINDERS = 60;
const LAST_CALL = 3 * HOUR;
const TIME_TO_LEAVE = HOUR;
const MORNING = '07:00';
const EVENING = '19:00';
const BEDTIME = '21:30';

/** A reminder that would ring in the night rings at bedtime instead. */
function whileAwake(time: LocalTime): Instant {
  const day = plusDays(dateOf(time), clockOf(time) < MORNING ? -1 : 0);
  return Math.min(instantOf(time), instantOf(localTime(day, BEDTIME, offsetMinutesOf(time))));
}

function checkInReminders(booking: Booking): TripReminder[] {
  return checkInsOf(booking).flatMap((checkIn): TripReminder[] => {
    if (!checkIn.window || checkIn.done) return [];
    const { opens, closes } = checkIn.window;
    const about = { bookingId: booking.id, checkIn, closes };
    const id = `${booking.id}-check-in-${checkIn.journey}`;
    return [
      { ...about, kind: 'check_in_opens', id: `${id}-opens`, at: instantOf(opens) },
      {
        ...about,
        kind: 'check_in_closing',
        id: `${id}-closing`,
        at: whileAwake(shiftTime(closes, -LAST_CALL)),
      },
    ];
  });
}

function startReminders(event: TripEvent): TripReminder[] {
  if (event.kind !== 'excursion' && event.kind !== 'bus') return [];
  const { key, at, booking } = event;
  const eveningBefore = localTime(plusDays(dateOf(at), -1), EVENING, offsetMinutesOf(at));
  const about = { bookingId: booking.id, event };
  return [
    { ...about, kind: 'tomorrow', id: `${key}-tomorrow`, at: instantOf(eveningBefore) },
    { ...about, kind: 'soon', id: `${key}-soon`, at: instantOf(at) - TIME_TO_LEAVE },
  ];
}

/** Every reminder still to come, soonest first. */
export function remindersFor(bookings: readonly Booking[], now: Instant): TripReminder[] {
  return bookings
    .flatMap((booking) => [
      ...checkInReminders(booking),
      ...eventsOf([booking]).flatMap(startReminders),
    ])
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
}
