import { deleteField } from 'firebase/firestore';

import { MAX_TRIP_NAME } from '@/domain/trips/trip';

import { rowsOf, setUpRules, text } from './support';

const { store, can, whoCan } = setUpRules();

const TOKEN = 'a1'.repeat(16);
const NEW_TOKEN = 'b2'.repeat(16);
const trip = {
  id: 'goa',
  userId: 'owner',
  name: 'Goa, February',
  givenName: 'Goa, February',
  shareEnabled: false,
  shareToken: null,
};
const change = (fields) => (db) => db.doc('trips/goa').update(fields);

beforeEach(() => store('trips/goa', trip));

test.each(['<b>Goa</b> & "us"', text(MAX_TRIP_NAME)])(
  'only the owner renames a trip to %s',
  async (name) => {
    expect(await whoCan(change({ name }))).toEqual(['owner']);
  },
);

test('only the owner shares a trip and revokes its link', async () => {
  expect(await whoCan(change({ shareEnabled: true, shareToken: TOKEN }))).toEqual(['owner']);
  expect(await can('owner', change({ name: 'Renamed while shared' }))).toBe(true);
  expect(await whoCan(change({ shareEnabled: false }))).toEqual(['owner']);
});

test('sharing again after a revoke needs a new token', async () => {
  await store('trips/goa', { ...trip, shareToken: TOKEN });
  expect(await can('owner', change({ shareEnabled: true }))).toBe(false);
  expect(await can('owner', change({ shareToken: null }))).toBe(false);
  expect(await can('owner', change({ shareEnabled: true, shareToken: NEW_TOKEN }))).toBe(true);
});

test.each([null, '', 'a1b2', text(32), `${TOKEN}0`, 7])(
  'a trip is not shared with token %j',
  async (shareToken) => {
    expect(await can('owner', change({ shareEnabled: true, shareToken }))).toBe(false);
  },
);

test.each(
  rowsOf({
    id: ['kerala'],
    userId: ['other'],
    givenName: ['Mine'],
    arranged: [true],
    name: ['', text(MAX_TRIP_NAME + 1), null],
    shareEnabled: ['yes', null],
    notes: ['extra'],
  }),
)('the owner cannot set %s to %s', async (field, _, value) => {
  expect(await can('owner', change({ [field]: value }))).toBe(false);
});

test.each(Object.keys(trip))('the owner cannot remove %s', async (field) => {
  expect(await can('owner', change({ [field]: deleteField() }))).toBe(false);
});

test('only the server makes or deletes a trip', async () => {
  expect(await whoCan((db) => db.doc('trips/new').set({ ...trip, id: 'new' }))).toEqual([]);
  expect(await whoCan((db) => db.doc('trips/goa').delete())).toEqual([]);
});
