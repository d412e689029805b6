import { fireEvent, screen } from '@testing-library/react-native';

import { backend, openApp, TRAVELER } from './support';
import { findButton, inDays } from './support/checkout';

const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a budget is echoed in rupees however it is typed, and mistakes are named beside their fields', async () => {
  const { user } = await openApp('/enquiry');
  const budgets = {
    '50k': '₹50,000',
    '1.5 lakh': '₹1,50,000',
    'Rs. 50,000/-': '₹50,000',
    '1.5L': '₹1,50,000',
  };
  for (const [typed, echo] of Object.entries(budgets)) {
    await fill('Budget', typed);
    expect(await screen.findByText(`${echo} for the whole party`)).toBeOnTheScreen();
  }

  await fill('Budget', 'a lot');
  await fill('Phone to call', '12345');
  await user.press(await findButton('Send enquiry'));
  for (const message of [
    /where you want to go/,
    /Choose a start date/,
    /Enter an amount/,
    /valid phone number/,
  ]) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
  expect(backend.all('enquiries')).toEqual([]);
});

test('a custom enquiry that could not be sent is kept, and goes once the signal is back', async () => {
  const { user, setOnline } = await openApp('/enquiry', { signedIn: true });
  await screen.findByDisplayValue('+91 98765 43210');
  await fill('Destination', ' Spiti  Valley ');
  await user.press(await findButton(/^Start date/));
  await user.press(await screen.findByTestId(`day-${inDays(0)}`));

  await setOnline(false);
  await user.press(await findButton('Send enquiry'));
  await screen.findByText(/Connect to the internet/);
  await setOnline(true);
  await user.press(await findButton('Send enquiry'));

  await screen.findByText('An expert will call you');
  expect(backend.all('enquiries')).toMatchObject([
    {
      userId: TRAVELER.id,
      packageId: null,
      destination: 'Spiti Valley',
      phone: TRAVELER.phone,
      budgetPaise: null,
      status: 'new',
    },
  ]);
});
