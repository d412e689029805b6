import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { Refusal } from '@/domain/refusal';
import { recordServerTime } from '@/mobile/services/clock';
import { carryCode } from '@/mobile/store/checkout';

import { aFlightToDubai, aProfile, aWalkOffer } from '../support/checkoutWares';
import { aDeal } from '../support/wares';
import { backend, TRAVELER } from './support';
import { aSeller, findButton, inDays, openReview } from './support/checkout';

const NEWCOMER = { users: [{ ...TRAVELER, name: '', email: null }], travelerProfiles: [] };
const running = (deal) => aDeal({ validFrom: inDays(-1), validTo: inDays(9), ...deal });
const aWalkFor = (party, excursion) =>
  aWalkOffer(Date.now(), { date: inDays(30), party }, excursion);
async function fill(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
const reviewSent = async (seller) => {
  await findButton('Pay now');
  return seller.sent('checkout.review').at(-1).review;
};

test('a newcomer called only Meena is prompted, told what is missing, and remembered', async () => {
  const seller = aSeller();
  const { user } = await openReview(seller, { docs: NEWCOMER });
  await screen.findByText('No saved travelers yet');

  await fill('Date of birth', '31/02/1990');
  await user.press(await findButton('Continue'));
  await screen.findByText(/Enter a real date/);
  expect(screen.getByText('Choose one')).toBeVisible();
  expect(seller.sent('checkout.review')).toEqual([]);

  await fill('First name', ' Meena ');
  await fill('Date of birth', '14031990');
  await fill('E-mail', 'Meena@Example.com ');
  await user.press(screen.getByRole('radio', { name: 'Female' }));
  await user.press(await findButton('Continue'));

  const meena = { firstName: 'Meena', lastName: '', dob: '1990-03-14' };
  const contact = { name: 'Meena', email: 'meena@example.com' };
  expect(await reviewSent(seller)).toMatchObject({ travelers: [meena], contact });
  expect(backend.all('travelerProfiles')).toMatchObject([meena]);
  expect(backend.all('users')).toMatchObject([contact]);
});

test('saved travelers fill the places they fit, and picking one who is placed swaps the two', async () => {
  const travelerProfiles = [
    aProfile({ id: 'aarav', firstName: 'Aarav', dob: inDays(-2000) }),
    aProfile({ id: 'arjun', firstName: 'Arjun' }),
    aProfile(),
  ];
  const seller = aSeller(aWalkFor({ adult: 2, child: 1 }));
  const { user } = await openReview(seller, { docs: { travelerProfiles } });

  const lead = within(await screen.findByLabelText('Traveler 1'));
  expect(lead.getByLabelText('First name')).toHaveDisplayValue('Asha');
  expect(lead.queryByRole('radio', { name: 'Aarav Rao' })).toBeNull();
  await user.press(lead.getByRole('radio', { name: 'Arjun Rao' }));
  await user.press(await findButton('Continue'));

  const { travelers, contact } = await reviewSent(seller);
  expect(travelers.map(({ profileId }) => profileId)).toEqual(['arjun', 'profile-asha', 'aarav']);
  expect(contact.name).toBe('Asha Rao');
  expect(backend.all('travelerProfiles')).toEqual(travelerProfiles);
});

test('a flight abroad needs a passport, warns of a short one, and leaves none on the phone', async () => {
  const seller = aSeller(aFlightToDubai(inDays(30)));
  const { user } = await openReview(seller);
  await user.press(await findButton('Continue'));
  await screen.findByText('International flights need a passport number');

  await fill('Passport number', 'z48 21937');
  await fill('Passport expiry', inDays(90));
  await screen.findByText(/less than six months/);
  await user.press(await findButton('Continue'));

  expect((await reviewSent(seller)).travelers).toMatchObject([{ passportNo: 'Z4821937' }]);
  expect(backend.all('travelerProfiles')).toMatchObject([{ passportNo: 'Z4821937' }]);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.join()).not.toMatch(/z48 ?21937|1991-04-18/i);
});

