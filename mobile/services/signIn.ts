import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { firebase } from './firebase';
import { callServer } from './server';

export type Account = { id: string };

export const sendCode = (phone: string) => callServer('account', 'sendCode', { phone });

// A code works once, so its token is kept in case the signal drops before Auth has taken it.
let verified: { phone: string; code: string; token: string } | undefined;

export async function signInWithCode(phone: string, code: string): Promise<Account> {
  if (verified?.phone !== phone || verified.code !== code) {
    verified = { phone, code, ...(await callServer('account', 'verifyCode', { phone, code })) };
  }
  const { user } = await signInWithCustomToken(firebase().auth, verified.token);
  verified = undefined;
  return { id: user.uid };
}

export const endSession = () => signOut(firebase().auth);

export const watchAccount = (listener: (account: Account | null) => void) =>
  onAuthStateChanged(firebase().auth, (user) => listener(user && { id: user.uid }));
