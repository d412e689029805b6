import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fullName } from '@/domain/names';
import type { Traveler, TravelerProfile } from '@/domain/travelers';
import { deleteTraveler, readTravelers, saveTraveler } from '@/mobile/db/travelers';
import { currentAccountId, useAccount } from '@/mobile/store/account';

const travelersKey = (userId: string | undefined) => ['travelers', userId];

const byName = (profiles: TravelerProfile[]) =>
  [...profiles].sort((a, b) => fullName(a).localeCompare(fullName(b)));

export function useTravelers() {
  const userId = useAccount()?.id;
  return useQuery({
    queryKey: travelersKey(userId),
    queryFn: userId ? () => readTravelers(userId) : skipToken,
    select: byName,
  });
}

export function useSaveTraveler() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (traveler: Traveler & { id: string }) => {
      const profile = { ...traveler, userId: currentAccountId() };
      await saveTraveler(profile);
      queryClient.setQueryData<TravelerProfile[]>(
        travelersKey(profile.userId),
        (saved) => saved && [...saved.filter(({ id }) => id !== profile.id), profile],
      );
    },
  });
}

export function useDeleteTraveler() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (profile: TravelerProfile) => {
      await deleteTraveler(profile.id);
      queryClient.setQueryData<TravelerProfile[]>(travelersKey(profile.userId), (saved) =>
        saved?.filter(({ id }) => id !== profile.id),
      );
    },
  });
}
