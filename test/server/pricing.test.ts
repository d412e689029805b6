import { openShop } from '../support/shop';
import { aDeal, anExcursion, aWalk } from '../support/wares';

const pricedAt = (price) => ({ option: { tickets: [{ id: 'adult', name: 'Adult', price }] } });

test('3 tickets at ₹99.90 with 5% tax are 31,469 paise on the booking and the charge', async () => {
  const { asha, ledger } = await openShop({ excursion: { taxPct: 5, ...pricedAt(99.9) } });
  const booking = await asha.buy(aWalk({ party: { adult: 3 } }));
  expect(booking).toMatchObject({ taxPaise: 1499, totalPaise: 31_469 });
  expect(ledger()).toEqual([[31_469, 0]]);
});

describe('coupons', () => {
  const deals = [
    aDeal({ id: 'automatic' }),
    aDeal({ id: 'big', code: 'GOA30', discountPct: 30 }),
    aDeal({ id: 'small', code: 'FIVE', discountPct: 5 }),
    aDeal({ id: 'old', code: 'DIWALI', discountPct: 50, validTo: '2027-01-31' }),
  ];

  test('" goa30 " is GOA30, replaces the automatic deal, and is what gets charged', async () => {
    const { asha, ledger } = await openShop({ deals });
    const held = await asha.review(await asha.hold(aWalk()));
    expect(held.totalPaise).toBe(90_000);
    await asha.finish(await asha.pay(await asha.applyCode(held, ' goa30 ')));
    expect(ledger()).toEqual([[70_000, 0]]);
  });

  test('a refused coupon says why, and the carried one stays until it is removed', async () => {
    const { asha, stored } = await openShop({ deals });
    const held = await asha.hold(aWalk(), { code: 'GOA30' });
    await expect(asha.applyCode(held, 'five')).rejects.toThrow(
      'FIVE saves ₹50, and you already save',
    );
    await expect(asha.applyCode(held, 'diwali')).rejects.toThrow('DIWALI ended on Sun 31 Jan.');
    await expect(asha.applyCode(held, 'nope')).rejects.toThrow('no offer with the code NOPE');
    expect((await stored(held)).totalPaise).toBe(70_000);
    expect((await asha.applyCode(held, null)).totalPaise).toBe(90_000);
  });
});

test('a fare that changed is shown old and new, and charged only once accepted', async () => {
  const { asha, put, ledger, state } = await openShop();
  const held = await asha.review(await asha.hold(aWalk()));
  await put('packages', anExcursion({ taxPct: 20 }));

  const answer = await asha.pay(held);
  expect(answer).toMatchObject({
    outcome: 'price_changed',
    oldTotalPaise: 100_000,
    newTotalPaise: 120_000,
  });
  expect(state.payments.intents).toEqual({});
  await asha.finish(await asha.pay(answer.booking));
  expect(ledger()).toEqual([[120_000, 0]]);
});

test('a total that the app makes up is never charged', async () => {
  const { asha } = await openShop();
  const held = await asha.review(await asha.hold(aWalk()));
  expect(await asha.pay(held, { acceptedTotalPaise: 1 })).toMatchObject({
    outcome: 'price_changed',
    newTotalPaise: 100_000,
  });
});
