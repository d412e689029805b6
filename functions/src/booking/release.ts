import { abandonOrder } from '@/domain/booking/orders';
import { openPayment, payableOrder } from '@/domain/booking/state';
import { Refusal } from '@/domain/refusal';

import type { Handler } from '../server';
import { BookingFile } from './file';
import { callOffPayment } from './intents';
import { settle } from './settle';

/** Gives up the unpaid order, unless its payment went through or is still with the bank. */
export async function releaseOrder(file: BookingFile): Promise<void> {
  await callOffPayment(file);
  await file.update((booking, now) =>
    payableOrder(booking, now) && !openPayment(booking)
      ? abandonOrder(booking, 'released', now)
      : booking,
  );
  await settle(file);
}

export const release: Handler<'checkout', 'release'> = async (server, { bookingId }, uid) => {
  const file = await BookingFile.openOwn(server, bookingId, uid);
  await releaseOrder(file);
  if (openPayment(file.booking)) throw new Refusal('payment_pending');
  return file.booking;
};
