import type { Faults, SupplierCall, SupplierState } from './state';

/**
 * Makes a supplier misbehave until `restore`. A target is a booking id, an offer id, a hotel id, a
 * bus trip id or, for a search, its date. A booking id disturbs no other test.
 */
export function createControls(state: SupplierState) {
  async function add(target: string, faults: Faults) {
    state.faults[target] = { ...state.faults[target], ...faults };
  }

  return {
    /** Moves the base fare up or down: an offer's as a whole, a bus's for each seat. */
    changeFare: (target: string, byPaise: number) => add(target, { fareChangePaise: byPaise }),
    sellOut: (target: string) => add(target, { soldOut: true }),
    /** As the operator's own counter would. */
    sellSeats: (busTripId: string, seats: string[]) =>
      add(busTripId, { seatsSoldElsewhere: seats }),
    /** These calls reject without reaching the supplier. */
    timeOut: (target: string, calls: SupplierCall[] = ['search', 'book']) =>
      add(target, { lostRequests: calls }),
    /** These calls go through at the supplier, and then reject. */
    loseAnswers: (target: string, calls: SupplierCall[] = ['book']) =>
      add(target, { lostAnswers: calls }),
    refuseBooking: (target: string, reason = 'It sold out while you were paying.') =>
      add(target, { bookingRefusal: reason }),
    refuseCancellation: (target: string, reason = 'The operator cannot cancel this booking now.') =>
      add(target, { cancellationRefusal: reason }),
    async restore(target: string) {
      delete state.faults[target];
    },
    /** Every reservation ever made, oldest first, or those of one booking. */
    ledger: async (bookingId?: string) =>
      state.ledger
        .filter((entry) => !bookingId || entry.bookingId === bookingId)
        .map((entry) => ({ ...entry })),
  };
}
