import { useMutation } from '@tanstack/react-query';
import type { User } from '@/domain/account';
import { Refusal } from '@/domain/refusal';
import { strings } from '@/mobile/constants/strings';
import { forgetExcursions, saveExcursions } from '@/mobile/db/savedExcursions';
import { readUser } from '@/mobile/db/users';
import { queryClient } from '@/mobile/services/queryClient';
import { currentAccountId } from '@/mobile/store/account';
import { showError } from '@/mobile/store/toast';
import { userKey, useUser } from '../account/useUser';
import { useRequireSignIn } from '../useRequireSignIn';

const MAX_SAVED = 100;

/** The heart changes at once, and back again if the write fails. */
async function changeSaved({ ids, saved }: { ids: string[]; saved: boolean }) {
  const userId = currentAccountId();
  const queryKey = userKey(userId);
  // Just after sign-in the first read is still under way, and its answer would undo the heart.
  const before = await queryClient.ensureQueryData({ queryKey, queryFn: () => readUser(userId) });
  if (saved && before && before.savedExcursions.length >= MAX_SAVED) {
    throw new Refusal('too_large', strings.excursions.saved.full(MAX_SAVED));
  }

  const show = (isSaved: boolean) =>
    queryClient.setQueryData<User>(queryKey, (user) => {
      const others = user?.savedExcursions.filter((id) => !ids.includes(id)) ?? [];
      return user && { ...user, savedExcursions: isSaved ? [...others, ...ids] : others };
    });

  show(saved);
  try {
    await (saved ? saveExcursions : forgetExcursions)(userId, ids);
  } catch (error) {
    show(!saved);
    throw error;
  }
}

export function useSaved() {
  const requireSignIn = useRequireSignIn();
  const { mutate } = useMutation({ mutationFn: changeSaved, onError: showError });
  return {
    savedIds: useUser().data?.savedExcursions ?? [],
    async setSaved(ids: string[], saved: boolean) {
      if (await requireSignIn()) mutate({ ids, saved });
    },
  };
}