test('the operator gets the pickup and an answer to what it must know', async () => {
  const questions = [
    { id: 'meal', label: 'Which lunch?', required: true, choices: ['Veg', 'Jain'] },
  ];
  const seller = aSeller(aWalkFor({ adult: 1 }, { hotelPickup: true, questions }));
  const { user } = await openReview(seller);
  await user.press(await screen.findByRole('radio', { name: /at my hotel/ }));
  await user.press(await findButton('Continue'));
  await screen.findByText('Enter your hotel’s name');
  expect(screen.getByText('The operator needs an answer to this')).toBeVisible();

  await fill('Hotel name', 'Samode Haveli');
  await user.press(screen.getByRole('radio', { name: 'Jain' }));
  await user.press(await findButton('Continue'));
  expect(await reviewSent(seller)).toMatchObject({
    pickup: { kind: 'hotel', hotel: 'Samode Haveli' },
    answers: { meal: 'Jain' },
  });
});

test('a carried code lowers the price and can be removed, and a refused one says why', async () => {
  const deals = [
    running({ code: 'FORT10' }),
    running({ id: 'stay', mode: 'hotel', code: 'STAY30' }),
  ];
  carryCode('FORT10');
  const { user } = await openReview(aSeller(undefined, deals));
  await screen.findByText('FORT10 applied');
  expect(screen.getByTestId('total')).toHaveTextContent('₹900');

  await user.press(await findButton('Remove FORT10'));
  await fill('Coupon code', 'stay30');
  await user.press(await findButton('Apply'));
  await screen.findByText('STAY30 is for hotels only.');
  expect(screen.getByTestId('total')).toHaveTextContent('₹1,000');
});

test('a total that differs from the one in the results is pointed out', async () => {
  await openReview(aSeller(), { shownTotalPaise: 95_000 });
  await screen.findByText('The price has gone up');
  expect(screen.getByText('₹950')).toBeVisible();
});

test('a clash warns without blocking, and a shared trip gains the booking only if asked', async () => {
  const earlier = aSeller();
  earlier.book();
  const details = { ...earlier.booking.details, title: 'Bazaar walk' };
  const seller = aSeller();
  const trips = [
    { id: 'jaipur', userId: TRAVELER.id, name: 'Jaipur with Amma', shareEnabled: true },
  ];
  const { user } = await openReview(seller, {
    docs: { trips, bookings: [{ ...earlier.booking, details, tripId: 'jaipur' }] },
  });

  await screen.findByText(/Overlaps Bazaar walk/);
  const optIn = await screen.findByRole('checkbox', { name: /Jaipur with Amma/ });
  expect(optIn).not.toBeChecked();
  await user.press(optIn);
  await user.press(await findButton('Continue'));
  expect((await reviewSent(seller)).joinsSharedTrip).toBe('jaipur');
});

test('booking the very same thing again is pointed out', async () => {
  const earlier = aSeller();
  earlier.book();
  await openReview(aSeller(), { docs: { bookings: [earlier.booking] } });
  expect(await screen.findByText('You already have this in My trips')).toBeOnTheScreen();
});

test('the hold runs out by the server’s clock, and starting again keeps what was typed', async () => {
  const seller = aSeller();
  const { user } = await openReview(seller, { docs: NEWCOMER });
  await fill('First name', 'Meena');
  await fill('Date of birth', '1403');
  const lapsed = seller.booking;

  recordServerTime(lapsed.expiresAt);
  await user.press(await findButton('Start again'));
  await screen.findByText('Your places are held');
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Meena');
  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('14/03');
  expect(seller.sent('checkout.hold')[1].replaces).toBe(lapsed.id);
});

test('leaving Review gives the places up', async () => {
  const seller = aSeller();
  const { user } = await openReview(seller);
  await findButton('Continue');
  await user.press(await findButton('Back'));
  await waitFor(() => expect(seller.booking.status).toBe('failed'));
});

test('a traveler who was beaten to the last place is told, and taken back', async () => {
  const seller = aSeller();
  seller.calls['checkout.hold'].mockRejectedValue(new Refusal('unavailable'));
  await openReview(seller);
  await screen.findByText('This option is no longer available');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
