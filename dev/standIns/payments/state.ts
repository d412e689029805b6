import type { Card } from '@/domain/account';
import type { Instant } from '@/domain/time';
import type { Intent, IntentRequest, RefundRequest } from '@/functions/src/adapters/payments';

export type CardDetails = Omit<Card, 'providerRef'>;
export type RefundStatus = 'succeeded' | 'pending' | 'failed';

export interface IntentRecord {
  /** Null for a key that was cancelled before it was ever created. */
  request: IntentRequest | null;
  intent: Intent;
  /** When a slow bank will answer; it approves with `card` or declines. */
  answer?: { at: Instant; approves: boolean; card: CardDetails };
}

export interface PaymentState {
  /** By our payment id. */
  intents: Record<string, IntentRecord>;
  /** Only those that were paid out. */
  refunds: RefundRequest[];
  cards: Record<string, { customerId: string; card: Card }>;
  refundOutcome: RefundStatus;
}

export const emptyPaymentState = (): PaymentState => ({
  intents: {},
  refunds: [],
  cards: {},
  refundOutcome: 'succeeded',
});
