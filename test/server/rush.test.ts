import { BUYERS, everyBuyer, PLACES, prepareRush } from '../support/rush';
import { aWalk } from '../support/wares';

const sold = (results) => results.filter(({ value }) => value?.status === 'confirmed').length;

test('200 buyers at once for 20 places: exactly 20 are sold, and the rest are told so', async () => {
  const { shop, buyer } = await prepareRush();
  const results = await everyBuyer((index) => buyer(index).buy(aWalk()));

  expect(sold(results)).toBe(PLACES);
  expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual(
    Array(BUYERS - PLACES).fill('This option is no longer available'),
  );
  expect(await shop.all('departures')).toMatchObject([{ sold: PLACES, holds: {} }]);
  expect(shop.ledger()).toHaveLength(PLACES);
}, 90_000);

test('control: the same race gives out too many places once writes lose their condition', async () => {
  const { shop, holdAll } = await prepareRush();
  const guarded = shop.db.batch.bind(shop.db);
  shop.db.batch = () => {
    const batch = guarded();
    batch.create = batch.update = (ref, fields) => batch.set(ref, fields);
    return batch;
  };

  const results = await holdAll('2027-03-15');
  expect(results.filter(({ value }) => value).length).toBeGreaterThan(PLACES);
}, 90_000);
