import { orderFor, seatContract, supplierContract } from './suppliers.contract';
import { selectionOf, standIns } from './suppliers.support';

describe('the stand-in flight supplier', () => {
  supplierContract(async () => {
    const { flights, fly } = standIns();
    return { supplier: flights, selections: (await fly('DEL', 'GOI')).map(selectionOf) };
  });
});

describe('the stand-in hotel supplier', () => {
  supplierContract(async () => {
    const { hotels, stayIn } = standIns();
    return { supplier: hotels, selections: (await stayIn('jaipur')).map(selectionOf) };
  });
});

describe('the stand-in bus supplier', () => {
  async function setUp() {
    const { buses, ride } = standIns();
    const [{ trip }] = await ride('mumbai', 'goa');
    const { seats, boardingPoints } = await buses.seatMap(trip.id);
    const selections = seats
      .filter(({ booked }) => !booked)
      .map(({ seatNo }) => ({
        mode: 'bus',
        busTripId: trip.id,
        seats: [seatNo],
        boardingPointId: boardingPoints[0].id,
      }));
    return { supplier: buses, selections };
  }
  supplierContract(setUp);
  seatContract(setUp);
});

describe('a stand-in made to misbehave', () => {
  let flights, controls, state, selection, order;
  beforeEach(async () => {
    const suppliers = standIns();
    ({ flights, controls, state } = suppliers);
    selection = selectionOf((await suppliers.fly('DEL', 'BOM'))[0]);
    order = await orderFor(flights, selection);
  });

  test('changes the fare for one booking and no other', async () => {
    await controls.changeFare('first', 50_000);

    expect((await flights.quote(selection, 'first')).basePaise).toBe(
      order.offer.basePaise + 50_000,
    );
    expect(await flights.quote(selection, 'second')).toEqual(order.offer);
  });

  test('sells out an offer between the quote and the order', async () => {
    await controls.sellOut(selection.offerId);

    expect(await flights.quote(selection, 'second')).toBeNull();
    expect(await flights.book(order)).toMatchObject({ outcome: 'refused' });
  });

  test.each([
    ['timeOut', 0],
    ['loseAnswers', 1],
  ])('after %s it has %i reservations, and one after a retry', async (control, made) => {
    await controls[control]('first');
    await expect(flights.book(order)).rejects.toThrow('timed out');
    expect(await controls.ledger('first')).toHaveLength(made);

    await controls.restore('first');
    await flights.book(order);
    expect(await controls.ledger('first')).toHaveLength(1);
  });

  test('refuses a booking or a cancellation with its reason', async () => {
    await controls.refuseBooking('second', 'Closed for sale.');
    await controls.refuseCancellation('first', 'Already checked in.');
    await flights.book(order);

    expect(await flights.book({ ...order, bookingId: 'second' })).toEqual({
      outcome: 'refused',
      reason: 'Closed for sale.',
    });
    expect(await flights.cancel({ bookingId: 'first', key: 'k' })).toEqual({
      outcome: 'refused',
      reason: 'Already checked in.',
    });
    expect(await controls.ledger()).toMatchObject([{ bookingId: 'first', status: 'live' }]);
  });

  test('remembers its reservations over a restart', async () => {
    const { reservation } = await flights.book(order);
    const restarted = standIns(JSON.parse(JSON.stringify(state)));

    expect(await restarted.flights.lookUp('first')).toEqual(reservation);
  });
});
