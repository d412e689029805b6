import type { Order } from '@/domain/booking/booking';
import { MINUTE } from '@/domain/time';
import { Stripe } from '@/mobile/components/Stripe';
import { strings } from '@/mobile/constants/strings';
import { useNow } from '@/mobile/hooks/useNow';

const HURRY_BELOW = 2 * MINUTE;

/** "09:41". No hold lasts an hour. */
const minutesAndSeconds = (milliseconds: number) =>
  new Date(milliseconds).toISOString().slice(14, 19);

export function HoldCountdown({ order }: { order: Order }) {
  const left = Math.max(0, (order.expiresAt ?? 0) - useNow());
  return (
    <Stripe
      title={strings.checkout.hold.held[order.details.mode]}
      timeLeft={minutesAndSeconds(left)}
      tone={left < HURRY_BELOW ? 'warning' : 'action'}
    />
  );
}
