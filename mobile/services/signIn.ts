import { onAuthStateChanged, signInWithCustomToken, signOut as leave } from 'firebase/auth';
import { firebase } from './firebase';
import { callServer } from './server';

export type Account = { id: string };

export const sendCode = (phone: string) => callServer('account', 'sendCode', { phone });

export async function signInWithCode(phone: string, code: string): Promise<Account> {
  const { token } = await callServer('account', 'verifyCode', { phone, code });
  const { user } = await signInWithCustomToken(firebase().auth, token);
  return { id: user.uid };
}

export const signOut = () => leave(firebase().auth);

export const watchAccount = (listener: (account: Account | null) => void) =>
  onAuthStateChanged(firebase().auth, (user) => listener(user && { id: user.uid }));
