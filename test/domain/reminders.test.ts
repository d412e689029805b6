import { MAX_REMINDERS, remindersFor } from '@/domain/trips/reminders';

import {
  aBooking,
  BOOKED_AT,
  CRUISE,
  cruiseOffer,
  FLIGHT,
  inIndia,
  STAY,
  timeIn,
} from '../support/tripSamples';

const due = (bookings, now = BOOKED_AT) =>
  remindersFor(bookings, now).map(({ kind, at }) => [kind, at]);

test('a trip reminds of each check-in window and of the excursion', () => {
  expect(due([CRUISE, STAY, FLIGHT])).toEqual([
    ['check_in_opens', inIndia('08 11:30')],
    ['check_in_closing', inIndia('10 07:30')],
    ['tomorrow', inIndia('10 19:00')],
    ['soon', inIndia('11 16:30')],
    ['check_in_opens', inIndia('13 18:00')],
    ['check_in_closing', inIndia('15 14:00')],
  ]);
});

test('nothing is due for what is past, cancelled or already done', () => {
  expect(due([CRUISE], inIndia('11 16:31'))).toEqual([]);
  expect(
    due([
      { ...CRUISE, status: 'cancelled' },
      { ...FLIGHT, checkedIn: [0, 1] },
    ]),
  ).toEqual([]);
});

test('an excursion abroad reminds by its own evening, and an hour before the pickup', () => {
  const pickup = { kind: 'point', name: 'Mall', at: timeIn('Dubai', '11 08:15') };
  expect(due([aBooking('dhow', cruiseOffer('11 09:00', 'Dubai'), { pickup })])).toEqual([
    ['tomorrow', Date.parse(timeIn('Dubai', '10 19:00'))],
    ['soon', Date.parse(timeIn('Dubai', '11 07:15'))],
  ]);
});

test('with more than a phone can hold, the soonest are kept', () => {
  const later = Array.from({ length: 40 }, (_, index) => ({ ...CRUISE, id: `cruise-${index}` }));
  const reminders = remindersFor([...later, FLIGHT], BOOKED_AT);
  expect(new Set(reminders.map(({ id }) => id)).size).toBe(MAX_REMINDERS);
  expect(reminders[0].bookingId).toBe(FLIGHT.id);
});
