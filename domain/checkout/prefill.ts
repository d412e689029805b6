import type { Contact } from '../account';
import type { Booking } from '../booking/booking';
import type { Offer } from '../booking/offer';
import type { Review } from '../booking/review';
import { passportNeededUntil, slotsOf, travelerProblems } from '../booking/slots';
import type { TravelerSlot } from '../booking/slots';
import { fullName } from '../names';
import { instantOf, dateOf, type Instant } from '../time';
import type { TravelerProfile } from '../travelers';
import { offersIn, tripsAround } from '../trips/grouping';
import type { Trip } from '../trips/trip';
import { BLANK_ENTRY, entryFrom, type TravelerEntry } from './travelerEntry';

/** Review as the form holds it. */
export interface ReviewEntry extends Omit<Review, 'travelers'> {
  travelers: TravelerEntry[];
}

/** What was typed at an earlier Review that was not paid for. */
export interface Draft {
  offer: Offer;
  entry: ReviewEntry;
}

export interface Known {
  profiles: readonly TravelerProfile[];
  account: Contact | null;
  hotel: string | null;
  draft: Draft | null;
}

export function fitsSlot(offer: Offer, slot: TravelerSlot, who: TravelerProfile, now: Instant) {
  return !travelerProblems(offer, slot, who, now).dob;
}

function takeFirst<T>(items: T[], isWanted: (item: T) => boolean): T | undefined {
  const index = items.findIndex(isWanted);
  return index < 0 ? undefined : items.splice(index, 1)[0];
}

function draftedTravelers(offer: Offer, draft: Draft | null) {
  const asksTheSame =
    draft?.offer.mode === offer.mode &&
    !passportNeededUntil(draft.offer) === !passportNeededUntil(offer);
  const earlier = asksTheSame
    ? slotsOf(draft.offer).map((slot, index) => ({ ...slot, entry: draft.entry.travelers[index] }))
    : [];
  return slotsOf(offer).map(
    (slot) =>
      takeFirst(
        earlier,
        ({ minAge, maxAge, entry }) =>
          minAge === slot.minAge && maxAge === slot.maxAge && Boolean(entry?.firstName),
      )?.entry,
  );
}

function prefillTravelers(offer: Offer, { profiles, account, draft }: Known, now: Instant) {
  const drafted = draftedTravelers(offer, draft);
  const isOwner = (profile: TravelerProfile) => Number(fullName(profile) === account?.name);
  const unplaced = profiles
    .filter(({ id }) => !drafted.some((entry) => entry?.profileId === id))
    .sort((a, b) => isOwner(b) - isOwner(a) || a.dob.localeCompare(b.dob));

  return slotsOf(offer).map((slot, index) => {
    const entry = drafted[index];
    if (entry?.dob) return entry;
    // A restart takes the birth date out of a draft, and a saved profile can put it back.
    const profile = entry
      ? profiles.find(({ id }) => id === entry.profileId)
      : takeFirst(unplaced, (who) => fitsSlot(offer, slot, who, now));
    return profile
      ? entryFrom(profile, passportNeededUntil(offer) !== null)
      : (entry ?? BLANK_ENTRY);
  });
}

function prefillExcursion(
  offer: Offer,
  { hotel, draft }: Known,
): Pick<Review, 'pickup' | 'answers'> {
  if (offer.mode !== 'package') return { pickup: null, answers: {} };
  if (draft?.offer.mode === 'package' && draft.offer.packageId === offer.packageId) {
    return { pickup: draft.entry.pickup, answers: draft.entry.answers };
  }
  return {
    pickup: offer.hotelPickup && hotel ? { kind: 'hotel', hotel } : null,
    answers: Object.fromEntries(offer.questions.map(({ id }) => [id, ''])),
  };
}

export const leadNameOf = ([lead = BLANK_ENTRY]: TravelerEntry[]): string => fullName(lead);

/** Review with everything already known filled in. */
export function prefillReview(offer: Offer, known: Known, now: Instant): ReviewEntry {
  const travelers = prefillTravelers(offer, known, now);
  const contact = known.draft?.entry.contact ?? known.account;
  return {
    travelers,
    contact: {
      name: contact?.name || leadNameOf(travelers),
      email: contact?.email ?? null,
    },
    ...prefillExcursion(offer, known),
    joinsSharedTrip: null,
  };
}

/** The hotel where the traveler is staying when this excursion starts. */
export function hotelOnTheDay(offer: Offer, trips: readonly Trip[], bookings: readonly Booking[]) {
  if (offer.mode !== 'package') return null;
  const stays = offersIn(tripsAround(offer, trips, bookings), bookings)
    .filter((booked) => booked.mode === 'hotel')
    .filter((stay) => dateOf(stay.checkIn) <= offer.date && offer.date <= dateOf(stay.checkOut))
    .sort((a, b) => instantOf(a.checkIn) - instantOf(b.checkIn));
  const current = stays.find(({ checkOut }) => instantOf(offer.start) <= instantOf(checkOut));
  return (current ?? stays.at(-1))?.hotel.name ?? null;
}
