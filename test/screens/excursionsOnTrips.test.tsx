import { screen } from '@testing-library/react-native';

import { anOuting, catalogueOf } from '../support/catalogue';
import { CRUISE, STAY } from '../support/tripSamples';
import { answering, button, openTrips } from './support/trips';

test('a traveler who went picks stars, sends them once and is not asked again', async () => {
  const rate = jest.fn(({ stars }) => answering({ ...CRUISE, rating: stars }));
  const { user } = await openTrips(`/booking/${CRUISE.id}`, {
    at: '12 09:00',
    bookings: [CRUISE],
    calls: { 'bookings.rate': rate },
  });
  await user.press(await screen.findByRole('radio', { name: '2 stars' }));
  await user.press(screen.getByRole('radio', { name: '4 stars' }));
  await user.press(await button('Send rating'));

  await screen.findByText('You gave it 4 stars');
  expect(rate.mock.calls).toEqual([[{ bookingId: CRUISE.id, stars: 4 }]]);
  expect(screen.queryByText('How was it?')).toBeNull();
});

test('a free day suggests an excursion that opens on that day, and nothing while offline', async () => {
  const meetingPoint = {
    name: 'Farm gate',
    directions: 'On the main road.',
    lat: 15.43,
    lng: 74.02,
  };
  const farm = anOuting('farm', {
    title: 'Spice farm',
    destination: 'Goa',
    meetingPoint,
    option: { weekdays: ['fri'] },
  });
  const { user, setOnline } = await openTrips(`/trip/${STAY.tripId}`, {
    bookings: [STAY],
    ...catalogueOf({ excursions: [farm] }),
  });
  await user.press(await screen.findByRole('radio', { name: 'Fri 12 Feb' }));
  await button('Spice farm');
  await setOnline(false);
  expect(screen.queryByText('Spice farm')).toBeNull();

  await setOnline(true);
  await user.press(await button('Spice farm'));
  expect(await screen.findByText('Cancellation · Fri 12 Feb, 10:00')).toBeOnTheScreen();
});
