import { HOUR, MINUTE } from '@/domain/time';

import { aBoat, anOuting, aSailing, EXAMPLE } from '../support/catalogue';
import { shopper } from '../support/shopper';
import { createTestServer } from '../support/testServer';

const BOAT = 'udaipur-lake-boat';
const seats = (adult, fields) => aSailing({ mode: 'package', party: { adult }, ...fields });

async function openCatalogue() {
  const t = createTestServer();
  const [admin, asha, ravi] = await Promise.all([t.admin(), t.traveler(), t.traveler()]);
  const staff = (action, input) => t.call(admin.uid, 'staff', action, input);
  const publish = (content) => staff('publish', { content });
  return {
    ...t,
    staff,
    publish,
    counts: await publish(EXAMPLE),
    republish: (fields) => publish({ excursions: [aBoat(fields)] }),
    read: async (path) => (await t.db.doc(path).get()).data(),
    rate: ({ uid }, { id }, stars) => t.call(uid, 'bookings', 'rate', { bookingId: id, stars }),
    asha: shopper(t, asha.uid),
    ravi: shopper(t, ravi.uid),
  };
}

describe('publishing', () => {
  test('the example file goes on sale, with its cards, front page and coupon', async () => {
    const { counts, read, asha } = await openCatalogue();
    expect(counts).toEqual({ excursions: 1, packages: 1, deals: 1 });
    expect(await read('catalogue/front')).toMatchObject({
      destinations: [{ id: 'udaipur', excursions: 1 }],
      categories: ['cruises'],
    });
    expect(await read('packageCards/udaipur-weekend')).toMatchObject({ fromPricePaise: 1_250_000 });
    expect(await read(`packageCards/${BOAT}`)).not.toHaveProperty('description');
    const booking = await asha.applyCode(await asha.hold(seats(1)), 'lakes15');
    expect(booking.totalPaise).toBe(72_000);
  });

  test('only an admin can publish or withdraw', async () => {
    const t = await openCatalogue();
    const callers = [
      [null, 'signed_out'],
      [t.asha.uid, 'forbidden'],
      [(await t.agent()).uid, 'forbidden'],
    ];
    for (const [uid, reason] of callers) {
      await expect(t.call(uid, 'staff', 'publish', { content: EXAMPLE })).rejects.toMatchObject({
        reason,
      });
      await expect(
        t.call(uid, 'staff', 'withdraw', { kind: 'package', id: BOAT }),
      ).rejects.toMatchObject({ reason });
    }
  });

  test('one bad item keeps the good ones in its file from being published', async () => {
    const { publish, read } = await openCatalogue();
    const file = { excursions: [anOuting('fort')], deals: [{ ...EXAMPLE.deals[0], id: 'copy' }] };
    await expect(publish(file)).rejects.toThrow(
      'Deal "copy", code: LAKES15 belongs to the deal "udaipur-lakes"',
    );
    expect(
      await Promise.all(['packages/fort', 'packageCards/fort', 'deals/copy'].map(read)),
    ).toEqual([undefined, undefined, undefined]);
  });

  test('a package cannot take over the id of an excursion', async () => {
    const { publish } = await openCatalogue();
    await expect(publish({ packages: [{ ...EXAMPLE.packages[0], id: BOAT }] })).rejects.toThrow(
      'id: Is already the id of an excursion',
    );
  });

  test('two editors publishing at once both reach the front page, but cannot share a code', async () => {
    const { publish, read } = await openCatalogue();
    await Promise.all(
      ['goa', 'agra'].map((id) => publish({ excursions: [anOuting(id, { destination: id })] })),
    );
    expect((await read('catalogue/front')).destinations.map(({ id }) => id)).toEqual([
      'agra',
      'goa',
      'udaipur',
    ]);

    const tries = await Promise.allSettled(
      ['a', 'b'].map((id) => publish({ deals: [{ ...EXAMPLE.deals[0], id, code: 'NEW' }] })),
    );
    expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('a withdrawn excursion leaves the lists and stops selling, while its bookings stand', async () => {
    const { staff, read, asha, ravi } = await openCatalogue();
    const booking = await asha.buy(seats(1));
    await staff('withdraw', { kind: 'package', id: BOAT });
    expect(await read(`packageCards/${BOAT}`)).toBeUndefined();
    expect((await read('catalogue/front')).destinations).toEqual([]);
    await expect(ravi.hold(seats(1))).rejects.toMatchObject({ reason: 'unavailable' });
    expect((await asha.settle(booking)).status).toBe('confirmed');
  });

  test('a withdrawn code stops working, and a mistyped id is reported', async () => {
    const { staff, asha } = await openCatalogue();
    await staff('withdraw', { kind: 'deal', id: 'udaipur-lakes' });
    await expect(asha.applyCode(await asha.hold(seats(1)), 'LAKES15')).rejects.toThrow('no offer');
    await expect(staff('withdraw', { kind: 'package', id: 'boat' })).rejects.toMatchObject({
      reason: 'not_found',
    });
  });
});

describe('capacity', () => {
  test('cannot fall below what is sold or held, until the hold lapses', async () => {
    const { republish, clock, asha, ravi } = await openCatalogue();
    await asha.buy(seats(2));
    await ravi.hold(seats(1));
    await expect(republish({ shared: { capacity: 2 } })).rejects.toThrow(
      'options["shared"].capacity: 2 is below the 3 sold or held for Mon 15 Mar 2027 at 10:00',
    );

    clock.advance(11 * MINUTE);
    await republish({ shared: { capacity: 2 } });
    await expect(ravi.hold(seats(1))).rejects.toMatchObject({ reason: 'unavailable' });
    await republish({ shared: { capacity: 3 } });
    expect((await ravi.hold(seats(1))).status).toBe('pending');
  });

  test('a cut that races a buyer never leaves a departure oversold', async () => {
    const { republish, asha, ravi } = await openCatalogue();
    await asha.buy(seats(2));
    const tries = await Promise.allSettled([
      republish({ shared: { capacity: 2 } }),
      ravi.hold(seats(1)),
    ]);
    expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('a departure with travelers cannot be dropped until it is cancelled', async () => {
    const { republish, staff, asha } = await openCatalogue();
    await asha.buy(seats(1));
    const drops = {
      startTimes: ['17:00'],
      closedDates: ['2027-03-15'],
      weekdays: ['tue'],
      season: { from: '10-01', to: '02-28' },
    };
    for (const [field, value] of Object.entries(drops)) {
      await expect(republish({ shared: { [field]: value } })).rejects.toThrow(
        `${field}: Drops a departure with 1 sold`,
      );
    }
    const options = aBoat().options.slice(1);
    await expect(republish({ options })).rejects.toThrow('options: Drops "shared"');

    await staff('cancelDeparture', aSailing({ reason: 'Low water' }));
    expect(await republish({ options })).toMatchObject({ excursions: 1 });
  });

  test('a departure that has left no longer holds the editor back', async () => {
    const { republish, clock, asha } = await openCatalogue();
    await asha.buy(seats(3));
    clock.set('2027-03-15T10:00:00+05:30');
    expect(await republish({ shared: { capacity: 1 } })).toMatchObject({ excursions: 1 });
  });
});

describe('rating', () => {
  const ENDS = '2027-03-15T11:00:00+05:30';

  test('each traveler who went counts once, and the stars outlast an edit', async () => {
    const { rate, read, republish, clock, asha, ravi } = await openCatalogue();
    const [hers, his] = await Promise.all([asha.buy(seats(1)), ravi.buy(seats(1))]);
    clock.set(ENDS);
    await Promise.all([rate(asha, hers, 5), rate(asha, hers, 5), rate(ravi, his, 4)]);
    await expect(rate(asha, hers, 1)).rejects.toThrow('already rated');
    expect(await read(`packageCards/${BOAT}`)).toMatchObject({ rating: 4.5, ratingCount: 2 });

    await republish({ title: 'Pichola at dusk' });
    expect((await read(`packages/${BOAT}`)).stars).toEqual({ 1: 0, 2: 0, 3: 0, 4: 1, 5: 1 });
    expect(await read(`packageCards/${BOAT}`)).toMatchObject({
      title: 'Pichola at dusk',
      rating: 4.5,
    });
  });

  test('nobody else can rate: not before the end, unpaid, cancelled or on another’s booking', async () => {
    const { rate, read, clock, asha, ravi } = await openCatalogue();
    const [went, cancelled] = [await asha.buy(seats(1)), await asha.buy(seats(1))];
    await asha.cancel(cancelled, 84_000);
    const unpaid = await asha.hold(seats(1));

    clock.set(Date.parse(ENDS) - 1);
    await expect(rate(asha, went, 5)).rejects.toMatchObject({ reason: 'not_now' });
    clock.advance(HOUR);
    await expect(rate(asha, cancelled, 1)).rejects.toMatchObject({ reason: 'not_now' });
    await expect(rate(asha, unpaid, 1)).rejects.toMatchObject({ reason: 'not_now' });
    await expect(rate(ravi, went, 1)).rejects.toMatchObject({ reason: 'not_found' });
    expect((await read(`packageCards/${BOAT}`)).ratingCount).toBe(0);
  });

  test('rating a withdrawn excursion does not put it back on sale', async () => {
    const { rate, read, staff, clock, asha } = await openCatalogue();
    const booking = await asha.buy(seats(1));
    await staff('withdraw', { kind: 'package', id: BOAT });
    clock.set(ENDS);
    expect((await rate(asha, booking, 3)).rating).toBe(3);
    expect(await read(`packageCards/${BOAT}`)).toBeUndefined();
  });
});
