import { act, screen, waitFor, within } from '@testing-library/react-native';
import { abandonOrder } from '@/domain/booking/orders';
import { signOut } from '@/mobile/store/account';
import {
  aHold,
  aTrip,
  BOOKED_AT,
  BUS,
  CRUISE,
  cruiseOffer,
  FLIGHT,
  inIndia,
  STAY,
} from '../support/tripSamples';
import { backend, openApp, TRAVELER } from './support';
import { answering, button, openTrips } from './support/trips';

const COAST = aTrip({ id: 'coast', name: 'Down the coast' });
const scheduled = (phone) => phone.reminders.replaceAll.mock.lastCall?.[0];

describe('My trips', () => {
  test('a guest is asked to sign in', async () => {
    await openApp('/trips');
    expect(await screen.findByText('Your trips live here')).toBeOnTheScreen();
  });

  test('an abandoned hold leaves a new account’s list empty', async () => {
    const abandoned = abandonOrder(aHold('hold', cruiseOffer('12 09:00')), 'released', BOOKED_AT);
    await openTrips('/trips', { bookings: [abandoned], trips: [] });
    expect(await button('Plan your first trip')).toBeOnTheScreen();
  });

  test('bookings of every mode are grouped per trip, under the next thing to do', async () => {
    const { user } = await openTrips('/trips', {
      at: '09 08:00',
      bookings: [BUS, CRUISE, STAY, FLIGHT],
      trips: [aTrip(), COAST],
    });
    const goa = within(await screen.findByLabelText('Goa, February'));
    for (const text of [
      'Delhi to Goa and back',
      'Palm Grove',
      'River cruise',
      'Check-in open',
      'Tomorrow',
    ]) {
      expect(goa.getByText(text)).toBeOnTheScreen();
    }
    expect(
      within(screen.getByLabelText('Down the coast')).getByText('Mumbai to Goa'),
    ).toBeOnTheScreen();
    expect(screen.getByTestId('next-step')).toHaveTextContent(
      /26 h 30 min left.*Check in for your flight to Goa/,
    );

    await user.press(screen.getByRole('tab', { name: 'Past' }));
    expect(screen.getByText('No past trips')).toBeOnTheScreen();
  });
});

describe('a trip', () => {
  test('a rename that fails keeps what was typed, and goes through on the next try', async () => {
    const { user, setOnline } = await openTrips('/trip/goa', { bookings: [CRUISE] });
    await user.press(await button('Rename trip'));
    await user.clear(screen.getByLabelText('Trip name'));
    await user.press(await button('Save'));
    expect(await screen.findByText('Give the trip a name')).toBeOnTheScreen();

    await user.paste(screen.getByLabelText('Trip name'), ' <b>Goa</b>  & "us" ');
    await setOnline(false);
    await user.press(await button('Save'));
    expect(await screen.findByText(/Connect to the internet and try again/)).toBeOnTheScreen();

    await setOnline(true);
    await user.press(await button('Save'));
    expect(await screen.findByRole('heading', { name: '<b>Goa</b> & "us"' })).toBeOnTheScreen();
    expect(backend.find('trips', 'goa').name).toBe('<b>Goa</b> & "us"');
  });

  test('moving a booking into a shared trip asks first', async () => {
    const move = jest.fn(({ tripId }) => answering({ ...CRUISE, tripId }));
    const { user } = await openTrips('/trip/goa', {
      bookings: [CRUISE, BUS],
      trips: [aTrip(), { ...COAST, shareEnabled: true }],
      calls: { 'bookings.move': move },
    });
    await user.press(await button('Move River cruise to another trip'));
    await user.press(await button(/Down the coast/));
    expect(await screen.findByText(/Anyone with its link will see this booking/)).toBeOnTheScreen();
    expect(move).not.toHaveBeenCalled();

    await user.press(await button('Move and show'));
    expect(await screen.findByRole('heading', { name: 'Down the coast' })).toBeOnTheScreen();
    expect(move).toHaveBeenCalledWith({ bookingId: 'cruise', tripId: 'coast' });
  });

  test('when the server merges it into another, the screen follows', async () => {
    await openTrips('/trip/goa', { bookings: [CRUISE], trips: [aTrip(), COAST] });
    await screen.findByRole('heading', { name: 'Goa, February' });
    await act(async () => {
      backend.replace('trips', [COAST]);
      answering({ ...CRUISE, tripId: 'coast' });
    });
    expect(await screen.findByRole('heading', { name: 'Down the coast' })).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('the preview and the text hold no code, seat or price', async () => {
    const { user, phone } = await openTrips('/share/goa', {
      bookings: [FLIGHT, CRUISE, { ...BUS, tripId: 'goa' }],
    });
    await user.press(await button('Share as text'));
    const secrets = /X4T9LB|K7QD|B-90417|L4|₹|\+91/;
    expect(screen.getByTestId('share-preview')).toHaveTextContent(
      /6E 2134.*Asha Rao.*River cruise/,
    );
    expect(screen.getByTestId('share-preview')).not.toHaveTextContent(secrets);
    expect(phone.shareText.mock.lastCall[0]).toContain('11 Feb 17:30');
    expect(phone.shareText.mock.lastCall[0]).not.toMatch(secrets);
  });

  test('a link stays the same until it is revoked, and is new afterwards', async () => {
    const { user, phone } = await openTrips('/share/goa', { bookings: [CRUISE] });
    async function shareLink() {
      phone.shareText.mockClear();
      await user.press(await button('Share link'));
      await waitFor(() => expect(phone.shareText).toHaveBeenCalled());
      return phone.shareText.mock.lastCall[0];
    }
    const first = await shareLink();
    expect(first).toMatch(/https:\/\/padaav\.example\/share\/goa\/[0-9a-f]{32}$/);
    expect(await shareLink()).toBe(first);

    await user.press(await button('Revoke link'));
    await user.press(await button('Revoke'));
    await screen.findByText('Link revoked');
    expect(backend.find('trips', 'goa').shareEnabled).toBe(false);
    expect(await shareLink()).not.toBe(first);
  });
});

describe('reminders', () => {
  test('they follow a change, a cancellation and sign-out', async () => {
    const { phone } = await openTrips('/trips', { bookings: [CRUISE, BUS] });
    const times = () => scheduled(phone).map(({ at }) => at);
    const busTimes = ['19 19:00', '20 20:30'].map(inIndia);
    await waitFor(() =>
      expect(scheduled(phone)[0]).toMatchObject({
        title: 'Tomorrow at 17:30: River cruise',
        body: 'Meet at Old Jetty',
        link: '/booking/cruise',
      }),
    );

    await act(async () =>
      answering({ ...CRUISE, status: 'modified', details: cruiseOffer('13 09:00') }),
    );
    await waitFor(() =>
      expect(times()).toEqual([inIndia('12 19:00'), inIndia('13 08:00'), ...busTimes]),
    );

    await act(async () => answering({ ...CRUISE, status: 'cancelled' }));
    await waitFor(() => expect(times()).toEqual(busTimes));

    await act(signOut);
    expect(times()).toEqual([]);
  });

  test('a traveler who turned them off gets none', async () => {
    const users = [{ ...TRAVELER, preferences: { ...TRAVELER.preferences, reminders: false } }];
    const { phone } = await openTrips('/trips', { bookings: [FLIGHT], users });
    await waitFor(() => expect(scheduled(phone)).toEqual([]));
  });
});
