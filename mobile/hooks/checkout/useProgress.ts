import { useSyncExternalStore } from 'react';

import type { Booking } from '@/domain/booking/booking';
import { openOrder } from '@/domain/booking/state';
import { cameToNothing, progressOf, type Progress } from '@/domain/checkout/progress';
import { serverNow } from '@/mobile/services/clock';
import { useIsPaying } from '@/mobile/store/checkout';

function everySecond(check: () => void) {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

/** The booking's progress. It redraws when the hold runs out, not on every tick of the clock. */
export function useProgress(booking: Booking): Progress {
  const isPaying = useIsPaying(booking.id);
  const expiresAt = openOrder(booking)?.expiresAt ?? Infinity;
  const hasLapsed = useSyncExternalStore(everySecond, () => serverNow() >= expiresAt);
  const progress = progressOf(booking, hasLapsed ? expiresAt : booking.createdAt);
  // Only the server can say that nothing was charged.
  return isPaying && cameToNothing(progress) ? { stage: 'with_bank' } : progress;
}
