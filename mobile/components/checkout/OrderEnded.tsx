import type { Booking, Setback } from '@/domain/booking/booking';
import { formatRupees } from '@/domain/money';
import { EmptyState } from '@/mobile/components/EmptyState';
import { Screen } from '@/mobile/components/Screen';
import { strings } from '@/mobile/constants/strings';
import { useCheckoutExits } from '@/mobile/hooks/checkout/useCheckoutExits';
import { useCheckoutStore } from '@/mobile/store/checkout';

const words = strings.checkout;

type Props = { booking: Booking; cause: Setback | null; refundPaise: number };

/** An order that came to nothing: why, what happens to the money, and what to do next. */
export function OrderEnded({ booking, cause, refundPaise }: Props) {
  const exits = useCheckoutExits();
  const isChange = booking.lastRevision > 0;
  const isOwnChange = useCheckoutStore(({ choice }) => choice?.changeBookingId === booking.id);
  const { ended, refunded, notCharged } = words.payment;
  const money = refundPaise ? refunded(formatRupees(refundPaise)) : notCharged;

  function nextStep() {
    if (isChange && !isOwnChange)
      return { label: words.viewBooking, onPress: () => exits.toBooking(booking.id) };
    if (cause === 'unavailable' || cause === 'operator_cancelled') {
      return { label: words.review.chooseAgain, onPress: () => exits.toResults(booking.mode) };
    }
    return { label: words.startAgain, onPress: () => exits.startAgain(booking) };
  }

  return (
    <Screen>
      <EmptyState
        icon={refundPaise ? 'arrow-undo-outline' : 'time-outline'}
        tone="warning"
        title={refundPaise && cause === 'expired' ? ended.late : ended[cause ?? 'change']}
        message={isChange ? `${words.change.stands} ${money}` : money}
        action={nextStep()}
      />
    </Screen>
  );
}
