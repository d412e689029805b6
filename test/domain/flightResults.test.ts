import fc from 'fast-check';

import { passengerLimits } from '@/domain/flights/passengers';
import { flightQuery } from '@/domain/flights/query';
import {
  airlinesIn,
  filterFlights,
  NO_FLIGHT_FILTERS,
  sortFlights,
} from '@/domain/flights/results';

import { FLIGHTS, pricedAt } from '../support/searchSamples';
import { aJourney, aSegment, BOOKED_AT, flightOffer, inIndia, OUT } from '../support/tripSamples';

const idsOf = (results) => results.map(({ offer }) => offer.offerId);
const matching = (filters, now = BOOKED_AT, results = FLIGHTS) =>
  idsOf(filterFlights(results, { ...NO_FLIGHT_FILTERS, ...filters }, now));

test.each([
  ['cheapest', ['via-mumbai', 'dawn', 'noon']],
  ['fastest', ['noon', 'dawn', 'via-mumbai']],
  ['earliest', ['dawn', 'noon', 'via-mumbai']],
])('the %s flight comes first', (sort, order) => {
  expect(idsOf(sortFlights(FLIGHTS, sort))).toEqual(order);
});

test('the fastest flight is judged by time in the air, not by the clocks at each end', () => {
  const toDubai = flightOffer(aJourney(aSegment('Delhi', '10 21:30', 'Dubai', '10 23:45')));
  const results = [pricedAt(100, { ...toDubai, offerId: 'dubai' }), FLIGHTS[1]];
  expect(idsOf(sortFlights(results, 'fastest'))).toEqual(['dawn', 'dubai']);
});

test.each([
  [{}, ['noon', 'dawn', 'via-mumbai']],
  [{ maxStops: 0 }, ['noon', 'dawn']],
  [{ airlines: ['AI'] }, ['noon']],
  [{ dayParts: ['morning'] }, []],
  [{ dayParts: ['early', 'afternoon'] }, ['noon', 'dawn']],
  [{ maxStops: 0, airlines: ['6E'], dayParts: ['early', 'evening'] }, ['dawn']],
])('the filters %j leave %j', (filters, left) => {
  expect(matching(filters)).toEqual(left);
});

test('a round trip with a stop on the way home is not non-stop', () => {
  const home = aJourney(
    aSegment('Goa', '15 08:00', 'Mumbai', '15 09:10'),
    aSegment('Mumbai', '15 11:00', 'Delhi', '15 13:10'),
  );
  const results = [pricedAt(9000, flightOffer(OUT, home))];
  expect(matching({ maxStops: 0 }, BOOKED_AT, results)).toEqual([]);
  expect(matching({ maxStops: 1 }, BOOKED_AT, results)).toHaveLength(1);
});

test('Last-minute takes in a flight exactly 72 hours away, and none later', () => {
  expect(matching({ lastMinute: true }, inIndia('07 12:00'))).toEqual(['noon', 'dawn']);
  expect(matching({ lastMinute: true }, inIndia('07 11:59'))).toEqual(['dawn']);
});

test('each airline is offered once, with its lowest fare', () => {
  expect(airlinesIn(FLIGHTS)).toEqual([
    { code: '6E', name: 'IndiGo', fromPaise: 410_000 },
    { code: 'AI', name: 'Air India', fromPaise: 620_000 },
  ]);
});

test('the passenger steppers allow exactly the parties that may fly', () => {
  const route = { from: 'delhi', to: 'goa', date: '2027-02-10', cabin: 'economy' };
  const tap = fc.tuple(fc.constantFrom('adults', 'children', 'infants'), fc.constantFrom(1, 1, -1));
  fc.assert(
    fc.property(fc.array(tap, { minLength: 30 }), (taps) => {
      let party = { adults: 1, children: 0, infants: 0 };
      for (const [age, step] of taps) {
        const next = { ...party, [age]: party[age] + step };
        const { min, max } = passengerLimits(party)[age];
        const allowed = min <= next[age] && next[age] <= max;
        expect(allowed).toBe(flightQuery.safeParse({ ...route, ...next }).success);
        if (allowed) party = next;
      }
    }),
    { seed: 9, numRuns: 30 },
  );
});
