import type { Handlers } from '../server';
import { publish } from './publish';
import { rate } from './ratings';
import { withdrawDeal, withdrawPackage } from './withdraw';

export const publishingActions: Handlers<'staff', 'publish' | 'withdraw'> = {
  publish: (server, { content }) => publish(server, content),

  async withdraw(server, { kind, id }) {
    await (kind === 'deal' ? withdrawDeal : withdrawPackage)(server, id);
    return null;
  },
};

export const ratingActions: Handlers<'bookings', 'rate'> = { rate };
