import { clashesWith } from '@/domain/trips/clashes';

import {
  aBooking,
  aJourney,
  aSegment,
  BUS,
  CRUISE,
  cruiseOffer,
  FLIGHT,
  flightOffer,
  STAY,
} from '../support/tripSamples';

test.each([
  ['09 17:00', 'Starts before your flight lands at 14:10 on 10 Feb'],
  ['10 08:00', 'Starts before your flight lands at 14:10'],
  ['10 13:00', 'Starts before your flight lands at 14:10'],
  ['10 14:50', 'Starts only 40 min after your flight lands at 14:10'],
  ['15 15:00', 'Ends only 1 h before your flight leaves at 18:00'],
  ['15 17:00', 'Ends after your flight leaves at 18:00'],
  ['15 19:00', 'Starts after your flight leaves at 18:00'],
  ['16 09:00', 'Starts after your flight leaves at 18:00 on 15 Feb'],
])('flying to Goa and back, a cruise there on day %s: %s', (when, reason) => {
  expect(clashesWith(cruiseOffer(when), [FLIGHT])).toEqual([reason]);
});

test.each(['10 17:30', '12 09:00', '15 09:00', '25 09:00'])(
  'a cruise on day %s fits the trip',
  (when) => {
    expect(clashesWith(cruiseOffer(when), [FLIGHT, STAY, CRUISE])).toEqual([]);
  },
);

test('an outing at home clashes with being away, and not with the day before', () => {
  expect(clashesWith(cruiseOffer('13 09:00', 'Delhi'), [FLIGHT])).toEqual([
    'Starts after your flight leaves at 11:30 on 10 Feb',
  ]);
  expect(clashesWith(cruiseOffer('09 09:00', 'Delhi'), [FLIGHT])).toEqual([]);
});

test('a day trip to Agra from Delhi is not too far, but one from Goa is', () => {
  const toDelhi = aBooking(
    'flight',
    flightOffer(aJourney(aSegment('Mumbai', '12 06:00', 'Delhi', '12 08:00'))),
  );
  expect(clashesWith(cruiseOffer('12 13:00', 'Agra'), [toDelhi])).toEqual([]);
  expect(clashesWith(cruiseOffer('12 13:00', 'Agra'), [STAY])).toEqual([
    'Too far from Goa, where you are staying that day',
  ]);
});

test('times in different zones are compared as instants', () => {
  const toDubai = aBooking(
    'flight',
    flightOffer(aJourney(aSegment('Delhi', '10 09:00', 'Dubai', '10 11:15'))),
  );
  expect(clashesWith(cruiseOffer('10 11:00', 'Dubai'), [toDubai])).toEqual([
    'Starts before your flight lands at 11:15',
  ]);
  expect(clashesWith(cruiseOffer('10 12:45', 'Dubai'), [toDubai])).toEqual([]);
});

test('a night bus and another excursion clash too', () => {
  expect(clashesWith(cruiseOffer('21 07:00'), [BUS])).toEqual([
    'Starts before your bus arrives at 08:15',
  ]);
  expect(clashesWith(cruiseOffer('11 16:00'), [CRUISE])).toEqual([
    'Overlaps River cruise, which you have at 17:30',
  ]);
});

test('a cancelled flight clashes with nothing', () => {
  expect(clashesWith(cruiseOffer('10 13:00'), [{ ...FLIGHT, status: 'cancelled' }])).toEqual([]);
});
