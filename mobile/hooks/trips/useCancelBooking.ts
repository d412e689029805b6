import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Booking } from '@/domain/booking/booking';
import { cancelRefund, isLive } from '@/domain/booking/state';
import { strings } from '@/mobile/constants/strings';
import { serverNow } from '@/mobile/services/clock';
import { callServer } from '@/mobile/services/server';
import { rememberBooking } from '@/mobile/store/savedTrips';
import { showToast } from '@/mobile/store/toast';

const { cancel, history, standings } = strings.trips;

function announce(booking: Booking) {
  if (isLive(booking)) showToast(history.causes.cancel_refused, 'bad');
  else showToast(booking.status === 'cancelled' ? cancel.done : standings.cancel_requested);
}

type Quote = { refundPaise: number; earlierPaise?: number };

/** The refund is fixed when it is shown, so that the amount cannot change under a finger. */
export function useCancelBooking(booking: Booking) {
  const [isOpen, setOpen] = useState(false);
  const [quote, setQuote] = useState<Quote>({ refundPaise: 0 });

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (acceptedRefundPaise: number) =>
      callServer('bookings', 'cancel', { bookingId: booking.id, acceptedRefundPaise }),
    onSuccess(result, earlierPaise) {
      rememberBooking(result.booking);
      if (result.outcome === 'refund_changed') {
        setQuote({ refundPaise: result.refundPaise, earlierPaise });
      } else {
        setOpen(false);
        announce(result.booking);
      }
    },
  });

  function open() {
    reset();
    setQuote({ refundPaise: cancelRefund(booking, serverNow()) });
    setOpen(true);
  }

  return {
    ...quote,
    isOpen,
    open,
    close: () => setOpen(false),
    confirm: () => mutate(quote.refundPaise),
    isPending,
    error,
  };
}

export type Cancellation = ReturnType<typeof useCancelBooking>;
