import { deleteField } from 'firebase/firestore';

import { rowsOf, setUpRules, text, userOf } from './support';

const { can, whoCan } = setUpRules();

const change = (fields) => (db) => db.doc('users/owner').update(fields);
const ids = (count) => Array.from({ length: count }, (_, index) => `goa-walk-${index}`);
const preferences = { mail: false, sms: true, reminders: false };

test.each(
  rowsOf({
    name: ['Meena', 'म'.repeat(80), ''],
    email: ["o'neil+trips@mail.example.co.in", null],
    preferences: [preferences],
    savedExcursions: [ids(100), []],
  }),
)('only the owner sets %s to %s', async (field, _, value) => {
  expect(await whoCan(change({ [field]: value }))).toEqual(['owner']);
});

test.each(
  rowsOf({
    id: ['other'],
    phone: ['+919000000009'],
    createdAt: [2],
    role: ['admin'],
    name: [text(81), null, 7],
    email: [
      'meena',
      'a@example.com, b@example.com',
      'a@example.com\nBcc: b',
      `${text(250)}@b.in`,
      7,
    ],
    preferences: [
      { mail: true },
      { ...preferences, sms: 'yes' },
      { ...preferences, push: true },
      null,
    ],
    savedExcursions: [ids(101), [text(129)], [7], [{ id: 'goa' }], ['a/b'], ['a,b'], 'goa'],
  }),
)('the owner cannot set %s to %s', async (field, _, value) => {
  expect(await can('owner', change({ [field]: value }))).toBe(false);
});

test.each(Object.keys(userOf('owner')))('the owner cannot remove %s', async (field) => {
  expect(await can('owner', change({ [field]: deleteField() }))).toBe(false);
});

test('only the server deletes or makes an account', async () => {
  expect(await whoCan((db) => db.doc('users/owner').delete())).toEqual([]);
  expect(await can('deleted', (db) => db.doc('users/deleted').set(userOf('deleted')))).toBe(false);
});
