import fc from 'fast-check';

import { dealFits } from '@/domain/deals/rules';
import { dateThatEarns, dealsFor, dealsOfTheDay } from '@/domain/deals/showcase';
import { placeById } from '@/domain/places/search';
import { movedEnd, startingDate } from '@/domain/searchDates';
import { DAY, localTime } from '@/domain/time';

import { BOOKED_AT, inIndia } from '../support/tripSamples';
import { aDeal } from '../support/wares';

const idsOf = (deals) => deals.map(({ id }) => id);

test('the deals on Home turn over at midnight in India', () => {
  const deals = [
    aDeal({ id: 'ending', validTo: '2027-02-10' }),
    aDeal({ id: 'starting', validFrom: '2027-02-11' }),
  ];
  expect(idsOf(dealsOfTheDay(deals, inIndia('10 23:59')))).toEqual(['ending']);
  expect(idsOf(dealsOfTheDay(deals, inIndia('11 00:00')))).toEqual(['starting']);
  expect(dealsOfTheDay([], BOOKED_AT)).toEqual([]);
});

test('each deal gets its day in front, and the modes take turns behind it', () => {
  const deals = ['hotel', 'hotel', 'bus', 'bus'].map((mode, id) => aDeal({ id: `${id}`, mode }));
  const days = [0, 1, 2, 3].map((day) => dealsOfTheDay(deals, BOOKED_AT + day * DAY));
  expect(new Set(days.map(([first]) => first)).size).toBe(4);
  for (const [first, second] of days) expect(second.mode).not.toBe(first.mode);
});

test('a tapped deal opens on a date that earns it, at any hour, from London to Sydney', () => {
  const timing = fc.oneof(
    fc.constant({ lastMinute: true }),
    fc.record({ earlyBirdDays: fc.integer({ min: 1, max: 300 }) }),
  );
  const moment = fc.integer({ min: BOOKED_AT, max: BOOKED_AT + DAY });
  const offset = fc.constantFrom(0, 240, 330, 480, 660);
  fc.assert(
    fc.property(
      timing,
      moment,
      offset,
      fc.constantFrom('00:00', '23:59'),
      (terms, now, minutes, clock) => {
        const deal = aDeal(terms);
        const start = localTime(dateThatEarns(deal, now), clock, minutes);
        expect(dealFits(deal, { mode: deal.mode, start }, now)).toBe(true);
      },
    ),
    { seed: 72 },
  );
  expect(dateThatEarns(aDeal(), BOOKED_AT)).toBeNull();
});

test('a destination shows its own deals first, and none that cannot be used there', () => {
  const [goa, dubai] = [placeById('goa'), placeById('dubai-ae')];
  const deals = [
    aDeal({ id: 'any-hotel', mode: 'hotel', opensTo: placeById('jaipur') }),
    aDeal({ id: 'any-bus', mode: 'bus' }),
    aDeal({ id: 'goa-only', onlyIn: goa }),
  ];
  expect(idsOf(dealsFor(goa, deals))).toEqual(['goa-only', 'any-hotel', 'any-bus']);
  expect(dealsFor(dubai, deals)).toMatchObject([{ id: 'any-hotel', opensTo: { id: 'dubai-ae' } }]);
});

test.each([
  ['2027-02-10', '2027-02-10'],
  ['2027-03-01', '2027-03-01'],
  ['2027-02-09', '2027-02-11'],
  ['soon', '2027-02-11'],
  [undefined, '2027-02-11'],
])('on 10 February, a search asked for %s starts on %s', (wanted, date) => {
  expect(startingDate(wanted, '2027-02-10')).toBe(date);
});

test('a stay moved to the end of the month keeps its nights', () => {
  expect(movedEnd('2027-02-10', '2027-02-13', '2027-02-27')).toBe('2027-03-02');
});
