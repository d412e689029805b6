import { useState } from 'react';
import type { Booking } from '@/domain/booking/booking';
import { whyCodeIsUnused } from '@/domain/checkout/carriedCode';
import { couponField } from '@/domain/fields';
import { Refusal } from '@/domain/refusal';
import { useDeals } from '@/mobile/hooks/home/useDeals';
import { serverNow } from '@/mobile/services/clock';
import { callServer } from '@/mobile/services/server';
import { carryCode } from '@/mobile/store/checkout';
import { recheckBooking, recordBooking } from '@/mobile/store/checkoutBooking';

import { useSingleMutation } from '../useSingleMutation';

/** Applies a typed code, or removes the one in use when given null. */
export function useCoupon(booking: Booking, carriedCode: string | null) {
  const deals = useDeals().data ?? [];
  const [typed, setTyped] = useState('');
  const { mutate, reset, error, isPending, isIdle } = useSingleMutation({
    mutationKey: ['checkout', 'coupon', booking.id],
    mutationFn: async (entered: string | null) => {
      const code = couponField.nullable().safeParse(entered);
      if (!code.success) throw new Refusal('coupon', code.error.issues[0]?.message);
      recordBooking(
        await callServer('checkout', 'applyCode', { bookingId: booking.id, code: code.data }),
      );
      // So that it is still there after going back to pick another date.
      carryCode(code.data);
      setTyped('');
    },
    onError: () => void recheckBooking(booking.id),
  });

  const carriedNote =
    carriedCode && isIdle
      ? whyCodeIsUnused(booking.details, deals, serverNow(), carriedCode)
      : null;
  function type(text: string) {
    setTyped(text);
    if (error) reset();
  }

  return { typed, type, apply: mutate, error, isPending, carriedNote };
}

export type Coupon = ReturnType<typeof useCoupon>;
