import { FunctionsError, getFunctions, httpsCallable } from 'firebase/functions';
import type { Action, Area, InputOf, Reply, ResultOf } from '@/domain/contract';
import { Refusal, type RefusalDetails } from '@/domain/refusal';
import { recordServerTime } from './clock';
import { firebase } from './firebase';
import { overNetwork } from './network';

// Long enough for a cold start followed by a slow supplier.
const CALL_TIMEOUT_MS = 30_000;

function refusalIn(error: unknown) {
  if (!(error instanceof FunctionsError)) return undefined;
  const details = error.details as RefusalDetails | undefined;
  return details?.reason && new Refusal(details.reason, details.message);
}

/** Runs an action of the contract. When the server turns it down, this throws its `Refusal`. */
export async function callServer<A extends Area, N extends Action<A>>(
  area: A,
  action: N,
  input: InputOf<A, N>,
): Promise<ResultOf<A, N>> {
  const { app, settings } = firebase();
  const call = httpsCallable<unknown, Reply<ResultOf<A, N>>>(
    getFunctions(app, settings.functions),
    area,
  );
  try {
    const { data } = await overNetwork(() => call({ action, input }), CALL_TIMEOUT_MS);
    recordServerTime(data.serverTime);
    return data.result;
  } catch (error) {
    throw refusalIn(error) ?? error;
  }
}
