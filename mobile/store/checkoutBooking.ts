import { queryOptions } from '@tanstack/react-query';

import type { Booking } from '@/domain/booking/booking';
import { awaitsAnswer } from '@/domain/checkout/progress';
import { queryClient } from '@/mobile/services/queryClient';
import { callServer } from '@/mobile/services/server';

import { useAccountStore } from './account';
import { useCheckoutStore } from './checkout';
import { rememberBooking } from './savedTrips';

const BOOKING_KEY = ['checkout', 'booking'];

// Kept just long enough to pass between screens: an old copy would send Payment the wrong way.
queryClient.setQueryDefaults(BOOKING_KEY, { gcTime: 1000 });

// An answer can arrive after its traveler has signed out.
const isOwn = ({ userId }: Booking) => userId === useAccountStore.getState().account?.id;

export const refreshAvailability = () =>
  void queryClient.invalidateQueries({ queryKey: ['availability'] });

function passOn(booking: Booking) {
  if (booking.pnr || booking.payments.length) rememberBooking(booking);
  if (useCheckoutStore.getState().payingId === booking.id && !awaitsAnswer(booking)) {
    void useCheckoutStore.setState({ payingId: null });
    refreshAvailability();
  }
}

/** A booking in checkout. Fetching it also makes the server ask the bank and the supplier. */
export const checkoutBookingQuery = (bookingId: string) =>
  queryOptions({
    queryKey: [...BOOKING_KEY, bookingId],
    queryFn: async ({ signal }) => {
      const booking = await callServer('checkout', 'settle', { bookingId });
      if (!signal.aborted && isOwn(booking)) passOn(booking);
      return booking;
    },
  });

/** Shows the server's latest word on a booking, in place of any older answer still on its way. */
export function recordBooking(booking: Booking) {
  if (!isOwn(booking)) return;
  const { queryKey } = checkoutBookingQuery(booking.id);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, booking);
  passOn(booking);
}

export const recheckBooking = (bookingId: string) =>
  queryClient.invalidateQueries({ queryKey: checkoutBookingQuery(bookingId).queryKey });
