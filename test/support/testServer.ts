import '@/dev/launcher/offline';

import { randomBytes } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createStandIns, emptyStandInState } from '@/dev/standIns';
import { paymentKeyOf } from '@/dev/standIns/payments/provider';
import { webhookFor } from '@/dev/standIns/payments/webhook';
import type { Action, Area, InputOf, ResultOf } from '@/domain/contract';
import type { Instant, LocalTime } from '@/domain/time';
import type { Mail } from '@/functions/src/adapters/mail';
import { receiveWebhook } from '@/functions/src/booking/webhook';
import { dispatch } from '@/functions/src/dispatch';
import type { Server } from '@/functions/src/server';
import { sweep } from '@/functions/src/sweep';

import { accountMakers } from './accounts';
import { settableClock } from './clock';

/** A Monday morning in India. */
export const TEST_START = '2027-02-01T10:00:00+05:30';

/** As a callable carries it: plain JSON, with null for undefined. */
const overTheWire = (value: unknown) =>
  JSON.parse(JSON.stringify(value, (_, part) => part ?? null));

/** The real handlers in this process, on an empty emulator project and stand-ins of their own. */
export function createTestServer({
  now = TEST_START,
  ...overrides
}: Partial<Server> & { now?: Instant | LocalTime } = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('Run this with npm run test:server.');
  const projectId = `demo-${randomBytes(8).toString('hex')}`;
  const app = initializeApp({ projectId }, projectId);
  const clock = settableClock(now);
  const state = emptyStandInState();
  const { adapters, bank, suppliers } = createStandIns(state, clock, 'https://testpay.example');
  const mail: Mail[] = [];

  const server: Server = {
    ...adapters,
    db: getFirestore(app),
    auth: getAuth(app),
    clock,
    mail: { send: async (message) => void mail.push(message) },
    settings: { signInCodesPerHour: 1000 },
    ...overrides,
  };

  async function call<A extends Area, N extends Action<A>>(
    uid: string | null,
    area: A,
    action: N,
    input: InputOf<A, N>,
  ): Promise<ResultOf<A, N>> {
    return overTheWire(await dispatch(server, area, uid, overTheWire({ action, input }))).result;
  }

  const callBack = (paymentId: string) =>
    receiveWebhook(server, { ...webhookFor(paymentId), path: '/' });

  /** Acts on the provider's page at `url`. With `webhook: false` the callback is lost. */
  const onPaymentPage =
    (act: (paymentId: string) => void) =>
    async (url: string, { webhook = true } = {}) => {
      const paymentId = paymentKeyOf(url);
      act(paymentId);
      if (webhook) await callBack(paymentId);
      return paymentId;
    };

  return {
    ...accountMakers(server, bank),
    server,
    projectId,
    db: server.db,
    clock,
    bank,
    suppliers,
    state,
    sms: state.sms,
    mail,
    call,
    callBack,
    approvePayment: onPaymentPage(bank.approve),
    declinePayment: onPaymentPage(bank.decline),
    hangPayment: (url: string) => onPaymentPage(bank.hang)(url, { webhook: false }),
    sweep: () => sweep(server),
    /** Jest does this after each file. */
    close: () => deleteApp(app),
  };
}
