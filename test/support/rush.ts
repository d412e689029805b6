import { dispatch } from '@/functions/src/dispatch';

import { openShop } from './shop';
import { shopper } from './shopper';
import { aWalk } from './wares';

export const BUYERS = 200;
export const PLACES = 20;
const INSTANCES = 4;

export const everyBuyer = (buy) =>
  Promise.allSettled(Array.from({ length: BUYERS }, (_, index) => buy(index)));

/** Buyers are spread over several server instances, which share nothing but the database. */
export async function prepareRush() {
  const shop = await openShop({ excursion: { option: { capacity: PLACES } } });
  const instances = Array.from({ length: INSTANCES }, () => ({ ...shop.server }));
  const buyer = (index) => {
    const call = async (uid, area, action, input) =>
      (await dispatch(instances[index % INSTANCES], area, uid, { action, input })).result;
    return shopper({ ...shop, call }, `buyer-${index}`);
  };
  return {
    shop,
    buyer,
    holdAll: (date) => everyBuyer((index) => buyer(index).hold(aWalk({ date }))),
  };
}
