import type { Booking } from '@/domain/booking/booking';
import { openOrder } from '@/domain/booking/state';
import { isRefusal } from '@/domain/refusal';
import { callServer } from '@/mobile/services/server';

import { useCheckoutStore, type CheckoutChoice } from './checkout';
import { recordBooking, refreshAvailability } from './checkoutBooking';
import { restoreDraft } from './reviewDraft';
import { showError } from './toast';

let latest: Promise<unknown> = Promise.resolve();
let grantedRequestId: string | null = null;

// A release that overtook the next hold on the way to the server would give that one up too.
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = latest.then(work, work).finally(refreshAvailability);
  latest = result;
  return result;
}

export const takeHold = ({ requestId, selection, code, changeBookingId }: CheckoutChoice) =>
  inTurn(async (): Promise<Booking> => {
    await restoreDraft();
    const replaces = useCheckoutStore.getState().heldId;
    const booking = await (changeBookingId
      ? callServer('bookings', 'startChange', { requestId, selection, bookingId: changeBookingId })
      : callServer('checkout', 'hold', { requestId, selection, code, replaces }));
    grantedRequestId = requestId;
    void useCheckoutStore.setState({ heldId: openOrder(booking) ? booking.id : null });
    recordBooking(booking);
    return booking;
  });

/** Releases what this choice holds. One that was refused leaves an earlier hold alone. */
export const giveUpHold = ({ requestId }: CheckoutChoice) =>
  inTurn(async () => {
    const bookingId = useCheckoutStore.getState().heldId;
    if (!bookingId || requestId !== grantedRequestId) return;
    try {
      recordBooking(await callServer('checkout', 'release', { bookingId }));
      void useCheckoutStore.setState({ heldId: null });
    } catch (error) {
      // After any other failure, the next hold replaces it or it runs out by itself.
      if (isRefusal(error, 'payment_pending')) showError(error);
    }
  });
