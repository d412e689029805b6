import { purchaseOf } from '@/domain/booking/offer';
import { editableOrder } from '@/domain/booking/payments';
import { reviewProblems, withReview } from '@/domain/booking/review';
import { priceOf, priceWithCode } from '@/domain/deals/rules';
import { Refusal } from '@/domain/refusal';

import { currentDeals, dealsWithCode } from '../deals';
import type { Handler, Server } from '../server';
import { documentsRef, type BookingDocuments } from './documents';
import { BookingFile, type Edit } from './file';
import { callOffPayment } from './intents';

/** What is being paid for must not shift under a payment, so any open attempt is called off. */
async function editUnpaid(server: Server, bookingId: string, uid: string, edit: Edit) {
  const file = await BookingFile.openOwn(server, bookingId, uid);
  if (file.booking.status === 'pending') await callOffPayment(file);
  return file.update((booking, now, batch) => {
    if (editableOrder(booking, now) !== booking) throw new Refusal('not_now');
    return edit(booking, now, batch);
  });
}

export const applyCode: Handler<'checkout', 'applyCode'> = async (server, input, uid) => {
  const { bookingId, code } = input;
  const deals = (
    await Promise.all([currentDeals(server), code ? dealsWithCode(server, code) : []])
  ).flat();
  return editUnpaid(server, bookingId, uid, (booking, now) => {
    const purchase = purchaseOf(booking.details);
    const price = code ? priceWithCode(purchase, deals, now, code) : priceOf(purchase, deals, now);
    return { ...booking, ...price };
  });
};

export const review: Handler<'checkout', 'review'> = (server, input, uid) =>
  editUnpaid(server, input.bookingId, uid, (booking, now, batch) => {
    const [problem] = reviewProblems(booking.details, input.review, now);
    if (problem) throw new Refusal('travelers', problem.message);
    batch.set(documentsRef(server, booking.id), {
      userId: uid,
      travelers: input.review.travelers.map(({ profileId, ...traveler }) => traveler),
    } satisfies BookingDocuments);
    return withReview(booking, input.review);
  });
