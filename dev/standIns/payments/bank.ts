import type { Card } from '@/domain/account';
import type { Intent, IntentRequest } from '@/functions/src/adapters/payments';
import type { Clock } from '@/functions/src/server';

import { chargesIn } from './provider';
import type { CardDetails, PaymentState, RefundStatus } from './state';

export const TEST_CARD: CardDetails = { brand: 'Visa', last4: '4242', expMonth: 12, expYear: 2039 };

/**
 * What happens at the provider without our server asking. Payments are named by our payment id, and
 * one that has already succeeded, failed or been cancelled stays as it is.
 */
export function createBank(state: PaymentState, clock: Clock) {
  function decide(key: string, outcome: (intentRef: string, request: IntentRequest) => Intent) {
    const { request, intent } = state.intents[key] ?? {};
    if (request && (intent?.status === 'requires_action' || intent?.status === 'processing')) {
      state.intents[key] = { request, intent: outcome(intent.intentRef, request) };
    }
  }

  function cardOf(customerId: string, details: CardDetails): Card {
    const { last4, expMonth, expYear } = details;
    return { ...details, providerRef: ['card', customerId, last4, expMonth, expYear].join('_') };
  }

  function saveCard(customerId: string, details = TEST_CARD): Card {
    const card = cardOf(customerId, details);
    state.cards[card.providerRef] = { customerId, card };
    return card;
  }

  function cardCharged(request: IntentRequest, typed: CardDetails): Card | null {
    if (request.savedCardRef) return state.cards[request.savedCardRef]?.card ?? null;
    if (request.method !== 'card') return null;
    return (request.saveCard ? saveCard : cardOf)(request.customerId, typed);
  }

  const approve = (key: string, typed = TEST_CARD) =>
    decide(key, (intentRef, request) => ({
      status: 'succeeded',
      intentRef,
      card: cardCharged(request, typed),
    }));

  const decline = (key: string, declineReason = 'Your bank declined this payment.') =>
    decide(key, (intentRef) => ({ status: 'failed', intentRef, declineReason }));

  /** Leaves the payment with the bank, past cancelling, until it is approved or declined. */
  const hang = (key: string) => decide(key, (intentRef) => ({ status: 'processing', intentRef }));

  function answerAfter(key: string, delayMs: number, approves: boolean, card = TEST_CARD) {
    hang(key);
    const record = state.intents[key];
    if (record?.intent.status !== 'processing') return;
    record.answer = { at: clock.now() + delayMs, approves, card };
  }

  /** Gives the slow answers whose time has come, and names their payments. */
  const answerDue = () =>
    Object.entries(state.intents).flatMap(([key, { answer }]) => {
      if (!answer || answer.at > clock.now()) return [];
      if (answer.approves) approve(key, answer.card);
      else decline(key, 'Your bank did not answer in time.');
      return key;
    });

  return {
    approve,
    decline,
    hang,
    answerAfter,
    answerDue,
    saveCard,
    answerRefundsWith(outcome: RefundStatus) {
      state.refundOutcome = outcome;
    },
    charges: () => chargesIn(state),
    refunds: () => [...state.refunds],
    savedCards: () => Object.values(state.cards),
  };
}

export type Bank = ReturnType<typeof createBank>;
