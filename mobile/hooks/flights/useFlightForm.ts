import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { flightQuery, type FlightQuery } from '@/domain/flights/query';
import { rememberOrigin } from '@/mobile/store/recentPlaces';
import { startingRoute } from '../search/startingRoute';
import { useSearchForm } from '../search/useSearchForm';

/** A search as it travels in a link, where a one-way trip has no `returnDate` at all. */
export type FlightParams = Partial<Omit<FlightQuery, 'returnDate'>> & {
  returnDate?: string;
  dealId?: string;
};

const ONE_ADULT = { adults: 1, children: 0, infants: 0, cabin: 'economy' } as const;

export const flightQueryIn = (params?: FlightParams) =>
  flightQuery.safeParse({ ...ONE_ADULT, ...params }).data;

export const flightParamsOf = ({ returnDate, ...oneWay }: FlightQuery): FlightParams =>
  returnDate ? { ...oneWay, returnDate } : oneWay;

export function useFlightForm(params?: FlightParams) {
  const navigation = useNavigation();
  const prefilled = useMemo((): FlightQuery => {
    const route = startingRoute('flights', params);
    return flightQueryIn({ ...params, ...route }) ?? { ...ONE_ADULT, ...route, returnDate: null };
  }, [params]);

  return useSearchForm(flightQuery, prefilled, (query) => {
    rememberOrigin('flights', query.from);
    navigation.navigate('FlightResults', flightParamsOf(query));
  });
}
