import { StackActions, useNavigation } from '@react-navigation/native';

import { Refusal } from '@/domain/refusal';
import { EmptyState } from '@/mobile/components/EmptyState';
import { strings } from '@/mobile/constants/strings';
import { useCheckoutStore } from '@/mobile/store/checkout';

const words = strings.checkout.review;

/** Why the choice could not be held, and the best thing to do about it. */
export function HoldRefused({ refusal }: { refusal: Refusal }) {
  const navigation = useNavigation();
  const bookingId = useCheckoutStore((state) => state.payingId);
  const action =
    refusal.reason === 'payment_pending' && bookingId
      ? {
          label: words.seePayment,
          onPress: () => navigation.dispatch(StackActions.replace('Payment', { bookingId })),
        }
      : { label: words.chooseAgain, onPress: navigation.goBack };
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={words.refused}
      message={refusal.message}
      action={action}
    />
  );
}
