import type { BookAnswer, CancelAnswer, Reservation } from '@/functions/src/adapters/suppliers';

export type SupplierCall = 'search' | 'quote' | 'book' | 'lookUp' | 'withdraw' | 'cancel';

export interface LedgerEntry extends Reservation {
  bookingId: string;
  /** The offer's id, or the bus trip's. */
  itemId: string;
  seats: string[];
  status: 'live' | 'replaced' | 'cancelled';
}

export interface Faults {
  fareChangePaise?: number;
  soldOut?: boolean;
  seatsSoldElsewhere?: string[];
  lostRequests?: SupplierCall[];
  lostAnswers?: SupplierCall[];
  bookingRefusal?: string;
  cancellationRefusal?: string;
}

export interface SupplierState {
  ledger: LedgerEntry[];
  /** By idempotency key. */
  bookAnswers: Record<string, BookAnswer>;
  cancelAnswers: Record<string, CancelAnswer>;
  /** By the target that a control was aimed at. */
  faults: Record<string, Faults>;
}

export function emptySupplierState(): SupplierState {
  return { ledger: [], bookAnswers: {}, cancelAnswers: {}, faults: {} };
}
