import { act, screen } from '@testing-library/react-native';
import { aTrip, inIndia } from '../../support/tripSamples';
import { backend } from './backend';
import { openApp } from './openApp';

const TICK_MS = 10_000;

afterEach(() => jest.useRealTimers());

/** Opens the app signed in, on a day of February 2027, with these documents on the server. */
export function openTrips(link, { at = '01 10:00', online = true, calls = {}, ...docs }) {
  jest.useFakeTimers({ now: inIndia(at) });
  return openApp(link, { signedIn: true, online, calls, docs: { trips: [aTrip()], ...docs } });
}

export const timePassesTo = (when) =>
  act(async () => {
    jest.setSystemTime(inIndia(when));
    jest.advanceTimersByTime(TICK_MS);
  });

/** Writes a booking as the server would, and gives it back as a call's answer. */
export function answering(booking) {
  backend.put('bookings', booking);
  return booking;
}

export const button = (name) => screen.findByRole('button', { name });
