import fc from 'fast-check';

import { hotelOnTheDay, prefillReview } from '@/domain/checkout/prefill';
import {
  BLANK_ENTRY,
  entryFrom,
  profileFor,
  withSavedPassport,
} from '@/domain/checkout/travelerEntry';
import { searchCountries } from '@/domain/nationalities';
import { plusDays } from '@/domain/time';
import { parseTypedDate, withDateSlashes } from '@/domain/typedDate';

import { aFlightToDubai, aProfile, aWalkOffer } from '../support/checkoutWares';

const NOW = Date.parse('2027-02-01T10:00:00+05:30');
const ASHA = aProfile({ passportNo: 'Z4821937', passportExpiry: '2039-08-31' });
const AARAV = aProfile({ id: 'aarav', firstName: 'Aarav', dob: '2020-06-01' });
const ARJUN = aProfile({ id: 'arjun', firstName: 'Arjun', dob: '1989-01-09' });

const prefill = (offer, known) =>
  prefillReview(offer, { profiles: [], account: null, hotel: null, draft: null, ...known }, NOW);
const namesIn = ({ travelers }) => travelers.map(({ firstName }) => firstName);

describe('a typed date', () => {
  test.each([
    '14/03/1990',
    '14-3-1990',
    '14.03.1990',
    '14031990',
    ' 14 Mar 1990 ',
    '14 march, 1990',
    '1990-03-14',
    '१४/०३/१९९०',
  ])('"%s" is 14 March 1990', (typed) => {
    expect(parseTypedDate(typed)).toBe('1990-03-14');
  });

  test.each(['', '14/03/90', '03/14/1990', '29/02/2023', '14/03/199', '14/03/0990', 'soon'])(
    '"%s" is not guessed at',
    (typed) => {
      expect(parseTypedDate(typed)).toBeNull();
    },
  );

  test('any date can be entered on a number pad, one digit at a time', () => {
    fc.assert(
      fc.property(fc.nat(45_000), (days) => {
        const date = plusDays('1920-01-01', days);
        const keys = [...date.split('-').reverse().join('')];
        expect(parseTypedDate(keys.reduce((text, key) => withDateSlashes(text + key)))).toBe(date);
      }),
      { seed: 7 },
    );
  });
});

test.each([
  ['', 'IN'],
  ['indian', 'IN'],
  ['Nepali', 'NP'],
  ['U.K.', 'GB'],
  ['uae', 'AE'],
  ['turkiye', 'TR'],
])('the nationality "%s" finds %s', (typed, code) => {
  expect(searchCountries(typed).slice(0, 2)).toContain(code);
});

describe('prefilling Review', () => {
  test('a family is seated by age, with the account’s owner in the lead', () => {
    const offer = aWalkOffer(NOW, { party: { adult: 3, child: 1 } });
    const entry = prefill(offer, {
      profiles: [AARAV, ARJUN, ASHA],
      account: { name: 'Asha Rao', email: null },
    });
    expect(namesIn(entry)).toEqual(['Asha', 'Arjun', '', 'Aarav']);
  });

  test('an account with no name takes its contact from the lead traveler', () => {
    const { contact } = prefill(aWalkOffer(NOW), {
      profiles: [ARJUN],
      account: { name: '', email: null },
    });
    expect(contact).toEqual({ name: 'Arjun Rao', email: null });
  });

  test('a passport goes only into a booking that needs it', () => {
    const passportFor = (offer) => prefill(offer, { profiles: [ASHA] }).travelers[0].passportNo;
    expect(passportFor(aWalkOffer(NOW))).toBeNull();
    expect(passportFor(aFlightToDubai('2027-03-15'))).toBe('Z4821937');
  });

  test('what was typed follows its traveler when the party grows', () => {
    const offer = aWalkOffer(NOW, { party: { adult: 1, child: 1 } });
    const travelers = ['Meena', 'Tara'].map((firstName) => ({ ...BLANK_ENTRY, firstName }));
    const draft = { offer, entry: { ...prefill(offer, {}), travelers } };
    const larger = aWalkOffer(NOW, { party: { adult: 2, child: 1 } });
    expect(namesIn(prefill(larger, { draft, profiles: [ASHA] }))).toEqual([
      'Meena',
      'Asha',
      'Tara',
    ]);
  });

  test('on the day of a move between hotels, the pickup is from the one being stayed at', () => {
    const stay = (name, from, to) => ({
      tripId: 'jaipur',
      status: 'confirmed',
      details: {
        mode: 'hotel',
        hotel: { name, lat: 26.9, lng: 75.8 },
        checkIn: `${from}T14:00:00+05:30`,
        checkOut: `${to}T11:00:00+05:30`,
      },
    });
    const stays = [
      stay('Second Haveli', '2027-03-15', '2027-03-17'),
      stay('First Haveli', '2027-03-13', '2027-03-15'),
    ];
    const hotelAt = (when) =>
      hotelOnTheDay(
        aWalkOffer(NOW, when, { option: { startTimes: ['09:00', '16:00'] } }),
        [{ id: 'jaipur' }],
        stays,
      );
    expect(hotelAt({ time: '09:00' })).toBe('First Haveli');
    expect(hotelAt({ time: '16:00' })).toBe('Second Haveli');
    expect(hotelAt({ date: '2027-03-18' })).toBeNull();
  });
});

describe('saving from Review', () => {
  test('typing a twin’s name over a saved traveler leaves the saved one alone', () => {
    expect(profileFor({ ...entryFrom(ASHA, false), firstName: 'Usha' }, [ASHA])).toBeUndefined();
  });

  test('typing out someone who is already saved finds them', () => {
    const typed = { ...BLANK_ENTRY, firstName: 'asha ', lastName: 'RAO', dob: ASHA.dob };
    expect(profileFor(typed, [ARJUN, ASHA])).toBe(ASHA);
  });

  test('correcting a surname for a bus does not erase the saved passport', () => {
    const corrected = { ...entryFrom(ASHA, false), lastName: 'Rau' };
    expect(withSavedPassport(corrected, ASHA)).toMatchObject({
      lastName: 'Rau',
      passportNo: 'Z4821937',
    });
  });
});
