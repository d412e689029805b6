import type { Booking } from '@/domain/booking/booking';
import { isRefusal } from '@/domain/refusal';
import { QueryState } from '@/mobile/components/QueryState';
import { Screen } from '@/mobile/components/Screen';
import { SkeletonCards } from '@/mobile/components/Skeleton';
import { useUser } from '@/mobile/hooks/account/useUser';
import { useCheckoutBooking } from '@/mobile/hooks/checkout/useCheckoutBooking';
import { useHold } from '@/mobile/hooks/checkout/useHold';
import { useSavedCards } from '@/mobile/hooks/travelers/useSavedCards';
import { useTravelers } from '@/mobile/hooks/travelers/useTravelers';
import type { CheckoutChoice } from '@/mobile/store/checkout';

import { ChangeReview } from './ChangeReview';
import { HoldRefused } from './HoldRefused';
import { PriceMoved } from './PriceMoved';
import { ReviewForm } from './ReviewForm';

const totalOf = (booking: Booking) => (booking.change ?? booking).totalPaise;

function HeldBooking({ choice, held }: { choice: CheckoutChoice; held: Booking }) {
  const booking = useCheckoutBooking(held.id).data ?? held;
  const isCarriedSaving =
    held.deal?.code && !held.change && held.totalPaise < choice.shownTotalPaise;
  // Once a coupon or a recheck has moved the total again, this comparison is out of date.
  const priceNotice = !isCarriedSaving && totalOf(booking) === totalOf(held) && (
    <PriceMoved oldTotalPaise={choice.shownTotalPaise} newTotalPaise={totalOf(held)} />
  );
  return choice.changeBookingId ? (
    <ChangeReview booking={booking} priceNotice={priceNotice} />
  ) : (
    <ReviewForm booking={booking} carriedCode={choice.code} priceNotice={priceNotice} />
  );
}

/** Holds the choice while loading what prefills Review and Payment. */
export function HeldChoice({ choice }: { choice: CheckoutChoice }) {
  const hold = useHold(choice);
  const isPrefillKnown = [useUser(), useTravelers()].every(({ isFetched }) => isFetched);
  useSavedCards();

  if (hold.data && isPrefillKnown) return <HeldBooking choice={choice} held={hold.data} />;
  const skeleton = <SkeletonCards count={4} />;
  const { error } = hold;
  return (
    <Screen>
      {isRefusal(error) && error.reason !== 'busy' ? (
        <HoldRefused refusal={error} />
      ) : (
        <QueryState query={hold} skeleton={skeleton}>
          {() => skeleton}
        </QueryState>
      )}
    </Screen>
  );
}
