import type { Booking } from '../booking/booking';
import type { CancellationPolicy } from '../booking/policy';
import { changeRefund } from '../booking/state';
import { shareOf } from '../pricing';
import { instantOf, type Instant, type LocalTime } from '../time';

export interface RefundStep {
  until: LocalTime;
  refundPct: number;
  refundPaise: number;
}

/** The deadlines still ahead, each with what cancelling by then gives back. */
export function refundSteps(
  policy: CancellationPolicy,
  totalPaise: number,
  now: Instant,
): RefundStep[] {
  return policy
    .filter(({ until, refundPct }) => refundPct > 0 && now <= instantOf(until))
    .map((tier) => ({ ...tier, refundPaise: shareOf(totalPaise, tier.refundPct) }));
}

/** The part of a cheaper change's saving that the cancellation terms keep. */
export function changeFee(booking: Booking): number {
  const saving = booking.totalPaise - (booking.change ?? booking).totalPaise;
  return Math.max(0, saving) - changeRefund(booking);
}
