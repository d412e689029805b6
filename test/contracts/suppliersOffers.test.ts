import fc from 'fast-check';

import { busTowns, hasRoute } from '@/dev/standIns/suppliers/buses/network';
import { servicesOn } from '@/dev/standIns/suppliers/buses/timetable';
import { BUS_TYPES } from '@/domain/buses/offer';
import { allPlaces } from '@/domain/places/directory';
import { distanceKm } from '@/domain/places/distance';
import { dateOf, HOUR, instantOf } from '@/domain/time';

import { DATE, selectionOf, standIns, STAY } from './suppliers.support';

const { flights, hotels, buses, clock, fly, stayIn, ride } = standIns();
const segmentsOf = ({ journeys }) => journeys.flatMap(({ segments }) => segments);

describe('stand-in flights', () => {
  test('any two airports have a round trip whose flights join up, and it quotes the same', async () => {
    const airport = fc.constantFrom(...allPlaces().filter(({ code }) => code));
    await fc.assert(
      fc.asyncProperty(airport, airport, async (a, b) => {
        fc.pre(distanceKm(a, b) > 200);
        const offers = await fly(a.code, b.code, { returnDate: '2027-02-20' });
        expect(offers.length).toBeGreaterThan(0);
        expect(await flights.quote(selectionOf(offers[0]), 'any')).toEqual(offers[0]);

        const stops = segmentsOf(offers.at(-1)).flatMap(({ from, to }) => [from, to]);
        const times = stops.map(({ at }) => instantOf(at));
        const codes = stops.map(({ code }) => code).join(' ');
        expect(dateOf(stops[0].at)).toBe(DATE);
        expect(times).toEqual([...new Set(times)].sort((x, y) => x - y));
        expect(codes).toMatch(/^(\w+)( (\w+) \3)+ \1$/);
        expect(codes).toMatch(new RegExp(`^${a.code} .*${b.code}`));
      }),
      { seed: 4, numRuns: 200 },
    );
  });

  test('times carry the offset of their own airport on that day', async () => {
    const landing = async (date) => segmentsOf((await fly('DEL', 'LHR', { date }))[0]).at(-1).to.at;

    expect(await landing('2027-02-10')).toMatch(/\+00:00$/);
    expect(await landing('2027-07-10')).toMatch(/\+01:00$/);
  });

  test('Delhi to Goa has Indian airlines, non-stop and not, refundable and not', async () => {
    const offers = await fly('DEL', 'GOI');

    expect(new Set(offers.flatMap(segmentsOf).map(({ airline }) => airline))).toEqual(
      new Set(['6E', 'AI', 'IX', 'QP', 'SG']),
    );
    expect(new Set(offers.map((offer) => segmentsOf(offer).length))).toEqual(new Set([1, 2]));
    expect(new Set(offers.map(({ policy }) => policy.length > 0))).toEqual(new Set([true, false]));
  });

  test('a better cabin, a bigger party and a later purchase cost more', async () => {
    const fareOf = async (search) => (await search)[0].basePaise;
    const late = standIns();
    late.clock.set('2027-02-09T10:00:00+05:30');
    const usual = await fareOf(fly('DEL', 'BOM'));

    expect(await fareOf(fly('DEL', 'BOM', { cabin: 'business' }))).toBeGreaterThan(usual * 2);
    expect(await fareOf(fly('DEL', 'BOM', { children: 1 }))).toBeGreaterThan(usual * 1.5);
    expect(await fareOf(late.fly('DEL', 'BOM'))).toBeGreaterThan(usual);
  });

  test('today has flights in the next hours, and none that has left', async () => {
    const offers = await fly('DEL', 'BOM', { date: '2027-02-01' });
    const soonest = Math.min(...offers.map((offer) => instantOf(segmentsOf(offer)[0].from.at)));

    expect(soonest - clock.now()).toBeGreaterThan(HOUR);
    expect(soonest - clock.now()).toBeLessThan(5 * HOUR);
  });
});

describe('stand-in hotels', () => {
  test('any place has hotels near it, each with a name of its own', async () => {
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...allPlaces()), async (place) => {
        const found = (await stayIn(place.id)).map(({ hotel }) => hotel);
        const nearestKm = Math.min(...found.map((hotel) => distanceKm(hotel, place)));

        expect(nearestKm).toBeLessThan(place.kind === 'region' ? 30 : 5);
        expect(new Set(found.map(({ name }) => name)).size).toBe(found.length);
      }),
      { seed: 5, numRuns: 150 },
    );
  });

  test('a hotel is found by its name alone, with the cheapest of its rooms', async () => {
    const offer = (await stayIn('udaipur'))[7];
    const { rooms } = await hotels.detail({ ...STAY, hotelId: offer.hotel.id });

    expect(await hotels.search({ ...STAY, name: offer.hotel.name.toUpperCase() })).toEqual([offer]);
    expect(Math.min(...rooms.map(({ basePaise }) => basePaise))).toBe(offer.basePaise);
  });
});

describe('stand-in buses', () => {
  test('more than 1,000 operators run about 11,000 routes, which reach every mainland town', () => {
    const routes = busTowns().flatMap((a, index) =>
      busTowns()
        .slice(index + 1)
        .filter((b) => hasRoute(a, b))
        .map((b) => [a, b]),
    );
    // A fifth of the routes is enough to meet that many operators.
    const operators = new Set(
      routes
        .filter((_, index) => index % 5 === 0)
        .flatMap(([a, b]) => servicesOn(DATE, a, b).map(({ trip }) => trip.operator)),
    );

    expect(routes.length).toBeGreaterThan(10_500);
    expect(routes.length).toBeLessThan(11_500);
    expect(operators.size).toBeGreaterThan(1000);
    expect(new Set(routes.flat()).size).toBe(busTowns().length);
  });

  test.each([
    ['mumbai', 'goa'],
    ['bengaluru', 'chennai'],
    ['delhi', 'manali'],
    ['delhi', 'jaipur'],
    ['hyderabad', 'kakinada'],
    ['chennai', 'kanyakumari'],
    ['bengaluru', 'kerala'],
    ['siliguri', 'gangtok'],
  ])('%s and %s have all five types of bus, both ways', async (a, b) => {
    for (const listings of [await ride(a, b), await ride(b, a)]) {
      expect(new Set(listings.flatMap(({ trip }) => trip.types))).toEqual(new Set(BUS_TYPES));
    }
  });

  test('no bus crosses the sea or the whole country', async () => {
    for (const to of ['port-blair', 'colombo-lk', 'leh'])
      expect(await ride('chennai', to)).toEqual([]);
  });

  test('a seat map agrees with its listing, and only a sleeper has two decks', async () => {
    for (const { trip, seatsLeft, basePaise } of await ride('mumbai', 'goa')) {
      const { seats } = await buses.seatMap(trip.id);
      const free = seats.filter(({ booked }) => !booked);

      expect(free).toHaveLength(seatsLeft);
      expect(seatsLeft).toBeLessThan(seats.length);
      expect(Math.min(...free.map((seat) => seat.basePaise))).toBe(basePaise);
      expect(seats.some(({ deck }) => deck === 'upper')).toBe(trip.types.includes('sleeper'));
    }
  });

  test('the last bus of the day picks up after midnight, on the next date', async () => {
    const [{ trip }] = await ride('bengaluru', 'chennai');
    const { boardingPoints } = await buses.seatMap(trip.id);

    expect(boardingPoints.slice(0, 2).map(({ at }) => at)).toEqual([
      '2027-02-10T23:45:00+05:30',
      '2027-02-11T00:10:00+05:30',
    ]);
  });
});
