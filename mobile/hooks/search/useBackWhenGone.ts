import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { isRefusal } from '@/domain/refusal';
import { refreshAvailability } from '@/mobile/store/checkoutBooking';
import { showError } from '@/mobile/store/toast';

/** Returns to the results, saying why, when the supplier no longer has what was opened. */
export function useBackWhenGone({ error, isFetching }: { error: unknown; isFetching: boolean }) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (isFetching || !isRefusal(error, 'unavailable')) return;
      showError(error);
      navigation.goBack();
      refreshAvailability();
    }, [error, isFetching, navigation]),
  );
}
