import { isCancelling, requestCancel } from '@/domain/booking/cancellation';
import { cancelRefund, isLive } from '@/domain/booking/state';
import type { CancelResult } from '@/domain/contract';

import type { BookingFile } from './file';
import { callOffPayment } from './intents';
import { settle } from './settle';

export async function cancel(
  file: BookingFile,
  acceptedRefundPaise: number,
): Promise<CancelResult> {
  if (isLive(file.booking)) await callOffPayment(file);
  const booking = await file.update((latest, now) =>
    requestCancel(latest, acceptedRefundPaise, now),
  );
  if (isCancelling(booking)) return { outcome: 'accepted', booking: await settle(file) };
  const refundPaise = cancelRefund(booking, file.server.clock.now());
  return { outcome: 'refund_changed', refundPaise, booking };
}
