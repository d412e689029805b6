import type { Point } from '../places/distance';
import type { Place } from '../places/place';
import { keywordsOf } from './keywords';
import { ratingOf, type Rating } from './ratings';
import type { Excursion, ExcursionOption, Holiday, Package, TicketType } from './schema';

/** An option without its wording: when it runs, how many it takes and what it costs. */
export type Timetable = Omit<ExcursionOption, 'name' | 'description' | 'kind'>;

type Terms =
  | 'id'
  | 'destinationId'
  | 'durationMinutes'
  | 'utcOffsets'
  | 'cutoffMinutes'
  | 'taxPct'
  | 'cancellation';

/** What a card and a whole excursion have in common, so that one rule prices both. */
export interface Bookable extends Pick<Excursion, Terms> {
  options: Timetable[];
}

interface Listing extends Pick<
  Package,
  'id' | 'title' | 'destination' | 'destinationId' | 'region'
> {
  image: string | null;
  /** The destination's state or country, and its centre. */
  area: string;
  centre: Point;
  keywords: string[];
}

export interface ExcursionCard
  extends Listing, Bookable, Rating, Pick<Excursion, 'isExcursion' | 'category' | 'hotelPickup'> {
  meetsAt: Point;
}

export interface HolidayCard
  extends Listing, Pick<Holiday, 'isExcursion' | 'summary' | 'nights' | 'fromPricePaise'> {}

export type PackageCard = ExcursionCard | HolidayCard;

/** The ticket that prices are quoted for: the first that can be booked on its own. */
export function leadTickets({ tickets }: Pick<Timetable, 'tickets'>): TicketType[] {
  return tickets.filter((ticket) => ticket.takesPlace && !ticket.needsAdult).slice(0, 1);
}

function listingOf(item: Package, place: Place, foundBy: string[]): Listing {
  const { id, title, destination, destinationId, region } = item;
  return {
    id,
    title,
    destination,
    destinationId,
    region,
    image: item.images[0] ?? null,
    area: place.area,
    centre: { lat: place.lat, lng: place.lng },
    keywords: keywordsOf(
      [title, destination, place.area, item.summary, ...item.highlights, ...foundBy].join(' '),
    ),
  };
}

export function excursionCard(excursion: Excursion, place: Place): ExcursionCard {
  const { category, stops, meetingPoint, options } = excursion;
  const names = [...stops, meetingPoint].map(({ name }) => name);
  return {
    ...listingOf(excursion, place, [category, ...names, ...options.map(({ kind }) => kind)]),
    ...ratingOf(excursion.stars),
    isExcursion: true,
    category,
    meetsAt: { lat: meetingPoint.lat, lng: meetingPoint.lng },
    hotelPickup: excursion.hotelPickup,
    durationMinutes: excursion.durationMinutes,
    utcOffsets: excursion.utcOffsets,
    cutoffMinutes: excursion.cutoffMinutes,
    taxPct: excursion.taxPct,
    cancellation: excursion.cancellation,
    options: options.map(({ name, description, kind, ...option }) => ({
      ...option,
      tickets: leadTickets(option),
    })),
  };
}

export function holidayCard(holiday: Holiday, place: Place): HolidayCard {
  const { summary, nights, fromPricePaise } = holiday;
  const dayTitles = holiday.days.map(({ title }) => title);
  return {
    ...listingOf(holiday, place, dayTitles),
    isExcursion: false,
    summary,
    nights,
    fromPricePaise,
  };
}
