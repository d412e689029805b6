import { useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';

import type { Booking } from '@/domain/booking/booking';
import type { Review } from '@/domain/booking/review';
import { passportNeededUntil } from '@/domain/booking/slots';
import type { ReviewEntry } from '@/domain/checkout/prefill';
import { isRefusal } from '@/domain/refusal';
import { callServer } from '@/mobile/services/server';
import { recheckBooking, recordBooking } from '@/mobile/store/checkoutBooking';

import { useRememberDetails } from './useRememberDetails';
import { useSingleMutation } from '../useSingleMutation';

/** Checks the form, gives it to the server and goes on to Payment. */
export function useSendReview(
  { id: bookingId, details }: Booking,
  form: UseFormReturn<ReviewEntry, unknown, Review>,
) {
  const navigation = useNavigation();
  const { rememberTraveler, rememberContact } = useRememberDetails(
    passportNeededUntil(details) !== null,
  );

  const { mutate, error, isPending } = useSingleMutation({
    mutationKey: ['checkout', 'review', bookingId],
    mutationFn: async (review: Review) => {
      const travelers = review.travelers.map((traveler, index) => {
        const profileId = rememberTraveler({
          ...traveler,
          save: form.getValues(`travelers.${index}.save`),
        });
        form.setValue(`travelers.${index}.profileId`, profileId);
        return { ...traveler, profileId };
      });
      rememberContact(review.contact);
      recordBooking(
        await callServer('checkout', 'review', { bookingId, review: { ...review, travelers } }),
      );
    },
    onError: () => void recheckBooking(bookingId),
  });

  function goOn(_: unknown, failure: Error | null) {
    if (!failure || isRefusal(failure, 'payment_pending'))
      navigation.navigate('Payment', { bookingId });
  }

  return {
    send: form.handleSubmit((review) => mutate(review, { onSettled: goOn })),
    error,
    isPending,
  };
}
