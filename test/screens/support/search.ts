import { screen, waitFor } from '@testing-library/react-native';

import { Refusal } from '@/domain/refusal';

import { BOOKED_AT } from '../../support/tripSamples';

/** The samples travel in February 2027, so each test starts on the first of that month. */
export function startOnFirstOfFebruary() {
  beforeEach(() => jest.useFakeTimers({ now: BOOKED_AT }));
}

export const button = (name) => screen.findByRole('button', { name });
export const radio = (name) => screen.findByRole('radio', { name });
export const checkbox = (name) => screen.findByRole('checkbox', { name });

export const textsOf = (testId) =>
  screen.getAllByTestId(testId).map(({ props }) => [props.children].flat().join(''));

/** Records a call and turns it down, where a test ends with what was sent. */
export const refusing = () => jest.fn().mockRejectedValue(new Refusal('busy'));

export async function sentTo(call) {
  await waitFor(() => expect(call).toHaveBeenCalled());
  return call.mock.lastCall[0];
}

export async function pickPlace(user, field, typed, suggestion) {
  await user.press(await button(field));
  await user.paste(await screen.findByRole('searchbox'), typed);
  await user.press(await button(suggestion));
}
