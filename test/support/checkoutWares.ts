import { excursionOffer } from '@/domain/excursions/offer';
import { HOUR, instantOf } from '@/domain/time';

import { anExcursion, aWalk } from './wares';

export const aProfile = (fields = {}) => ({
  id: 'profile-asha',
  userId: 'asha',
  firstName: 'Asha',
  lastName: 'Rao',
  dob: '1991-04-18',
  gender: 'female',
  nationality: 'IN',
  passportNo: null,
  passportExpiry: null,
  ...fields,
});

export const aSavedCard = (fields = {}) => ({
  id: 'visa',
  userId: 'asha',
  providerRef: 'card_visa',
  brand: 'Visa',
  last4: '4242',
  expMonth: 12,
  expYear: 2099,
  ...fields,
});

export const aWalkOffer = (now, selection = {}, excursion = {}) =>
  excursionOffer(anExcursion(excursion), aWalk(selection), now);

/** ₹12,000 for one adult, not refundable. */
export function aFlightToDubai(date) {
  const from = {
    code: 'DEL',
    airport: 'Indira Gandhi',
    city: 'Delhi',
    country: 'IN',
    lat: 28.56,
    lng: 77.1,
    terminal: '3',
    at: `${date}T21:30:00+05:30`,
  };
  const to = {
    code: 'DXB',
    airport: 'Dubai',
    city: 'Dubai',
    country: 'AE',
    lat: 25.25,
    lng: 55.36,
    terminal: '1',
    at: `${date}T23:45:00+04:00`,
  };
  const segments = [{ airline: '6E', airlineName: 'IndiGo', flightNumber: '6E 1461', from, to }];
  return {
    mode: 'flight',
    offerId: 'to-dubai',
    cabin: 'economy',
    passengers: { adults: 1, children: 0, infants: 0 },
    journeys: [
      { segments, baggage: { cabinKg: 7, checkedKg: 30 }, checkInWindow: null, checkInUrl: null },
    ],
    roundTripSavingPaise: 0,
    basePaise: 1_000_000,
    taxPaise: 200_000,
    policy: [],
    salesCloseAt: instantOf(from.at) - 2 * HOUR,
  };
}
