import { bookingFrom } from '@/domain/booking/stored';

import { shopper } from './shopper';
import { createTestServer } from './testServer';
import { anExcursion } from './wares';

/** A test server with an excursion on sale and two travelers, Asha and Ravi. */
export async function openShop({ excursion = {}, deals = [], ...options } = {}) {
  const shop = createTestServer(options);
  const put = (collection, item) => shop.db.collection(collection).doc(item.id).set(item);
  const [asha, ravi] = await Promise.all([
    shop.traveler(),
    shop.traveler(),
    put('packages', anExcursion(excursion)),
    ...deals.map((deal) => put('deals', deal)),
  ]);
  return {
    ...shop,
    put,
    asha: { ...shopper(shop, asha.uid), phone: asha.phone },
    ravi: { ...shopper(shop, ravi.uid), phone: ravi.phone },
    all: async (collection) =>
      (await shop.db.collection(collection).get()).docs.map((doc) => doc.data()),
    stored: async ({ id }) => bookingFrom((await shop.db.doc(`bookings/${id}`).get()).data()),
    /** The provider's own ledger, as [charged, refunded] for each charge. */
    ledger: () =>
      shop.bank.charges().map(({ amountPaise, refundedPaise }) => [amountPaise, refundedPaise]),
  };
}

export const statusesOf = ({ history }) => history.map(({ status }) => status);
