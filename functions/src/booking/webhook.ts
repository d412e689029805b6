import { bookingIdOfPayment } from '@/domain/booking/payments';

import { plainAnswer, type HttpHandler } from '../http';
import { BookingFile, bookingRef } from './file';
import { applyIntent } from './intents';
import { settle } from './settle';

const MAX_BODY_BYTES = 64 * 1024;

/** A webhook only says which payment to ask about, so a late or repeated one does no harm. */
export const receiveWebhook: HttpHandler = async (server, { method, body, headers }) => {
  if (method !== 'POST') return plainAnswer(405, 'Use POST.');
  if (Buffer.byteLength(body) > MAX_BODY_BYTES) return plainAnswer(413, 'The limit is 64 kB.');
  const paymentId = await server.payments.readWebhook(body, headers);
  if (!paymentId) return plainAnswer(401, 'The signature is not valid.');

  const [snapshot, intent] = await Promise.all([
    bookingRef(server, bookingIdOfPayment(paymentId)).get(),
    server.payments.findIntent(paymentId),
  ]);
  if (!snapshot.exists || !intent) return plainAnswer(404, 'No such payment.');
  const file = BookingFile.of(server, snapshot);
  await applyIntent(file, paymentId, intent);
  await settle(file);
  return plainAnswer(200, 'Received.');
};
