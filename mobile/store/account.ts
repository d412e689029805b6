import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { Refusal } from '@/domain/refusal';
import { queryClient } from '@/mobile/services/queryClient';
import { endSession, type Account } from '@/mobile/services/signIn';
import { eraseAccountStorage, keptOnPhone } from './storage';

type Remembered = { account: Account | null };
type AccountState = Remembered & { sessionLost: boolean };

/** Remembered on the phone, so that saved trips draw before Auth or the network answers. */
export const useAccountStore = create<AccountState>()(
  persist((): AccountState => ({ account: null, sessionLost: false }), {
    ...keptOnPhone<Remembered>('lastAccount', 1),
    partialize: ({ account }) => ({ account }),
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

export const isSignedIn = ({ account, sessionLost }: AccountState) =>
  account !== null && !sessionLost;

export function setAccount(next: Account | null) {
  const { account, sessionLost } = useAccountStore.getState();
  if (next?.id !== account?.id) useAccountStore.setState({ account: next, sessionLost: false });
  else if (sessionLost) useAccountStore.setState({ sessionLost: false });
}

/**
 * Auth also drops its user when its own server fails at start-up. That must not cost a traveler
 * her vouchers, so only signing out, or in as someone else, clears the phone.
 */
export function followSession(account: Account | null) {
  if (account) setAccount(account);
  else if (isSignedIn(useAccountStore.getState())) useAccountStore.setState({ sessionLost: true });
}

export async function signOut() {
  await endSession();
  setAccount(null);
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
