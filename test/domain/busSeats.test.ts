import { filterBuses, sortBuses } from '@/domain/buses/results';
import {
  decksOf,
  inBookedOrder,
  pickSeat,
  seatPurchase,
  seatsNow,
  stillAvailable,
} from '@/domain/buses/seats';
import { MINUTE } from '@/domain/time';

import { aSeatHold, BUSES, SEAT_MAP } from '../support/searchSamples';
import { BOOKED_AT as NOW } from '../support/tripSamples';

const operatorsOf = (results) => results.map(({ trip }) => trip.operator.split(' ')[0]);

const stateOf = (seatNo, holds, { now = NOW, own = null } = {}) =>
  seatsNow(SEAT_MAP.seats, holds, now, own).find((seat) => seat.seatNo === seatNo).state;

test.each([
  [['sleeper'], ['Konkan', 'Ghat']],
  [['ac', 'sleeper'], ['Konkan']],
  [['nonAc', 'deluxe'], ['Sahyadri']],
  [
    ['ac', 'nonAc', 'sleeper'],
    ['Konkan', 'Ghat'],
  ],
  [['nonAc', 'volvo'], []],
])('the bus filters %j leave %j', (types, left) => {
  expect(operatorsOf(filterBuses(BUSES, types))).toEqual(left);
});

test.each([
  ['earliest', ['Ghat', 'Coast', 'Sahyadri', 'Konkan']],
  ['cheapest', ['Sahyadri', 'Ghat', 'Konkan', 'Coast']],
  ['bestRated', ['Coast', 'Konkan', 'Sahyadri', 'Ghat']],
])('buses sort by %s', (sort, order) => {
  expect(operatorsOf(sortBuses(BUSES, sort))).toEqual(order);
});

test('a seat is held during someone’s checkout, and booked once paid for here or elsewhere', () => {
  const holds = [aSeatHold('L2', NOW + MINUTE), aSeatHold('L3', null)];
  expect(['L1', 'L2', 'L3', 'L4'].map((seatNo) => stateOf(seatNo, holds))).toEqual([
    'booked',
    'held',
    'booked',
    'available',
  ]);
});

test('an abandoned hold frees its seat at 10 minutes, before any sweep', () => {
  const holds = [aSeatHold('L2', NOW + 10 * MINUTE)];
  expect(stateOf('L2', holds, { now: NOW + 10 * MINUTE - 1 })).toBe('held');
  expect(stateOf('L2', holds, { now: NOW + 10 * MINUTE })).toBe('available');
});

test('a traveler can pick their own seats again, unless the operator sold one before they paid', () => {
  const own = { own: 'mine' };
  expect(stateOf('L2', [aSeatHold('L2', NOW + MINUTE, 'mine')], own)).toBe('available');
  expect(stateOf('L1', [aSeatHold('L1', null, 'mine')], own)).toBe('available');
  expect(stateOf('L1', [aSeatHold('L1', NOW + MINUTE, 'mine')], own)).toBe('booked');
});

test('a tap picks or frees a seat, and never passes the limit', () => {
  expect(pickSeat(['L2'], 'L3', 2)).toEqual(['L2', 'L3']);
  expect(pickSeat(['L2', 'L3'], 'L2', 2)).toEqual(['L3']);
  expect(pickSeat(['L2', 'L3'], 'L4', 2)).toBeNull();
  expect(pickSeat(['L2'], 'L4', 1)).toEqual(['L4']);
});

test('a pick that someone else takes drops out of the fare', () => {
  const seats = seatsNow(SEAT_MAP.seats, [aSeatHold('L3', NOW + MINUTE)], NOW, null);
  const picks = stillAvailable(['U1', 'L3', 'L2'], seats);
  expect(picks.map(({ seatNo }) => seatNo)).toEqual(['U1', 'L2']);
  expect(seatPurchase(SEAT_MAP.trip, picks, SEAT_MAP.boardingPoints[1])).toMatchObject({
    basePaise: 240_000,
    taxPaise: 12_000,
    start: '2027-02-21T00:25:00+05:30',
  });
});

test('decks are laid out with their aisle, and a single-decker has no upper deck', () => {
  const [lower, upper] = decksOf(SEAT_MAP.seats);
  expect(lower.rows.map((row) => row.map((seat) => seat?.seatNo ?? '|').join(' '))).toEqual([
    'L1 | L2 L3',
    'L4 | L5 L6',
  ]);
  expect(upper.name).toBe('upper');
  expect(decksOf(SEAT_MAP.seats.slice(0, 6))).toHaveLength(1);
});

test('swapping one traveler’s seat leaves the other where he was', () => {
  expect(inBookedOrder(['2', '41'], ['1', '2'])).toEqual(['41', '2']);
});
