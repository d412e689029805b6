import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ExcursionCard } from '@/domain/excursions/cards';
import { withoutHold, type Departure } from '@/domain/excursions/departures';
import { marketOf } from '@/domain/excursions/starts';
import { MINUTE, plusDays, todayInIndia, type PlainDate } from '@/domain/time';
import { readDeparturesOf, readDeparturesOn } from '@/mobile/db/departures';
import { serverNow } from '@/mobile/services/clock';
import { useCheckoutStore } from '@/mobile/store/checkout';
import { useDeals } from '../home/useDeals';
import { useNow } from '../useNow';
import { madeFrom } from './madeFrom';

const FRESH_FOR = MINUTE / 4;

/** No price is shown until the deals are known, since it would not be the price at Review. */
function useMarket(key: unknown[], read: () => Promise<Departure[]>) {
  const now = useNow(MINUTE);
  const deals = useDeals();
  const heldId = useCheckoutStore((state) => state.heldId);
  const sales = useQuery({
    queryKey: ['availability', 'departures', ...key],
    queryFn: read,
    staleTime: FRESH_FOR,
  });
  const market = useMemo(
    () =>
      sales.data &&
      deals.data &&
      marketOf(
        sales.data.map((sale) => withoutHold(sale, heldId)),
        deals.data,
        now,
      ),
    [sales.data, deals.data, now, heldId],
  );
  return madeFrom([deals, sales], market);
}

/** Today's deals and, once a date is chosen, that day's sales for a list of cards. */
export function useMarketOn(date: PlainDate | null, cards: readonly ExcursionCard[] = []) {
  const places = date ? [...new Set(cards.map(({ destinationId }) => destinationId))].sort() : [];
  return useMarket([date, places], async () => (date ? readDeparturesOn(date, places) : []));
}

/** Today's deals and every coming sale of one excursion. */
export function useMarketFor(packageId: string) {
  // It is still yesterday in the Americas.
  return useMarket([packageId], () =>
    readDeparturesOf(packageId, plusDays(todayInIndia(serverNow()), -1)),
  );
}
