import { confirmOrder, newBooking } from '@/domain/booking/orders';
import { beginPayment, recordIntent } from '@/domain/booking/payments';
import { policyBefore } from '@/domain/booking/policy';
import { excursionOffer } from '@/domain/excursions/offer';
import { bestPrice } from '@/domain/pricing';
import { HOUR, instantOf, offsetMinutesOf } from '@/domain/time';

import { anExcursion } from './wares';

const CITIES = {
  Delhi: { code: 'DEL', country: 'IN', lat: 28.56, lng: 77.1, offset: '+05:30' },
  Mumbai: { code: 'BOM', country: 'IN', lat: 19.09, lng: 72.87, offset: '+05:30' },
  Goa: { code: 'GOI', country: 'IN', lat: 15.38, lng: 73.83, offset: '+05:30' },
  Agra: { code: 'AGR', country: 'IN', lat: 27.17, lng: 78.04, offset: '+05:30' },
  Dubai: { code: 'DXB', country: 'AE', lat: 25.25, lng: 55.36, offset: '+04:00' },
  Tokyo: { code: 'HND', country: 'JP', lat: 35.55, lng: 139.78, offset: '+09:00' },
  'Los Angeles': { code: 'LAX', country: 'US', lat: 33.94, lng: -118.41, offset: '-08:00' },
};

/** "10 14:10" is 10 February 2027 at 14:10, on the clock of this city. */
export const timeIn = (city, when) => `2027-02-${when.replace(' ', 'T')}:00${CITIES[city].offset}`;
export const inIndia = (when) => instantOf(timeIn('Delhi', when));
export const BOOKED_AT = inIndia('01 10:00');

function place(city, when?) {
  const { offset, ...where } = CITIES[city];
  return { ...where, city, ...(when && { at: timeIn(city, when) }) };
}

const terms = (start, basePaise) => ({
  basePaise,
  taxPaise: 0,
  policy: policyBefore(start, [{ hoursBefore: 4, refundPct: 60 }]),
  salesCloseAt: instantOf(start) - HOUR,
});

export function aSegment(from, leaves, to, lands, [airline, airlineName] = ['6E', 'IndiGo']) {
  const airport = (city, when, terminal) => ({
    ...place(city, when),
    airport: `${city} Airport`,
    terminal,
  });
  return {
    airline,
    airlineName,
    flightNumber: `${airline} 2134`,
    from: airport(from, leaves, '1'),
    to: airport(to, lands, '2'),
  };
}

export const aJourney = (...segments) => ({
  segments,
  baggage: { cabinKg: 7, checkedKg: 15 },
  checkInWindow: null,
  checkInUrl: null,
});

export const OUT = aJourney(aSegment('Delhi', '10 11:30', 'Goa', '10 14:10'));
export const BACK = aJourney(aSegment('Goa', '15 18:00', 'Delhi', '15 20:35'));

export const flightOffer = (...journeys) => ({
  ...terms(journeys[0].segments[0].from.at, 900_000),
  mode: 'flight',
  offerId: 'fare',
  cabin: 'economy',
  passengers: { adults: 1, children: 0, infants: 0 },
  journeys,
  roundTripSavingPaise: 0,
});

export const stayOffer = (city, firstDay, lastDay) => ({
  ...terms(timeIn(city, `${firstDay} 14:00`), 2_000_000),
  mode: 'hotel',
  offerId: 'room',
  hotel: {
    ...place(city),
    id: 'palm',
    name: 'Palm Grove',
    address: `4 Fort Road, ${city}`,
    phone: '+918322400100',
    stars: 4,
    rating: 4.4,
    reviewCount: 120,
    popularity: 50,
    amenities: [],
  },
  room: { name: 'Garden room', beds: '1 king bed', breakfast: true },
  rooms: 1,
  guests: 2,
  checkIn: timeIn(city, `${firstDay} 14:00`),
  checkOut: timeIn(city, `${lastDay} 11:00`),
});

