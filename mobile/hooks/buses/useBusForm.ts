import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { busQuery, type BusQuery } from '@/domain/buses/query';
import { dateOf } from '@/domain/time';
import { rememberOrigin } from '@/mobile/store/recentPlaces';
import { startingRoute } from '../search/startingRoute';
import { useSearchForm } from '../search/useSearchForm';
import { changeParams, useChangedBooking } from './useChangedBooking';

export type BusParams = Partial<BusQuery> & { changeBookingId?: string; dealId?: string };

export function useBusForm(params?: BusParams) {
  const navigation = useNavigation();
  const changing = useChangedBooking(params?.changeBookingId);
  const booked = changing?.details.trip;
  const from = booked?.from.placeId ?? params?.from;
  const to = booked?.to.placeId ?? params?.to;
  const bookedDate = booked && dateOf(booked.from.at);
  const prefilled = useMemo(
    () => startingRoute('buses', { from, to, date: params?.date ?? bookedDate }),
    [from, to, params, bookedDate],
  );

  const form = useSearchForm(busQuery, prefilled, (query) => {
    rememberOrigin('buses', query.from);
    navigation.navigate('BusResults', { ...query, ...changeParams(changing) });
  });
  return { ...form, changing };
}
