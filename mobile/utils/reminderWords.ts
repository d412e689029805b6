import { clockOf } from '@/domain/time';
import { formatTime } from '@/domain/timeWords';
import type { TripReminder } from '@/domain/trips/reminders';
import { strings } from '@/mobile/constants/strings';
import type { Reminder } from '@/mobile/services/phone/types';
import { whereToBe } from './tripWords';

const words = strings.trips.reminders;

// A lock screen is public, so a reminder carries no PNR or voucher code.
function wording(reminder: TripReminder): Pick<Reminder, 'title' | 'body'> {
  if ('event' in reminder) {
    const { kind, event } = reminder;
    return { title: words[kind](event.item.title, clockOf(event.at)), body: whereToBe(event) };
  }
  const { kind, checkIn, closes } = reminder;
  return {
    title: words[kind](checkIn.to.city),
    body: words.checkInBy(checkIn.airlineName, formatTime(closes)),
  };
}

export function wordReminder(reminder: TripReminder): Reminder {
  const { id, at, bookingId } = reminder;
  return { id, at, link: `/booking/${bookingId}`, ...wording(reminder) };
}
