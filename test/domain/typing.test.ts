import fc from 'fast-check';

import { formatRupees, parseRupees } from '@/domain/money';
import { toE164 } from '@/domain/phone';

describe('a phone number', () => {
  test.each([
    '98765 43210',
    '098765-43210',
    '919876543210',
    '+91 (98765) 43210',
    '९८७६५४३२१०',
    '௯௮௭௬௫௪௩௨௧௦',
    '0091 98765.43210',
    '\u202a+91\u00a098765\u201143210\u202c',
  ])('%s is +919876543210', (typed) => expect(toE164(typed)).toBe('+919876543210'));

  test('keeps the country that is typed', () =>
    expect(toE164('+971 50 123 4567')).toBe('+971501234567'));

  test.each(['12345', '', '98765 4321', '+971 50 123', 'call 9876543210 or 9876543211'])(
    '"%s" is refused',
    (typed) => expect(toE164(typed)).toBeNull(),
  );
});

describe('an amount', () => {
  test.each([
    ['50k', '₹50,000'],
    ['Rs. 50,000/-', '₹50,000'],
    ['INR 50 000 only', '₹50,000'],
    ['५० हज़ार', '₹50,000'],
    ['1.5 lakh', '₹1,50,000'],
    ['1.5L', '₹1,50,000'],
    ['1,50,000', '₹1,50,000'],
    ['150,000', '₹1,50,000'],
    ['1.15 Lacs rupees', '₹1,15,000'],
    ['2 cr', '₹2,00,00,000'],
    ['₹99.9', '₹99.90'],
  ])('%s is %s', (typed, shown) => expect(formatRupees(parseRupees(typed))).toBe(shown));

  test.each(['', 'k', 'cheap', '50.000', '1,5', '40-50k', '-500', '$500', '5m'])(
    '"%s" is not guessed at',
    (typed) => expect(parseRupees(typed)).toBeNull(),
  );

  test('reads back whatever Padaav shows', () => {
    const readsBack = fc.property(fc.nat(), (paise) => {
      expect(parseRupees(formatRupees(paise))).toBe(paise);
    });
    fc.assert(readsBack, { seed: 7 });
  });
});
