import { choiceOf, mostOf, optionFor, outlookOn } from '@/domain/excursions/choice';
import { marketForMove } from '@/domain/excursions/moving';
import { excursionOffer } from '@/domain/excursions/offer';
import { marketOf } from '@/domain/excursions/starts';

import { aBoat, anOuting, aSailing, catalogueOf, sales } from '../support/catalogue';
import { aDeal } from '../support/wares';

const NOW = Date.parse('2027-02-01T12:00:00+05:30');
const date = '2027-03-15';

const published = (entry) => catalogueOf({ excursions: [entry] }).packages[0];
const boat = published(aBoat());
const fullDay = (day) => ['10:00', '17:00'].map((time) => sales({ date: day, time, sold: 12 }));

function choose(picks, { sold = [], now = NOW, excursion = boat, option = 0 } = {}) {
  return choiceOf(excursion, excursion.options[option], picks, marketOf(sold, [], now));
}

test('the next free date, its first free time and one adult are picked for the traveler', () => {
  const sold = [...fullDay('2027-02-01'), sales({ date: '2027-02-02', sold: 12 })];
  expect(choose({}, { sold }).order).toMatchObject({
    selection: { optionId: 'shared', date: '2027-02-02', time: '17:00', party: { adult: 1 } },
    price: { totalPaise: 84_000 },
  });
});

test('an option for two or more opens with two', () => {
  const excursion = published(aBoat({ shared: { minParty: 2 } }));
  expect(choose({}, { excursion }).order.selection.party).toEqual({ adult: 2 });
});

test('a full day stays picked, and the next free date is offered', () => {
  const choice = choose({ date }, { sold: [...fullDay(date), ...fullDay('2027-03-16')] });
  expect(choice).toMatchObject({ date, order: undefined, nextFree: { date: '2027-03-17' } });
});

test('a time the traveler tapped is not swapped for another when the party outgrows it', () => {
  const choice = choose(
    { date, time: '10:00', party: { adult: 3 } },
    { sold: [sales({ sold: 10 })] },
  );
  expect(choice.order).toBeUndefined();
  expect(choice.starts.map(({ hasRoom }) => hasRoom)).toEqual([false, true]);
});

test('an infant fits where only the parents have places, and the total follows the party', () => {
  const party = { adult: 1, child: 1, infant: 1 };
  const { order } = choose({ date, party }, { sold: [sales({ sold: 10 })] });
  expect(order).toMatchObject({ selection: { time: '10:00' }, price: { totalPaise: 126_000 } });
});

test('a child alone is told to bring an adult', () => {
  expect(choose({ party: { adult: 0, child: 1 } })).toMatchObject({
    order: undefined,
    partyProblem: 'Children need an adult with them.',
  });
});

test('the party limit is shared between adults and children', () => {
  const choice = choose({ party: { adult: 7, infant: 2 } });
  expect(mostOf(choice.option.tickets[1], choice)).toBe(3);
});

test('a private boat costs the same for four, and drops tickets it does not sell', () => {
  expect(choose({ party: { adult: 4 } }, { option: 1 }).order.price.totalPaise).toBe(525_000);
  expect(choose({ party: { adult: 2, child: 1 } }, { option: 1 }).party).toEqual({ adult: 1 });
});

test('sales close by the clock at the place', () => {
  const excursion = published(aBoat({ destination: 'Dubai' }));
  const first = (now) => choose({}, { excursion, now: Date.parse(now) }).start.at;
  expect(first('2027-02-01T15:59:00+04:00')).toBe('2027-02-01T17:00:00+04:00');
  expect(first('2027-02-01T16:00:00+04:00')).toBe('2027-02-02T10:00:00+04:00');
});

test('out of season, choosing opens on the first day of the next', () => {
  const excursion = published(
    anOuting('rafting', { option: { season: { from: '09-15', to: '01-15' } } }),
  );
  expect(choose({}, { excursion }).date).toBe('2027-09-15');
});

test('a link to a past date or a dropped option opens on what is on sale', () => {
  const picks = { date: '2026-12-01', optionId: 'gone' };
  expect(optionFor(boat, picks, marketOf([], [], NOW)).id).toBe('shared');
  expect(choose(picks).date).toBe('2027-02-01');
});

test('the calendar tells closed, full and nearly full days apart, and prices an early bird', () => {
  const nearlyFull = [
    sales({ date: '2027-02-09', sold: 12 }),
    sales({ date: '2027-02-09', time: '17:00', sold: 10 }),
  ];
  const market = marketOf(
    [...fullDay('2027-02-08'), ...nearlyFull],
    [aDeal({ earlyBirdDays: 30 })],
    NOW,
  );
  const days = ['2027-01-31', '2027-02-08', '2027-02-09', '2027-03-02', '2027-03-03'];
  expect(days.map((day) => outlookOn(boat, choose({}), day, market))).toEqual([
    { state: 'closed' },
    { state: 'full' },
    { state: 'scarce', totalPaise: 84_000 },
    { state: 'open', totalPaise: 84_000 },
    { state: 'open', totalPaise: 76_000 },
  ]);
});

test('a booking that is moving cannot pick its own start, and keeps its coupon', () => {
  const details = excursionOffer(boat, aSailing({ party: { adult: 1 } }), NOW);
  const booking = { details, createdAt: NOW, deal: aDeal({ code: 'LAKE10' }) };
  const market = marketForMove(booking, marketOf([], [], NOW));
  expect(choiceOf(boat, boat.options[0], { date, likedTime: '10:00' }, market).order).toMatchObject(
    {
      selection: { date, time: '17:00' },
      price: { totalPaise: 76_000 },
    },
  );
});
