import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isRefusal } from '@/domain/refusal';
import type { CheckoutChoice } from '@/mobile/store/checkout';
import { giveUpHold, takeHold } from '@/mobile/store/holds';

import { useCheckoutExits } from './useCheckoutExits';

/** Holds the choice for as long as Review is open, and answers with the booking as first held. */
export function useHold(choice: CheckoutChoice) {
  const navigation = useNavigation();
  const { soldOut } = useCheckoutExits();
  const hold = useQuery({
    queryKey: ['checkout', 'hold', choice.requestId],
    queryFn: () => takeHold(choice),
    staleTime: Infinity,
  });

  useEffect(
    () => navigation.addListener('beforeRemove', () => void giveUpHold(choice)),
    [navigation, choice],
  );

  const isSoldOut = isRefusal(hold.error, 'unavailable');
  const { mode } = choice.selection;
  useEffect(() => {
    if (isSoldOut) soldOut(mode);
  }, [isSoldOut, soldOut, mode]);

  return hold;
}
