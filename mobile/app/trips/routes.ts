import { strings } from '@/mobile/constants/strings';
import { lazyRoute } from '../lazyRoute';

export type TripParams = { tripId: string };
export type BookingDetailParams = { bookingId: string };

const { titles } = strings.trips;

export const tripsRoutes = {
  Trip: lazyRoute<TripParams>({
    title: titles.trip,
    link: 'trip/:tripId',
    load: () => require('./TripScreen').TripScreen,
  }),
  BookingDetail: lazyRoute<BookingDetailParams>({
    title: titles.booking,
    link: 'booking/:bookingId',
    load: () => require('./BookingDetailScreen').BookingDetailScreen,
  }),
  ShareTrip: lazyRoute<TripParams>({
    title: titles.share,
    link: 'share/:tripId',
    load: () => require('./ShareTripScreen').ShareTripScreen,
  }),
};
