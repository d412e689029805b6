import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { InputOf } from '@/domain/contract';
import { callServer } from '@/mobile/services/server';
import { useStartCheckout } from '../checkout/useStartCheckout';
import { useBackWhenGone } from '../search/useBackWhenGone';

/** A hotel's rooms. The cheapest, whose price was on the hotel's card, is chosen at first. */
export function useRoomChoice(stay: InputOf<'search', 'hotel'>) {
  const start = useStartCheckout();
  const [offerId, choose] = useState<string>();
  const query = useQuery({
    queryKey: ['availability', 'hotel', stay],
    queryFn: () => callServer('search', 'hotel', stay),
  });
  useBackWhenGone(query);

  const rooms = query.data?.rooms ?? [];
  const chosen = rooms.find(({ offer }) => offer.offerId === offerId) ?? rooms[0];

  function select() {
    if (!chosen) return;
    void start({
      selection: { mode: 'hotel', offerId: chosen.offer.offerId },
      shownTotalPaise: chosen.price.totalPaise,
    });
  }

  return { query, chosen, choose, select };
}
