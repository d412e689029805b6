import { useMutation } from '@tanstack/react-query';
import { getRandomValues } from 'expo-crypto';
import { shareLink } from '@/domain/itinerary/link';
import type { Trip } from '@/domain/trips/trip';
import { strings } from '@/mobile/constants/strings';
import { usePhone } from '@/mobile/hooks/usePhone';
import { firebase } from '@/mobile/services/firebase';
import { askToConfirm } from '@/mobile/store/question';
import { changeTrip } from '@/mobile/store/savedTrips';
import { showError, showToast } from '@/mobile/store/toast';
import { useSavedTrip } from './useSavedTrips';

const words = strings.trips.share;
const TOKEN_BYTES = 16;

const newToken = () =>
  Array.from(getRandomValues(new Uint8Array(TOKEN_BYTES)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

const linkTo = (trip: Pick<Trip, 'id' | 'shareToken'>) =>
  shareLink(firebase().settings.sharePageUrl, trip);

async function turnOn(id: string) {
  const shareToken = newToken();
  await changeTrip(id, { shareEnabled: true, shareToken });
  return linkTo({ id, shareToken });
}

export function useTripLink(tripId: string) {
  const phone = usePhone();
  const trip = useSavedTrip(tripId);
  const link = trip?.shareEnabled ? linkTo(trip) : null;

  const share = useMutation({
    mutationFn: async () => link ?? turnOn(tripId),
    onSuccess: (address) =>
      void phone.shareText(words.message(trip?.name, address)).catch(showError),
    onError: showError,
  });
  const revoke = useMutation({
    mutationFn: () => changeTrip(tripId, { shareEnabled: false }),
    onSuccess: () => showToast(words.revoked),
    onError: showError,
  });

  async function askToRevoke() {
    const isSure = await askToConfirm({
      title: words.revokeTitle,
      message: words.revokeMessage,
      confirmLabel: words.revokeConfirm,
      cancelLabel: words.keep,
      danger: true,
    });
    if (isSure) revoke.mutate();
  }

  return {
    link,
    share: () => share.mutate(),
    sharing: share.isPending,
    revoke: askToRevoke,
    revoking: revoke.isPending,
  };
}
