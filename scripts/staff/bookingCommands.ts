import { randomUUID } from 'node:crypto';

import type { Booking } from '@/domain/booking/booking';
import { outlineOf } from '@/domain/booking/offer';
import { refundPctAt } from '@/domain/booking/policy';
import { amountDue, canCancel, cancelRefund } from '@/domain/booking/state';
import { editedDate } from '@/domain/editedFields';
import { privateFacts } from '@/domain/itinerary/facts';
import { ownPlan } from '@/domain/itinerary/plan';
import { planText } from '@/domain/itinerary/text';
import { formatRupees } from '@/domain/money';
import { timeInIndia } from '@/domain/time';
import { formatTime } from '@/domain/timeWords';

import { alternativeTo } from './alternatives';
import { read, type Command } from './command';
import { call } from './connection';
import { confirm, print } from './terminal';

function show(booking: Booking): void {
  const { id, status, totalPaise, refunds, change, history, details } = booking;
  print(
    planText(ownPlan(`Booking ${id}: ${status}`, [booking])),
    history.at(-1)?.note ?? null,
    ...privateFacts(booking).map(({ label, value }) => `${label}: ${value}`),
    details.mode === 'package' &&
      `Departure: ${details.packageId} ${details.optionId} ${details.date} ${details.time}`,
    `Total: ${formatRupees(totalPaise)}`,
    ...refunds.map((refund) => `Refund: ${formatRupees(refund.amountPaise)}, ${refund.status}`),
    change &&
      (change.expiresAt === null
        ? 'A change is waiting for the supplier.'
        : `A change to ${formatTime(outlineOf(change.details).start)} waits until ${formatTime(timeInIndia(change.expiresAt))} for the traveler to pay ${formatRupees(amountDue(booking))}.`),
    canCancel(booking, Date.now()) &&
      `Cancelling now refunds ${formatRupees(cancelRefund(booking, Date.now()))}.`,
  );
}

export const bookingCommands: Record<string, Command> = {
  bookings: {
    takes: ['PHONE'],
    does: 'List a traveler’s coming bookings, and those of the last 90 days',
    async run(_, phone) {
      const bookings = await call('staff', 'bookingsOf', { phone });
      print(`Bookings: ${bookings.length}`);
      for (const { id, pnr, status, details } of bookings) {
        const { title, start } = outlineOf(details);
        print([id, formatTime(start), title, status, pnr].join('  '));
      }
    },
  },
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
      const until = flags.until && read(editedDate, flags.until);
      const selection = await alternativeTo(booking, read(editedDate, date), { ...flags, until });
      const share = refundPctAt(booking.details.policy, Date.now());
      print(
        `Paid: ${formatRupees(booking.totalPaise)}. The traveler pays any extra, or gets back ${share}% of any saving.`,
      );
      await confirm('Change it?', flags.yes);
      show(await call('staff', 'changeBooking', { bookingId, selection, requestId: randomUUID() }));
    },
  },
};
