import { Refusal } from '@/domain/refusal';

import type { Server } from '../server';

const refusing = (message: string) => () => Promise.reject(new Refusal('not_connected', message));

function supplier(message: string) {
  const refuse = refusing(message);
  return {
    search: refuse,
    detail: refuse,
    seatMap: refuse,
    quote: refuse,
    book: refuse,
    lookUp: refuse,
    withdraw: refuse,
    cancel: refuse,
  };
}

const refusePayment = refusing('Payments are not available yet.');

/** The services for which no company has been chosen. A call that needs one is refused. */
export const notConnected: Pick<Server, 'sms' | 'payments' | 'flights' | 'hotels' | 'buses'> = {
  sms: { send: refusing('Sign-in by text message is not available yet.') },
  payments: {
    createIntent: refusePayment,
    findIntent: refusePayment,
    cancelIntent: refusePayment,
    refund: refusePayment,
    forgetCard: refusePayment,
    readWebhook: async () => null,
  },
  flights: supplier('Flights are not available yet.'),
  hotels: supplier('Hotels are not available yet.'),
  buses: supplier('Buses are not available yet.'),
};
