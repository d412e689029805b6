import { canChange } from '@/domain/booking/state';
import { optionFor } from '@/domain/excursions/choice';
import { isExcursionBooking, marketForMove } from '@/domain/excursions/moving';
import type { Excursion } from '@/domain/excursions/schema';
import type { Market } from '@/domain/excursions/starts';
import { useSavedBookings } from '../trips/useSavedBookings';
import { madeFrom } from './madeFrom';
import { useMarketFor } from './useMarket';
import { usePackage } from './usePackage';
import type { Leaning } from './useQuote';

export type DepartureRequest = Leaning & { packageId: string; changeBookingId?: string };

/** What choosing a departure starts from; null when there is nothing to choose. */
export function useDepartureForm({ packageId, changeBookingId, ...picks }: DepartureRequest) {
  const item = usePackage(packageId);
  const sales = useMarketFor(packageId);
  const moving = useSavedBookings()
    .filter(isExcursionBooking)
    .find(({ id, details }) => id === changeBookingId && details.packageId === packageId);

  function forBooking(excursion: Excursion, market: Market) {
    const option = optionFor(excursion, picks, market);
    return option ? { excursion, option, picks, market } : null;
  }

  function forMove(excursion: Excursion, market: Market) {
    if (!moving || !canChange(moving, market.now)) return null;
    const { optionId, date, time, tickets } = moving.details;
    const option = excursion.options.find(({ id }) => id === optionId);
    if (!option) return null;
    const party = Object.fromEntries(tickets.map(({ id, count }) => [id, count]));
    const kept = { date, party, likedTime: time };
    return { excursion, option, moving, picks: kept, market: marketForMove(moving, market) };
  }

  const queries = [item, sales];
  if (item.data === undefined || !sales.data) return madeFrom<null>(queries, undefined);
  const open = changeBookingId ? forMove : forBooking;
  return madeFrom(queries, item.data?.isExcursion ? open(item.data, sales.data) : null);
}
