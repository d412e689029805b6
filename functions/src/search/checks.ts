import { tzOffset } from '@date-fns/tz';

import { placeById } from '@/domain/places/directory';
import type { Place } from '@/domain/places/place';
import { Refusal } from '@/domain/refusal';
import { dateOf, localTimeAt, type Instant, type PlainDate } from '@/domain/time';

export function requirePlace(id: string): Place {
  const place = placeById(id);
  if (!place) throw new Refusal('invalid', 'We could not find that place. Choose it again.');
  return place;
}

/** A day is over when it is over at the place, whatever the date is in India. */
export function refusePastDate(date: PlainDate, { zone }: Place, now: Instant): void {
  const today = dateOf(localTimeAt(now, tzOffset(zone, new Date(now))));
  if (date < today) throw new Refusal('invalid', 'That date has passed. Choose a later one.');
}
