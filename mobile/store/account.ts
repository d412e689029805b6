import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { Refusal } from '@/domain/refusal';
import { queryClient } from '@/mobile/services/queryClient';
import type { Account } from '@/mobile/services/signIn';
import { eraseAccountStorage, keptOnPhone } from './storage';

type AccountState = { account: Account | null };

/** Remembered on the phone, so that saved trips draw before Auth or the network answers. */
export const useAccountStore = create<AccountState>()(
  persist((): AccountState => ({ account: null }), {
    ...keptOnPhone<AccountState>('lastAccount', 1),
    skipHydration: true,
  }),
);

/** The signed-in traveler, or null for a guest. */
export const useAccount = () => useAccountStore((state) => state.account);

/** For code that runs just after a sign-in, when a value from an earlier render is stale. */
export function currentAccountId() {
  const { account } = useAccountStore.getState();
  if (!account) throw new Refusal('signed_out');
  return account.id;
}

export function setAccount(account: Account | null) {
  if (account?.id !== useAccountStore.getState().account?.id) useAccountStore.setState({ account });
}

/** Runs `wipe` whenever an account leaves this phone. A guest signing in keeps everything. */
export function onSignOut(wipe: () => void) {
  return useAccountStore.subscribe(({ account }, before) => {
    if (before.account && before.account.id !== account?.id) wipe();
  });
}

onSignOut(() => {
  queryClient.clear();
  void eraseAccountStorage();
});
