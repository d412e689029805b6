import '../launcher/offline';

import { createEntrances } from '@/functions/src/entrances';

import { currentStack } from '../launcher/stack';
import { serverOn } from './server';

const server = serverOn(currentStack());

// The emulator ignores schedules, so the launcher calls the sweep itself.
export const { account, search, checkout, bookings, staff, share, paymentWebhook } =
  createEntrances(() => server);
