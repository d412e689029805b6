import { timeAtPlace } from '@/domain/excursions/schedule';
import { checkContent } from '@/domain/publishing/check';

import { aBoat, catalogueOf, EXAMPLE } from '../support/catalogue';

const BOAT = 'Excursion "udaipur-lake-boat"';
const [[holiday], [deal]] = [EXAMPLE.packages, EXAMPLE.deals];
const withBoat = (fields) => ({ excursions: [aBoat(fields)] });

test.each([
  [withBoat({ taxPct: undefined }), `${BOAT}, taxPct: Is missing`],
  [withBoat({ id: undefined }), 'Excursion #1, id: Is missing'],
  [withBoat({ hotelPickUp: true }), `${BOAT}: Unrecognized key: "hotelPickUp"`],
  [
    withBoat({ shared: { startTimes: ['10:00', 'dusk'] } }),
    `${BOAT}, options["shared"].startTimes[#2]: Enter a time as HH:MM`,
  ],
  [
    withBoat({ shared: { tickets: [{ id: 'adult', name: 'Adult', price: -5 }] } }),
    `${BOAT}, options["shared"].tickets["adult"].price: Enter an amount`,
  ],
  [withBoat({ shared: { capacity: 2, minParty: 4 } }), 'capacity: Is below minParty'],
  [
    withBoat({
      cancellation: [
        { hoursBefore: 48, refundPct: 50 },
        { hoursBefore: 24, refundPct: 100 },
      ],
    }),
    `${BOAT}, cancellation: Each later deadline must refund less`,
  ],
  [withBoat({ destination: 'Udaipoor' }), `${BOAT}, destination: There is no place called`],
  [withBoat({ destination: 'Taj Mahal' }), '"Taj Mahal" is not a city or region'],
  [withBoat({ destination: 'Bilaspur' }), /destination: "Bilaspur" could be .* or .*Write the id/],
  [withBoat({ destination: 'Aurangabad' }), '"Aurangabad" could be'],
  [
    { ...withBoat(), packages: [{ ...holiday, id: 'udaipur-lake-boat' }] },
    'Package "udaipur-lake-boat", id: udaipur-lake-boat is used twice',
  ],
  [
    { deals: [deal, { ...deal, id: 'again', code: ' lakes15 ' }] },
    'Deal "again", code: LAKES15 is used twice',
  ],
  [{ deals: [{ ...deal, onlyIn: 'Narnia' }] }, 'Deal "udaipur-lakes", onlyIn: There is no place'],
  [{ excursion: [] }, 'The file: Unrecognized key: "excursion"'],
  [{ excursions: {} }, 'The file, excursions: '],
  [{ excursions: [null] }, 'Excursion #1: '],
])('mistake %#: the editor is told the item and the field', (file, words) => {
  expect(() => checkContent(file)).toThrow(words);
});

test('a file with many mistakes lists twenty and counts the rest', () => {
  const excursions = Array.from({ length: 25 }, (_, at) => aBoat({ id: `b${at}`, title: ' ' }));
  expect(() => checkContent({ excursions })).toThrow(/"b19", title: .*\n…and 5 more$/);
});

test.each([
  [' udaipur ', 'udaipur', 'domestic'],
  ['BOMBAY', 'mumbai', 'domestic'],
  ['bilaspur', 'bilaspur', 'domestic'],
  ['Bali', 'bali-id', 'international'],
])('a destination written as "%s" is %s', (destination, destinationId, region) => {
  expect(catalogueOf(withBoat({ destination })).packages[0]).toMatchObject({
    destinationId,
    region,
  });
});

test('a London tour starts at 10:00 on both sides of each clock change', () => {
  const [tour] = catalogueOf(withBoat({ destination: 'london-gb' })).packages;
  const days = ['2027-03-27', '2027-03-28', '2027-10-30', '2027-10-31', '2031-07-01'];
  expect(days.map((day) => timeAtPlace(tour, day, '10:00').slice(19))).toEqual([
    '+00:00',
    '+01:00',
    '+01:00',
    '+00:00',
    '+01:00',
  ]);
});
