import {
  ICalCalendar,
  ICalCalendarMethod,
  ICalEventStatus,
  ICalEventTransparency,
} from 'ical-generator';

import { instantOf, type Instant } from '../time';
import { formatTime } from '../timeWords';
import { describeSpot, headlineOf, type Plan, type PlanEntry } from './plan';

export const CALENDAR_TYPE = 'text/calendar';

function notesOn({ start, end, from, to, travelers, facts }: PlanEntry): string {
  return [
    `${formatTime(start)} to ${formatTime(end)}, local time`,
    to ? `Arrives at ${describeSpot(to)}` : from.detail,
    travelers.join(', '),
    ...facts.map(({ label, value }) => `${label}: ${value}`),
  ]
    .filter(Boolean)
    .join('\n');
}

/** An .ics file. Importing a later one updates the same events instead of adding more. */
export function calendarFile({ name, entries, retired }: Plan, now: Instant): string {
  return new ICalCalendar({
    // The library does not escape a calendar's name, so a line break there would start a property.
    name: name.replace(/\s+/g, ' '),
    method: ICalCalendarMethod.PUBLISH,
    prodId: { company: 'Padaav', product: 'Trips' },
    events: [...entries, ...retired].map((entry) => ({
      id: entry.uid,
      sequence: entry.sequence,
      stamp: new Date(now),
      start: new Date(instantOf(entry.pickup?.at ?? entry.start)),
      end: new Date(instantOf(entry.end)),
      summary: headlineOf(entry),
      description: notesOn(entry),
      location: entry.pickup?.name ?? describeSpot(entry.from),
      status: entry.status === 'Cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      transparency:
        entry.mode === 'hotel' ? ICalEventTransparency.TRANSPARENT : ICalEventTransparency.OPAQUE,
    })),
  }).toString();
}
