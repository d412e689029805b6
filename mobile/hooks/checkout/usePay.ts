import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import type { Booking } from '@/domain/booking/booking';
import { openPayment } from '@/domain/booking/state';
import type { InputOf } from '@/domain/contract';
import { isRefusal } from '@/domain/refusal';
import { usePhone } from '@/mobile/hooks/usePhone';
import { callServer } from '@/mobile/services/server';
import { useCheckoutStore } from '@/mobile/store/checkout';
import { recheckBooking, recordBooking } from '@/mobile/store/checkoutBooking';

import { useCheckoutExits } from './useCheckoutExits';
import { useSingleMutation } from '../useSingleMutation';

export type WayToPay = Pick<InputOf<'checkout', 'pay'>, 'method' | 'savedMethodId' | 'saveCard'>;

/** Pays for the booking's open order, or confirms a change that costs nothing more. */
export function usePay(booking: Booking) {
  const bookingId = booking.id;
  const navigation = useNavigation();
  const { paymentBrowser } = usePhone();
  const { soldOut } = useCheckoutExits();

  async function attempt(way: WayToPay) {
    // Noted first, because a saved card can be charged without the answer ever arriving.
    void useCheckoutStore.setState({ payingId: bookingId });
    const result = await callServer('checkout', 'pay', {
      ...way,
      bookingId,
      acceptedTotalPaise: (booking.change ?? booking).totalPaise,
      requestId: randomUUID(),
    });
    recordBooking(result.booking);
    if (result.outcome === 'needs_action' && navigation.isFocused()) {
      await paymentBrowser.open(result.url);
      await recheckBooking(bookingId);
    }
    return result;
  }

  const { mutate, data, error, isPending } = useSingleMutation({
    mutationKey: ['checkout', 'pay', bookingId],
    mutationFn: attempt,
    onError: (failure) =>
      isRefusal(failure, 'unavailable') ? soldOut(booking.mode) : void recheckBooking(bookingId),
  });

  return {
    pay: mutate,
    isPending,
    error,
    /** A new price that the traveler has yet to accept. */
    priceChange: data?.outcome === 'price_changed' ? data : null,
    /** The provider could not call the open attempt off, so there is nothing to do but wait. */
    isWithBank: data?.outcome === 'settled' && openPayment(booking) !== undefined,
  };
}

export type Paying = ReturnType<typeof usePay>;
