import example from '@/docs/examples/content.json';
import { editedClock, editedDate } from '@/domain/editedFields';
import { checkContent } from '@/domain/publishing/check';
import { conflictsWithSales } from '@/domain/publishing/conflicts';

import { anExcursion, aWalk } from '../support/wares';

/** The example file, with every value under these keys rewritten. */
const edited = (edits) =>
  JSON.parse(JSON.stringify(example), (key, value) => (edits[key] ? edits[key](value) : value));

test('numbers in quotes and words in capitals publish the same as the clean file', () => {
  const shout = (word) => word.toUpperCase();
  const sloppy = edited({
    capacity: String,
    maxDiscount: String,
    taxPct: (pct) => `${pct}%`,
    category: shout,
    kind: shout,
    mode: shout,
  });
  expect(checkContent(sloppy)).toEqual(checkContent(example));
});

test.each([
  [editedClock, '9:00', '09:00'],
  [editedClock, '5 PM', '17:00'],
  [editedClock, '12.30 am', '00:30'],
  [editedClock, '9', undefined],
  [editedDate, '31/12/2027', '2027-12-31'],
  [editedDate, '1 Dec 2027', '2027-12-01'],
  [editedDate, '2027/12/01', '2027-12-01'],
  [editedDate, '01/12/2027', undefined],
])('a time or date is read only when it has one meaning (%#)', (field, typed, meant) => {
  expect(field.safeParse(typed).data).toBe(meant);
});

test.each([
  ['a blank group price', { groupPrice: () => '' }, 'Would be free'],
  ['a spreadsheet’s percentage', { taxPct: (pct) => pct / 100 }, 'taxPct: Write 15 for 15%'],
  [
    'swapped coordinates',
    { meetingPoint: (at) => ({ ...at, lat: at.lng, lng: at.lat }) },
    'swapped',
  ],
])('%s is refused rather than sold', (_, edits, message) => {
  expect(() => checkContent(edited(edits))).toThrow(message);
});

test('a boat sold to a group cannot be republished per person', () => {
  const sold = { ...aWalk(), state: 'open', sold: 1, holds: {} };
  const perGroup = anExcursion({ option: { groupPrice: 5000 } });
  expect(conflictsWithSales([anExcursion()], [sold], 0, [perGroup])).toMatchObject([
    { message: expect.stringContaining('Cannot switch') },
  ]);
});
