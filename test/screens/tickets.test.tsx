import { screen } from '@testing-library/react-native';
import { NoConnection } from '@/mobile/services/network';
import { CRUISE, FLIGHT } from '../support/tripSamples';
import { backend, openApp, TRAVELER } from './support';

const button = (name) => screen.findByRole('button', { name });
const signedIn = true;
const bookings = [FLIGHT, CRUISE].map((booking) => ({ ...booking, userId: TRAVELER.id }));

test('an empty ticket says what is missing', async () => {
  const { user } = await openApp('/support', { signedIn });
  await screen.findByText('How can we help?');
  await user.press(await button('New ticket'));
  await user.press(await button('Send'));
  expect(await screen.findByText('Choose what this is about')).toBeOnTheScreen();
  expect(screen.getByText('Tell us what you need')).toBeOnTheScreen();
  expect(backend.all('supportTickets')).toEqual([]);
});

test('help asked from a booking starts with it linked, and another can be picked', async () => {
  const { user } = await openApp('/support/new?bookingId=flight&category=modify', {
    signedIn,
    docs: { bookings },
  });
  await user.press(await button(/Booking: Delhi to Goa/));
  await user.press(await screen.findByRole('radio', { name: CRUISE.details.title }));
  await user.paste(screen.getByLabelText('Message'), 'Can we go a day later?');
  await user.press(await button('Send'));

  expect(await screen.findByRole('heading', { name: 'Change a booking' })).toBeOnTheScreen();
  expect(backend.all('supportTickets')).toMatchObject([
    { bookingId: 'cruise', category: 'modify', status: 'open', userId: TRAVELER.id },
  ]);
});

test('a ticket that could not be sent keeps its text, and goes once on the next try', async () => {
  const { user } = await openApp('/support/new?category=payment', { signedIn });
  await user.paste(await screen.findByLabelText('Message'), 'Charged twice');
  backend.failure = new NoConnection();
  await user.press(await button('Send'));
  expect(await screen.findByText(/couldn’t reach Padaav/)).toBeOnTheScreen();

  backend.failure = null;
  await user.press(await button('Send'));
  await screen.findByText('Ticket sent');
  expect(backend.all('supportTickets')).toMatchObject([{ message: 'Charged twice' }]);
});

test('a guest who backs out of sign-in still has the report', async () => {
  const { user } = await openApp('/support/new?category=app_issue');
  await user.paste(await screen.findByLabelText('Message'), 'The map is blank');
  await user.press(await button('Send'));
  await screen.findByLabelText('Phone number');
  await user.press(await button('Back'));

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('The map is blank');
  expect(await screen.findByRole('button', { name: 'Send', disabled: false })).toBeOnTheScreen();
  expect(backend.all('supportTickets')).toEqual([]);
});

test('tickets opened offline load by themselves, with the reply, once the signal is back', async () => {
  const supportTickets = [
    {
      id: 't1',
      userId: TRAVELER.id,
      bookingId: null,
      category: 'other',
      message: 'Is there parking?',
      status: 'in_progress',
      reply: 'Asking the operator.',
      createdAt: 1,
    },
  ];
  const { setOnline } = await openApp('/support', {
    signedIn,
    online: false,
    docs: { supportTickets },
  });
  expect(await screen.findByText(/Search and payment need a connection/)).toBeOnTheScreen();

  await setOnline(true);
  expect(await screen.findByText('Asking the operator.')).toBeOnTheScreen();
  expect(screen.getByText('In progress')).toBeOnTheScreen();
  expect(screen.queryByText(/offline/)).toBeNull();
});
