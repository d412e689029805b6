import { getRandomValues, randomUUID } from 'expo-crypto';
import type { Booking } from '@/domain/booking/booking';
import { CALENDAR_TYPE, calendarFile } from '@/domain/itinerary/calendar';
import { ownPlan } from '@/domain/itinerary/plan';
import { serverNow } from './clock';
import type { SharedFile } from './phone/types';

// The calendar library calls `crypto.randomUUID`, and Hermes has no `crypto`.
if (!globalThis.crypto) Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } });

/** "Padaav-Goa-February.ics", whatever was typed as the title. */
export function fileName(title: string, extension: 'ics' | 'pdf') {
  return `${['Padaav', ...(title.match(/[a-z0-9]+/gi) ?? [])].join('-')}.${extension}`;
}

export function calendarFor(title: string, bookings: readonly Booking[]): SharedFile {
  const contents = calendarFile(ownPlan(title, bookings), serverNow());
  return { name: fileName(title, 'ics'), mime: CALENDAR_TYPE, contents };
}
