import { tzOffset, tzScan } from '@date-fns/tz';

import { fareFor } from '../excursions/party';
import type { Stars } from '../excursions/ratings';
import type { Excursion, ExcursionDraft, Holiday, HolidayDraft } from '../excursions/schema';
import { smallestParty } from '../excursions/starts';
import type { Place } from '../places/place';
import { DAY, localTimeAt, type Instant } from '../time';
import type { Placed } from './check';

// Long enough that an excursion nobody edits still starts on time after the clocks change.
const OFFSETS_AHEAD = 6 * 365 * DAY;

export function utcOffsetsOf(zone: string, now: Instant): Excursion['utcOffsets'] {
  const start = new Date(now - (now % DAY) - DAY);
  const wallClock = (date: Date, offset: number) => localTimeAt(+date, offset).slice(0, 16);
  const minutes = tzOffset(zone, start);
  return [
    { from: wallClock(start, minutes), minutes },
    ...tzScan(zone, { start, end: new Date(now + OFFSETS_AHEAD) }).map(
      ({ date, change, offset }) => ({ from: wallClock(date, offset - change), minutes: offset }),
    ),
  ];
}

function listedAt({ id, name, country }: Place) {
  const region = country === 'IN' ? 'domestic' : 'international';
  return { destination: name, destinationId: id, region, published: true } as const;
}

export function publishedExcursion(
  { draft, place }: Placed<ExcursionDraft>,
  stars: Stars,
  now: Instant,
): Excursion {
  const totals = draft.options.map((option) => {
    const { basePaise, taxPaise } = fareFor(option, smallestParty(option), draft.taxPct);
    return basePaise + taxPaise;
  });
  return {
    ...draft,
    ...listedAt(place),
    isExcursion: true,
    nights: 0,
    fromPricePaise: Math.min(...totals),
    utcOffsets: utcOffsetsOf(place.zone, now),
    stars,
  };
}

export function publishedHoliday({ draft, place }: Placed<HolidayDraft>): Holiday {
  return { ...draft, ...listedAt(place), isExcursion: false };
}
