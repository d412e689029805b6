import { create } from 'zustand';
import type { ResultOf } from '@/domain/contract';
import { isSignedIn, useAccountStore } from './account';

export type SentCode = ResultOf<'account', 'sendCode'>;

type SignInState = {
  /** A number that the guest has already typed elsewhere. */
  likelyPhone?: string;
  sent: SentCode | null;
  asker: ((signedIn: boolean) => void) | null;
};

export const useSignInStore = create<SignInState>(() => ({ sent: null, asker: null }));

export const setSentCode = (sent: SentCode | null) => useSignInStore.setState({ sent });

/** Resolves when sign-in closes. Only the latest asker goes on, so a double tap acts once. */
export function awaitSignIn(likelyPhone?: string) {
  useSignInStore.getState().asker?.(false);
  return new Promise<boolean>((asker) => useSignInStore.setState({ asker, likelyPhone }));
}

export function endSignIn() {
  useSignInStore.getState().asker?.(isSignedIn(useAccountStore.getState()));
  useSignInStore.setState({ sent: null, asker: null, likelyPhone: undefined });
}
