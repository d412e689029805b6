import type { Clock } from '@/functions/src/server';

import type { ReceivedMail } from './messages/mailbox';
import { createSmsStandIn, type SentSms } from './messages/sms';
import { createBank } from './payments/bank';
import { createProvider } from './payments/provider';
import { emptyPaymentState } from './payments/state';
import { createSupplierStandIns, emptySupplierState } from './suppliers';

/** All that the stand-ins remember, as plain JSON. */
export const emptyStandInState = () => ({
  sms: [] as SentSms[],
  mail: [] as ReceivedMail[],
  payments: emptyPaymentState(),
  suppliers: emptySupplierState(),
});
export type StandInState = ReturnType<typeof emptyStandInState>;

/** `origin` is where the payment page is served. */
export function createStandIns(
  state: StandInState,
  clock: Clock,
  origin: string,
  onSms?: (sms: SentSms) => void,
) {
  const { flights, hotels, buses, controls } = createSupplierStandIns(state.suppliers, clock);
  const sms = createSmsStandIn(clock, (message) => {
    state.sms.push(message);
    onSms?.(message);
  });
  return {
    adapters: { sms, payments: createProvider(state.payments, origin), flights, hotels, buses },
    bank: createBank(state.payments, clock),
    suppliers: controls,
  };
}

export type StandIns = ReturnType<typeof createStandIns>;
