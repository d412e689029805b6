import { outlineOf, type Offer } from '@/domain/booking/offer';
import { selectionSchema, type Selection } from '@/domain/booking/selection';
import { instantOf } from '@/domain/time';
import type { BusSupplier, Supplier } from '@/functions/src/adapters/suppliers';

interface Subject<T = Supplier<Offer>> {
  supplier: T;
  /** Two things on sale, found by the supplier's own search. For a bus, two seats on one bus. */
  selections: [Selection, Selection];
}

const TRAVELER = {
  firstName: 'Meena',
  lastName: '',
  dob: '1990-04-12',
  gender: 'female',
  nationality: 'IN',
  passportNo: null,
  passportExpiry: null,
};
const CONTACT = { name: 'Meena', email: null, phone: '+919876543210' };

export async function orderFor(supplier, selection, bookingId = 'first', revision = 0) {
  const offer = await supplier.quote(selection, bookingId);
  return { bookingId, revision, offer, travelers: [TRAVELER], contact: CONTACT };
}

/** What the server expects of any flight, hotel or bus adapter. */
export function supplierContract(setUp: () => Promise<Subject>) {
  let supplier, one, other;
  beforeEach(async () => {
    ({
      supplier,
      selections: [one, other],
    } = await setUp());
  });

  test('what a search found can be quoted, in whole paise and local times', async () => {
    const offer = await supplier.quote(selectionSchema.parse(one), 'first');
    const { start, end } = outlineOf(offer);

    expect([offer.basePaise, offer.taxPaise].every(Number.isInteger)).toBe(true);
    expect(offer.basePaise).toBeGreaterThan(0);
    expect(start).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-]\d\d:\d\d$/);
    expect(instantOf(end)).toBeGreaterThan(instantOf(start));
    expect(await supplier.lookUp('first')).toBeNull();
  });

  test('something it never offered is gone', async () => {
    expect(
      await supplier.quote({ ...one, offerId: 'unknown', busTripId: 'unknown' }, 'first'),
    ).toBeNull();
  });

  test('an order sent twice at once makes one reservation, found by our booking id', async () => {
    const order = await orderFor(supplier, one);
    const [answer, again] = await Promise.all([supplier.book(order), supplier.book(order)]);

    expect(answer).toMatchObject({
      outcome: 'confirmed',
      reservation: { revision: 0, pnr: expect.stringMatching(/\w/) },
    });
    expect(again).toEqual(answer);
    expect(await supplier.lookUp('first')).toEqual(answer.reservation);
    expect(await supplier.lookUp('second')).toBeNull();
  });

  test('a change replaces the reservation, and a late copy of the first order does not undo it', async () => {
    const order = await orderFor(supplier, one);
    const bought = await supplier.book(order);
    const changed = await supplier.book(await orderFor(supplier, other, 'first', 1));

    expect(await supplier.book(order)).toEqual(bought);
    expect(await supplier.lookUp('first')).toEqual({ ...changed.reservation, revision: 1 });
  });

  test('an order that was called off cannot go through later', async () => {
    const order = await orderFor(supplier, one);

    expect(await supplier.withdraw({ bookingId: 'first', revision: 0 })).toBeNull();
    expect(await supplier.book(order)).toMatchObject({ outcome: 'refused' });
    expect(await supplier.lookUp('first')).toBeNull();
  });

  test('an order that had gone through stands when it is called off', async () => {
    const { reservation } = await supplier.book(await orderFor(supplier, one));

    expect(await supplier.withdraw({ bookingId: 'first', revision: 0 })).toEqual(reservation);
    expect(await supplier.withdraw({ bookingId: 'first', revision: 1 })).toBeNull();
    expect(await supplier.lookUp('first')).toEqual(reservation);
  });

  test('a cancelled booking stays cancelled, whatever is sent again', async () => {
    const order = await orderFor(supplier, one);
    const request = { bookingId: 'first', key: 'cancel-1' };
    await supplier.book(order);

    expect(await supplier.cancel(request)).toEqual({ outcome: 'cancelled' });
    await supplier.book(order);
    expect(await supplier.lookUp('first')).toBeNull();
    expect(await supplier.cancel(request)).toEqual({ outcome: 'cancelled' });
  });
}

/** What the server also expects of a bus adapter. */
export function seatContract(setUp: () => Promise<Subject<BusSupplier>>) {
  let supplier, one, other;
  beforeEach(async () => {
    ({
      supplier,
      selections: [one, other],
    } = await setUp());
  });
  const isBooked = async ({ busTripId, seats }) =>
    (await supplier.seatMap(busTripId)).seats.find(({ seatNo }) => seatNo === seats[0]).booked;

  test('of ten travelers who order one seat at once, one gets it', async () => {
    const orders = await Promise.all(
      Array.from({ length: 10 }, (_, n) => orderFor(supplier, one, `buyer-${n}`)),
    );
    const answers = await Promise.all(orders.map((order) => supplier.book(order)));

    expect(answers.filter(({ outcome }) => outcome === 'confirmed')).toHaveLength(1);
    expect(await isBooked(one)).toBe(true);
  });

  test('a sold seat is free only to its own booking, until that is cancelled', async () => {
    await supplier.book(await orderFor(supplier, one));
    expect(await supplier.quote(one, 'first')).not.toBeNull();
    expect(await supplier.quote(one, 'second')).toBeNull();

    await supplier.cancel({ bookingId: 'first', key: 'cancel-1' });
    expect(await supplier.quote(one, 'second')).not.toBeNull();
  });

  test('moving to another seat frees the first', async () => {
    await supplier.book(await orderFor(supplier, one));
    await supplier.book(await orderFor(supplier, other, 'first', 1));

    expect([await isBooked(one), await isBooked(other)]).toEqual([false, true]);
  });

  test('a move to a seat that has just gone leaves the traveler in the old one', async () => {
    const { reservation } = await supplier.book(await orderFor(supplier, one));
    const move = await orderFor(supplier, other, 'first', 1);
    await supplier.book(await orderFor(supplier, other, 'second'));

    expect(await supplier.book(move)).toMatchObject({ outcome: 'refused' });
    expect(await supplier.lookUp('first')).toEqual(reservation);
    expect(await isBooked(one)).toBe(true);
  });

  test('the quote for two seats is the sum of their fares on the seat map', async () => {
    const picked = [...one.seats, ...other.seats];
    const [a, b] = (await supplier.seatMap(one.busTripId)).seats.filter(({ seatNo }) =>
      picked.includes(seatNo),
    );

    expect(await supplier.quote({ ...one, seats: picked }, 'first')).toMatchObject({
      basePaise: a.basePaise + b.basePaise,
      taxPaise: a.taxPaise + b.taxPaise,
    });
  });
}
