import { act, screen } from '@testing-library/react-native';
import { notificationAsync, selectionAsync } from 'expo-haptics';

import { MINUTE } from '@/domain/time';

import { aSeatHold, BUSES, SEAT_MAP } from '../support/searchSamples';
import { BUS } from '../support/tripSamples';
import { aDeal } from '../support/wares';
import { backend, openApp } from './support';
import {
  button,
  checkbox,
  radio,
  sentTo,
  startOnFirstOfFebruary,
  textsOf,
  refusing,
} from './support/search';

jest.mock('expo-haptics');
startOnFirstOfFebruary();
beforeEach(() => jest.clearAllMocks());

async function open(link, docs = {}) {
  const [hold, seatMap] = [refusing(), jest.fn(() => SEAT_MAP)];
  const calls = {
    'search.buses': () => BUSES,
    'search.seatMap': seatMap,
    'checkout.hold': hold,
    'bookings.startChange': hold,
  };
  return { ...(await openApp(link, { signedIn: true, docs, calls })), hold, seatMap };
}

const berth = (seatNo, state = 'available') => screen.findByLabelText(`Berth ${seatNo}, ${state}`);
const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

test('bus types combine, and a combination that no bus has can be cleared', async () => {
  const { user } = await open('/buses/results?from=mumbai&to=goa&date=2027-02-20');
  await user.press(await checkbox('AC'));
  expect(textsOf('operator')).toEqual(['Coast Cruiser', 'Konkan Lines']);
  await user.press(await checkbox('Sleeper'));
  expect(textsOf('operator')).toEqual(['Konkan Lines']);

  await user.press(await checkbox('Deluxe'));
  await user.press(await button('Clear filters'));
  expect(screen.getByText('4 buses')).toBeOnTheScreen();
});

test('a traveler picks berths on both decks and a stop after midnight, at the price with the deal', async () => {
  const { user, hold } = await open('/bus/night-bus', { deals: [aDeal({ mode: 'bus' })] });
  expect(await button('Pick up to 6 seats')).toBeDisabled();
  await user.press(await berth('L2'));
  await user.press(await berth('U1'));
  expect(screen.getByTestId('total')).toHaveTextContent('₹2,280');
  expect(selectionAsync).toHaveBeenCalledTimes(2);

  await user.press(await button('Boarding point'));
  expect(await button('Continue')).toBeDisabled();
  expect(await radio(/Toll Plaza/)).toHaveTextContent(/Sun 21 Feb.*00:25/);
  await user.press(await radio(/Toll Plaza/));
  await user.press(await button('Continue'));

  expect((await sentTo(hold)).selection).toEqual({
    mode: 'bus',
    busTripId: 'night-bus',
    seats: ['L2', 'U1'],
    boardingPointId: 'toll',
  });
});

test('a seventh seat is refused, with a reason and a buzz', async () => {
  const { user } = await open('/bus/night-bus');
  for (const seatNo of ['U1', 'U2', 'U3', 'U4', 'U5', 'U6', 'L2'])
    await user.press(await berth(seatNo));
  expect(await berth('L2')).not.toBeChecked();
  expect(screen.getByText(/You can pick up to 6 seats/)).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('a pick that someone else holds is dropped at once, and is free again when their time is up', async () => {
  const { user } = await open('/bus/night-bus');
  await user.press(await berth('L2'));
  await act(async () => backend.put('busSeatHolds', aSeatHold('L2', Date.now() + MINUTE)));
  expect(await berth('L2', 'held')).toBeDisabled();
  expect(screen.getByText('Someone just took L2. Pick another seat.')).toBeOnTheScreen();

  await wait(MINUTE);
  expect(await berth('L2')).toBeEnabled();
});

test('a seat sold at the operator’s counter shows as booked within 30 seconds', async () => {
  const { seatMap } = await open('/bus/night-bus');
  await berth('U6');
  seatMap.mockReturnValue({
    ...SEAT_MAP,
    seats: SEAT_MAP.seats.map((seat) => ({ ...seat, booked: seat.seatNo === 'U6' })),
  });

  await wait(30_000);
  expect(seatMap).toHaveBeenCalledTimes(2);
  expect(await berth('U6', 'booked')).toBeDisabled();
});

test('a change keeps the route and the number of seats, and starts from the traveler’s own', async () => {
  const booking = { ...BUS, details: { ...BUS.details, trip: SEAT_MAP.trip, seats: ['L1', 'L4'] } };
  const busSeatHolds = ['L1', 'L4'].map((seatNo) => aSeatHold(seatNo, null, BUS.id));
  const { user, hold } = await open(`/buses?changeBookingId=${BUS.id}`, { busSeatHolds });
  await act(async () => backend.put('bookings', booking));

  expect(await button('From: Mumbai')).toBeDisabled();
  await user.press(await button('Search buses'));
  await user.press(await button(/Your bus/));
  expect(await berth('L1')).toBeChecked();
  await user.press(await berth('L4'));
  expect(await button('Pick 2 seats')).toBeDisabled();
  await user.press(await berth('U2'));
  await user.press(await button('Boarding point'));
  await user.press(await button('Continue'));

  expect(await sentTo(hold)).toMatchObject({
    bookingId: BUS.id,
    selection: { seats: ['L1', 'U2'], boardingPointId: 'circle' },
  });
});
