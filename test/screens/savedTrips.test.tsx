import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { abandonOrder } from '@/domain/booking/orders';
import { NoConnection } from '@/mobile/services/network';
import { signOut } from '@/mobile/store/account';
import { rememberBooking, useSavedTripsStore } from '@/mobile/store/savedTrips';
import { readTripCache } from '@/mobile/store/tripCache';
import { syncTrips } from '@/mobile/store/tripSync';
import { aHold, BOOKED_AT, CRUISE, cruiseOffer, FLIGHT } from '../support/tripSamples';
import VERSION_1 from './fixtures/savedTrips.v1.json';
import { backend } from './support';
import { answering, button, openTrips } from './support/trips';

const INDEX = 'padaav.account.trips.asha';

const store = (rows) =>
  AsyncStorage.multiSet(Object.entries(rows).map(([key, value]) => [key, JSON.stringify(value)]));
const tripKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(INDEX));
const savedIds = async () => (await readTripCache('asha')).bookings.map(({ id }) => id).sort();

test('trips saved in format 1 open from a cold start with no network', async () => {
  await store(VERSION_1);
  const { user } = await openTrips('/trips', { online: false, bookings: [], trips: [] });
  expect(await screen.findByText(/Last updated 1 Feb 2027/)).toBeOnTheScreen();
  const codes = {
    'Delhi to Goa and back': 'X4T9LB',
    'Palm Grove': 'H-552190',
    'River cruise': 'K7QD-3MXP',
    'Mumbai to Goa': 'B-90417',
  };
  for (const [title, code] of Object.entries(codes)) {
    await user.press(await screen.findByText(title));
    expect(await screen.findByText(code)).toBeOnTheScreen();
    await user.press(await button('Back'));
  }
});

test('with nothing saved and no network, it does not claim that there are no trips', async () => {
  const { setOnline } = await openTrips('/trips', { online: false, bookings: [CRUISE] });
  expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
  await setOnline(true);
  expect(await screen.findByText('Goa, February')).toBeOnTheScreen();
});

test('a refresh that fails leaves what is stored as it was', async () => {
  const { user } = await openTrips('/trips', { bookings: [CRUISE] });
  await act(syncTrips);
  await waitFor(async () => expect(await savedIds()).toEqual(['cruise']));
  const before = await readTripCache('asha');
  backend.failure = new NoConnection();
  await user.press(await button('Refresh'));
  expect(await screen.findByText('Showing what is saved on your phone')).toBeOnTheScreen();
  expect(await readTripCache('asha')).toEqual(before);
});

test('a sync that failed is tried again by itself', async () => {
  await openTrips('/trips', { bookings: [CRUISE] });
  backend.failure = new NoConnection();
  await act(syncTrips);
  const { syncedAt } = useSavedTripsStore.getState();
  backend.failure = null;
  await waitFor(() => expect(useSavedTripsStore.getState().syncedAt).not.toBe(syncedAt), {
    timeout: 20_000,
  });
});

test('a session that Auth drops by itself costs no voucher, and offers to sign in again', async () => {
  const { user } = await openTrips('/booking/cruise', { bookings: [CRUISE] });
  await waitFor(async () => expect(await savedIds()).toEqual(['cruise']));
  backend.failure = new Error('permission-denied');
  await act(async () => backend.signInAs(null));
  await act(syncTrips);
  expect(screen.getByText(CRUISE.pnr)).toBeOnTheScreen();
  expect(await savedIds()).toEqual(['cruise']);
  await user.press(await button('Sign in'));
  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

test('a damaged row costs one booking, and the next sync brings it back', async () => {
  await store(VERSION_1);
  await AsyncStorage.setItem(`${INDEX}.cruise`, '{"id":"cru');
  expect(await readTripCache('asha')).toMatchObject({ cursor: null, bookings: { length: 3 } });
  await openTrips('/trips', { bookings: [CRUISE] });
  await waitFor(async () => expect(await savedIds()).toEqual(['bus', 'cruise', 'flight', 'stay']));
});

test('a format from a later release is left unread', async () => {
  await store({ ...VERSION_1, [INDEX]: { ...VERSION_1[INDEX], version: 2 } });
  expect(await readTripCache('asha')).toMatchObject({ bookings: [], cursor: null, syncedAt: null });
});

test('200 bookings are all saved, in rows far below Android’s 2 MB, without abandoned holds', async () => {
  const many = Array.from({ length: 200 }, (_, index) => ({
    ...FLIGHT,
    id: `flight-${index}`,
    tripId: `trip-${index}`,
  }));
  const abandoned = abandonOrder(aHold('hold', cruiseOffer('12 09:00')), 'expired', BOOKED_AT);
  await openTrips('/profile', { bookings: [...many, abandoned] });
  await waitFor(async () => expect(await savedIds()).toEqual(many.map(({ id }) => id).sort()));
  const rows = await AsyncStorage.multiGet(await tripKeys());
  expect(Math.max(...rows.map(([, text]) => text.length))).toBeLessThan(50_000);
});

test('a late answer from a call does not leave an older booking on the phone', async () => {
  await openTrips('/booking/cruise', { bookings: [{ ...CRUISE, status: 'cancelled' }] });
  await screen.findByText('Cancelled');
  await act(async () => {
    rememberBooking(CRUISE);
    await syncTrips();
  });
  expect(screen.getByTestId('ticket')).toHaveTextContent(/Cancelled/);
});

test('a full phone says that the trips are not saved, and saves them once there is room', async () => {
  const { user } = await openTrips('/trips', { bookings: [CRUISE] });
  await act(syncTrips);
  const write = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('database or disk is full'));
  await act(async () => answering(FLIGHT));
  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();

  AsyncStorage.multiSet.mockImplementation(write);
  await user.press(await button('Refresh'));
  await waitFor(async () => expect(await savedIds()).toEqual(['cruise', 'flight']));
});

test('answers that arrive after sign-out are neither shown nor stored', async () => {
  await openTrips('/trips', { bookings: [CRUISE] });
  await screen.findByText('Goa, February');
  await act(async () => {
    const syncing = syncTrips();
    await Promise.resolve();
    await signOut();
    rememberBooking(FLIGHT);
    await syncing;
  });
  await act(async () => backend.signInAs('ravi'));
  expect(await button('Plan your first trip')).toBeOnTheScreen();
  expect(await tripKeys()).toEqual([]);
});
