import { notConnected } from '@/functions/src/adapters/notConnected';

import { createTestServer } from '../support/testServer';

const DATE = '2027-02-10';
const FLIGHT = {
  from: 'delhi',
  to: 'goa',
  date: DATE,
  adults: 1,
  children: 0,
  infants: 0,
  cabin: 'economy',
};
const STAY = { checkIn: DATE, checkOut: '2027-02-12', rooms: 1, guests: 2 };
const BUS = { from: 'mumbai', to: 'goa', date: DATE };
const SEARCHES = [
  ['flights', FLIGHT],
  ['hotels', { ...STAY, keyword: 'Goa' }],
  ['buses', BUS],
];

const t = createTestServer();
const search = (action, input) => t.call(null, 'search', action, input);
const flights = (query = {}) => search('flights', { ...FLIGHT, ...query });
const hotels = (keyword, query = {}) => search('hotels', { ...STAY, keyword, ...query });

beforeAll(async () => {
  const terms = {
    title: 'A deal',
    code: null,
    maxDiscount: 5000,
    validFrom: '2027-01-01',
    validTo: '2027-12-31',
    appOnly: false,
    earlyBirdDays: null,
    lastMinute: false,
    onlyIn: null,
    opensFrom: null,
    opensTo: null,
  };
  const deals = [
    { id: 'fly', mode: 'flight', discountPct: 3 },
    { id: 'fly-soon', mode: 'flight', discountPct: 8, lastMinute: true },
    { id: 'stay', mode: 'hotel', discountPct: 10 },
    { id: 'stay-early', mode: 'hotel', discountPct: 18, earlyBirdDays: 30 },
    { id: 'stay-code', mode: 'hotel', discountPct: 30, code: 'STAY30' },
    { id: 'ride', mode: 'bus', discountPct: 5 },
  ];
  await Promise.all(deals.map((deal) => t.db.doc(`deals/${deal.id}`).set({ ...terms, ...deal })));
});

describe('searching for flights', () => {
  test('a city to an airport and back is listed cheapest first, with round-trip savings', async () => {
    const results = await flights({ from: 'goa', to: 'DEL', returnDate: '2027-02-14' });
    const totals = results.map(({ price }) => price.totalPaise);

    expect(new Set(results.map(({ offer }) => offer.journeys[0].segments[0].from.code))).toEqual(
      new Set(['GOI', 'GOX']),
    );
    expect(totals).toEqual([...totals].sort((a, b) => a - b));
    expect(results.every(({ offer }) => offer.roundTripSavingPaise > 0)).toBe(true);
  });

  test('a flight tomorrow gets the last-minute deal, and one next week does not', async () => {
    expect((await flights({ date: '2027-02-02' }))[0].price.deal.id).toBe('fly-soon');
    expect((await flights())[0].price.deal.id).toBe('fly');
  });

  test.each([
    [{ to: 'atlantis' }, 'could not find that place'],
    [{ to: 'gurugram' }, 'Delhi and Gurugram use the same airport'],
    [{ date: '2027-01-31' }, 'date has passed'],
    [{ infants: 2 }, 'Each infant needs an adult'],
  ])('%j is refused with its cause', async (query, cause) => {
    await expect(flights(query)).rejects.toThrow(cause);
  });

  test('a day that is over in India can still be searched where it is not', async () => {
    await expect(flights({ from: 'HNL', to: 'SFO', date: '2027-01-31' })).resolves.toBeInstanceOf(
      Array,
    );
  });
});

describe('searching for hotels', () => {
  test.each(['Bengaluru', ' BANGALORE ', 'banglore', 'hotels in bangalore'])(
    '"%s" is the city, measured from its centre',
    async (keyword) => {
      const { offers, cityCentre, landmark } = await hotels(keyword);

      expect(new Set(offers.map(({ offer }) => offer.hotel.city))).toEqual(new Set(['Bengaluru']));
      expect([cityCentre.name, landmark]).toEqual(['Bengaluru', null]);
    },
  );

  test('a landmark comes back with the centre of its city', async () => {
    expect(await hotels('taj mahal')).toMatchObject({
      landmark: { name: 'Taj Mahal' },
      cityCentre: { name: 'Agra' },
    });
  });

  test('a picked suggestion decides between namesakes', async () => {
    const { offers } = await hotels('Manali', { placeId: 'manali-tamil-nadu' });
    expect(offers[0].offer.hotel.address).toContain('Tamil Nadu');
  });

  test("a hotel's name finds that hotel, and its page starts at the card's price", async () => {
    const [card] = (await hotels('jaipur')).offers;
    const { id: hotelId, name } = card.offer.hotel;

    expect(await hotels(name)).toMatchObject({ offers: [card], cityCentre: { name: 'Jaipur' } });
    expect((await search('hotel', { ...STAY, hotelId })).rooms[0]).toEqual(card);
  });

  test.each(['qqqq zzzz', 'Leela', 'Marriott', 'OYO'])(
    '"%s" finds nothing, rather than some town',
    async (keyword) => {
      expect(await hotels(keyword)).toEqual({ offers: [], cityCentre: null, landmark: null });
    },
  );

  test('a card shows the best automatic deal, never one that needs a code', async () => {
    const early = await hotels('goa', { checkIn: '2027-03-10', checkOut: '2027-03-12' });

    expect((await hotels('goa')).offers[0].price.deal.id).toBe('stay');
    expect(early.offers[0].price.deal.id).toBe('stay-early');
  });
});

test('the price on a card is the price at Review, in every mode', async () => {
  const { uid } = await t.traveler();
  const [flight] = await flights({ adults: 2, infants: 1, returnDate: '2027-02-14' });
  const [room] = (await hotels('goa')).offers;
  const [bus] = await search('buses', BUS);
  const { seats, boardingPoints } = await search('seatMap', { busTripId: bus.trip.id });
  const { seatNo } = seats.find(({ booked, basePaise }) => !booked && basePaise === bus.basePaise);

  for (const [{ price }, selection] of [
    [flight, { mode: 'flight', offerId: flight.offer.offerId }],
    [room, { mode: 'hotel', offerId: room.offer.offerId }],
    [
      bus,
      {
        mode: 'bus',
        busTripId: bus.trip.id,
        seats: [seatNo],
        boardingPointId: boardingPoints[0].id,
      },
    ],
  ]) {
    const booking = await t.call(uid, 'checkout', 'hold', { requestId: selection.mode, selection });
    expect(price.discountPaise).toBeGreaterThan(0);
    expect(booking.totalPaise).toBe(price.totalPaise);
  }
});

test.each([
  ['hotel', { ...STAY, hotelId: 'gone' }],
  ['seatMap', { busTripId: 'gone' }],
])('a %s that has gone is no longer available', async (action, input) => {
  await expect(search(action, input)).rejects.toThrow('This option is no longer available');
});

test.each(SEARCHES)(
  'a supplier of %s that times out is a failure, not an empty list',
  async (action, input) => {
    const slow = createTestServer();
    await slow.suppliers.timeOut(DATE);
    await expect(slow.call(null, 'search', action, input)).rejects.toMatchObject({
      reason: 'search_failed',
    });
  },
);

test.each(SEARCHES)(
  'with no supplier chosen, %s are plainly not available',
  async (action, input) => {
    const bare = createTestServer(notConnected);
    await expect(bare.call(null, 'search', action, input)).rejects.toThrow('not available yet');
  },
);
