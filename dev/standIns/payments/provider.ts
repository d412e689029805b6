import { randomUUID } from 'node:crypto';

import { sumOf } from '@/domain/money';
import type { Intent, IntentRequest, PaymentProvider } from '@/functions/src/adapters/payments';

import type { PaymentState } from './state';
import { readWebhook } from './webhook';

/** Our payment id, from the address of the provider's page for it. */
export const paymentKeyOf = (url: string) =>
  decodeURIComponent(url.slice(url.lastIndexOf('/') + 1));

/** Every payment that took money, with how much of it has gone back. */
export function chargesIn({ intents, refunds }: PaymentState) {
  return Object.values(intents).flatMap(({ request, intent }) => {
    if (!request || intent.status !== 'succeeded') return [];
    const { key, customerId, amountPaise } = request;
    const { intentRef } = intent;
    const refunded = refunds.filter((refund) => refund.intentRef === intentRef);
    const refundedPaise = sumOf(refunded, (refund) => refund.amountPaise);
    return { key, intentRef, customerId, amountPaise, refundedPaise };
  });
}

/** The side of the provider that our server calls. */
export function createProvider(state: PaymentState, origin: string): PaymentProvider {
  function open({ key, savedCardRef, customerId }: IntentRequest): Intent {
    const intentRef = `pi_${randomUUID()}`;
    if (savedCardRef && state.cards[savedCardRef]?.customerId !== customerId) {
      return { status: 'failed', intentRef, declineReason: 'That card is no longer saved.' };
    }
    return {
      status: 'requires_action',
      intentRef,
      url: `${origin}/pay/${encodeURIComponent(key)}`,
    };
  }

  return {
    async createIntent(request) {
      return (state.intents[request.key] ??= { request, intent: open(request) }).intent;
    },
    async findIntent(key) {
      return state.intents[key]?.intent ?? null;
    },
    async cancelIntent(key) {
      const known = state.intents[key];
      if (known && known.intent.status !== 'requires_action') return known.intent;
      const intentRef = known?.intent.intentRef ?? null;
      const intent: Intent = { status: 'failed', intentRef, declineReason: null };
      state.intents[key] = { request: known?.request ?? null, intent };
      return intent;
    },
    async refund(request) {
      if (state.refunds.some(({ key }) => key === request.key)) return { status: 'succeeded' };
      const charge = chargesIn(state).find(({ intentRef }) => intentRef === request.intentRef);
      const leftPaise = charge ? charge.amountPaise - charge.refundedPaise : 0;
      const status = request.amountPaise <= leftPaise ? state.refundOutcome : 'failed';
      if (status === 'succeeded') state.refunds.push(request);
      return { status };
    },
    async forgetCard(providerRef) {
      delete state.cards[providerRef];
    },
    readWebhook,
  };
}
