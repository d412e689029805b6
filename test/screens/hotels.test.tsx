import { screen } from '@testing-library/react-native';

import { Refusal } from '@/domain/refusal';

import { aHotel, CENTRE, HOTELS, pricedAt, TAJ } from '../support/searchSamples';
import { aDeal } from '../support/wares';
import { openApp } from './support';
import {
  button,
  pickPlace,
  radio,
  sentTo,
  startOnFirstOfFebruary,
  textsOf,
  refusing,
} from './support/search';

startOnFirstOfFebruary();

const RESULTS = '/hotels/results?keyword=Agra&date=2027-02-10&checkOut=2027-02-12';

async function open(link, found = {}, answers = {}) {
  const search = jest.fn(() => ({ offers: HOTELS, cityCentre: CENTRE, landmark: null, ...found }));
  const calls = { 'search.hotels': search, ...answers };
  return { ...(await openApp(link, { signedIn: true, calls })), search };
}

test('a hotel is searched by name, and each added room gets a guest', async () => {
  const { user, search } = await open('/hotels?date=2027-02-10');
  await pickPlace(user, /^Where:/, ' marble view ', /Search hotels for “marble view”/);
  await user.press(await button('More: Rooms'));
  await user.press(await button('More: Rooms'));
  await user.press(await button('Search hotels'));

  await screen.findByText('3 hotels');
  expect(search).toHaveBeenCalledWith({
    keyword: 'marble view',
    placeId: null,
    checkIn: '2027-02-10',
    checkOut: '2027-02-11',
    rooms: 3,
    guests: 3,
  });
});

test('a card shows the percentage really saved after the cap, and the early booking bonus', async () => {
  const deal = aDeal({ mode: 'hotel', discountPct: 30, maxDiscount: 2000, earlyBirdDays: 7 });
  await open(RESULTS, { offers: [aHotel('Marble View', 10_000, {}, [deal])] });
  expect(await screen.findByTestId('hotel')).toHaveTextContent(
    /20% off.*Early booking bonus.*₹10,000.*₹8,000/,
  );
});

describe('Closest', () => {
  test('measures from a traveler who is in town, asking where they are only then', async () => {
    const { user, phone } = await open(RESULTS);
    phone.locate.mockResolvedValue({ latitude: 27.25, longitude: 77.901 });
    const closest = await radio('Closest');
    expect(phone.locate).not.toHaveBeenCalled();

    await user.press(closest);
    await screen.findByText(/0\.1 km from you/);
    expect(textsOf('hotel-name')[0]).toBe('Highway Lodge');
    expect(screen.queryByText(/city centre/)).toBeNull();
  });

  test('measures from the centre for a traveler who is elsewhere, and says why', async () => {
    const { user, phone } = await open(RESULTS);
    phone.locate.mockResolvedValue({ latitude: 28.61, longitude: 77.21 });
    await user.press(await radio('Closest'));
    expect(await screen.findByText(/You’re not in Agra.*city centre/)).toBeOnTheScreen();
    expect(textsOf('hotel-name')[0]).toBe('Bazaar Inn');
  });

  test('measures from a searched landmark without asking for the location', async () => {
    const { user, phone } = await open(RESULTS, { landmark: TAJ });
    await user.press(await radio('Closest'));
    expect(textsOf('whereabouts')[0]).toBe('4-star · 0.3 km from Taj Mahal');
    expect(textsOf('hotel-name')).toEqual(['Marble View', 'Bazaar Inn', 'Highway Lodge']);
    expect(phone.locate).not.toHaveBeenCalled();
  });
});

test('on the map, both hotels of one building can be reached through their shared pin', async () => {
  const offers = [
    HOTELS[0],
    HOTELS[2],
    aHotel('Bazaar Suites', 5000, { lat: 27.181, lng: 78.001 }),
  ];
  const { user } = await open(RESULTS, { offers });
  await user.press(await button('Map'));
  await user.press(await button('Highway Lodge, ₹2,000'));
  expect(textsOf('hotel-name')).toEqual(['Highway Lodge']);

  await user.press(await button('2 hotels'));
  const first = textsOf('hotel-name');
  await user.press(await button('2 hotels'));
  expect([...first, ...textsOf('hotel-name')].sort()).toEqual(['Bazaar Inn', 'Bazaar Suites']);
});

test('a hotel opens on the room priced on its card, and Select holds the one chosen', async () => {
  const [{ offer }] = HOTELS;
  const suite = pricedAt(7000, {
    ...offer,
    offerId: 'suite',
    policy: [],
    room: { ...offer.room, name: 'Suite' },
  });
  const hold = refusing();
  const { user } = await open(
    RESULTS,
    {},
    {
      'search.hotel': () => ({
        hotel: offer.hotel,
        description: 'By the market.',
        rooms: [HOTELS[0], suite],
      }),
      'checkout.hold': hold,
    },
  );
  await user.press(await button(/Bazaar Inn/));
  expect(await screen.findByTestId('total')).toHaveTextContent('₹3,000');

  expect(await radio(/Suite/)).toHaveTextContent(/Non-refundable/);
  await user.press(await radio(/Suite/));
  await user.press(await button('Select'));
  expect((await sentTo(hold)).selection).toEqual({ mode: 'hotel', offerId: 'suite' });
});

test('a hotel that sold out says so and returns to the results', async () => {
  const { user } = await open(
    RESULTS,
    {},
    { 'search.hotel': () => Promise.reject(new Refusal('unavailable')) },
  );
  await user.press(await button(/Bazaar Inn/));
  expect(await screen.findByText('This option is no longer available')).toBeOnTheScreen();
  expect(await radio('Best review')).toBeOnTheScreen();
});
