import { openShop } from '../support/shop';
import { aWalk } from '../support/wares';

async function jaipurShop() {
  const shop = await openShop();
  const { asha } = shop;
  return {
    ...shop,
    out: await asha.findFlight('Mumbai', 'Jaipur', '2027-03-13'),
    back: await asha.findFlight('Jaipur', 'Mumbai', '2027-03-24'),
    room: await asha.findRoom('Jaipur', '2027-03-14', '2027-03-17'),
    editTrip: ({ tripId }, fields) => shop.db.doc(`trips/${tripId}`).update(fields),
  };
}

async function expectOneTrip({ all }, name) {
  const trips = await all('trips');
  expect(trips).toMatchObject([{ name }]);
  expect(new Set((await all('bookings')).map(({ tripId }) => tripId))).toEqual(
    new Set([trips[0].id]),
  );
}

test('the flight out, booked last, joins the excursion and the flight back into one trip', async () => {
  const shop = await jaipurShop();
  const { asha, out, back, editTrip } = shop;
  const [first, second] = [await asha.buy(back), await asha.buy(aWalk())];
  expect(second.tripId).not.toBe(first.tripId);
  await editTrip(first, { name: 'Holi' });
  await asha.buy(out);
  await expectOneTrip(shop, 'Holi');
});

test('a bus, a hotel and an excursion confirmed at the same moment make one trip', async () => {
  const shop = await jaipurShop();
  const { asha, room } = shop;
  const seats = await asha.findSeats('Delhi', 'Jaipur', '2027-03-13');
  await Promise.all([room, aWalk(), seats(0)].map((selection) => asha.buy(selection)));
  await expectOneTrip(shop, 'Jaipur, March');
});

test('a trip that is being shared gains a booking only if the traveler agreed', async () => {
  const { asha, out, room, editTrip } = await jaipurShop();
  const shared = await asha.buy(room);
  await editTrip(shared, { shareEnabled: true, shareToken: 'a'.repeat(32) });
  expect((await asha.buy(out)).tripId).not.toBe(shared.tripId);
  expect((await asha.buy(aWalk(), { joinsSharedTrip: shared.tripId })).tripId).toBe(shared.tripId);
});

test('a booking moves to a trip of its own and back, and never into someone else’s', async () => {
  const shop = await jaipurShop();
  const { asha, ravi, room, call } = shop;
  const { tripId } = await asha.buy(room);
  const { id: bookingId } = await asha.buy(aWalk());
  const move = (to) => call(asha.uid, 'bookings', 'move', { bookingId, tripId: to });

  expect((await move(null)).tripId).not.toBe(tripId);
  await move(tripId);
  await expectOneTrip(shop, 'Jaipur, March');

  const theirs = await ravi.buy(aWalk(), { joinsSharedTrip: tripId });
  expect(theirs.tripId).not.toBe(tripId);
  await expect(move(theirs.tripId)).rejects.toMatchObject({ reason: 'not_found' });
});
