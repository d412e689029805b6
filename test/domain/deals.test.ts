import fc from 'fast-check';

import { dealFits, priceOf, priceWithCode } from '@/domain/deals/rules';
import { discountPaise, realDiscountPct, taxOn } from '@/domain/pricing';

import { aDeal } from '../support/wares';

const at = Date.parse;
const purchase = (fields) => ({
  mode: 'package',
  basePaise: 1_000_000,
  taxPaise: 50_000,
  start: '2027-03-15T09:00:00+05:30',
  destination: 'jaipur',
  ...fields,
});

test.each([
  [100_000, 29, 5000, 29_000],
  [99_999, 15, 5000, 14_999],
  [1_000_000, 30, 2000, 200_000],
])('%i paise at %i%% capped at ₹%i saves %i', (base, discountPct, maxDiscount, saving) => {
  expect(discountPaise(base, { discountPct, maxDiscount })).toBe(saving);
});

test('discounts round down and taxes half up, exactly', () => {
  const isExact = fc.property(fc.nat(), fc.nat(10_000), (base, hundredths) => {
    const product = BigInt(base) * BigInt(hundredths);
    const deal = { discountPct: hundredths / 100, maxDiscount: base };
    expect(discountPaise(base, deal)).toBe(Number(product / 10_000n));
    expect(taxOn(base, hundredths / 100)).toBe(Number((product + 5000n) / 10_000n));
  });
  fc.assert(isExact, { seed: 11, numRuns: 500 });
});

test('a card shows the percentage that is left after the cap', () => {
  const price = priceOf(
    purchase(),
    [aDeal({ discountPct: 30, maxDiscount: 2000 })],
    at('2027-02-01'),
  );
  expect([price.totalPaise, realDiscountPct(price)]).toEqual([850_000, 20]);
});

test('a deal’s days turn at midnight in India', () => {
  const fitsAt = (time) =>
    dealFits(
      aDeal({ validFrom: '2027-02-02', validTo: '2027-02-02' }),
      purchase(),
      at(`${time}+05:30`),
    );
  expect(
    ['2027-02-01T23:59', '2027-02-02T00:00', '2027-02-02T23:59', '2027-02-03T00:00'].map(fitsAt),
  ).toEqual([false, true, true, false]);
});

test('early-bird days count on the place’s calendar', () => {
  const inBali = purchase({ start: '2027-03-15T02:00:00+08:00' });
  const fitsAt = (time) => dealFits(aDeal({ earlyBirdDays: 14 }), inBali, at(time));
  expect(['2027-03-01T23:59+08:00', '2027-03-02T00:00+08:00'].map(fitsAt)).toEqual([true, false]);
});

test('last-minute means within 72 elapsed hours', () => {
  const fitsAt = (time) => dealFits(aDeal({ lastMinute: true }), purchase(), at(time));
  expect(['2027-03-12T08:59+05:30', '2027-03-12T09:00+05:30'].map(fitsAt)).toEqual([false, true]);
});

test.each([
  [{ mode: 'hotel' }, 'SAVE is for hotels only.'],
  [{ onlyIn: { id: 'goa', name: 'Goa' } }, 'SAVE is for Goa only.'],
  [{ validFrom: '2027-02-14' }, 'SAVE starts on Sun 14 Feb.'],
  [{ earlyBirdDays: 60 }, 'SAVE needs a booking made at least 60 days ahead.'],
  [{ lastMinute: true }, 'SAVE is for departures within 72 hours.'],
])('a coupon with %j is refused with its reason', (fields, reason) => {
  const deals = [aDeal({ code: 'SAVE', ...fields })];
  expect(() => priceWithCode(purchase(), deals, at('2027-02-01'), 'SAVE')).toThrow(reason);
});
