import type { ReactNode } from 'react';

import type { Booking } from '@/domain/booking/booking';
import { QueryState } from '@/mobile/components/QueryState';
import { Screen } from '@/mobile/components/Screen';
import { SignInPrompt } from '@/mobile/components/SignInPrompt';
import { strings } from '@/mobile/constants/strings';
import { useCheckoutBooking } from '@/mobile/hooks/checkout/useCheckoutBooking';
import { useAccount } from '@/mobile/store/account';

type Props = {
  bookingId: string;
  /** Drawn until the server answers. */
  saved?: Booking;
  children: (booking: Booking) => ReactNode;
};

/** Loads the booking that a link names, or says why it cannot. */
export function CheckoutBooking({ bookingId, saved, children }: Props) {
  const account = useAccount();
  const query = useCheckoutBooking(bookingId);
  const booking = query.data ?? saved;
  if (account && booking) return children(booking);
  return (
    <Screen>
      {account ? (
        <QueryState query={query}>{children}</QueryState>
      ) : (
        <SignInPrompt icon="lock-closed-outline" title={strings.checkout.signIn} />
      )}
    </Screen>
  );
}
