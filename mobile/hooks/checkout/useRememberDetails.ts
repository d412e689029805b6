import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import type { Contact } from '@/domain/account';
import {
  profileFor,
  withSavedPassport,
  differsFrom,
  type TravelerEntry,
} from '@/domain/checkout/travelerEntry';
import type { Traveler } from '@/domain/travelers';
import { strings } from '@/mobile/constants/strings';
import { useUpdateUser, useUser } from '@/mobile/hooks/account/useUser';
import { useSaveTraveler, useTravelers } from '@/mobile/hooks/travelers/useTravelers';
import { showToast } from '@/mobile/store/toast';

const reportUnsaved = () => showToast(strings.travelers.atReview.notSaved, 'bad');

/** Keeps what was typed at Review for next time. The booking never waits for it. */
export function useRememberDetails(withPassport: boolean) {
  const user = useUser().data;
  const profiles = useTravelers().data ?? [];
  const updateUser = useUpdateUser().mutateAsync;
  const saveTraveler = useSaveTraveler().mutateAsync;
  // A save that timed out may still arrive, so trying again must use the same id.
  const unanswered = useRef(new Set<string>());

  return {
    /** Answers with the id of the traveler's profile, or null if they are to have none. */
    rememberTraveler(entry: TravelerEntry & Traveler): string | null {
      const { profileId, save, ...traveler } = entry;
      const saved = profileFor(entry, profiles);
      if (!save || (saved && !differsFrom(entry, saved, withPassport))) return saved?.id ?? null;

      const id =
        saved?.id ?? (profileId && unanswered.current.has(profileId) ? profileId : randomUUID());
      if (!saved) unanswered.current.add(id);
      saveTraveler({ ...withSavedPassport(traveler, saved), id }).then(
        () => unanswered.current.delete(id),
        reportUnsaved,
      );
      return id;
    },

    /** Only fills gaps, since a booking made for someone else must not rename the account. */
    rememberContact({ name, email }: Contact) {
      const gaps = { ...(!user?.name && { name }), ...(!user?.email && email && { email }) };
      if (user && Object.keys(gaps).length) updateUser(gaps).catch(reportUnsaved);
    },
  };
}
