import { tzOffset } from '@date-fns/tz';

import { localTimeAt, MINUTE, type Instant, type LocalTime, type PlainDate } from '@/domain/time';

export function timeIn(zone: string, instant: Instant): LocalTime {
  return localTimeAt(instant, tzOffset(zone, new Date(instant)));
}

/** When the clocks of a zone show this many minutes past midnight. */
export function instantIn(zone: string, date: PlainDate, minuteOfDay: number): Instant {
  const onTheClock = Date.parse(date) + minuteOfDay * MINUTE;
  const withOffsetAt = (instant: Instant) =>
    onTheClock - tzOffset(zone, new Date(instant)) * MINUTE;
  // The second pass is right on a day when the clocks change.
  return withOffsetAt(withOffsetAt(onTheClock));
}
