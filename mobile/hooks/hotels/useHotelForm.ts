import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { hotelQuery, type HotelQuery } from '@/domain/hotels/query';
import { placeById } from '@/domain/places/search';
import { startingDate } from '@/domain/searchDates';
import { plusDays, todayInIndia } from '@/domain/time';
import { serverNow } from '@/mobile/services/clock';
import { useSearchForm } from '../search/useSearchForm';

/** A search as it travels in a link. `date` is the day of check-in. */
export type HotelParams = Partial<Omit<HotelQuery, 'checkIn' | 'placeId'>> & {
  date?: string;
  placeId?: string;
  dealId?: string;
};

const A_COUPLE = { rooms: 1, guests: 2 };

export const hotelQueryIn = (params?: HotelParams) =>
  hotelQuery.safeParse({ ...A_COUPLE, ...params, checkIn: params?.date }).data;

export const hotelParamsOf = ({ checkIn: date, placeId, ...rest }: HotelQuery): HotelParams =>
  placeId ? { ...rest, date, placeId } : { ...rest, date };

function prefill(params?: HotelParams): HotelQuery {
  const place = params?.placeId ? placeById(params.placeId) : undefined;
  const where = { keyword: place?.name ?? params?.keyword ?? '', placeId: place?.id ?? null };
  const date = startingDate(params?.date, todayInIndia(serverNow()));
  const oneNight = { ...A_COUPLE, checkIn: date, checkOut: plusDays(date, 1) };
  return { ...(hotelQueryIn({ ...params, date }) ?? oneNight), ...where };
}

export function useHotelForm(params?: HotelParams) {
  const navigation = useNavigation();
  const prefilled = useMemo(() => prefill(params), [params]);
  return useSearchForm(hotelQuery, prefilled, (query) =>
    navigation.navigate('HotelResults', hotelParamsOf(query)),
  );
}
