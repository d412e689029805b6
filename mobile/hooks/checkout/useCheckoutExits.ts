import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { Booking } from '@/domain/booking/booking';
import type { Mode } from '@/domain/booking/offer';
import { Refusal } from '@/domain/refusal';
import { choose, forgetChoice, useCheckoutStore } from '@/mobile/store/checkout';
import { refreshAvailability } from '@/mobile/store/checkoutBooking';
import { forgetDraft } from '@/mobile/store/reviewDraft';
import { showError } from '@/mobile/store/toast';

// A new object each time, because the navigator acts on one params object only once.
const myTrips = () => ({ name: 'Tabs', params: { screen: 'Trips' } });

/** The results for a seat or a departure are the seat map and the calendar, just under Review. */
const listsOptions = (mode: Mode, routeName: string) =>
  mode === 'flight' || mode === 'hotel'
    ? routeName.endsWith('Results')
    : routeName !== 'Review' && routeName !== 'Payment';

/** The ways out of Review and Payment. */
export function useCheckoutExits() {
  const navigation = useNavigation();

  return useMemo(() => {
    // Replacing the whole stack is what keeps Back from ever returning to Payment.
    const overTrips = (...routes: { name: string; params: { bookingId: string } }[]) =>
      navigation.dispatch(
        CommonActions.reset({ index: routes.length, routes: [myTrips(), ...routes] }),
      );

    function toResults(mode: Mode) {
      const beneath = navigation.getState()?.routes.slice(0, -1) ?? [];
      const index = beneath.map(({ name }) => listsOptions(mode, name)).lastIndexOf(true);
      refreshAvailability();
      navigation.dispatch(StackActions.pop(beneath.length - Math.max(index, 0)));
    }

    return {
      toResults,
      toTrips: () => overTrips(),
      toBooking: (bookingId: string) => overTrips({ name: 'BookingDetail', params: { bookingId } }),
      toConfirmation(bookingId: string) {
        if (useCheckoutStore.getState().heldId === bookingId) forgetChoice();
        forgetDraft();
        overTrips({ name: 'Confirmation', params: { bookingId } });
      },
      soldOut(mode: Mode) {
        showError(new Refusal('unavailable'));
        if (navigation.isFocused()) toResults(mode);
      },
      /** Holds the same thing anew, with the same coupon. */
      startAgain({ id, selection, totalPaise, deal }: Booking) {
        const { choice } = useCheckoutStore.getState();
        const isChange = choice?.changeBookingId === id;
        choose(isChange ? choice : { selection, shownTotalPaise: totalPaise }, deal?.code ?? null);
        navigation.dispatch(StackActions.popTo('Review'));
      },
    };
  }, [navigation]);
}
