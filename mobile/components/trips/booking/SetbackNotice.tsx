import type { Booking } from '@/domain/booking/booking';
import { isLive } from '@/domain/booking/state';
import type { Instant } from '@/domain/time';
import { historyAt } from '@/domain/trips/standing';
import { describeCause } from '@/mobile/utils/tripWords';
import { Notice } from '../../Notice';

/** Why a booking has its status, when that was not the traveler's own doing. */
export function SetbackNotice({ booking, now }: { booking: Booking; now: Instant }) {
  const latest = historyAt(booking, now).at(-1);
  if (!latest?.cause) return null;
  return <Notice tone={isLive(booking) ? 'warning' : 'bad'} message={describeCause(latest)} />;
}
