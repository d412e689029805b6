import type { Booking } from '@/domain/booking/booking';
import type { BusOffer } from '@/domain/buses/offer';
import { useSavedBookings } from '../trips/useSavedBookings';

export type BusBooking = Booking & { details: BusOffer };

/** The bus booking that the traveler is modifying, if they are. */
export function useChangedBooking(changeBookingId?: string) {
  return useSavedBookings().find(
    (booking): booking is BusBooking => booking.id === changeBookingId && booking.mode === 'bus',
  );
}

/** Route params that carry the change on to the next screen. */
export const changeParams = (booking?: BusBooking) =>
  booking ? { changeBookingId: booking.id } : {};
