import { screen } from '@testing-library/react-native';

import { catalogueOf, EXAMPLE } from '../support/catalogue';
import { openApp } from './support';

const button = (name) => screen.findByRole('button', { name });

test('a holiday package tells its days, cannot be booked, and leads to its enquiry', async () => {
  const [weekend] = EXAMPLE.packages;
  const docs = catalogueOf({ packages: [weekend] });
  const { user } = await openApp(`/holidays/${weekend.id}`, { docs });

  expect(await screen.findByRole('heading', { name: weekend.title })).toBeOnTheScreen();
  for (const { title } of weekend.days) expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();

  await user.press(await button('Enquire'));
  expect(await button('Send enquiry')).toBeOnTheScreen();
  expect(screen.getByText(weekend.title)).toBeOnTheScreen();
});

test('a link to a place that is not known leads to the destination search', async () => {
  const { user } = await openApp('/destination/atlantis');
  expect(await screen.findByText('We don’t know this place')).toBeOnTheScreen();
  await user.press(await button(/search/i));
  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});

test.each([
  '/your-details',
  '/notifications',
  '/delete-account',
  '/travelers',
  '/travelers/new',
  '/travelers/asha',
  '/cards',
  '/support',
  '/payment/walk',
  '/confirmation/walk',
  '/booking/walk',
  '/trip/goa',
  '/share/goa',
])('a guest who follows a link to %s is led to sign in', async (link) => {
  const { user } = await openApp(link);
  await user.press(await button('Sign in'));
  expect(await button('Send code')).toBeOnTheScreen();
});
