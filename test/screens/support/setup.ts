import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { queryClient } from '@/mobile/services/queryClient';
import { setAccount } from '@/mobile/store/account';
import { chooseTheme } from '@/mobile/store/preferences';
import { useQuestionStore } from '@/mobile/store/question';
import { hideToast } from '@/mobile/store/toast';

jest.mock('firebase/app', () => jest.requireActual('./firebase'));
jest.mock('firebase/auth', () => jest.requireActual('./firebase'));
jest.mock('firebase/functions', () => jest.requireActual('./firebase'));
jest.mock('firebase/firestore', () => jest.requireActual('./firestore'));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-vector-icons/ionicons', () => ({ Ionicons: 'Ionicons' }));
jest.mock('expo-linking', () => ({ createURL: (path) => `padaav:/${path}` }));
jest.mock('expo-crypto', () => {
  const { randomUUID, randomBytes, getRandomValues } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    getRandomValues,
    getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
  };
});
jest.requireActual('react-native-gesture-handler/jestSetup');

// A screen's code is compiled when it first opens, which is slow on a cold cache.
configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

// Timers that would empty the cache later keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// The stack navigator trips this notice as it loads, once in every test file.
const { warn } = console;
console.warn = (message, ...rest) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) warn(message, ...rest);
};

afterEach(async () => {
  cleanup();
  setAccount(null);
  chooseTheme('system');
  hideToast();
  useQuestionStore.setState({ question: null });
  queryClient.clear();
  await AsyncStorage.clear();
});
