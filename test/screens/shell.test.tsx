import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ErrorBoundary } from '@/mobile/components/ErrorBoundary';
import { Text } from '@/mobile/components/Text';
import { describeError } from '@/mobile/services/errors';
import { overNetwork } from '@/mobile/services/network';
import { signOut } from '@/mobile/store/account';
import { keptUntilSignOut } from '@/mobile/store/storage';
import { openApp } from './support';

test('Back from a linked screen leads to the tabs', async () => {
  const { user } = await openApp('/data-credits');
  await user.press(await screen.findByRole('button', { name: 'Back' }));
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a reminder that starts the app opens its screen, once', async () => {
  const { phone } = await openApp('/', { tappedReminder: '/data-credits' });
  expect(await screen.findByText('GeoNames')).toBeOnTheScreen();
  expect(phone.reminders.onOpen).toHaveBeenCalledTimes(1);
});

test('signing out erases what features kept, even those not opened in this run', async () => {
  const { name } = keptUntilSignOut('anything', 1);
  await AsyncStorage.setItem(name, 'private');
  await openApp('/profile', { signedIn: true });
  await screen.findByText('Asha Rao');

  await act(signOut);
  await waitFor(async () => expect(await AsyncStorage.getItem(name)).toBeNull());
  expect(screen.queryByText('Asha Rao')).toBeNull();
});

test('a connection that hangs is reported like none', async () => {
  const failure = await overNetwork(() => new Promise(() => {}), 1).catch(describeError);
  expect(failure).toMatch(/Check your connection/);
});

test('a screen that crashes offers to try again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Broken');
    return <Text>Your voucher</Text>;
  }
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  broken = false;
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Your voucher')).toBeOnTheScreen();
  logged.mockRestore();
});
