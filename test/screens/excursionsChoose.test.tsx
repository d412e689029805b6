import { screen } from '@testing-library/react-native';

import { formatDay } from '@/domain/timeWords';

import { aBoat, catalogueOf, sales } from '../support/catalogue';
import { openApp } from './support';
import { findButton, inDays } from './support/checkout';

const date = inDays(10);

function openDepartures(departures = []) {
  const docs = { ...catalogueOf({ excursions: [aBoat()] }), departures };
  return openApp(`/holidays/udaipur-lake-boat/departures?date=${date}`, { docs });
}

test('the total and the refund follow the party, and children cannot go alone', async () => {
  const { user } = await openDepartures();
  await user.press(await findButton('More: Child'));
  expect(screen.getByTestId('total')).toHaveTextContent('₹1,260');
  expect(screen.getByTestId(`day-${date}`)).toHaveTextContent(/₹1260/);
  expect(screen.getByText(new RegExp(`${formatDay(inDays(9))}.*10:00`))).toBeOnTheScreen();
  expect(screen.getByText('₹630')).toBeOnTheScreen();

  await user.press(await findButton('Fewer: Adult'));
  expect(screen.getByText('Children need an adult with them.')).toBeOnTheScreen();
  expect(screen.queryByText('Continue')).toBeNull();
});

test('a full day says so, and one tap moves to the next free date', async () => {
  const { user } = await openDepartures(
    ['10:00', '17:00'].map((time) => sales({ date, time, sold: 12 })),
  );
  expect(await screen.findByTestId(`day-${date}`)).toHaveTextContent(/Full/);
  await user.press(await findButton(`Next free date: ${formatDay(inDays(11))}`));
  expect(screen.getByText(`${formatDay(inDays(11))}, 10:00`)).toBeOnTheScreen();
});

test('a party that outgrows the last place is asked to pick another time', async () => {
  const { user } = await openDepartures([sales({ date, sold: 11 })]);
  expect(await screen.findByRole('radio', { name: 'Only 1 place left' })).toBeChecked();
  await user.press(await findButton('More: Adult'));
  expect(screen.getByText(/That time has no room/)).toBeOnTheScreen();

  await user.press(screen.getByRole('radio', { name: /17:00/ }));
  expect(screen.getByTestId('total')).toHaveTextContent('₹1,680');
});
