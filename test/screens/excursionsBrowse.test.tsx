import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { aBoat, anOuting, catalogueOf, EXAMPLE, sales } from '../support/catalogue';
import { aDeal } from '../support/wares';
import { backend, openApp, TRAVELER } from './support';
import { findButton, inDays } from './support/checkout';

const docs = catalogueOf(
  {
    excursions: [
      aBoat(),
      anOuting('palace', {
        price: 2000,
        category: 'heritage',
        hotelPickup: true,
        option: { startTimes: ['08:00'] },
      }),
      anOuting('harbour', { destination: 'Mumbai' }),
    ],
  },
  { 'udaipur-lake-boat': { 4: 1, 5: 3 } },
);
const UDAIPUR = '/excursions?destinationId=udaipur';
const prices = () => screen.getAllByTestId('price').map(({ children }) => children.join(''));

test('an old city name leads from Holidays to that city’s excursions', async () => {
  const { user } = await openApp('/holidays', { docs });
  await user.press(await findButton('Search a place or a thing to do'));
  fireEvent.changeText(await screen.findByPlaceholderText(/^Search a place/), 'bombay');
  await user.press(await findButton(/^Maharashtra/));

  expect(await screen.findByText('Excursions in Mumbai')).toBeOnTheScreen();
  expect(await screen.findByTestId('excursion-count')).toHaveTextContent('1 excursion');
});

test('sorting and filtering change the list, and a dead end offers to clear the filters', async () => {
  const { user } = await openApp(UDAIPUR, { docs });
  await user.press(await findButton('Sort by: Most popular'));
  await user.press(await screen.findByRole('radio', { name: 'Highest price' }));
  await waitFor(() => expect(prices()).toEqual(['₹2,100', '₹840']));

  await user.press(await findButton('Filters'));
  await user.press(await screen.findByRole('checkbox', { name: 'Heritage' }));
  await findButton('Show 1 excursion');
  await user.press(screen.getByRole('checkbox', { name: 'Evening' }));
  await user.press(await findButton('Nothing matches'));
  await user.press(await findButton('Clear filters'));
  expect(prices()).toHaveLength(2);
});

test('a date shows only what has room, with true scarcity and the real discount', async () => {
  const date = inDays(10);
  const departures = [
    sales({ date, sold: 9 }),
    sales({ packageId: 'palace', date, time: '08:00', sold: 12 }),
  ];
  const deals = [
    aDeal({ validFrom: inDays(-1), validTo: inDays(1), discountPct: 30, maxDiscount: 80 }),
  ];
  await openApp(`${UDAIPUR}&date=${date}`, { docs: { ...docs, departures, deals } });

  const card = within(await screen.findByTestId('excursion'));
  expect(card.getByText('Only 3 places left at 10:00')).toBeOnTheScreen();
  expect(card.getByText('10% off')).toBeOnTheScreen();
  expect(prices()).toEqual(['₹760']);
});

test('the detail tells the route, the limits, the meeting point, the terms and the stars', async () => {
  await openApp('/holidays/udaipur-lake-boat', { docs });
  expect(await screen.findByTestId('total')).toHaveTextContent('₹840');
  for (const text of [
    'Jag Mandir',
    'Palace entry',
    'Photo ID',
    'Anyone who cannot manage steps',
    'Eight steps lead down to the boat.',
    'English, Hindi',
    '50% refund up to 4 hours before',
    'Example Boats',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Map of Rameshwar Ghat')).toBeOnTheScreen();
  expect(screen.getByLabelText('5 stars: 3 ratings')).toBeOnTheScreen();
});

test('a link to an excursion that is gone says so', async () => {
  await openApp('/holidays/old-walk', { docs });
  expect(await screen.findByText('This is no longer on sale')).toBeOnTheScreen();
});

test('Holidays waits out a lost connection', async () => {
  const { setOnline } = await openApp('/holidays', { docs, online: false });
  await screen.findByText('You’re offline');
  await setOnline(true);
  expect(await screen.findByText('Popular picks')).toBeOnTheScreen();
});

test('a saved excursion is listed under Saved, where withdrawn ones can be cleared', async () => {
  const users = [{ ...TRAVELER, savedExcursions: ['old-walk'] }];
  const { user } = await openApp('/holidays', { docs: { ...docs, users }, signedIn: true });
  await user.press(await findButton('Save Lake Pichola by boat'));
  await user.press(screen.getByRole('tab', { name: 'Saved' }));

  await screen.findByText('1 saved excursion is no longer on sale.');
  expect(screen.getByTestId('excursion')).toHaveTextContent(/Lake Pichola/);
  await user.press(await findButton('Remove from saved'));
  await waitFor(() =>
    expect(backend.all('users')[0].savedExcursions).toEqual(['udaipur-lake-boat']),
  );
});

test('a heart that could not be saved empties again and says why', async () => {
  const { user, setOnline } = await openApp(UDAIPUR, { docs, signedIn: true });
  const heart = await findButton('Save palace');
  await setOnline(false);
  await user.press(heart);
  await screen.findByText(/Connect to the internet/);
  expect(await findButton('Save palace')).toBeOnTheScreen();
});

test('packages are narrowed by region and by a misspelled place', async () => {
  const [weekend] = EXAMPLE.packages;
  const packages = [weekend, { ...weekend, id: 'dubai', title: 'Dunes', destination: 'Dubai' }];
  const { user } = await openApp('/holidays?tab=packages', { docs: catalogueOf({ packages }) });
  expect(await screen.findAllByTestId('package')).toHaveLength(2);

  fireEvent.changeText(screen.getByPlaceholderText('Search packages'), 'udiapur');
  await waitFor(() =>
    expect(screen.getByTestId('package')).toHaveTextContent(/A night by the lakes/),
  );
  await user.press(screen.getByRole('radio', { name: 'International' }));
  expect(screen.getByText('No packages found')).toBeOnTheScreen();
});
