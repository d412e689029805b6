import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { use, useCallback, useEffect, useRef } from 'react';

import { awaitsAnswer, cameToNothing, progressOf } from '@/domain/checkout/progress';
import { strings } from '@/mobile/constants/strings';
import { serverNow } from '@/mobile/services/clock';
import { useCheckoutStore } from '@/mobile/store/checkout';
import { checkoutBookingQuery } from '@/mobile/store/checkoutBooking';
import { showToast } from '@/mobile/store/toast';
import { useSavedBookings } from '../trips/useSavedBookings';

const SHOWS_THE_OUTCOME = ['Payment', 'Confirmation'];

/** Hears from the trip sync how a payment ended that the traveler walked away from. */
function useLatePayment(isOnScreen: () => boolean) {
  const payingId = useCheckoutStore((state) => state.payingId);
  const synced = useSavedBookings().find(({ id }) => id === payingId);
  const awaitedId = useRef<string>(undefined);

  useEffect(() => {
    const wasAwaited = awaitedId.current === synced?.id;
    awaitedId.current = synced && awaitsAnswer(synced) ? synced.id : undefined;
    if (!synced || !wasAwaited || awaitedId.current || isOnScreen()) return;
    void useCheckoutStore.setState({ payingId: null });
    if (progressOf(synced, serverNow()).stage === 'booked') {
      showToast(strings.checkout.payment.settledLater);
    }
  }, [synced, isOnScreen]);
}

/** After a restart, opens the payment that was under way, as soon as the server can be reached. */
export function useResumePayment() {
  const root = use(NavigationContainerRefContext);
  const isOnScreen = useCallback(
    () => SHOWS_THE_OUTCOME.includes(root?.getCurrentRoute()?.name ?? ''),
    [root],
  );
  useLatePayment(isOnScreen);
  const bookingId = useCheckoutStore((state) => state.interruptedId);
  const { data: booking } = useQuery({
    ...checkoutBookingQuery(bookingId ?? ''),
    enabled: bookingId !== null,
  });

  useEffect(() => {
    if (!booking || !root) return;
    void useCheckoutStore.setState({ interruptedId: null });
    if (cameToNothing(progressOf(booking, serverNow()))) return;
    if (isOnScreen()) return;
    root.dispatch(StackActions.push('Payment', { bookingId: booking.id }));
  }, [booking, root, isOnScreen]);
}
