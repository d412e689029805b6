import fc from 'fast-check';

import { purchaseOf } from '@/domain/booking/offer';
import { priceOf } from '@/domain/deals/rules';
import { sampleContent } from '@/dev/content/sample';
import { browse } from '@/domain/excursions/browse';
import { choiceOf, openingQuote, optionFor } from '@/domain/excursions/choice';
import { NO_FILTERS } from '@/domain/excursions/filters';
import { excursionOffer } from '@/domain/excursions/offer';
import { marketOf } from '@/domain/excursions/starts';
import { suggestionsFor } from '@/domain/excursions/suggestions';
import { plusDays } from '@/domain/time';

import { aBoat, anOuting, aSailing, catalogueOf, sales } from '../support/catalogue';
import { aDeal } from '../support/wares';

const NOW = Date.parse('2027-02-01T12:00:00+05:30');
const MONDAY = '2027-03-15';

const { packageCards: cards, packages } = catalogueOf(
  {
    excursions: [
      anOuting('boat'),
      anOuting('fort', {
        price: 2000,
        category: 'heritage',
        durationMinutes: 480,
        hotelPickup: true,
        option: { startTimes: ['08:00'], weekdays: ['tue', 'wed'] },
      }),
      anOuting('supper', {
        price: 1000,
        category: 'food',
        durationMinutes: 180,
        cancellation: [],
        option: { startTimes: ['19:00'], capacity: 4 },
      }),
    ],
  },
  { boat: { 3: 50, 4: 50 }, fort: { 5: 10 }, supper: { 4: 40 } },
);

const listed = (filters, { sort = 'popular', sold = [], deals = [], from = cards } = {}) =>
  browse(from, { ...NO_FILTERS, ...filters }, sort, marketOf(sold, deals, NOW));
const shown = (...args) => listed(...args).map(({ card }) => card.id);

test.each([
  [{ categories: ['food', 'heritage'] }, ['supper', 'fort']],
  [{ prices: ['budget'] }, ['boat']],
  [{ lengths: ['short', 'fullDay'] }, ['boat', 'fort']],
  [{ times: ['evening'] }, ['boat', 'supper']],
  [{ times: ['afternoon'] }, []],
  [{ minRating: 4 }, ['supper', 'fort']],
  [{ freeCancellation: true }, ['boat', 'fort']],
  [{ hotelPickup: true }, ['fort']],
  [{ date: MONDAY }, ['boat', 'supper']],
  [{ minRating: 4, times: ['morning'] }, ['fort']],
])('filtering by %j leaves %j', (filters, ids) => {
  expect(shown(filters)).toEqual(ids);
});

test.each([
  ['popular', ['boat', 'supper', 'fort']],
  ['cheapest', ['boat', 'supper', 'fort']],
  ['dearest', ['fort', 'supper', 'boat']],
  ['rating', ['fort', 'supper', 'boat']],
  ['shortest', ['boat', 'supper', 'fort']],
])('sorting by %s gives %j', (sort, ids) => {
  expect(shown({}, { sort })).toEqual(ids);
});

test('the price filter goes by the total after tax and the deal', () => {
  expect(shown({ prices: ['budget'] }, { deals: [aDeal()] })).toEqual(['boat', 'supper']);
});

describe('on a chosen date', () => {
  const supper = (fields) => ({
    sold: [sales({ packageId: 'supper', time: '19:00', capacity: 4, ...fields })],
  });
  const holds = (expiresAt) => ({ b1: { places: 4, expiresAt } });

  test.each([
    ['sold out', { sold: 4 }],
    ['wholly held', { holds: holds(NOW + 1) }],
    ['cancelled', { state: 'cancelled' }],
  ])('a departure that is %s is not shown', (_, fields) => {
    expect(shown({ date: MONDAY }, supper(fields))).toEqual(['boat']);
  });

  test('a hold that has lapsed takes no room', () => {
    expect(shown({ date: MONDAY }, supper({ holds: holds(NOW) }))).toContain('supper');
  });

  test('a small table is scarce only once places are sold', () => {
    expect(listed({ date: MONDAY })[1].start).toMatchObject({ left: 4, scarce: false });
    expect(listed({ date: MONDAY }, supper({ sold: 1 }))[1].start).toMatchObject({
      left: 3,
      scarce: true,
    });
  });

  test('the time of day must be one that has room', () => {
    const sold = [sales({ packageId: 'boat', sold: 12 })];
    expect(shown({ date: MONDAY, times: ['morning'] }, { sold })).toEqual([]);
  });

  test('free cancellation is claimed only for a start whose deadline is still ahead', () => {
    const tomorrow = listed({ date: '2027-02-02', freeCancellation: true });
    expect(tomorrow.map(({ card, start }) => [card.id, start.time])).toEqual([['boat', '17:00']]);
  });

  test('when the cheap option is full, the card shows the price of the one with room', () => {
    const date = '2027-03-13';
    const from = catalogueOf({ excursions: [aBoat()] }).packageCards;
    const sold = ['10:00', '17:00'].map((time) => sales({ date, time, sold: 12 }));
    expect(listed({ date }, { from })[0].price.totalPaise).toBe(84_000);
    expect(listed({ date }, { from, sold })[0].price.totalPaise).toBe(525_000);
  });
});

test('for any date and time of day, the card, the detail, the choice and the server agree on the price', () => {
  const sample = catalogueOf(sampleContent('2027-02-01', 'https://a.example'));
  const market = marketOf([], sample.deals, NOW);
  const dates = fc.option(fc.nat(60).map((days) => plusDays('2027-02-02', days)));
  fc.assert(
    fc.property(dates, fc.subarray(['morning', 'afternoon', 'evening']), (date, times) => {
      const results = browse(
        sample.packageCards.filter((card) => card.isExcursion),
        { ...NO_FILTERS, date, times },
        'popular',
        market,
      );
      expect(results).not.toHaveLength(0);
      for (const { card, start, price } of results) {
        const excursion = sample.packages.find(({ id }) => id === card.id);
        const picks = { optionId: start.optionId, likedTime: start.time, date: date ?? undefined };
        const { order } = choiceOf(excursion, optionFor(excursion, picks, market), picks, market);
        const charged = priceOf(
          purchaseOf(excursionOffer(excursion, order.selection, NOW)),
          sample.deals,
          NOW,
        );
        expect([openingQuote(excursion, picks, market).price, order.price, charged]).toEqual([
          price,
          price,
          price,
        ]);
      }
    }),
    { seed: 7, numRuns: 25 },
  );
});

describe('a free day', () => {
  const suggested = (day) =>
    suggestionsFor(
      { near: cards[0].centre, date: MONDAY, bookings: [], ...day },
      cards,
      marketOf([], [], NOW),
    ).map(({ card, start }) => `${card.id} ${start.time}`);
  const booked = (excursion, fields) => ({
    status: 'confirmed',
    details: excursionOffer(excursion, aSailing({ party: { adult: 1 }, ...fields }), NOW),
  });

  test('suggests what runs that day nearby, most popular first', () => {
    expect(suggested()).toEqual(['boat 10:00', 'supper 19:00']);
    expect(suggested({ near: { lat: 15.5, lng: 73.8 } })).toEqual([]);
  });

  test('offers a later start when the first would clash, and nothing that is already booked', () => {
    const date = '2027-03-16';
    const bookings = [booked(packages[1], { date, time: '08:00' })];
    expect(suggested({ date, bookings })).toEqual(['boat 17:00', 'supper 19:00']);
  });
});
