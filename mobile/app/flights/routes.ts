import type { FlightParams } from '@/mobile/hooks/flights/useFlightForm';
import { strings } from '@/mobile/constants/strings';
import { lazyRoute } from '../lazyRoute';

const parse = { adults: Number, children: Number, infants: Number };

export const flightsRoutes = {
  FlightSearch: lazyRoute<FlightParams | undefined>({
    title: strings.flights.title,
    link: { path: 'flights', parse },
    load: () => require('./FlightSearchScreen').FlightSearchScreen,
  }),
  FlightResults: lazyRoute<FlightParams>({
    title: strings.flights.title,
    link: { path: 'flights/results', parse },
    load: () => require('./FlightResultsScreen').FlightResultsScreen,
  }),
};
