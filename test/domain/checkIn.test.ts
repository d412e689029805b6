import { checkInsOf, checkInStage } from '@/domain/trips/checkIn';

import {
  aBooking,
  aJourney,
  aSegment,
  CRUISE,
  FLIGHT,
  flightOffer,
  inIndia,
  OUT,
  timeIn,
} from '../support/tripSamples';

const checkInFor = (journey) => checkInsOf(aBooking('flight', flightOffer(journey)))[0];
const phasesAt = (booking, when) =>
  checkInsOf(booking).map((checkIn) => checkInStage(checkIn, inIndia(when)).phase);

test.each([
  ['08 11:29', 'waiting', 'waiting'],
  ['08 11:30', 'open', 'waiting'],
  ['10 10:29', 'open', 'waiting'],
  ['10 10:30', 'closed', 'waiting'],
  ['10 11:30', 'departed', 'waiting'],
  ['13 18:00', 'departed', 'open'],
])('on day %s, check-in out is %s and check-in back is %s', (when, out, back) => {
  expect(phasesAt(FLIGHT, when)).toEqual([out, back]);
});

test('a flight home from abroad has the international window, on that airport’s clock', () => {
  expect(checkInFor(aJourney(aSegment('Dubai', '12 09:00', 'Delhi', '12 13:45'))).window).toEqual({
    opens: timeIn('Dubai', '11 09:00'),
    closes: timeIn('Dubai', '12 07:45'),
  });
});

test('a domestic hop that connects abroad checks in as international, with the first airline', () => {
  const { window, url } = checkInFor(
    aJourney(
      aSegment('Goa', '10 08:00', 'Mumbai', '10 09:10'),
      aSegment('Mumbai', '10 13:00', 'Dubai', '10 14:45', ['EK', 'Emirates']),
    ),
  );
  expect(window.opens).toBe(timeIn('Goa', '09 08:00'));
  expect(url).toContain('goindigo');
});

test('the supplier’s own window and page win over the airline table', () => {
  const checkInWindow = { opensMinutesBefore: 120, closesMinutesBefore: 45 };
  expect(checkInFor({ ...OUT, checkInWindow, checkInUrl: 'https://air.example/in' })).toMatchObject(
    {
      window: { opens: timeIn('Delhi', '10 09:30'), closes: timeIn('Delhi', '10 10:45') },
      url: 'https://air.example/in',
    },
  );
});

test('no window is claimed for an airline that is not listed', () => {
  const checkIn = checkInFor(
    aJourney(aSegment('Delhi', '10 11:30', 'Goa', '10 14:10', ['ZZ', 'Zed Air'])),
  );
  expect(checkIn).toMatchObject({ window: null, url: null });
  expect(checkInStage(checkIn, inIndia('09 12:00'))).toEqual({ phase: 'unknown' });
});

test('checking in one way leaves the other to do', () => {
  expect(phasesAt({ ...FLIGHT, checkedIn: [0] }, '09 12:00')).toEqual(['done', 'waiting']);
});

test('a cancelled flight and an excursion have no check-in', () => {
  expect([{ ...FLIGHT, status: 'cancelled' }, CRUISE].flatMap(checkInsOf)).toEqual([]);
});