export function busOffer(from, leaves, to, arrives) {
  const stand = (city, when) => ({
    ...place(city, when),
    placeId: city.toLowerCase(),
    name: `${city} bus stand`,
  });
  return {
    ...terms(timeIn(from, leaves), 120_000),
    mode: 'bus',
    trip: {
      id: 'night-bus',
      operator: 'Konkan Lines',
      operatorPhone: '+912224001000',
      types: ['ac', 'sleeper'],
      rating: 4.2,
      from: stand(from, leaves),
      to: stand(to, arrives),
    },
    seats: ['L4'],
    boardingPoint: { id: 'circle', name: 'Market Circle', at: timeIn(from, leaves) },
  };
}

/** Two hours for ₹1,000: free to cancel until 24 hours before, and half back until 6. */
export function cruiseOffer(when, city = 'Goa') {
  const [day, time] = when.split(' ');
  const { lat, lng } = CITIES[city];
  const cruise = anExcursion({
    id: 'river-cruise',
    title: 'River cruise',
    destination: city,
    durationMinutes: 120,
    meetingPoint: {
      name: 'Old Jetty',
      directions: 'Under the bridge, at the blue gate.',
      lat,
      lng,
    },
    operator: { name: 'River Boats', phone: '+919811122233' },
    option: { name: 'Upper deck', startTimes: [time] },
  });
  const departure = { optionId: 'shared', date: `2027-02-${day}`, time, party: { adult: 1 } };
  const utcOffsets = [{ from: '', minutes: offsetMinutesOf(timeIn(city, when)) }];
  return excursionOffer({ ...cruise, utcOffsets }, departure, BOOKED_AT);
}

/** Reviewed by Asha, and waiting to be paid for. */
export function aHold(id, offer, fields = {}) {
  const choice = { selection: { mode: offer.mode }, offer, price: bestPrice(offer, []) };
  return {
    ...newBooking(id, 'asha', choice, BOOKED_AT, `calendar-${id}`),
    travelers: [{ firstName: 'Asha', lastName: 'Rao', label: 'Adult' }],
    contact: { name: 'Asha Rao', email: null },
    ...fields,
  };
}

export function withPaymentBegun(hold) {
  const attempt = { requestId: 'pay', method: 'card', saveCard: false, revision: 0 };
  return beginPayment(hold, { ...attempt, acceptedTotalPaise: hold.totalPaise }, BOOKED_AT);
}

export function withPayment(hold) {
  const intent = {
    status: 'succeeded',
    intentRef: 'intent',
    card: { brand: 'Visa', last4: '4242' },
  };
  return recordIntent(withPaymentBegun(hold), `${hold.id}_p1`, intent, BOOKED_AT);
}

/** Paid for, confirmed, and in the trip `goa`. */
export function aBooking(id, offer, fields = {}) {
  const pnr = offer.mode === 'package' ? 'K7QD-3MXP' : 'X4T9LB';
  const reservation = { revision: 0, supplierRef: pnr, pnr };
  return {
    ...confirmOrder(withPayment(aHold(id, offer)), reservation, BOOKED_AT),
    tripId: 'goa',
    ...fields,
  };
}

export const aTrip = (fields = {}) => ({
  id: 'goa',
  userId: 'asha',
  name: 'Goa, February',
  givenName: 'Goa, February',
  arranged: false,
  shareEnabled: false,
  shareToken: null,
  ...fields,
});

export const FLIGHT = aBooking('flight', flightOffer(OUT, BACK));
export const STAY = aBooking('stay', stayOffer('Goa', '10', '15'), { pnr: 'H-552190' });
export const CRUISE = aBooking('cruise', cruiseOffer('11 17:30'));
export const BUS = aBooking('bus', busOffer('Mumbai', '20 21:30', 'Goa', '21 08:15'), {
  tripId: 'coast',
  pnr: 'B-90417',
});
