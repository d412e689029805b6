import { useMutation } from '@tanstack/react-query';
import type { TripOverview } from '@/domain/trips/overview';
import { strings } from '@/mobile/constants/strings';
import { callServer } from '@/mobile/services/server';
import { askToConfirm } from '@/mobile/store/question';
import { rememberBooking } from '@/mobile/store/savedTrips';
import { showError, showToast } from '@/mobile/store/toast';

const words = strings.trips.move;

export function useMoveBooking(bookingId: string, onMoved: () => void) {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (tripId: string | null) => callServer('bookings', 'move', { bookingId, tripId }),
    onSuccess(booking) {
      rememberBooking(booking);
      showToast(words.done);
      onMoved();
    },
    onError: showError,
  });

  /** With no trip, the booking starts one of its own. */
  async function moveTo(trip: TripOverview | null) {
    const isAgreed =
      !trip?.isShared ||
      (await askToConfirm({
        title: words.sharedTitle,
        message: words.sharedMessage(trip.name),
        confirmLabel: words.sharedConfirm,
      }));
    if (isAgreed) mutate(trip?.tripId ?? null);
  }

  return {
    moveTo,
    moving: isPending,
    isMovingTo: (tripId: string | null) => isPending && variables === tripId,
  };
}
