import { daysBehind, timelineOf } from '@/domain/trips/timeline';

import {
  aBooking,
  aJourney,
  aSegment,
  BOOKED_AT,
  busOffer,
  CRUISE,
  FLIGHT,
  flightOffer,
  inIndia,
  STAY,
  stayOffer,
  timeIn,
} from '../support/tripSamples';

const outline = (bookings, now = BOOKED_AT) =>
  timelineOf(bookings, now).map(
    ({ date, entries }) => `${date.slice(8)} ${entries.map(({ kind }) => kind).join(' ')}`,
  );
const entriesOf = (kind, bookings, now = BOOKED_AT) =>
  timelineOf(bookings, now).flatMap(({ entries }) =>
    entries.filter((entry) => entry.kind === kind),
  );
const flying = (...journeys) => aBooking('flight', flightOffer(...journeys));

test('a week in Goa reads day by day, with its check-in windows and deadlines', () => {
  expect(outline([CRUISE, STAY, FLIGHT])).toEqual([
    '08 check_in',
    '10 flight hotel_in free_cancellation',
    '11 excursion',
    '12 free check_in',
    '15 hotel_out flight',
  ]);
});

test('days are numbered from the first thing that happens', () => {
  const days = timelineOf([FLIGHT, CRUISE], inIndia('10 01:00'));
  expect(days.map(({ number }) => number)).toEqual([1, 2, 3, 6]);
  expect(timelineOf([FLIGHT], BOOKED_AT)[0].number).toBeNull();
  expect(days.filter(({ isToday }) => isToday).map(({ date }) => date)).toEqual(['2027-02-10']);
});

test('deadlines and free days that have passed drop off', () => {
  expect(outline([CRUISE, STAY, FLIGHT], inIndia('13 09:00'))).toEqual([
    '10 flight hotel_in',
    '11 excursion',
    '13 free check_in',
    '15 hotel_out flight',
  ]);
});

test('the hotel comes after a late flight in, and before an early flight out', () => {
  const flight = flying(
    aJourney(aSegment('Delhi', '10 19:00', 'Goa', '10 21:40')),
    aJourney(aSegment('Goa', '15 06:00', 'Delhi', '15 08:35')),
  );
  expect(outline([STAY, flight], inIndia('16 09:00'))).toEqual([
    '10 flight hotel_in',
    '15 hotel_out flight',
  ]);
});

test('free days in a row are one entry, placed at the hotel', () => {
  expect(entriesOf('free', [STAY])).toMatchObject([
    {
      dates: ['2027-02-11', '2027-02-12', '2027-02-13', '2027-02-14'],
      near: { name: 'Palm Grove' },
    },
  ]);
});

test('with no hotel, a free day is where the last flight landed', () => {
  expect(entriesOf('free', [FLIGHT])[0].near.city).toBe('Goa');
});

test('a day spent on a bus is not free', () => {
  const bus = aBooking('bus', busOffer('Delhi', '08 20:00', 'Goa', '10 06:00'));
  expect(entriesOf('free', [bus, CRUISE])).toEqual([]);
});

test('across the date line, the hotel still follows the flight that leads to it', () => {
  const flight = flying(
    aJourney(aSegment('Tokyo', '11 00:30', 'Los Angeles', '10 17:00', ['NH', 'ANA'])),
  );
  const stay = aBooking('stay', stayOffer('Los Angeles', '10', '11'));
  expect(outline([stay, flight])).toEqual(['11 flight', '10 hotel_in', '11 hotel_out']);
  expect(timelineOf([stay, flight], BOOKED_AT).map(({ number }) => number)).toEqual([1, 1, 2]);
});

test('a connection knows its layover, and an excursion begins with its pickup', () => {
  const flight = flying(
    aJourney(
      aSegment('Delhi', '10 06:00', 'Mumbai', '10 08:10'),
      aSegment('Mumbai', '10 10:00', 'Goa', '10 11:10'),
    ),
  );
  const pickup = { kind: 'point', name: 'Market', at: timeIn('Goa', '11 16:45') };
  expect(entriesOf('flight', [flight]).map(({ connectsFrom }) => connectsFrom)).toEqual([
    null,
    timeIn('Mumbai', '10 08:10'),
  ]);
  expect(entriesOf('excursion', [{ ...CRUISE, pickup }])[0].at).toBe(pickup.at);
});

test('a cancelled booking leaves the timeline', () => {
  expect(outline([{ ...CRUISE, status: 'cancelled' }])).toEqual([]);
});

test('a trip under way opens at today, and a finished one at its start', () => {
  const firstShown = (bookings, when) => {
    const days = timelineOf(bookings, inIndia(when));
    return days[daysBehind(days, inIndia(when))].date.slice(8);
  };
  const nightBus = aBooking('bus', busOffer('Mumbai', '09 21:30', 'Goa', '10 08:15'));
  expect(firstShown([FLIGHT, CRUISE], '11 23:00')).toBe('11');
  expect(firstShown([FLIGHT, CRUISE], '20 09:00')).toBe('10');
  expect(firstShown([nightBus, CRUISE], '10 02:00')).toBe('09');
});
