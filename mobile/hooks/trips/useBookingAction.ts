import { useMutation } from '@tanstack/react-query';
import type { Booking } from '@/domain/booking/booking';
import { rememberBooking } from '@/mobile/store/savedTrips';
import { showError } from '@/mobile/store/toast';

/** A call that answers with the booking: the answer is saved, and a failure is shown. */
export function useBookingAction<Input = void>(call: (input: Input) => Promise<Booking>) {
  return useMutation({ mutationFn: call, onSuccess: rememberBooking, onError: showError });
}
