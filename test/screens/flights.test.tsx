import { screen } from '@testing-library/react-native';

import { Refusal } from '@/domain/refusal';

import { FLIGHTS } from '../support/searchSamples';
import { openApp } from './support';
import {
  button,
  checkbox,
  pickPlace,
  radio,
  sentTo,
  startOnFirstOfFebruary,
  textsOf,
  refusing,
} from './support/search';

startOnFirstOfFebruary();

const RESULTS = '/flights/results?from=delhi&to=goa&date=2027-02-10';

async function open(link, search = jest.fn(() => FLIGHTS)) {
  const hold = refusing();
  const calls = { 'search.flights': search, 'checkout.hold': hold };
  return { ...(await openApp(link, { signedIn: true, calls })), search, hold };
}

test('a search with no origin says so beside the field, until one is picked', async () => {
  const { user, search } = await open('/flights?to=goa');
  await user.press(await button('Search flights'));
  expect(await screen.findByText('Choose where you fly from')).toBeOnTheScreen();
  expect(search).not.toHaveBeenCalled();

  await pickPlace(user, /^From:/, 'bombay', /BOM/);
  expect(await button('From: Mumbai (BOM)')).toBeOnTheScreen();
  expect(screen.queryByText('Choose where you fly from')).toBeNull();
});

test('a parent reverses the route and searches a round trip, with no more infants than adults', async () => {
  const { user, search } = await open('/flights?from=goa&to=DEL&date=2027-02-10');
  await user.press(await button('Reverse the route'));
  await user.press(await radio('Round trip'));
  await user.press(await button(/^Passengers and cabin/));
  await user.press(await button('More: Infants'));
  expect(await button('More: Infants')).toBeDisabled();
  await user.press(await radio('Business'));
  await user.press(await button('Done'));
  await user.press(await button('Search flights'));

  await screen.findByText('3 flights');
  expect(search).toHaveBeenCalledWith({
    from: 'DEL',
    to: 'goa',
    date: '2027-02-10',
    returnDate: '2027-02-13',
    adults: 1,
    children: 0,
    infants: 1,
    cabin: 'business',
  });
});

test('flights come cheapest first, narrow by stops and airline, and a tap holds the offer', async () => {
  const { user, hold } = await open(RESULTS);
  expect((await screen.findAllByTestId('flight'))[0]).toHaveTextContent(
    /4 h 50 min.*\+1 day.*1 stop · BOM/,
  );
  expect(textsOf('price')).toEqual(['₹4,100', '₹5,400', '₹6,200']);

  await user.press(await checkbox('Non-stop'));
  await user.press(await button('Filters (1)'));
  await user.press(await checkbox(/Air India/));
  await user.press(await button('Show 1 flight'));
  await user.press(await screen.findByTestId('flight'));

  expect((await sentTo(hold)).selection).toEqual({ mode: 'flight', offerId: 'noon' });
});

test('Last-minute on a date next week offers tomorrow’s flights instead', async () => {
  const { user, search } = await open(RESULTS);
  await user.press(await checkbox('Last-minute'));
  await user.press(await button('See tomorrow’s flights'));
  expect(await radio('Tuesday 2 February')).toBeChecked();
  expect(search.mock.lastCall[0].date).toBe('2027-02-02');
});

test('a search that fails can be tried again, and one that finds nothing suggests other dates', async () => {
  const search = jest.fn(() => []).mockRejectedValueOnce(new Refusal('search_failed'));
  const { user } = await open(RESULTS, search);
  await user.press(await button('Try again'));

  expect(await screen.findByText('Try changing your dates.')).toBeOnTheScreen();
  await user.press(await button('Change dates'));
  expect(await button('Departure: Wed 10 Feb')).toBeOnTheScreen();
});

test('a results link that was cut short leads to a new search', async () => {
  const { user, search } = await open('/flights/results?from=delhi&date=2027-0');
  await user.press(await button('New search'));
  expect(await button('Search flights')).toBeOnTheScreen();
  expect(search).not.toHaveBeenCalled();
});
