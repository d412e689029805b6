import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { User } from '@/domain/account';
import { readUser, updateUser, type UserChanges } from '@/mobile/db/users';
import { currentAccountId, useAccount } from '@/mobile/store/account';

export const userKey = (id: string | undefined) => ['user', id];

/** The signed-in traveler's name, phone, e-mail and preferences. A guest has no data. */
export function useUser() {
  const id = useAccount()?.id;
  return useQuery({ queryKey: userKey(id), queryFn: id ? () => readUser(id) : skipToken });
}

export function useUpdateUser() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (changes: UserChanges) => {
      const id = currentAccountId();
      await updateUser(id, changes);
      queryClient.setQueryData<User>(userKey(id), (user) => user && { ...user, ...changes });
    },
  });
}
