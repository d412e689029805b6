import { format } from 'date-fns/format';
import type { Payment, StatusChange } from '@/domain/booking/booking';
import { outlineOf, type Offer } from '@/domain/booking/offer';
import { arrivalOf, departureOf } from '@/domain/flights/offer';
import { describeSpot } from '@/domain/itinerary/plan';
import { clockOf, dateOf, DAY, daysBetween, instantOf, MINUTE, todayAt } from '@/domain/time';
import type { Instant, LocalTime, PlainDate } from '@/domain/time';
import { formatDate, formatDay, formatMinutes } from '@/domain/timeWords';
import type { TripEvent } from '@/domain/trips/events';
import { strings } from '@/mobile/constants/strings';

const words = strings.trips;

/** Something that happened, such as a payment, on the phone's own clock. */
export const formatMoment = (at: Instant) => format(at, 'd MMM yyyy, HH:mm');

/** "10 – 14 Feb 2027", with the month and year said once where they are shared. */
export function formatSpan(
  start: PlainDate | LocalTime,
  end: PlainDate | LocalTime,
  pattern = 'd MMM yyyy',
) {
  const share = (length: number) => start.slice(0, length) === end.slice(0, length);
  if (dateOf(start) >= dateOf(end)) return formatDate(start, `EEE ${pattern}`);
  const opening = share(7) ? 'd' : share(4) ? 'd MMM' : pattern;
  return `${formatDate(start, opening)} – ${formatDate(end, pattern)}`;
}

export function formatTimeLeft(until: Instant, now: Instant) {
  const left = Math.max(0, until - now);
  return left < 2 * DAY
    ? formatMinutes(Math.ceil(left / MINUTE))
    : words.days(Math.floor(left / DAY));
}

/** "Today", "Tomorrow" or "In 12 days", on the calendar of the place. */
export function formatDaysAway(time: LocalTime, now: Instant) {
  const days = daysBetween(todayAt(time, now), dateOf(time));
  if (days < 0) return words.underWay;
  return [words.today, words.tomorrow][days] ?? words.within(words.days(days));
}

/** In hours and minutes on the last day, and in days before that. */
export function formatWait(time: LocalTime, now: Instant) {
  const at = instantOf(time);
  if (at <= now) return words.now;
  return at - now < DAY ? words.within(formatTimeLeft(at, now)) : formatDaysAway(time, now);
}

export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');

export const formatNights = (checkIn: LocalTime, checkOut: LocalTime) =>
  words.offer.nights(daysBetween(dateOf(checkIn), dateOf(checkOut)));

/** "Mon 15 Mar 05:00", or the dates of a stay. */
export function formatWhen(offer: Offer) {
  const { start, end } = outlineOf(offer);
  return offer.mode === 'hotel' ? formatSpan(start, end) : `${formatDay(start)} ${clockOf(start)}`;
}

/** The line under a booking's title. */
export function describeOffer(offer: Offer): string {
  switch (offer.mode) {
    case 'flight': {
      const [out, back] = offer.journeys;
      return dotted(
        out.segments[0].flightNumber,
        back
          ? words.offer.backOn(formatDate(departureOf(back).at, 'd MMM'))
          : `${departureOf(out).code}–${arrivalOf(out).code}`,
      );
    }
    case 'hotel':
      return dotted(formatNights(offer.checkIn, offer.checkOut), words.offer.rooms(offer.rooms));
    case 'bus':
      return dotted(offer.trip.operator, words.offer.seats(offer.seats));
    case 'package':
      return offer.optionName;
  }
}

export function whereToBe({ kind, item, booking: { pickup } }: TripEvent): string {
  switch (kind) {
    case 'flight':
      return describeSpot(item.from);
    case 'bus':
      return words.events.boardAt(item.from.name);
    case 'excursion':
      return pickup
        ? words.events.pickupFrom(pickup.name, pickup.at && clockOf(pickup.at))
        : words.events.meetAt(item.from.name);
    default:
      return item.from.detail ?? item.from.city;
  }
}

export const describePaymentMethod = ({ card, method }: Payment) =>
  card ? words.money.card(card.brand, card.last4) : words.money.methods[method];

export const describeCause = ({ cause, note }: StatusChange) =>
  [cause && words.history.causes[cause], note].filter(Boolean).join(' ');
