import { useSyncExternalStore } from 'react';

import type { Booking } from '@/domain/booking/booking';
import { openOrder } from '@/domain/booking/state';
import { progressOf } from '@/domain/checkout/progress';
import { serverNow } from '@/mobile/services/clock';

function everySecond(check: () => void) {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

/** The booking's progress. It redraws when the hold runs out, not on every tick of the clock. */
export function useProgress(booking: Booking) {
  const expiresAt = openOrder(booking)?.expiresAt ?? Infinity;
  const hasLapsed = useSyncExternalStore(everySecond, () => serverNow() >= expiresAt);
  return progressOf(booking, hasLapsed ? expiresAt : booking.createdAt);
}
