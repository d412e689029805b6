import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Booking } from '@/domain/booking/booking';
import { amountDue } from '@/domain/booking/state';
import { ChangeReview } from '@/mobile/components/checkout/ChangeReview';
import { CheckoutBooking } from '@/mobile/components/checkout/CheckoutBooking';
import { OrderEnded } from '@/mobile/components/checkout/OrderEnded';
import { OrderOutcome } from '@/mobile/components/checkout/OrderOutcome';
import { PaymentForm } from '@/mobile/components/checkout/PaymentForm';
import { usePay } from '@/mobile/hooks/checkout/usePay';
import { useProgress } from '@/mobile/hooks/checkout/useProgress';
import { usePhone } from '@/mobile/hooks/usePhone';

import type { CheckoutParams } from './routes';

function PaymentStage({ booking }: { booking: Booking }) {
  const progress = useProgress(booking);
  const paying = usePay(booking);

  // Once the hold has run out, anything paid on the provider's page could only be refunded.
  const { paymentBrowser } = usePhone();
  const isTooLate = paying.isPending && progress.stage === 'with_bank';
  useEffect(() => {
    if (isTooLate) paymentBrowser.dismiss();
  }, [isTooLate, paymentBrowser]);

  if (progress.stage !== 'payable' || paying.isWithBank)
    return <OrderOutcome booking={booking} progress={progress} />;
  const wasLeftAtReview = !booking.contact;
  if (wasLeftAtReview) return <OrderEnded booking={booking} cause="released" refundPaise={0} />;
  if (booking.change && !amountDue(booking)) return <ChangeReview booking={booking} />;
  return <PaymentForm booking={booking} paying={paying} {...progress} />;
}

export function PaymentScreen({ route }: StaticScreenProps<CheckoutParams>) {
  return (
    <CheckoutBooking bookingId={route.params.bookingId}>
      {(booking) => <PaymentStage booking={booking} />}
    </CheckoutBooking>
  );
}
