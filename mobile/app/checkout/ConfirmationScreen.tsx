import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Booking } from '@/domain/booking/booking';
import { isLive } from '@/domain/booking/state';
import { CheckoutBooking } from '@/mobile/components/checkout/CheckoutBooking';
import { Confirmed } from '@/mobile/components/checkout/Confirmed';
import { useCheckoutExits } from '@/mobile/hooks/checkout/useCheckoutExits';
import { useSavedBookings } from '@/mobile/hooks/trips/useSavedBookings';

import type { CheckoutParams } from './routes';

/** An old link may name a booking that does not stand, and its own screen says why. */
function IfConfirmed({ booking }: { booking: Booking }) {
  const { toBooking } = useCheckoutExits();
  const stands = isLive(booking);
  useEffect(() => {
    if (!stands) toBooking(booking.id);
  }, [stands, toBooking, booking.id]);
  return stands && <Confirmed booking={booking} />;
}

export function ConfirmationScreen({ route }: StaticScreenProps<CheckoutParams>) {
  const { bookingId } = route.params;
  const saved = useSavedBookings().find((booking) => booking.id === bookingId && isLive(booking));
  return (
    <CheckoutBooking bookingId={bookingId} saved={saved}>
      {(booking) => <IfConfirmed booking={booking} />}
    </CheckoutBooking>
  );
}
