import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { looseEnds } from '@/domain/looseEnds';
import { strings } from '@/mobile/constants/strings';
import { readBookingUpdates } from '@/mobile/db/bookingUpdates';
import { serverNow } from '@/mobile/services/clock';
import { callServer } from '@/mobile/services/server';
import { signOut } from '@/mobile/store/account';
import { askToConfirm } from '@/mobile/store/question';
import { showToast } from '@/mobile/store/toast';
import { useAccountQuery } from './useAccountQuery';

// From the server, since a warning drawn from a stale copy on the phone could miss a booking.
async function readLooseEnds(accountId: string) {
  const { bookings } = await readBookingUpdates(accountId, null);
  return looseEnds(bookings, serverNow());
}

export function useDeleteAccount() {
  const words = strings.account.deletion;
  const navigation = useNavigation();
  const warnings = useAccountQuery('looseEnds', readLooseEnds);
  const deletion = useMutation({
    mutationFn: () => callServer('account', 'deleteAccount', { confirmed: true }),
    async onSuccess() {
      navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
      await signOut();
      showToast(words.done);
    },
  });

  async function askToDelete() {
    const question = {
      title: words.confirmTitle,
      confirmLabel: words.confirm,
      cancelLabel: words.keep,
      danger: true,
    };
    if (await askToConfirm(question)) deletion.mutate();
  }

  return { warnings, askToDelete, deleting: deletion.isPending, error: deletion.error };
}
