import { Refusal } from '@/domain/refusal';

import type { Handler } from '../server';
import { refusePastDate, requirePlace } from './checks';
import { priced, withDeals } from './offers';

export const searchFlights: Handler<'search', 'flights'> = async (server, query) => {
  const [origin, destination] = [requirePlace(query.from), requirePlace(query.to)];
  refusePastDate(query.date, origin, server.clock.now());
  // An airport that serves both ends, as Kochi's does for Kerala, is kept for the narrower one.
  const originIsNarrower = origin.airports.length <= destination.airports.length;
  const from = origin.airports.filter(
    (code) => originIsNarrower || !destination.airports.includes(code),
  );
  const to = destination.airports.filter((code) => !from.includes(code));
  if (!to.length) {
    throw new Refusal(
      'invalid',
      `${origin.name} and ${destination.name} use the same airport. Choose a different destination.`,
    );
  }

  const [offers, deals] = await withDeals(server, server.flights.search({ ...query, from, to }));
  return priced(offers, deals, server.clock.now());
};
