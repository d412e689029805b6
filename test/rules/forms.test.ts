import { randomUUID } from 'node:crypto';

import { enquiryForm, TICKET_CATEGORIES, ticketForm } from '@/domain/support';
import { GENDERS, travelerSchema } from '@/domain/travelers';

import { rowsOf, setUpRules, text } from './support';

const { store, can, whoCan } = setUpRules();

// Each sample comes out of the app's own schema, so a field added there must be added to the rules.
const FORMS = {
  travelerProfiles: {
    sample: travelerSchema.parse({
      firstName: 'Meena',
      lastName: '',
      dob: '1990-02-28',
      gender: 'female',
      nationality: 'IN',
    }),
    accepted: {
      firstName: ['म'.repeat(50)],
      lastName: [text(50)],
      gender: GENDERS,
      passportNo: ['Z1234567'],
      passportExpiry: ['2035-12-31'],
    },
    refused: {
      firstName: ['', text(51), 7],
      lastName: [text(51), null],
      dob: ['28/02/1990', '1990-13-01', null],
      gender: ['unknown'],
      nationality: ['India', 'in'],
      passportNo: ['Z12', 'z1234567', 1234567],
      passportExpiry: ['soon'],
    },
  },
  enquiries: {
    sample: {
      ...enquiryForm.parse({
        destination: 'Kerala',
        startDate: '2027-03-01',
        travelers: 2,
        phone: '98765 43210',
        notes: '',
      }),
      packageId: null,
      status: 'new',
      createdAt: 1_800_000_000_000,
    },
    accepted: {
      packageId: ['kerala-backwaters'],
      destination: [text(80)],
      endDate: ['2027-03-08'],
      travelers: [1, 50],
      budgetPaise: [15_000_000],
      phone: ['+971501234567'],
      notes: [text(2000)],
    },
    refused: {
      packageId: ['a/b', 7],
      destination: ['', text(81)],
      startDate: ['March', null],
      endDate: ['March'],
      travelers: [0, 51, 1.5, '2'],
      budgetPaise: [-1, 0.5, '50k'],
      phone: ['9876543210', null],
      notes: [text(2001), null],
      status: ['contacted', 'quoted', 'closed'],
      createdAt: ['today'],
    },
  },
  supportTickets: {
    sample: {
      ...ticketForm.parse({ category: 'other', message: 'Please call me' }),
      status: 'open',
      reply: null,
      createdAt: 1_800_000_000_000,
    },
    accepted: { bookingId: ['mine'], category: TICKET_CATEGORIES, message: [text(2000)] },
    refused: {
      bookingId: ['theirs', 'unknown', 7],
      category: ['praise'],
      message: ['', text(2001), null],
      status: ['in_progress', 'resolved'],
      reply: ['Refund approved'],
      createdAt: ['today'],
    },
  },
};

const documentOf = (name, id) => ({ ...FORMS[name].sample, id, userId: 'owner' });

beforeAll(async () => {
  await store('bookings/mine', { userId: 'owner' });
  await store('bookings/theirs', { userId: 'other' });
});

describe.each(Object.keys(FORMS))('a new document in %s', (name) => {
  const { accepted, refused } = FORMS[name];
  const create = (fields, leftOut?) => (db) => {
    const id = randomUUID();
    const data = { ...documentOf(name, id), ...fields };
    delete data[leftOut];
    return db.collection(name).doc(id).set(data);
  };

  test('is made only by its owner', async () => {
    expect(await whoCan(create({}))).toEqual(['owner']);
  });

  test('is refused from an account that has been deleted', async () => {
    expect(await can('deleted', create({ userId: 'deleted' }))).toBe(false);
  });

  test.each(rowsOf(accepted))('may have %s %s', async (field, _, value) => {
    expect(await can('owner', create({ [field]: value }))).toBe(true);
  });

  test.each(rowsOf({ ...refused, id: ['another'], userId: ['other'], extra: [true] }))(
    'may not have %s %s',
    async (field, _, value) => {
      expect(await can('owner', create({ [field]: value }))).toBe(false);
    },
  );

  test.each(Object.keys(documentOf(name, 'any')))('may not lack %s', async (field) => {
    expect(await can('owner', create({}, field))).toBe(false);
  });
});

describe('a saved traveler', () => {
  const path = 'travelerProfiles/meena';
  const change = (fields) => (db) => db.doc(path).update(fields);
  beforeEach(() => store(path, documentOf('travelerProfiles', 'meena')));

  test('is edited and deleted only by the owner', async () => {
    expect(await whoCan(change({ lastName: 'Iyer' }))).toEqual(['owner']);
    expect(await whoCan((db) => db.doc(path).delete())).toEqual(['owner']);
  });

  test('can be deleted again when the first answer was lost', async () => {
    const remove = (db) => db.doc(path).delete();
    expect([await can('owner', remove), await can('owner', remove)]).toEqual([true, true]);
  });

  test('can be neither given away nor taken over', async () => {
    expect(await whoCan(change({ userId: 'other' }))).toEqual([]);
  });

  test.each(rowsOf(FORMS.travelerProfiles.refused))(
    'cannot be edited to %s %s',
    async (field, _, value) => {
      expect(await can('owner', change({ [field]: value }))).toBe(false);
    },
  );
});

test.each(['enquiries', 'supportTickets'])(
  'once sent, %s are changed only by the server',
  async (name) => {
    await store(`${name}/sent`, documentOf(name, 'sent'));
    expect(await whoCan((db) => db.doc(`${name}/sent`).update({ createdAt: 1 }))).toEqual([]);
    expect(await whoCan((db) => db.doc(`${name}/sent`).delete())).toEqual([]);
  },
);
