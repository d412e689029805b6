import { abandonOrder } from '@/domain/booking/orders';
import { MINUTE } from '@/domain/time';
import { nextStep } from '@/domain/trips/nextStep';
import { tripOverviews } from '@/domain/trips/overview';
import { historyAt, standingOf } from '@/domain/trips/standing';

import {
  aBooking,
  aHold,
  aTrip,
  BOOKED_AT,
  BUS,
  CRUISE,
  cruiseOffer,
  FLIGHT,
  inIndia,
  STAY,
  withPayment,
  withPaymentBegun,
} from '../support/tripSamples';

const TRIPS = [aTrip(), aTrip({ id: 'coast', name: 'Down the coast' })];
const HOLD = aHold('hold', cruiseOffer('12 17:30'));
const TOO_LATE = BOOKED_AT + 10 * MINUTE;

function listed(bookings, now = BOOKED_AT) {
  const { upcoming, past } = tripOverviews(TRIPS, bookings, now);
  return { upcoming: upcoming.map(({ key }) => key), past: past.map(({ key }) => key) };
}

describe('the list', () => {
  test('trips come soonest first, each with its bookings in order', () => {
    const { upcoming } = tripOverviews(TRIPS, [BUS, CRUISE, STAY, FLIGHT], BOOKED_AT);
    expect(upcoming.map(({ name, bookings }) => [name, ...bookings.map(({ id }) => id)])).toEqual([
      ['Goa, February', 'flight', 'stay', 'cruise'],
      ['Down the coast', 'bus'],
    ]);
  });

  test('a trip is past only once the flight home has landed', () => {
    expect(listed([CRUISE, FLIGHT], inIndia('15 20:34'))).toEqual({ upcoming: ['goa'], past: [] });
    expect(listed([CRUISE, FLIGHT], inIndia('15 20:35'))).toEqual({ upcoming: [], past: ['goa'] });
  });

  test('a cancelled booking neither holds a trip open nor leads the list', () => {
    const cancelled = { ...FLIGHT, status: 'cancelled' };
    expect(listed([CRUISE, cancelled], inIndia('12 09:00')).past).toEqual(['goa']);
    expect(listed([cancelled, BUS]).upcoming).toEqual(['coast', 'goa']);
  });

  test('a hold shows while it can be paid for, and not once it is abandoned', () => {
    expect(listed([HOLD]).upcoming).toEqual(['hold']);
    expect(listed([HOLD], TOO_LATE).upcoming).toEqual([]);
    expect(listed([{ ...HOLD, contact: null }]).upcoming).toEqual([]);
  });

  test('a failed booking stays in view if money was taken or may have been', () => {
    const refunded = abandonOrder(withPayment(HOLD), 'unavailable', BOOKED_AT);
    expect(listed([refunded], TOO_LATE).upcoming).toEqual(['hold']);
    expect(listed([withPaymentBegun(HOLD)], TOO_LATE).upcoming).toEqual(['hold']);
  });

  test('a booking whose trip has not reached the phone is listed all the same', () => {
    expect(tripOverviews([], [CRUISE], BOOKED_AT).upcoming[0].name).toBe('Goa, February');
  });
});

describe('a booking’s standing', () => {
  test('a pending booking says what it is waiting for', () => {
    const stages = [HOLD, withPaymentBegun(HOLD), withPayment(HOLD)];
    expect(stages.map((booking) => standingOf(booking, BOOKED_AT))).toEqual([
      'payment',
      'bank',
      'supplier',
    ]);
  });

  test('a lapsed hold reads as failed before the server has said so', () => {
    expect(standingOf(HOLD, TOO_LATE)).toBe('failed');
    expect(historyAt(HOLD, TOO_LATE).at(-1)).toMatchObject({ cause: 'expired', at: TOO_LATE });
  });
});

describe('the next thing to do', () => {
  const LATER_CRUISE = aBooking('later', cruiseOffer('14 10:00'));
  const next = (when, bookings = [FLIGHT, STAY, CRUISE, LATER_CRUISE]) => {
    const step = nextStep(bookings, inIndia(when));
    return step?.event?.kind ?? step?.kind;
  };

  test.each([
    ['a week ahead', '03 09:00', 'flight'],
    ['once check-in opens', '08 11:30', 'check_in'],
    ['two hours before take-off, not checked in', '10 09:30', 'check_in'],
    ['once check-in has closed', '10 10:45', 'flight'],
    ['after landing', '10 15:00', 'hotel_in'],
    ['the next morning', '11 08:00', 'excursion'],
    ['ten minutes late at the jetty', '11 17:40', 'excursion'],
    ['with check-in open and an excursion tomorrow', '13 19:00', 'check_in'],
    ['with check-in open and an excursion in an hour', '14 09:00', 'excursion'],
    ['back home', '16 09:00', undefined],
  ])('%s (%s): %s', (_, when, expected) => {
    expect(next(when)).toBe(expected);
  });

  test('a payment that is running out of time comes before everything', () => {
    expect(next('01 10:05', [FLIGHT, HOLD])).toBe('pay');
    expect(next('01 10:10', [FLIGHT, HOLD])).toBe('flight');
  });
});
