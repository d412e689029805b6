import { fireEvent, screen } from '@testing-library/react-native';

import { aProfile, aSavedCard } from '../support/checkoutWares';
import { backend, openApp } from './support';
import { findButton } from './support/checkout';

test('a traveler whose save fails loses nothing, and is in the list after a retry', async () => {
  const { user } = await openApp('/travelers', { signedIn: true });
  await screen.findByText('No saved travelers yet');
  await user.press(await findButton('Add traveler'));
  fireEvent.changeText(await screen.findByLabelText('First name'), 'Meena');
  fireEvent.changeText(screen.getByLabelText('Date of birth'), '14/3/1990');
  await user.press(screen.getByRole('radio', { name: 'Female' }));
  await user.press(await findButton('Nationality: India'));
  fireEvent.changeText(await screen.findByLabelText('Search countries'), 'nepali');
  await user.press(await screen.findByRole('radio', { name: 'Nepal' }));

  backend.failure = new Error('The write failed');
  await user.press(await findButton('Save traveler'));
  await screen.findByText(/Something went wrong/);
  backend.failure = null;
  await user.press(await findButton('Save traveler'));

  await screen.findByText('Born 14 Mar 1990 · Nepal');
  expect(backend.all('travelerProfiles')).toEqual([
    aProfile({
      id: expect.any(String),
      firstName: 'Meena',
      lastName: '',
      dob: '1990-03-14',
      nationality: 'NP',
    }),
  ]);
});

test('a saved traveler is edited, then deleted after a question', async () => {
  const { user } = await openApp('/travelers', {
    signedIn: true,
    docs: { travelerProfiles: [aProfile()] },
  });
  await user.press(await findButton(/Asha Rao/));
  fireEvent.changeText(await screen.findByLabelText('Last name'), 'Menon');
  await user.press(await findButton('Save traveler'));

  await user.press(await findButton(/Asha Menon/));
  await user.press(await findButton('Delete traveler'));
  await user.press(await findButton('Delete'));
  await screen.findByText('No saved travelers yet');
  expect(backend.all('travelerProfiles')).toEqual([]);
});

test('a saved card is removed through the server', async () => {
  const removeCard = jest.fn(() => null);
  const { user } = await openApp('/cards', {
    signedIn: true,
    docs: { savedPaymentMethods: [aSavedCard()] },
    calls: { 'account.removeCard': removeCard },
  });
  await user.press(await findButton('Remove Visa •••• 4242'));
  await user.press(await findButton('Remove'));
  await screen.findByText('No saved cards');
  expect(removeCard).toHaveBeenCalledWith({ methodId: 'visa' });
});
