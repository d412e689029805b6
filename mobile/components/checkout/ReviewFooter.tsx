import { useNavigation } from '@react-navigation/native';
import { useFormContext, useFormState } from 'react-hook-form';

import type { Booking } from '@/domain/booking/booking';
import type { Review } from '@/domain/booking/review';
import type { ReviewEntry } from '@/domain/checkout/prefill';
import { cameToNothing, type Progress } from '@/domain/checkout/progress';
import { formatRupees } from '@/domain/money';
import { isRefusal } from '@/domain/refusal';
import { ActionBar } from '@/mobile/components/ActionBar';
import { ErrorNotice } from '@/mobile/components/ErrorNotice';
import { Notice } from '@/mobile/components/Notice';
import { Text } from '@/mobile/components/Text';
import { strings } from '@/mobile/constants/strings';
import { useCheckoutExits } from '@/mobile/hooks/checkout/useCheckoutExits';
import type { Coupon } from '@/mobile/hooks/checkout/useCoupon';
import { useSendReview } from '@/mobile/hooks/checkout/useSendReview';
import { useOnline } from '@/mobile/hooks/useOnline';
import { showError } from '@/mobile/store/toast';

const words = strings.checkout;

type Props = { booking: Booking; progress: Progress; coupon: Coupon };

export function ReviewFooter({ booking, progress, coupon }: Props) {
  const navigation = useNavigation();
  const online = useOnline();
  const { startAgain } = useCheckoutExits();
  const { errors } = useFormState();
  const { send, error, isPending } = useSendReview(
    booking,
    useFormContext<ReviewEntry, unknown, Review>(),
  );

  // A code that was typed but not applied is still meant.
  function proceed() {
    if (!coupon.typed.trim()) return void send();
    coupon.apply(coupon.typed, { onSuccess: () => void send(), onError: showError });
  }

  if (cameToNothing(progress)) {
    return (
      <>
        <Notice
          tone="warning"
          icon="time"
          title={words.payment.ended[progress.cause ?? 'expired']}
          message={words.hold.lapsed}
        />
        <ActionBar
          label={words.startAgain}
          disabled={!online}
          onPress={() => startAgain(booking)}
        />
      </>
    );
  }
  if (progress.stage !== 'payable') {
    return (
      <ActionBar
        label={words.review.seePayment}
        onPress={() => navigation.navigate('Payment', { bookingId: booking.id })}
      />
    );
  }
  return (
    <>
      {!isRefusal(error, 'payment_pending') && <ErrorNotice error={error} />}
      {Object.keys(errors).length > 0 && (
        <Text variant="small" tone="bad">
          {words.review.incomplete}
        </Text>
      )}
      <ActionBar
        total={formatRupees(booking.totalPaise)}
        label={words.review.proceed}
        loading={isPending}
        disabled={!online || coupon.isPending}
        onPress={proceed}
      />
    </>
  );
}
