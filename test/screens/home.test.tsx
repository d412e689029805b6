import { screen } from '@testing-library/react-native';

import { placeById } from '@/domain/places/search';
import { useCheckoutStore } from '@/mobile/store/checkout';

import { aDeal } from '../support/wares';
import { openApp } from './support';
import { button, pickPlace, startOnFirstOfFebruary } from './support/search';

startOnFirstOfFebruary();

const DUBAI = aDeal({
  id: 'dubai',
  mode: 'flight',
  title: 'Plan ahead for Dubai',
  code: 'DUBAI12',
  appOnly: true,
  earlyBirdDays: 21,
  opensFrom: placeById('mumbai'),
  opensTo: placeById('dubai-ae'),
});

test('Home marks each running deal for what it is, and hides the rest', async () => {
  const deals = [
    DUBAI,
    aDeal({ id: 'bus', mode: 'bus', title: 'Short notice', lastMinute: true }),
    aDeal({ id: 'over', validTo: '2027-01-31' }),
    aDeal({ id: 'coming', validFrom: '2027-02-02' }),
  ];
  await openApp('/', { docs: { deals } });

  expect(await button(/Plan ahead/)).toHaveTextContent(/App only.*Early bird.*10% off.*DUBAI12/);
  expect(await button(/Short notice/)).toHaveTextContent(/Last minute.*No code needed/);
  expect(screen.getAllByTestId('deal')).toHaveLength(2);
});

test('a tapped early-bird deal opens its search far enough ahead, and carries its code', async () => {
  const { user } = await openApp('/', { docs: { deals: [DUBAI] } });
  await user.press(await button(/Plan ahead/));

  for (const field of ['From: Mumbai', 'To: Dubai', 'Departure: Tue 23 Feb']) {
    expect(await button(field)).toBeOnTheScreen();
  }
  expect(screen.getByText(/Book at least 21 days ahead/)).toBeOnTheScreen();
  expect(useCheckoutStore.getState().carriedCode).toBe('DUBAI12');
});

test('a landmark leads to hotels near it, and to flights, buses and excursions for its town', async () => {
  const { user } = await openApp('/');
  await pickPlace(user, 'Search a city or landmark', 'taj mahal', /^Taj Mahal, Agra/);

  for (const way of [/Flights to Agra/, /Buses to Agra/, /Excursions in Agra/]) {
    expect(await button(way)).toBeOnTheScreen();
  }
  await user.press(await button(/Hotels near Taj Mahal/));
  expect(await button('Where: Taj Mahal')).toBeOnTheScreen();
});

test('a destination abroad offers no buses', async () => {
  await openApp('/destination/dubai-ae');
  expect(await button(/Flights to Dubai/)).toBeOnTheScreen();
  expect(screen.queryByText(/Buses to/)).toBeNull();
});

test('search is disabled while offline, and comes back with the signal', async () => {
  const { user, setOnline } = await openApp('/', { online: false });
  expect(await button('Search a city or landmark')).toBeDisabled();

  await user.press(await button('Buses'));
  expect(await button('Search buses')).toBeDisabled();
  expect(screen.getByText(/Search and payment need a connection/)).toBeOnTheScreen();
  await setOnline(true);
  expect(await button('Search buses')).toBeEnabled();
});
