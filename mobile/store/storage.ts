import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

const ACCOUNT_PREFIX = 'padaav.account.';

/** Options for zustand's `persist`. Raise `version` whenever the stored shape changes. */
export const keptOnPhone = <State>(name: string, version: number) => ({
  name: `padaav.${name}`,
  version,
  storage: createJSONStorage<State>(() => AsyncStorage),
});

/** Like `keptOnPhone`, but erased at sign-out, even if its store was never loaded in this run. */
export const keptUntilSignOut = <State>(name: string, version: number) => ({
  ...keptOnPhone<State>(name, version),
  name: ACCOUNT_PREFIX + name,
});

export async function eraseAccountStorage() {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys.filter((key) => key.startsWith(ACCOUNT_PREFIX)).map((key) => AsyncStorage.removeItem(key)),
  );
}
