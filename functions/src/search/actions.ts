import type { Handlers } from '../server';
import { searchBuses, showSeatMap } from './buses';
import { searchFlights } from './flights';
import { searchHotels, showHotel } from './hotels';

export const searchActions: Handlers<'search'> = {
  flights: searchFlights,
  hotels: searchHotels,
  hotel: showHotel,
  buses: searchBuses,
  seatMap: showSeatMap,
};
