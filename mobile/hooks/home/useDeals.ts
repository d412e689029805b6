import { useQuery } from '@tanstack/react-query';
import { dealsOfTheDay } from '@/domain/deals/showcase';
import { MINUTE } from '@/domain/time';
import { readDeals } from '@/mobile/db/deals';
import { serverNow } from '@/mobile/services/clock';
import { useToday } from '../search/useToday';

/** The deals running today. They are fetched anew at midnight in India. */
export function useDeals() {
  const today = useToday();
  return useQuery({
    queryKey: ['deals', today],
    queryFn: async () => dealsOfTheDay(await readDeals(today), serverNow()),
    staleTime: 5 * MINUTE,
  });
}
