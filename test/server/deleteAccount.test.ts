import { COLLECTIONS } from '@/domain/collections';
import { HOUR } from '@/domain/time';

import { openShop } from '../support/shop';
import { PASSPORT, shopper } from '../support/shopper';
import { aWalk } from '../support/wares';

const deleteAccount = ({ call }, uid) => call(uid, 'account', 'deleteAccount', { confirmed: true });

test('deleting an account erases the person, and an unfinished refund still arrives', async () => {
  const shop = await openShop();
  const { uid, phone } = await shop.traveler({
    profile: true,
    card: true,
    email: 'asha@example.com',
  });
  const leaver = shopper(shop, uid);
  await leaver.buy(aWalk({ date: '2027-03-16' }));
  shop.bank.answerRefundsWith('pending');
  await leaver.cancel(await leaver.buy(aWalk()), 100_000);

  await deleteAccount(shop, uid);
  shop.bank.answerRefundsWith('succeeded');
  shop.clock.advance(HOUR);
  await shop.sweep();

  const everything = JSON.stringify(await Promise.all(Object.values(COLLECTIONS).map(shop.all)));
  expect(['Asha', 'asha@', phone, PASSPORT].filter((trace) => everything.includes(trace))).toEqual(
    [],
  );
  expect([await shop.all('trips'), shop.bank.savedCards()]).toEqual([[], []]);
  expect((await shop.server.auth.getUsers([{ uid }])).users).toEqual([]);
  expect(shop.ledger()).toContainEqual([100_000, 100_000]);
});

test('an account is not deleted while a payment is with the bank', async () => {
  const shop = await openShop();
  await shop.hangPayment((await shop.asha.reachPayment(aWalk())).url);
  await expect(deleteAccount(shop, shop.asha.uid)).rejects.toThrow('still being confirmed');
  expect(await shop.all('users')).toHaveLength(2);
});
