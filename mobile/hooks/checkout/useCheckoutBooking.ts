import { useIsFocused } from '@react-navigation/native';
import { useIsMutating, useQuery } from '@tanstack/react-query';

import { awaitsAnswer } from '@/domain/checkout/progress';
import { useAccount } from '@/mobile/store/account';
import { useIsPaying } from '@/mobile/store/checkout';
import { checkoutBookingQuery } from '@/mobile/store/checkoutBooking';

// Most banks answer within seconds. One that has not after a minute may take much longer.
const POLL = { quickMs: 2500, quickTimes: 24, slowMs: 10_000 };

/** The booking, asked after again and again while the bank or the supplier owes an answer. */
export function useCheckoutBooking(bookingId: string) {
  const isFocused = useIsFocused();
  const isPaying = useIsPaying(bookingId);
  const isBusy = useIsMutating({ mutationKey: ['checkout'] }) > 0;
  return useQuery({
    ...checkoutBookingQuery(bookingId),
    enabled: useAccount() !== null,
    refetchInterval: ({ state: { data, dataUpdateCount } }) => {
      if (!isFocused || isBusy || !data || !(isPaying || awaitsAnswer(data))) return false;
      return dataUpdateCount < POLL.quickTimes ? POLL.quickMs : POLL.slowMs;
    },
  });
}
