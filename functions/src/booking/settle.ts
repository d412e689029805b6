import type { Booking } from '@/domain/booking/booking';
import { completeCancel, refuseCancel } from '@/domain/booking/cancellation';
import { abandonOrder, confirmOrder, type Reservation } from '@/domain/booking/orders';
import { recordRefund } from '@/domain/booking/refunds';
import { openOrder, openPayment, payableOrder } from '@/domain/booking/state';
import { MINUTE } from '@/domain/time';

import { logFailure } from '../log';
import { placeInTrip } from '../trips/placement';
import { openTicket, ticketRef } from './escalation';
import type { BookingFile, Edit } from './file';
import { applyIntent, callOffPayment } from './intents';
import { sellerFor } from './sellers';

/** How long a paid traveler is kept waiting on a silent supplier before getting the money back. */
export const CONFIRM_DEADLINE = 30 * MINUTE;

async function checkPayment(file: BookingFile): Promise<void> {
  const { server, booking } = file;
  const payment = openPayment(booking);
  if (!payment) return;
  const isWanted = payableOrder(booking, server.clock.now())?.revision === payment.revision;
  if (!isWanted) return callOffPayment(file);
  const intent = await server.payments.findIntent(payment.id);
  if (intent) await applyIntent(file, payment.id, intent);
}

// Every update first fails an order whose time has run out.
const recordExpiry = (file: BookingFile) => file.update((booking) => booking);

// Refunding without the supplier's word could leave a ticket issued and unpaid for.
async function reportSilence({ server, booking }: BookingFile, revision: number): Promise<void> {
  const id = `${booking.id}_s${revision}`;
  if ((await ticketRef(server, id).get()).exists) return;
  const problem = 'You have paid and we cannot reach the supplier';
  await openTicket(server, server.db.batch(), booking, id, problem).commit();
}

async function confirmWithSeller(file: BookingFile): Promise<unknown> {
  const { server, booking } = file;
  const order = openOrder(booking);
  if (!order || order.paidAt === null) return;
  const { revision } = order;
  const seller = sellerFor(server, booking.mode);
  const whileOpen = (edit: Edit) =>
    file.update((latest, ...rest) =>
      openOrder(latest)?.revision === revision ? edit(latest, ...rest) : latest,
    );
  const confirm = (reservation: Reservation) =>
    whileOpen((latest, now) => confirmOrder(latest, reservation, now));

  if (server.clock.now() >= order.paidAt + CONFIRM_DEADLINE) {
    const made = await seller.withdraw({ bookingId: booking.id, revision }).catch(async (error) => {
      await reportSilence(file, revision);
      throw error;
    });
    return made
      ? confirm(made)
      : whileOpen((latest, now) => abandonOrder(latest, 'unconfirmed', now));
  }

  const found = await seller.lookUp(booking.id);
  if (found?.revision === revision) return confirm(found);
  const answer = await seller.book(booking, order);
  return answer.outcome === 'confirmed'
    ? confirm(answer.reservation)
    : whileOpen((latest, now) => abandonOrder(latest, 'unavailable', now, answer.reason));
}

async function cancelWithSeller(file: BookingFile): Promise<void> {
  const { id: bookingId, mode, status, cancellation } = file.booking;
  if (status !== 'cancel_requested' || !cancellation) return;
  const { key } = cancellation;
  const answer = await sellerFor(file.server, mode).cancel({ bookingId, key });
  await file.update((booking, now) => {
    if (booking.cancellation?.key !== key) return booking;
    return answer.outcome === 'cancelled'
      ? completeCancel(booking, now)
      : refuseCancel(booking, answer.reason, now);
  });
}

async function sendRefunds(file: BookingFile): Promise<void> {
  const { server, booking } = file;
  for (const { id: key, paymentId, amountPaise, status, retryAt } of booking.refunds) {
    const intentRef = booking.payments.find(({ id }) => id === paymentId)?.intentRef;
    if (status !== 'pending' || retryAt > server.clock.now() || !intentRef) continue;
    const answer = await server.payments
      .refund({ key, intentRef, amountPaise })
      .catch((error: unknown) =>
        logFailure('A refund did not go through', error, { refundId: key }),
      );
    await file.update((latest, now) => recordRefund(latest, key, answer?.status ?? 'failed', now));
  }
}

const STEPS = [
  checkPayment,
  recordExpiry,
  confirmWithSeller,
  cancelWithSeller,
  sendRefunds,
  placeInTrip,
];

/**
 * Does whatever the booking is waiting for. The webhook, the app and the sweep all come here, in
 * any order and at once. A step that fails is still on the booking for the next sweep to find.
 */
export async function settle(file: BookingFile): Promise<Booking> {
  for (const step of STEPS) {
    await step(file).catch((error: unknown) =>
      logFailure(`Could not finish ${step.name}`, error, { bookingId: file.booking.id }),
    );
  }
  return file.booking;
}
