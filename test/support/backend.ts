import { serverOn } from '@/dev/functions/server';
import { currentStack, functionUrl, LOOPBACK, standInsUrl } from '@/dev/launcher/stack';
import type { StandIns } from '@/dev/standIns';
import type { ReceivedMail } from '@/dev/standIns/messages/mailbox';
import { latestCode, type SentSms } from '@/dev/standIns/messages/sms';
import { remote } from '@/dev/standIns/remote';
import type { Action, Area, InputOf, ResultOf } from '@/domain/contract';
import { Refusal } from '@/domain/refusal';
import { sweep } from '@/functions/src/sweep';

import { accountMakers } from './accounts';

async function postJson(url: string, body: unknown, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** The running stack's backend, as journeys and benchmarks arrange and inspect it. */
export function connectToBackend() {
  const stack = currentStack();
  const server = serverOn(stack);
  const standIns = standInsUrl(stack);
  const bank = remote<StandIns['bank']>(standIns, 'bank');
  const idTokens: Record<string, string> = {};
  const sent = async <T>(kind: string): Promise<T[]> => (await fetch(`${standIns}/${kind}`)).json();

  async function sessionOf(uid: string): Promise<{ idToken: string; refreshToken: string }> {
    const authApi = `http://${LOOPBACK}:${stack.ports.auth}/identitytoolkit.googleapis.com/v1`;
    return postJson(`${authApi}/accounts:signInWithCustomToken?key=any`, {
      token: await server.auth.createCustomToken(uid),
      returnSecureToken: true,
    });
  }

  const idTokenOf = async (uid: string) => (idTokens[uid] ??= (await sessionOf(uid)).idToken);
  const urlOf = (functionName: string) => functionUrl(stack, functionName);

  /** Calls over HTTP as the app does, and throws the same `Refusal` that the app would see. */
  const callerAt =
    (addressOf: typeof urlOf) =>
    async <A extends Area, N extends Action<A>>(
      uid: string | null,
      area: A,
      action: N,
      input: InputOf<A, N>,
    ): Promise<ResultOf<A, N>> => {
      const headers = uid ? { Authorization: `Bearer ${await idTokenOf(uid)}` } : {};
      const { result, error } = await postJson(
        addressOf(area),
        { data: { action, input } },
        headers,
      );
      if (error?.details) throw new Refusal(error.details.reason, error.details.message);
      if (error) throw new Error(`${area}.${action}: ${error.message}`);
      return result.result;
    };

  return {
    ...accountMakers(server, bank),
    server,
    db: server.db,
    bank,
    suppliers: remote<StandIns['suppliers']>(standIns, 'suppliers'),
    call: callerAt(urlOf),
    callerAt,
    idTokenOf,
    sessionOf,
    urlOf,
    /** Presses Approve on the provider's page at `url`, with no browser. */
    async approvePayment(url: string) {
      await fetch(url, { method: 'POST', body: 'outcome=approve' });
    },
    sweep: () => sweep(server),
    smsTo: async (phone: string) => (await sent<SentSms>('sms')).filter(({ to }) => to === phone),
    codeSentTo: async (phone: string) => latestCode(await sent('sms'), phone),
    mailTo: async (address: string) =>
      (await sent<ReceivedMail>('mail')).filter(({ to }) => to.includes(address)),
  };
}

export type Backend = ReturnType<typeof connectToBackend>;
