import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@/domain/booking/booking';
import { amountDue, payableOrder } from '@/domain/booking/state';
import { formatRupees } from '@/domain/money';
import type { Instant } from '@/domain/time';
import type { Wait } from '@/domain/trips/standing';
import { strings } from '@/mobile/constants/strings';
import { useBookingAction } from '@/mobile/hooks/trips/useBookingAction';
import { useOnline } from '@/mobile/hooks/useOnline';
import { callServer } from '@/mobile/services/server';
import { formatTimeLeft, formatWhen } from '@/mobile/utils/tripWords';
import { ActionBar } from '../../ActionBar';
import { Notice } from '../../Notice';
import { Stripe } from '../../Stripe';

const words = strings.trips.waiting;

type Props = { booking: Booking; wait: Wait };

/** A purchase or a change that is not confirmed yet, and what it is waiting for. */
export function PendingOrder({ booking, wait, now }: Props & { now: Instant }) {
  const { id: bookingId, change } = booking;
  const drop = useBookingAction(() => callServer('checkout', 'release', { bookingId }));
  const heldUntil = payableOrder(booking, now)?.expiresAt;
  return (
    <>
      <Notice
        title={change ? words.changeTo(formatWhen(change.details)) : undefined}
        message={words[change ? 'change' : 'booking'][wait]}
        action={
          change && wait === 'payment'
            ? {
                label: words.dropChange,
                variant: 'secondary',
                loading: drop.isPending,
                onPress: drop.mutate,
              }
            : undefined
        }
      />
      {heldUntil ? (
        <Stripe tone="warning" title={words.held} timeLeft={formatTimeLeft(heldUntil, now)} />
      ) : null}
    </>
  );
}

export function PendingOrderBar({ booking, wait }: Props) {
  const navigation = useNavigation();
  const isDue = wait === 'payment';
  const payLabel = booking.change ? words.confirmChange : words.pay;
  return (
    <ActionBar
      label={isDue ? payLabel : words.check}
      total={isDue ? formatRupees(amountDue(booking)) : undefined}
      totalLabel={words.due}
      disabled={!useOnline()}
      onPress={() => navigation.navigate('Payment', { bookingId: booking.id })}
    />
  );
}
