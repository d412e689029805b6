import { fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '@/domain/refusal';
import { backend, openApp, TRAVELER } from './support';

const button = (name) => screen.findByRole('button', { name });

async function askForCode(typed, answers = {}) {
  const calls = {
    'account.sendCode': jest.fn(({ phone }) => ({ phone, resendAt: Date.now() + 30_000 })),
    'account.verifyCode': ({ code }) => {
      if (code !== '123456') throw new Refusal('wrong_code');
      return { token: TRAVELER.id };
    },
    ...answers,
  };
  const app = await openApp('/sign-in', { calls });
  await app.user.paste(await screen.findByLabelText('Phone number'), typed);
  await app.user.press(await button('Send code'));
  return { ...app, sendCode: calls['account.sendCode'] };
}

const enterCode = async (code) =>
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);

test.each([
  ['098765-43210', '+919876543210'],
  ['९८७६५४३२१०', '+919876543210'],
  ['+971 50 123 4567', '+971501234567'],
])('a traveler who types %s gets the code at %s', async (typed, phone) => {
  const { sendCode } = await askForCode(typed);
  await screen.findByLabelText('6-digit code');
  expect(sendCode.mock.calls).toEqual([[{ phone }]]);
});

test('a number that is too short is explained beside the field, and nothing is sent', async () => {
  const { sendCode } = await askForCode('12345');
  expect(await screen.findByText(/Enter a valid phone number/)).toBeOnTheScreen();
  expect(sendCode).not.toHaveBeenCalled();
});

test('a refused request says why and keeps the number', async () => {
  await askForCode('98765 43210', {
    'account.sendCode': () => Promise.reject(new Refusal('rate_limited')),
  });
  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('98765 43210');
});

test('a wrong code can be corrected, even pasted with a space', async () => {
  await askForCode('9876543210');
  await enterCode('000000');
  expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();

  await enterCode('123 456');
  await screen.findByRole('tab', { name: 'Profile' });
  expect(backend.uid).toBe(TRAVELER.id);
});

test('a new code can be asked for only once the wait is over', async () => {
  const waits = [0, 30_000];
  const { user, sendCode } = await askForCode('9876543210', {
    'account.sendCode': jest.fn(({ phone }) => ({
      phone,
      resendAt: Date.now() - 1000 + waits.shift(),
    })),
  });
  await user.press(await button('Resend code'));
  expect(await button(/Resend in \d+ s/)).toBeDisabled();
  expect(sendCode).toHaveBeenCalledTimes(2);
});

test('changing the number starts from what was typed', async () => {
  const { user } = await askForCode('98765 43210');
  await user.press(await button('Change number'));
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('98765 43210');
});
