import { bestPrice } from '@/domain/pricing';

import { aJourney, aSegment, busOffer, flightOffer, stayOffer, timeIn } from './tripSamples';

const AIR_INDIA = ['AI', 'Air India'];

export function pricedAt(rupees, fields, deals = []) {
  const offer = { ...fields, basePaise: rupees * 100 };
  return { offer, price: bestPrice(offer, deals) };
}

const flight = (offerId, rupees, ...segments) =>
  pricedAt(rupees, { ...flightOffer(aJourney(...segments)), offerId });

/** Delhi to Goa on 10 February. */
export const FLIGHTS = [
  flight('noon', 6200, aSegment('Delhi', '10 12:00', 'Goa', '10 14:20', AIR_INDIA)),
  flight('dawn', 5400, aSegment('Delhi', '10 05:59', 'Goa', '10 08:40')),
  flight(
    'via-mumbai',
    4100,
    aSegment('Delhi', '10 20:00', 'Mumbai', '10 22:10'),
    aSegment('Mumbai', '10 23:40', 'Goa', '11 00:50'),
  ),
];

export const CENTRE = { name: 'Agra', lat: 27.18, lng: 78.0 };
export const TAJ = { name: 'Taj Mahal', lat: 27.175, lng: 78.042 };

export function aHotel(name, rupees, facts = {}, deals = []) {
  const stay = stayOffer('Agra', '10', '12');
  const id = name.toLowerCase().replace(' ', '-');
  return pricedAt(
    rupees,
    { ...stay, offerId: id, hotel: { ...stay.hotel, id, name, ...facts } },
    deals,
  );
}

export const HOTELS = [
  aHotel('Bazaar Inn', 3000, { lat: 27.181, lng: 78.001, rating: 3.9, popularity: 20 }),
  aHotel('Marble View', 9000, {
    lat: 27.172,
    lng: 78.043,
    rating: 4.6,
    reviewCount: 80,
    popularity: 90,
  }),
  aHotel('Highway Lodge', 2000, {
    lat: 27.25,
    lng: 77.9,
    rating: 4.6,
    reviewCount: 900,
    popularity: 40,
  }),
];

const NIGHT_BUS = busOffer('Mumbai', '20 23:45', 'Goa', '21 10:15');

function bus(operator, leaves, rupees, types, rating) {
  const { trip } = busOffer('Mumbai', `20 ${leaves}`, 'Goa', '21 10:15');
  const fare = { basePaise: rupees * 100, taxPaise: 0 };
  const id = operator === trip.operator ? trip.id : leaves.replace(':', '');
  return {
    ...fare,
    trip: { ...trip, id, operator, types, rating },
    seatsLeft: 3,
    price: bestPrice(fare, []),
  };
}

/** Mumbai to Goa on 20 February. */
export const BUSES = [
  bus('Konkan Lines', '23:45', 1200, ['ac', 'sleeper'], 4.2),
  bus('Ghat Roadways', '17:00', 700, ['nonAc', 'sleeper'], 3.6),
  bus('Coast Cruiser', '19:30', 1500, ['ac', 'volvo'], 4.7),
  bus('Sahyadri Tours', '21:00', 600, ['nonAc', 'deluxe'], 4),
];

const deckOf = (deck, letter) =>
  [0, 1, 2, 3, 4, 5].map((index) => ({
    seatNo: `${letter}${index + 1}`,
    deck,
    row: Math.floor(index / 3),
    column: [0, 2, 3][index % 3],
    berth: true,
    booked: letter === 'L' && index === 0,
    basePaise: 120_000,
    taxPaise: 6_000,
  }));

/** Berths L1 to L6 and U1 to U6 at ₹1,260 each. The operator has sold L1. */
export const SEAT_MAP = {
  trip: NIGHT_BUS.trip,
  seats: [...deckOf('lower', 'L'), ...deckOf('upper', 'U')],
  boardingPoints: [
    NIGHT_BUS.boardingPoint,
    { id: 'toll', name: 'Toll Plaza', at: timeIn('Mumbai', '21 00:25') },
  ],
};

export const aSeatHold = (seatNo, expiresAt, bookingId = 'someone-else') => ({
  id: `night-bus_${seatNo}`,
  busTripId: 'night-bus',
  seatNo,
  bookingId,
  expiresAt,
});
