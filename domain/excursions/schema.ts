import { z } from 'zod';

import { degrees, editedClock, editedDate, keyword, percentage, whole } from '../editedFields';
import { line, orNull, paragraph, phoneField, rupeesField } from '../fields';
import { CATEGORIES } from './categories';
import { MAX_PARTY } from './party';
import { WEEKDAYS } from './schedule';

// No underscore, which separates the parts of a departure's id.
const slug = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9-]{0,47}$/, 'Use up to 48 lower-case letters, digits and dashes');
const rupees = z.union([z.number().transform(String), z.string()]).pipe(rupeesField);
const lines = z.array(line(200)).max(20).default([]);
const age = whole(0, 120);

const withDistinctIds = <T extends z.ZodType<{ id: string }>>(item: T, max: number) =>
  z
    .array(item)
    .max(max)
    .refine((items) => new Set(items.map(({ id }) => id)).size === items.length, {
      error: 'Two of these have the same id',
    });

const ticketType = z
  .strictObject({
    id: slug,
    name: line(30),
    minAge: age.default(0),
    maxAge: age.default(120),
    /** Rupees a head before tax; 0 where the option is priced per group. */
    price: rupees,
    takesPlace: z.boolean().default(true),
    needsAdult: z.boolean().default(false),
  })
  .refine(({ minAge, maxAge }) => minAge <= maxAge, { path: ['maxAge'], error: 'Is below minAge' })
  .transform(({ price, ...ticket }) => ({ ...ticket, pricePaise: price }));

const monthDay = z.string().regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/, 'Write it as MM-DD');

const option = z
  .strictObject({
    id: slug,
    name: line(60),
    description: line(200),
    kind: keyword(['shared', 'private']),
    /** Rupees for the whole party before tax. Each party then takes one place. */
    groupPrice: orNull(rupees),
    /** Places on each departure. */
    capacity: whole(1, 5000),
    minParty: whole(1, MAX_PARTY).default(1),
    maxParty: whole(1, MAX_PARTY).default(10),
    tickets: withDistinctIds(ticketType, 6),
    weekdays: z
      .array(keyword(WEEKDAYS, (day) => day.slice(0, 3)))
      .min(1)
      .default([...WEEKDAYS]),
    startTimes: z
      .array(editedClock)
      .min(1)
      .max(24)
      .overwrite((times) => [...new Set(times)].sort()),
    /** Repeats each year, and may run over New Year. */
    season: orNull(z.strictObject({ from: monthDay, to: monthDay })),
    closedDates: z.array(editedDate).max(120).default([]),
  })
  .refine(({ minParty, maxParty }) => minParty <= maxParty, {
    path: ['maxParty'],
    error: 'Is below minParty',
  })
  .refine(({ tickets }) => tickets.some((ticket) => ticket.takesPlace && !ticket.needsAdult), {
    path: ['tickets'],
    error: 'Needs a ticket that takes a place and can be booked on its own',
  })
  .transform(({ groupPrice, ...rest }) => ({ ...rest, groupPricePaise: groupPrice }));

// Phones refuse plain http, except from a computer on their own network.
const LOADABLE = /^(https:|http:\/\/(localhost|(127|10|172|192)\.[\d.]+)[:/])/;
const picture = z.url().max(500).regex(LOADABLE, 'Use an https address');

const listing = {
  id: slug,
  title: line(90),
  /** A city or region, by name or place id. */
  destination: line(80),
  summary: line(200),
  description: paragraph(3000).min(1),
  images: z.array(picture).max(10).default([]),
  highlights: lines,
  included: lines,
  notIncluded: lines,
};

/** An excursion as an editor writes it. */
export const excursionSchema = z.strictObject({
  ...listing,
  category: keyword(CATEGORIES),
  durationMinutes: whole(10, 2880),
  stops: z
    .array(z.strictObject({ name: line(80), note: line(240), minutes: orNull(whole(1, 2880)) }))
    .max(20)
    .default([]),
  whatToBring: lines,
  notSuitableFor: lines,
  accessibility: line(300),
  languages: z.array(line(30)).min(1).max(12),
  meetingPoint: z.strictObject({
    name: line(100),
    directions: line(400),
    lat: degrees(90),
    lng: degrees(180),
  }),
  hotelPickup: z.boolean().default(false),
  pickupPoints: withDistinctIds(
    z.strictObject({ id: slug, name: line(100), minutesBefore: whole(0, 300) }),
    20,
  ).default([]),
  questions: withDistinctIds(
    z.strictObject({
      id: slug,
      label: line(120),
      required: z.boolean().default(false),
      /** Empty for a typed answer. */
      choices: z.array(line(60)).max(10).default([]),
    }),
    8,
  ).default([]),
  operator: z.strictObject({ name: line(80), phone: phoneField }),
  options: withDistinctIds(option, 8).min(1),
  taxPct: percentage(50),
  /** Sales close this long before the start. */
  cutoffMinutes: whole(0, 20160).default(120),
  /** Empty for non-refundable. */
  cancellation: z
    .array(z.strictObject({ hoursBefore: whole(0, 2160), refundPct: whole(1, 100) }))
    .max(5),
});

/** A holiday of several nights, which is sold by enquiry. */
export const holidaySchema = z
  .strictObject({
    ...listing,
    nights: whole(1, 60),
    /** Rupees a head. */
    fromPrice: rupees,
    days: z.array(z.strictObject({ title: line(80), note: line(400) })).max(61),
  })
  .transform(({ fromPrice, ...rest }) => ({ ...rest, fromPricePaise: fromPrice }));

export type ExcursionDraft = z.output<typeof excursionSchema>;
export type HolidayDraft = z.output<typeof holidaySchema>;
export type ExcursionOption = z.output<typeof option>;
export type TicketType = z.output<typeof ticketType>;

/** What publishing adds. `destination` is then the place's own name. */
interface Published {
  destinationId: string;
  region: 'domestic' | 'international';
  nights: number;
  fromPricePaise: number;
  published: boolean;
}

export interface UtcOffset {
  /** The wall clock, "2027-03-28T02:00", from which this offset holds. */
  from: string;
  minutes: number;
}

export interface Excursion extends ExcursionDraft, Published {
  isExcursion: true;
  /** In order. Written at publishing, because phones cannot convert from zone names. */
  utcOffsets: [UtcOffset, ...UtcOffset[]];
  /** How many travelers gave each number of stars. */
  stars: Record<1 | 2 | 3 | 4 | 5, number>;
}

export interface Holiday extends HolidayDraft, Published {
  isExcursion: false;
}

export type Package = Excursion | Holiday;
