import { strings } from '@/mobile/constants/strings';
import { lazyRoute } from '../lazyRoute';

export type DestinationParams = { placeId: string };

export const homeRoutes = {
  DestinationSearch: lazyRoute({
    title: strings.home.headline,
    link: 'search',
    load: () => require('./DestinationSearchScreen').DestinationSearchScreen,
  }),
  Destination: lazyRoute<DestinationParams>({
    title: strings.home.destination.title,
    link: 'destination/:placeId',
    load: () => require('./DestinationScreen').DestinationScreen,
  }),
};
