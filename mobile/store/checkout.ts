import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Selection } from '@/domain/booking/selection';

import { onSignOut } from './account';
import { keptUntilSignOut } from './storage';

export type CheckoutRequest = {
  selection: Selection;
  /** The total that the traveler was looking at, so that Review can point out a different one. */
  shownTotalPaise: number;
  changeBookingId?: string;
};

/** One intention to buy. Asking for its hold again, even after a restart, finds the same hold. */
export type CheckoutChoice = CheckoutRequest & { requestId: string; code: string | null };

type Kept = {
  choice: CheckoutChoice | null;
  /** The booking whose unpaid order this phone is holding. */
  heldId: string | null;
  /** The booking whose payment was begun here, until its outcome is known. */
  payingId: string | null;
};

type CheckoutState = Kept & {
  /** The payment that was under way when the app last stopped. */
  interruptedId: string | null;
  carriedCode: string | null;
};

const EMPTY: CheckoutState = {
  choice: null,
  heldId: null,
  payingId: null,
  interruptedId: null,
  carriedCode: null,
};

export const useCheckoutStore = create<CheckoutState>()(
  persist(() => EMPTY, {
    ...keptUntilSignOut<Kept>('checkout', 1),
    partialize: ({ choice, heldId, payingId }) => ({ choice, heldId, payingId }),
    merge: (stored, state) => {
      const kept = stored as Kept | undefined;
      return { ...state, ...kept, interruptedId: kept?.payingId ?? null };
    },
  }),
);

onSignOut(() => useCheckoutStore.setState(EMPTY));

/** True from the tap on Pay until the server has said how that payment ended. */
export const useIsPaying = (bookingId: string) =>
  useCheckoutStore(({ payingId }) => payingId === bookingId);

/** Takes a tapped deal's code along to the next Review. */
export const carryCode = (carriedCode: string | null) =>
  void useCheckoutStore.setState({ carriedCode });

export function choose(request: CheckoutRequest, code = useCheckoutStore.getState().carriedCode) {
  void useCheckoutStore.setState({ choice: { ...request, code, requestId: randomUUID() } });
}

export const forgetChoice = () =>
  void useCheckoutStore.setState({ choice: null, heldId: null, carriedCode: null });
