import { ageOn, HOUR, shiftTime, todayInIndia } from '@/domain/time';
import { formatDayShift, formatElapsed, formatTime } from '@/domain/timeWords';

test.each([
  ['Delhi to Dubai', '2027-02-10T21:30:00+05:30', '2027-02-10T23:45:00+04:00', '3 h 45 min', null],
  [
    'Tokyo to Los Angeles',
    '2027-02-11T00:30:00+09:00',
    '2027-02-10T17:00:00-08:00',
    '9 h 30 min',
    '−1 day',
  ],
  [
    'Mumbai to Singapore',
    '2027-02-10T23:35:00+05:30',
    '2027-02-11T07:35:00+08:00',
    '5 h 30 min',
    '+1 day',
  ],
])('%s takes the time that really passes', (_, start, end, elapsed, shift) => {
  expect([formatElapsed(start, end), formatDayShift(start, end)]).toEqual([elapsed, shift]);
});

test('at 01:00 in India, today is India’s date', () => {
  expect(todayInIndia(Date.parse('2027-03-14T19:30:00Z'))).toBe('2027-03-15');
});

test('a time stays on its own place’s clock', () => {
  expect(formatTime('2027-03-15T05:00:00+05:30')).toBe('15 Mar 05:00');
  expect(shiftTime('2027-03-01T01:00:00-03:30', -2 * HOUR)).toBe('2027-02-28T23:00:00-03:30');
});

test('a child is a year older on the birthday itself', () => {
  expect(['2027-03-14', '2027-03-15'].map((date) => ageOn('2025-03-15', date))).toEqual([1, 2]);
  expect(['2026-02-28', '2026-03-01'].map((date) => ageOn('2024-02-29', date))).toEqual([1, 2]);
});
