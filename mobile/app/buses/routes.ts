import { strings } from '@/mobile/constants/strings';
import type { BusParams } from '@/mobile/hooks/buses/useBusForm';
import { lazyRoute } from '../lazyRoute';

export type SeatMapParams = { busTripId: string; changeBookingId?: string };

export const busesRoutes = {
  BusSearch: lazyRoute<BusParams | undefined>({
    title: strings.buses.title,
    link: 'buses',
    load: () => require('./BusSearchScreen').BusSearchScreen,
  }),
  BusResults: lazyRoute<BusParams>({
    title: strings.buses.title,
    link: 'buses/results',
    load: () => require('./BusResultsScreen').BusResultsScreen,
  }),
  SeatMap: lazyRoute<SeatMapParams>({
    title: strings.buses.seatMap.title,
    link: 'bus/:busTripId',
    load: () => require('./SeatMapScreen').SeatMapScreen,
  }),
};
