import { sortBuses } from '@/domain/buses/results';
import { priceOf, type Purchase } from '@/domain/deals/rules';
import { cityOf } from '@/domain/places/directory';
import { Refusal } from '@/domain/refusal';

import type { Handler } from '../server';
import { refusePastDate, requirePlace } from './checks';
import { searchFailed, withDeals } from './offers';

export const searchBuses: Handler<'search', 'buses'> = async (server, query) => {
  const [from, to] = [cityOf(requirePlace(query.from)), cityOf(requirePlace(query.to))];
  refusePastDate(query.date, from, server.clock.now());

  const [listings, deals] = await withDeals(
    server,
    server.buses.search({ from, to, date: query.date }),
  );
  const now = server.clock.now();
  const results = listings.map((listing) => {
    const { trip, basePaise, taxPaise } = listing;
    const purchase: Purchase = {
      mode: 'bus',
      basePaise,
      taxPaise,
      start: trip.from.at,
      destination: trip.to,
    };
    return { ...listing, price: priceOf(purchase, deals, now) };
  });
  return sortBuses(results, 'earliest');
};

export const showSeatMap: Handler<'search', 'seatMap'> = async ({ buses }, { busTripId }) => {
  const seatMap = await buses.seatMap(busTripId).catch(searchFailed);
  if (!seatMap) throw new Refusal('unavailable');
  return seatMap;
};
