import { useNow } from '@/mobile/hooks/useNow';

/** Trip screens count in minutes, so a few ticks a minute keep them right. */
export const useTripClock = () => useNow(10_000);
