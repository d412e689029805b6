import { isRefusal } from '@/domain/refusal';
import { backend } from './backend';

export class FirebaseError extends Error {
  constructor(code, message, details?) {
    super(message);
    Object.assign(this, { code, details });
  }
}
export const FunctionsError = FirebaseError;

export const initializeApp = () => ({});
export const getFunctions = () => ({});

export const httpsCallable = (_, area) => async (request) => {
  const { action, input } = JSON.parse(JSON.stringify(request));
  const answer = backend.calls[`${area}.${action}`];
  if (!answer) throw new Error(`The test gives no answer to ${area}.${action}`);
  try {
    return { data: { result: await answer(input), serverTime: Date.now() } };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const { reason, message } = error;
    throw new FunctionsError('functions/failed-precondition', message, { reason, message });
  }
};

export const onAuthStateChanged = (_, listener) =>
  backend.watch(() => listener(backend.uid && { uid: backend.uid }));

/** A token here is just the account's id. */
export async function signInWithCustomToken(_, uid) {
  backend.signInAs(uid);
  return { user: { uid } };
}

export const signOut = async () => backend.signInAs(null);
