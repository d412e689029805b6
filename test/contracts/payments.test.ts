import { createBank } from '@/dev/standIns/payments/bank';
import { createProvider } from '@/dev/standIns/payments/provider';
import { emptyPaymentState } from '@/dev/standIns/payments/state';
import { webhookFor } from '@/dev/standIns/payments/webhook';

import { paymentsContract } from './payments.contract';

describe('the stand-in payment provider', () => {
  paymentsContract(() => {
    const state = emptyPaymentState();
    const bank = createBank(state, Date);
    return {
      ...bank,
      provider: createProvider(state, 'https://testpay.example'),
      refundedPaise: async (key) =>
        bank.charges().find((charge) => charge.key === key).refundedPaise,
      webhookFor,
    };
  });
});
