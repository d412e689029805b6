import { hasExpired } from '@/domain/checkout/cards';
import { whyCodeIsUnused } from '@/domain/checkout/carriedCode';
import { refundSteps } from '@/domain/checkout/terms';

import { aWalkOffer } from '../support/checkoutWares';
import { aDeal } from '../support/wares';

const NOW = Date.parse('2027-02-01T10:00:00+05:30');

test('a card works until its month ends in India', () => {
  const card = { expMonth: 1, expYear: 2027 };
  expect(hasExpired(card, Date.parse('2027-01-31T23:59:00+05:30'))).toBe(false);
  expect(hasExpired(card, Date.parse('2027-02-01T00:01:00+05:30'))).toBe(true);
});

test('someone booking the night before is not promised a free cancellation that has passed', () => {
  const { policy } = aWalkOffer(NOW);
  expect(refundSteps(policy, 99_999, Date.parse('2027-03-14T21:00:00+05:30'))).toEqual([
    { until: '2027-03-15T03:00:00+05:30', refundPct: 50, refundPaise: 49_999 },
  ]);
});

test('a tapped deal that does not apply says why, unless it was for another mode', () => {
  const why = (deal) =>
    whyCodeIsUnused(aWalkOffer(NOW), [aDeal({ code: 'SAVE', ...deal })], NOW, 'SAVE');
  expect(why({ lastMinute: true })).toBe('SAVE is for departures within 72 hours.');
  expect(why({ mode: 'hotel' })).toBeNull();
  expect(why({})).toBeNull();
});
