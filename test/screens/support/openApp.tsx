import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createApp } from '@/mobile/app/createApp';
import { setAccount } from '@/mobile/store/account';
import { backend, TRAVELER } from './backend';
import { standInPhone } from './phone';

const firebase = {
  options: {},
  functions: 'asia-south1',
  firestore: {},
  sharePageUrl: 'https://padaav.example/share',
  startAuth: () => ({}),
};

/** Mounts the whole app at a link, over these documents and answers to `area.action` calls. */
export async function openApp(
  link,
  { signedIn = false, online = true, docs = {}, calls = {}, tappedReminder = '' } = {},
) {
  const uid = signedIn ? TRAVELER.id : null;
  Object.assign(backend, { docs: {}, calls, uid, failure: null });
  for (const [collection, all] of Object.entries({ users: [TRAVELER], ...docs })) {
    all.forEach((doc) => backend.put(collection, doc));
  }
  setAccount(uid && { id: uid });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`padaav:/${link}`);

  const phone = standInPhone(tappedReminder);
  const App = createApp({ firebase, phone });
  const reportOnline = (value) => phone.watchConnectivity.mock.lastCall[0](value);
  reportOnline(online);

  render(<App />);
  await screen.findAllByRole('tab', { includeHiddenElements: true });

  return {
    phone,
    user: userEvent.setup(),
    setOnline: (value) => act(async () => reportOnline(value)),
  };
}
