import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { User } from '@/domain/account';
import { Refusal } from '@/domain/refusal';
import { strings } from '@/mobile/constants/strings';
import { forgetExcursions, saveExcursions } from '@/mobile/db/savedExcursions';
import { currentAccountId } from '@/mobile/store/account';
import { showError } from '@/mobile/store/toast';
import { userKey, useUser } from '../account/useUser';
import { useRequireSignIn } from '../useRequireSignIn';

const MAX_SAVED = 100;
const mutationKey = ['savedExcursions'];

/** Saves excursions or lets them go. The heart changes at once, and back again if that fails. */
export function useSaved() {
  const queryClient = useQueryClient();
  const requireSignIn = useRequireSignIn();
  const savedIds = useUser().data?.savedExcursions ?? [];

  function show(key: unknown[], ids: string[], saved: boolean) {
    queryClient.setQueryData<User>(key, (user) => {
      if (!user) return user;
      const others = user.savedExcursions.filter((id) => !ids.includes(id));
      return { ...user, savedExcursions: saved ? [...others, ...ids] : others };
    });
  }

  const { mutate } = useMutation({
    mutationKey,
    async mutationFn({ ids, saved }: { ids: string[]; saved: boolean }) {
      if (saved && savedIds.length >= MAX_SAVED) {
        throw new Refusal('too_large', strings.excursions.saved.full(MAX_SAVED));
      }
      const userId = currentAccountId();
      const queryKey = userKey(userId);
      show(queryKey, ids, saved);
      try {
        await (saved ? saveExcursions : forgetExcursions)(userId, ids);
      } catch (error) {
        show(queryKey, ids, !saved);
        throw error;
      }
      // A read that began before the write, as one does at sign-in, would put the old list back.
      if (queryClient.isMutating({ mutationKey }) === 1) {
        await queryClient.cancelQueries({ queryKey });
        await queryClient.invalidateQueries({ queryKey });
      }
    },
    onError: showError,
  });

  return {
    savedIds,
    async setSaved(ids: string[], saved: boolean) {
      if (await requireSignIn()) mutate({ ids, saved });
    },
  };
}
