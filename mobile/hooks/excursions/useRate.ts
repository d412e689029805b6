import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { StarValue } from '@/domain/excursions/ratings';
import { strings } from '@/mobile/constants/strings';
import { callServer } from '@/mobile/services/server';
import { rememberBooking } from '@/mobile/store/savedTrips';
import { showToast } from '@/mobile/store/toast';

export function useRate(bookingId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (stars: StarValue) => callServer('bookings', 'rate', { bookingId, stars }),
    onSuccess(booking) {
      rememberBooking(booking);
      showToast(strings.excursions.ratings.thanks);
      void queryClient.invalidateQueries({ queryKey: ['catalogue'] });
    },
  });
}
