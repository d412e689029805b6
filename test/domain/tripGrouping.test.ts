import { nameTrip, placeBooking } from '@/domain/trips/grouping';

const CITIES = { Delhi: [28.6, 77.2], Goa: [15.4, 73.8], Mumbai: [19.1, 72.9], Leh: [34.1, 77.5] };
const on = (day, hour) => `2027-02-${String(day).padStart(2, '0')}T${hour}:00:00+05:30`;
const stop = (city, at) => ({
  city,
  name: city,
  airport: city,
  lat: CITIES[city][0],
  lng: CITIES[city][1],
  at,
});
const leg = (from, to, day, hour = 10) => ({
  from: stop(from, on(day, hour)),
  to: stop(to, on(day, hour + 2)),
});

const flight = (...segments) => ({ mode: 'flight', journeys: [{ segments }] });
const bus = (trip) => ({ mode: 'bus', trip, boardingPoint: trip.from });
const hotel = (city, from, to) => ({
  mode: 'hotel',
  hotel: stop(city),
  checkIn: on(from, 14),
  checkOut: on(to, 11),
});
const excursion = (city, day) => ({
  mode: 'package',
  destination: city,
  operator: {},
  meetingPoint: stop(city),
  start: on(day, 16),
  end: on(day, 18),
});

/** The size of each trip after booking these one after another. */
function tripSizes(offers) {
  let [trips, bookings] = [[], []];
  for (const [index, details] of offers.entries()) {
    const { trip = { id: `trip-${index}` }, absorbed } = placeBooking(
      { details, joinsSharedTrip: null },
      trips,
      bookings,
    );
    const moves = ({ tripId }) => !tripId || absorbed.some(({ id }) => id === tripId);
    trips = [...new Set([...trips, trip])].filter((each) => !absorbed.includes(each));
    bookings = [...bookings, { details, status: 'confirmed' }].map((each) =>
      moves(each) ? { ...each, tripId: trip.id } : each,
    );
  }
  return trips.map(({ id }) => bookings.filter(({ tripId }) => tripId === id).length);
}

const everyOrder = (items) =>
  items.length
    ? items.flatMap((item) =>
        everyOrder(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
      )
    : [[]];

const goaHoliday = [
  flight(leg('Delhi', 'Goa', 10)),
  excursion('Goa', 12),
  flight(leg('Goa', 'Delhi', 20)),
];

test.each([
  ['a flight out, an excursion and a flight back', goaHoliday],
  [
    'the same with a hotel and a bus',
    [
      ...goaHoliday.slice(0, 2),
      hotel('Goa', 10, 15),
      bus(leg('Goa', 'Mumbai', 15, 12)),
      flight(leg('Mumbai', 'Delhi', 18)),
    ],
  ],
  [
    'a long stay between two flights',
    [flight(leg('Delhi', 'Goa', 1)), excursion('Goa', 20), flight(leg('Goa', 'Delhi', 28))],
  ],
])('%s, booked in any order, are one trip', (_, offers) => {
  for (const order of everyOrder(offers)) expect(tripSizes(order)).toEqual([offers.length]);
});

test.each([
  ['another holiday the week after coming home', flight(leg('Delhi', 'Leh', 25))],
  ['an outing at home the weekend before', excursion('Delhi', 6)],
  ['an excursion far away on the same dates', excursion('Leh', 12)],
])('%s is a trip of its own', (_, offer) => {
  expect(tripSizes([...goaHoliday, offer])).toEqual([3, 1]);
});

test('a trip is named for where it goes, not where it connects', () => {
  expect(nameTrip([flight(leg('Delhi', 'Mumbai', 10), leg('Mumbai', 'Goa', 10, 14))])).toBe(
    'Goa, February',
  );
  expect(nameTrip([...goaHoliday].reverse())).toBe('Goa, February');
  const inMargao = { ...hotel('Goa', 10, 12), hotel: { ...stop('Goa'), city: 'Margao' } };
  expect(nameTrip([inMargao, flight(leg('Delhi', 'Goa', 10, 20))])).toBe('Goa, February');
});
