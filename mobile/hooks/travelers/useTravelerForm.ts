import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  BLANK_ENTRY,
  entryFrom,
  profileFor,
  type TravelerEntry,
} from '@/domain/checkout/travelerEntry';
import { fullName } from '@/domain/names';
import { todayInIndia } from '@/domain/time';
import { travelerSchema, type TravelerProfile } from '@/domain/travelers';
import { strings } from '@/mobile/constants/strings';
import { useDiscardGuard } from '@/mobile/hooks/useDiscardGuard';
import { serverNow } from '@/mobile/services/clock';
import { askToConfirm } from '@/mobile/store/question';
import { forgetDraft } from '@/mobile/store/reviewDraft';
import { showToast } from '@/mobile/store/toast';

import { useDeleteTraveler, useSaveTraveler, useTravelers } from './useTravelers';

const words = strings.travelers;
const entrySchema = z.preprocess(
  (entry: TravelerEntry) => entry,
  travelerSchema.refine(({ dob }) => dob <= todayInIndia(serverNow()), {
    path: ['dob'],
    error: words.fields.unborn,
  }),
);

/** Adds a traveler, or edits or deletes this one. */
export function useTravelerForm(profile: TravelerProfile | undefined) {
  const navigation = useNavigation();
  const [id] = useState(() => profile?.id ?? randomUUID());
  const form = useForm({
    defaultValues: profile ? entryFrom(profile, true) : BLANK_ENTRY,
    resolver: zodResolver(entrySchema),
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const others = (useTravelers().data ?? []).filter((saved) => saved.id !== id);
  const saving = useSaveTraveler();
  const deleting = useDeleteTraveler();

  function leave(message: string) {
    // An unfinished Review would bring the old details back.
    if (profile) forgetDraft();
    allowLeaving();
    showToast(message);
    if (navigation.isFocused()) navigation.goBack();
  }

  async function remove(saved: TravelerProfile) {
    const { question, message, confirm, done } = words.remove;
    const title = question(fullName(saved));
    if (await askToConfirm({ title, message, confirmLabel: confirm, danger: true })) {
      deleting.mutate(saved, { onSuccess: () => leave(done) });
    }
  }

  return {
    form,
    save: form.handleSubmit((traveler) =>
      profileFor({ ...traveler, profileId: null }, others)
        ? form.setError('firstName', { message: words.fields.alreadySaved })
        : saving.mutate({ ...traveler, id }, { onSuccess: () => leave(words.saved) }),
    ),
    remove,
    isSaving: saving.isPending,
    isDeleting: deleting.isPending,
    error: saving.error ?? deleting.error,
  };
}
