import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { SavedPaymentMethod } from '@/domain/account';
import { readSavedCards } from '@/mobile/db/savedCards';
import { callServer } from '@/mobile/services/server';
import { useAccount } from '@/mobile/store/account';

const cardsKey = (userId: string | undefined) => ['savedCards', userId];

export function useSavedCards() {
  const userId = useAccount()?.id;
  return useQuery({
    queryKey: cardsKey(userId),
    queryFn: userId ? () => readSavedCards(userId) : skipToken,
    // The server saves a card whenever the bank answers, without this phone hearing of it.
    staleTime: 0,
  });
}

export function useRemoveCard() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (card: SavedPaymentMethod) => {
      await callServer('account', 'removeCard', { methodId: card.id });
      queryClient.setQueryData<SavedPaymentMethod[]>(cardsKey(card.userId), (cards) =>
        cards?.filter(({ id }) => id !== card.id),
      );
    },
  });
}
