import { fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '@/domain/refusal';
import { palettes } from '@/mobile/constants/palettes';
import { recordServerTime } from '@/mobile/services/clock';
import { BOOKED_AT, CRUISE, inIndia, STAY } from '../support/tripSamples';
import { backend, openApp, TRAVELER } from './support';

const button = (name) => screen.findByRole('button', { name });
const signedIn = true;

test('a guest can change the theme and read the data credits', async () => {
  const { user, phone } = await openApp('/profile');
  await user.press(await screen.findByRole('radio', { name: 'Dark' }));
  expect(screen.getByRole('heading', { name: 'Profile' })).toHaveStyle({
    color: palettes.dark.text,
  });
  expect(screen.queryByText('Delete account')).toBeNull();

  await user.press(await button('Data credits'));
  await user.press(await screen.findByRole('link', { name: 'GeoNames' }));
  expect(phone.openLink).toHaveBeenCalledWith('https://www.geonames.org/');
});

test('a mistyped e-mail is explained, and a cleared one is removed', async () => {
  const { user } = await openApp('/your-details', { signedIn });
  await user.paste(await screen.findByLabelText('E-mail'), 'asha@');
  await user.press(await button('Save'));
  expect(await screen.findByText(/Enter an e-mail address like/)).toBeOnTheScreen();

  await user.clear(screen.getByLabelText('E-mail'));
  await user.paste(screen.getByLabelText('Name'), '  Meena ');
  await user.press(await button('Save'));
  await screen.findByText('Details saved');
  expect(backend.find('users', TRAVELER.id)).toMatchObject({ name: 'Meena', email: null });
});

test('the inbox shows the newest message first', async () => {
  const notices = ['Booking confirmed', 'Refund sent'].map((title, day) => ({
    id: `n${day}`,
    userId: TRAVELER.id,
    kind: 'confirmed',
    title,
    body: 'Goa',
    createdAt: BOOKED_AT + day,
  }));
  await openApp('/notifications', { signedIn, docs: { notices } });
  const [first] = await screen.findAllByText(/Booking confirmed|Refund sent/);
  expect(first).toHaveTextContent('Refund sent');
});

test('a preference that cannot be saved offline moves back and says why', async () => {
  const { user, setOnline } = await openApp('/notifications', { signedIn });
  await user.press(await screen.findByRole('tab', { name: 'Preferences' }));
  const reminders = await screen.findByLabelText('Reminders');
  await setOnline(false);

  fireEvent(reminders, 'valueChange', false);
  expect(await screen.findByText(/Connect to the internet/)).toBeOnTheScreen();
  // Android's native switch calls its value `on`.
  const { value, on } = screen.getByLabelText('Reminders').props;
  expect(value ?? on).toBe(true);
  expect(backend.find('users', TRAVELER.id).preferences.reminders).toBe(true);
});

describe('deleting the account', () => {
  const refunds = [{ id: 'r1', status: 'pending', amountPaise: 150_000 }];
  const bookings = [CRUISE, { ...STAY, status: 'cancelled', refunds }].map((booking) => ({
    ...booking,
    userId: TRAVELER.id,
  }));

  function open(now, deleteAccount = jest.fn(() => null)) {
    recordServerTime(now);
    return openApp('/delete-account', {
      signedIn,
      docs: { bookings },
      calls: { 'account.deleteAccount': deleteAccount },
    });
  }

  test('warns of open bookings and refunds, and asks before going ahead', async () => {
    const deleteAccount = jest.fn(() => null);
    const { user } = await open(BOOKED_AT, deleteAccount);
    expect(await screen.findByText('You have 1 open booking')).toBeOnTheScreen();
    expect(screen.getByText('₹1,500 is still being refunded')).toBeOnTheScreen();

    await user.press(await button('Delete account'));
    await user.press(await button('Keep my account'));
    expect(deleteAccount).not.toHaveBeenCalled();

    await user.press(await button('Delete account'));
    await user.press(await button('Delete for good'));
    await screen.findByText('Your account has been deleted');
    expect(backend.uid).toBeNull();
  });

  test('does not count a trip that is over', async () => {
    await open(inIndia('25 10:00'));
    await screen.findByText(/still being refunded/);
    expect(screen.queryByText(/open booking/)).toBeNull();
  });

  test('leaves the traveler signed in when the server refuses', async () => {
    const refusal = new Refusal('not_now', 'A payment of yours is still being confirmed.');
    const { user } = await open(BOOKED_AT, jest.fn().mockRejectedValue(refusal));
    await screen.findByText(/open booking/);
    await user.press(await button('Delete account'));
    await user.press(await button('Delete for good'));
    expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
    expect(backend.uid).toBe(TRAVELER.id);
  });
});
