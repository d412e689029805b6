import { resolve } from 'node:path';

import { ROLES } from '@/domain/account';
import type { DepartureImpact } from '@/domain/contract';
import { formatRupees } from '@/domain/money';

import { oneOf, type Command } from './command';
import { call } from './connection';
import { readContentFile } from './contentFile';
import { confirm, print } from './terminal';

function describeImpact({ bookings, travelers, refundPaise }: DepartureImpact): string {
  return `Bookings: ${bookings}. Travelers: ${travelers}. Refunds: ${formatRupees(refundPaise)}.`;
}

export const adminCommands: Record<string, Command> = {
  publish: {
    takes: ['FILE'],
    does: 'Publish or update the excursions, packages and deals in a JSON file',
    async run(_, file) {
      // npm runs scripts from the project's root, and keeps where the command was typed here.
      const content = readContentFile(resolve(process.env.INIT_CWD ?? '', file));
      const { excursions, packages, deals } = await call('staff', 'publish', { content });
      print(`Published. Excursions: ${excursions}. Packages: ${packages}. Deals: ${deals}.`);
    },
  },
  withdraw: {
    takes: ['excursion|package|deal', 'ID'],
    does: 'Take an item off sale; bookings already made stand',
    async run(_, what, id) {
      const kind = oneOf(what, ['excursion', 'package', 'deal']) === 'deal' ? 'deal' : 'package';
      await call('staff', 'withdraw', { kind, id });
      print(`Withdrew ${id}.`);
    },
  },
  'cancel-departure': {
    takes: ['EXCURSION', 'OPTION', 'DATE', 'TIME', 'REASON'],
    does: 'Close a departure and refund everyone on it',
    async run({ yes }, packageId, optionId, date, time, reason) {
      const departure = { packageId, optionId, date, time };
      print(describeImpact(await call('staff', 'departureImpact', departure)));
      await confirm('Cancel this departure?', yes);
      const done = await call('staff', 'cancelDeparture', { ...departure, reason });
      print(`Cancelled. ${describeImpact(done)}`);
    },
  },
  role: {
    takes: ['PHONE', 'agent|admin|none'],
    does: 'Grant or remove a role',
    async run(_, phone, typed) {
      const role = oneOf(typed, [...ROLES, 'none']);
      await call('staff', 'setRole', { phone, role: role === 'none' ? null : role });
      print(`The role of ${phone} is now: ${role}.`);
    },
  },
};
