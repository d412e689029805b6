import { COLLECTIONS } from '@/domain/collections';

import { EVERYONE, setUpRules } from './support';

const { store, whoCan } = setUpRules();

const PUBLIC = ['deals', 'packageCards', 'catalogue', 'departures', 'busSeatHolds'];
const OWNER_READS = ['bookings', 'payments', 'refunds', 'savedPaymentMethods', 'notices'];
const OWNER_WRITES = ['travelerProfiles', 'trips', 'enquiries', 'supportTickets'];
const OPEN = [...PUBLIC, ...OWNER_READS, ...OWNER_WRITES, 'packages', 'users'];
const CLOSED = [...Object.values(COLLECTIONS).filter((name) => !OPEN.includes(name)), 'unlisted'];

const owned = { id: 'one', userId: 'owner', published: true };

beforeAll(() => Promise.all([...OPEN, ...CLOSED].map((name) => store(`${name}/one`, owned))));

test.each(PUBLIC)('anyone reads %s', async (name) => {
  expect(await whoCan((db) => db.doc(`${name}/one`).get())).toEqual(EVERYONE);
  expect(await whoCan((db) => db.collection(name).get())).toEqual(EVERYONE);
});

test('anyone reads a published package, and nobody a withdrawn one', async () => {
  await store('packages/withdrawn', { published: false });
  expect(await whoCan((db) => db.doc('packages/one').get())).toEqual(EVERYONE);
  expect(await whoCan((db) => db.doc('packages/unknown').get())).toEqual(EVERYONE);
  expect(await whoCan((db) => db.doc('packages/withdrawn').get())).toEqual([]);
  expect(await whoCan((db) => db.collection('packages').get())).toEqual([]);
});

test.each([...OWNER_READS, ...OWNER_WRITES])('only the owner reads %s', async (name) => {
  const ownersList = (db) => db.collection(name).where('userId', '==', 'owner').get();
  expect(await whoCan((db) => db.doc(`${name}/one`).get())).toEqual(['owner']);
  expect(await whoCan(ownersList)).toEqual(['owner']);
  expect(await whoCan((db) => db.collection(name).get())).toEqual([]);
});

test('only the owner reads an account, and nobody lists them', async () => {
  expect(await whoCan((db) => db.doc('users/owner').get())).toEqual(['owner']);
  expect(await whoCan((db) => db.collection('users').get())).toEqual([]);
});

test.each(CLOSED)('nobody reads %s', async (name) => {
  expect(await whoCan((db) => db.doc(`${name}/one`).get())).toEqual([]);
  expect(await whoCan((db) => db.collection(name).where('userId', '==', 'owner').get())).toEqual(
    [],
  );
});

test.each([...PUBLIC, 'packages', ...OWNER_READS, ...CLOSED])(
  'only the server writes %s',
  async (name) => {
    expect(await whoCan((db) => db.doc(`${name}/two`).set({ ...owned, id: 'two' }))).toEqual([]);
    expect(await whoCan((db) => db.doc(`${name}/one`).update({ totalPaise: 1 }))).toEqual([]);
    expect(await whoCan((db) => db.doc(`${name}/one`).delete())).toEqual([]);
  },
);
