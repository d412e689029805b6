import type { PaymentMethod } from '@/domain/booking/booking';
import type { Intent } from '@/domain/booking/payments';

export interface IntentRequest {
  /** Our payment id. The same key always means the same intent. */
  key: string;
  amountPaise: number;
  method: PaymentMethod;
  description: string;
  customerId: string;
  savedCardRef: string | null;
  /** Saving a customer's card again gives the same `providerRef`. */
  saveCard: boolean;
  /** Where the provider's page sends the traveler afterwards. */
  returnUrl: string;
}

export type { Intent };

export interface RefundRequest {
  /** Our refund id. A key pays out at most once, and may be sent again after a failure. */
  key: string;
  intentRef: string;
  amountPaise: number;
}

/** A rejection means that the outcome is unknown. An adapter gives up within 15 seconds. */
export interface PaymentProvider {
  createIntent(request: IntentRequest): Promise<Intent>;
  /** Null if no intent has that key. */
  findIntent(key: string): Promise<Intent | null>;
  /**
   * Cancels the intent if it still can, and answers with how it then stands. An unknown key is
   * closed as failed, so that a delayed `createIntent` cannot take money.
   */
  cancelIntent(key: string): Promise<Intent>;
  refund(request: RefundRequest): Promise<{ status: 'succeeded' | 'pending' | 'failed' }>;
  /** Succeeds for a card that is already forgotten. */
  forgetCard(providerRef: string): Promise<void>;
  /** The key of the intent that a webhook is about; null unless the provider signed it. */
  readWebhook(body: string, headers: Record<string, string>): Promise<string | null>;
}
