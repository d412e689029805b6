import { formatRupees } from '@/domain/money';
import { ENQUIRY_STATUSES, TICKET_STATUSES } from '@/domain/support';
import { timeInIndia, type Instant } from '@/domain/time';
import { formatTime } from '@/domain/timeWords';

import { oneOf, type Command } from './command';
import { call } from './connection';
import { print, quoted } from './terminal';

const inIndia = (at: Instant) => formatTime(timeInIndia(at));

export const queueCommands: Record<string, Command> = {
  tickets: {
    takes: [`[${TICKET_STATUSES.join('|')}]`],
    does: 'List tickets, oldest first',
    async run(_, status = 'open') {
      const tickets = await call('staff', 'tickets', { status: oneOf(status, TICKET_STATUSES) });
      print(`Tickets that are ${status}: ${tickets.length}`);
      for (const { id, createdAt, category, phone, bookingId, message, reply } of tickets) {
        print(
          `\n${id}  ${inIndia(createdAt)}  ${category}  ${phone ?? 'account deleted'}`,
          bookingId && `  Booking ${bookingId}`,
          quoted(message),
          reply && `  Our reply:\n${quoted(reply)}`,
        );
      }
    },
  },
  ticket: {
    takes: ['ID', 'STATUS', '[REPLY]'],
    does: 'Set a ticket’s status, and reply to the traveler',
    async run(_, id, status, reply) {
      await call('staff', 'workTicket', { id, status: oneOf(status, TICKET_STATUSES), reply });
      print(`Ticket ${id} is ${status}.`);
    },
  },
  enquiries: {
    takes: [`[${ENQUIRY_STATUSES.join('|')}]`],
    does: 'List holiday enquiries, oldest first',
    async run(_, status = 'new') {
      const queue = await call('staff', 'enquiries', { status: oneOf(status, ENQUIRY_STATUSES) });
      print(`Enquiries that are ${status}: ${queue.length}`);
      for (const enquiry of queue) {
        const { destination, startDate, endDate, travelers, budgetPaise, packageId, notes } =
          enquiry;
        print(
          `\n${enquiry.id}  ${inIndia(enquiry.createdAt)}  ${enquiry.phone}`,
          `  ${destination}, ${startDate}${endDate ? ` to ${endDate}` : ''}, party of ${travelers}`,
          budgetPaise !== null && `  Budget ${formatRupees(budgetPaise)}`,
          packageId && `  About ${packageId}`,
          notes && quoted(notes),
        );
      }
    },
  },
  enquiry: {
    takes: ['ID', 'STATUS'],
    does: 'Set an enquiry’s status',
    async run(_, id, status) {
      await call('staff', 'workEnquiry', { id, status: oneOf(status, ENQUIRY_STATUSES) });
      print(`Enquiry ${id} is ${status}.`);
    },
  },
};
