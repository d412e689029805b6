import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { use, useEffect } from 'react';

import { cameToNothing, progressOf } from '@/domain/checkout/progress';
import { serverNow } from '@/mobile/services/clock';
import { useCheckoutStore } from '@/mobile/store/checkout';
import { checkoutBookingQuery } from '@/mobile/store/checkoutBooking';

const SHOWS_THE_OUTCOME = ['Payment', 'Confirmation'];

/** After a restart, opens the payment that was under way, as soon as the server can be reached. */
export function useResumePayment() {
  const root = use(NavigationContainerRefContext);
  const bookingId = useCheckoutStore((state) => state.interruptedId);
  const { data: booking } = useQuery({
    ...checkoutBookingQuery(bookingId ?? ''),
    enabled: bookingId !== null,
  });

  useEffect(() => {
    if (!booking || !root) return;
    void useCheckoutStore.setState({ interruptedId: null });
    if (cameToNothing(progressOf(booking, serverNow()))) return;
    if (SHOWS_THE_OUTCOME.includes(root.getCurrentRoute()?.name ?? '')) return;
    root.dispatch(StackActions.push('Payment', { bookingId: booking.id }));
  }, [booking, root]);
}
