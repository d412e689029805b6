import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

import { crossesBorder, lastSegmentOf } from '../flights/offer';
import type { Named } from '../names';
import { ageOn, dateOf, todayInIndia, type Instant, type PlainDate } from '../time';
import { formatDate } from '../timeWords';
import type { Traveler } from '../travelers';
import type { BookedTraveler } from './booking';
import { outlineOf, type Offer } from './offer';

const OLDEST = 120;
const LATIN_NAME = /^[A-Za-zÀ-ž .'’-]*$/;

/** A place in the booking that one traveler fills. */
export interface TravelerSlot {
  label: string;
  minAge: number;
  maxAge: number;
}

const repeated = (count: number, label: string, minAge: number, maxAge: number): TravelerSlot[] =>
  Array.from({ length: count }, () => ({ label, minAge, maxAge }));

export function slotsOf(offer: Offer): TravelerSlot[] {
  switch (offer.mode) {
    case 'flight':
      return [
        ...repeated(offer.passengers.adults, 'Adult', 12, OLDEST),
        ...repeated(offer.passengers.children, 'Child', 2, 11),
        ...repeated(offer.passengers.infants, 'Infant', 0, 1),
      ];
    case 'hotel':
      return repeated(offer.rooms, 'Lead guest', 18, OLDEST);
    case 'bus':
      return offer.seats.flatMap((seatNo) => repeated(1, `Seat ${seatNo}`, 0, OLDEST));
    case 'package':
      return offer.tickets.flatMap(({ count, name, minAge, maxAge }) =>
        repeated(count, name, minAge, maxAge),
      );
  }
}

/** Just the names, each labelled with its slot. */
export function inSlots(offer: Offer, travelers: readonly Named[]): BookedTraveler[] {
  const slots = slotsOf(offer);
  return travelers.map(({ firstName, lastName }, index) => ({
    firstName,
    lastName,
    label: slots[index]?.label ?? '',
  }));
}

/** "12 and over", "2 to 11", "under 2"; null when any age will do. */
export function ageBand({ minAge, maxAge }: Omit<TravelerSlot, 'label'>): string | null {
  if (maxAge >= OLDEST) return minAge ? `${minAge} and over` : null;
  return minAge ? `${minAge} to ${maxAge}` : `under ${maxAge + 1}`;
}

/** The day of the last arrival, which passports must outlast; null if none is needed. */
export function passportNeededUntil(offer: Offer): PlainDate | null {
  if (offer.mode !== 'flight' || !offer.journeys.some(crossesBorder)) return null;
  return dateOf(lastSegmentOf(offer).to.at);
}

/** Many countries want six months left on a passport, which earns a warning. */
export function passportExpiresSoon(offer: Offer, expiry: PlainDate): boolean {
  const until = passportNeededUntil(offer);
  return until !== null && expiry > until && parseISO(expiry) < addMonths(parseISO(until), 6);
}

function ageProblem(offer: Offer, slot: TravelerSlot, dob: PlainDate, now: Instant) {
  const day = dateOf(
    offer.mode === 'flight' ? lastSegmentOf(offer).from.at : outlineOf(offer).start,
  );
  const age = ageOn(dob, day);
  if (dob > todayInIndia(now) || age > OLDEST) return 'Check the date of birth';
  if (age >= slot.minAge && age <= slot.maxAge) return null;
  return `${slot.label} is for ages ${ageBand(slot)}. This traveler is ${age} on ${formatDate(day, 'd MMM yyyy')}.`;
}

export type TravelerProblems = Partial<Record<keyof Traveler, string>>;

/** By field, what stops this traveler from filling the slot. */
export function travelerProblems(
  offer: Offer,
  slot: TravelerSlot,
  traveler: Traveler,
  now: Instant,
): TravelerProblems {
  const problems: TravelerProblems = {};
  const age = ageProblem(offer, slot, traveler.dob, now);
  if (age) problems.dob = age;

  for (const part of ['firstName', 'lastName'] as const) {
    if (offer.mode === 'flight' && !LATIN_NAME.test(traveler[part])) {
      problems[part] = 'Airlines need the name in English letters, as on the ID';
    }
  }

  const until = passportNeededUntil(offer);
  if (until && !traveler.passportNo) {
    problems.passportNo = 'International flights need a passport number';
  }
  if (until && (traveler.passportExpiry ?? '') <= until) {
    problems.passportExpiry = `The passport must be valid beyond ${formatDate(until, 'd MMM yyyy')}`;
  }
  return problems;
}
