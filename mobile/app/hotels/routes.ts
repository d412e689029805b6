import type { Stay } from '@/domain/hotels/query';
import { strings } from '@/mobile/constants/strings';
import type { HotelParams } from '@/mobile/hooks/hotels/useHotelForm';
import { lazyRoute } from '../lazyRoute';

export type HotelDetailParams = Stay & { hotelId: string };

const parse = { rooms: Number, guests: Number };

export const hotelsRoutes = {
  HotelSearch: lazyRoute<HotelParams | undefined>({
    title: strings.hotels.title,
    link: { path: 'hotels', parse },
    load: () => require('./HotelSearchScreen').HotelSearchScreen,
  }),
  HotelResults: lazyRoute<HotelParams>({
    title: strings.hotels.title,
    link: { path: 'hotels/results', parse },
    load: () => require('./HotelResultsScreen').HotelResultsScreen,
  }),
  HotelDetail: lazyRoute<HotelDetailParams>({
    title: strings.hotels.detailTitle,
    link: { path: 'hotel/:hotelId', parse },
    load: () => require('./HotelDetailScreen').HotelDetailScreen,
  }),
};
