import { HOME_COUNTRY } from '../nationalities';
import type { Traveler, TravelerProfile } from '../travelers';

/** A traveler's details as a form holds them, which may be unfinished. */
export interface TravelerEntry extends Omit<Traveler, 'gender'> {
  gender: Traveler['gender'] | null;
  /** The saved traveler that the form was filled from. */
  profileId: string | null;
  /** Whether to keep these details for next time. */
  save: boolean;
}

const NO_PASSPORT = { passportNo: null, passportExpiry: null };

export const BLANK_ENTRY: TravelerEntry = {
  firstName: '',
  lastName: '',
  dob: '',
  gender: null,
  nationality: HOME_COUNTRY,
  ...NO_PASSPORT,
  profileId: null,
  save: true,
};

/** A passport is copied only into a booking that needs it. */
export function entryFrom(profile: TravelerProfile, withPassport: boolean): TravelerEntry {
  const { id, userId, ...traveler } = profile;
  return { ...traveler, ...(!withPassport && NO_PASSPORT), profileId: id, save: true };
}

export function differsFrom(entry: TravelerEntry, profile: TravelerProfile, withPassport: boolean) {
  const { profileId, save, ...saved } = entryFrom(profile, withPassport);
  return (Object.keys(saved) as (keyof typeof saved)[]).some(
    (field) => (saved[field] ?? '') !== (entry[field] ?? ''),
  );
}

const tidy = (name: string) => name.replace(/\s+/g, ' ').trim().toLowerCase();
const isSameText = (a: string, b: string) => tidy(a) === tidy(b);

type Identity = Pick<TravelerEntry, 'profileId' | 'firstName' | 'lastName' | 'dob'>;

/** The saved traveler that these details are about. Typing another name over one starts anew. */
export function profileFor(entry: Identity, profiles: readonly TravelerProfile[]) {
  const namesakes = profiles.filter(({ firstName }) => isSameText(firstName, entry.firstName));
  const likenesses = ({ lastName, dob }: TravelerProfile) => [
    isSameText(lastName, entry.lastName),
    dob === entry.dob,
  ];
  return (
    namesakes.find((saved) => saved.id === entry.profileId && likenesses(saved).some(Boolean)) ??
    namesakes.find((saved) => likenesses(saved).every(Boolean))
  );
}

/** What to save after a Review. A passport that was not asked for stays as it was. */
export function withSavedPassport(traveler: Traveler, saved: Traveler | undefined): Traveler {
  if (traveler.passportNo || !saved) return traveler;
  return { ...traveler, passportNo: saved.passportNo, passportExpiry: saved.passportExpiry };
}
