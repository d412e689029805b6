import { randomUUID } from 'node:crypto';

import type { Booking } from '@/domain/booking/booking';
import { amountDue, canCancel, cancelRefund } from '@/domain/booking/state';
import { privateFacts } from '@/domain/itinerary/facts';
import { ownPlan } from '@/domain/itinerary/plan';
import { planText } from '@/domain/itinerary/text';
import { formatRupees } from '@/domain/money';

import { alternativeTo } from './alternatives';
import type { Command } from './command';
import { call } from './connection';
import { confirm, print } from './terminal';

function show(booking: Booking): void {
  const { id, status, totalPaise, refunds, change, history } = booking;
  print(
    planText(ownPlan(`Booking ${id}: ${status}`, [booking])),
    history.at(-1)?.note ?? null,
    ...privateFacts(booking).map(({ label, value }) => `${label}: ${value}`),
    `Total: ${formatRupees(totalPaise)}`,
    ...refunds.map((refund) => `Refund: ${formatRupees(refund.amountPaise)}, ${refund.status}`),
    change &&
      (change.paidAt
        ? 'A change is waiting for the supplier.'
        : `A change is waiting for the traveler to pay ${formatRupees(amountDue(booking))}.`),
    canCancel(booking, Date.now()) &&
      `Cancelling now refunds ${formatRupees(cancelRefund(booking, Date.now()))}.`,
  );
}

export const bookingCommands: Record<string, Command> = {
  booking: {
    takes: ['ID'],
    does: 'Show a booking',
    run: async (_, bookingId) => show(await call('staff', 'booking', { bookingId })),
  },
  cancel: {
    takes: ['BOOKING'],
    does: 'Cancel a booking for a traveler, under its policy',
    async run({ yes }, bookingId) {
      const booking = await call('staff', 'booking', { bookingId });
      const acceptedRefundPaise = cancelRefund(booking, Date.now());
      show(booking);
      await confirm('Cancel it?', yes);
      const result = await call('staff', 'cancelBooking', { bookingId, acceptedRefundPaise });
      print(
        result.outcome === 'accepted' ? '\nNow:' : '\nNot cancelled: the refund has just changed.',
      );
      show(result.booking);
    },
  },
  change: {
    takes: ['BOOKING', 'DATE'],
    does: 'Move a booking; takes --until DATE, --time HH:MM, --pick, --boarding and --seats',
    async run(flags, bookingId, date) {
      const booking = await call('staff', 'booking', { bookingId });
      const selection = await alternativeTo(booking, date, flags);
      show(await call('staff', 'changeBooking', { bookingId, selection, requestId: randomUUID() }));
    },
  },
};
