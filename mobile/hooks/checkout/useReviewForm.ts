import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Offer } from '@/domain/booking/offer';
import { reviewSchemaFor, type Review } from '@/domain/booking/review';
import { leadNameOf, prefillReview, type ReviewEntry } from '@/domain/checkout/prefill';
import { useUser } from '@/mobile/hooks/account/useUser';
import { useTravelers } from '@/mobile/hooks/travelers/useTravelers';
import { serverNow } from '@/mobile/services/clock';
import { keepDraft, useReviewDraft } from '@/mobile/store/reviewDraft';

/** The Review form, filled with what is known, and kept as a draft while it is typed in. */
export function useReviewForm(offer: Offer, hotel: string | null) {
  const account = useUser().data ?? null;
  const profiles = useTravelers().data ?? [];
  const [defaultValues] = useState(() =>
    prefillReview(offer, { account, profiles, hotel, ...useReviewDraft.getState() }, serverNow()),
  );
  const form = useForm<ReviewEntry, unknown, Review>({
    defaultValues,
    resolver: zodResolver(
      z.preprocess((entry: ReviewEntry) => entry, reviewSchemaFor(offer, serverNow())),
    ),
  });
  const { subscribe, getValues, setValue } = form;

  useEffect(() => {
    let leadName = leadNameOf(getValues('travelers'));
    return subscribe({
      formState: { values: true },
      callback: ({ values, isSubmitted }) => {
        keepDraft({ offer, entry: values });
        // The contact's name follows the lead traveler's until it is made different.
        const earlier = leadName;
        leadName = leadNameOf(values.travelers);
        if (
          leadName !== earlier &&
          values.contact.name === earlier &&
          earlier !== (account?.name || null)
        ) {
          setValue('contact.name', leadName, { shouldValidate: isSubmitted });
        }
      },
    });
  }, [subscribe, getValues, setValue, offer, account?.name]);

  return form;
}
