import { randomInt } from 'node:crypto';

import type { Booking, Order } from '@/domain/booking/booking';
import type { Mode, Offer } from '@/domain/booking/offer';
import type { Selection, SelectionOf } from '@/domain/booking/selection';
import { COLLECTIONS } from '@/domain/collections';
import { excursionOffer } from '@/domain/excursions/offer';
import type { Package } from '@/domain/excursions/schema';
import { isRefusal, Refusal } from '@/domain/refusal';

import type { BookAnswer, Supplier } from '../adapters/suppliers';
import { logFailure } from '../log';
import type { Server } from '../server';
import { sharedRead } from '../sharedRead';
import { travelersOf } from './documents';

/** All that the engine needs from a mode. */
interface Seller extends Omit<Supplier<Offer>, 'book'> {
  book(booking: Booking, order: Order): Promise<BookAnswer>;
}

// No 0, O, 1 or I: a voucher gets read aloud at a jetty.
const VOUCHER_LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

function voucherCode(): string {
  return 'XXXX-XXXX'.replace(/X/g, () => VOUCHER_LETTERS.charAt(randomInt(VOUCHER_LETTERS.length)));
}

/** Padaav keeps excursion inventory itself, so a place that is paid for is already the traveler's. */
function excursionSeller(server: Server): Seller {
  return {
    async quote(selection: SelectionOf<'package'>) {
      const ref = server.db.collection(COLLECTIONS.packages).doc(selection.packageId);
      const snapshot = await sharedRead(server, ref.path, () => ref.get());
      const item = snapshot.data() as Package | undefined;
      return item?.published && item.isExcursion
        ? excursionOffer(item, selection, server.clock.now())
        : null;
    },
    async book(_, { revision }) {
      const pnr = voucherCode();
      return { outcome: 'confirmed', reservation: { revision, pnr, supplierRef: pnr } };
    },
    lookUp: async () => null,
    withdraw: async () => null,
    cancel: async () => ({ outcome: 'cancelled' }),
  };
}

function outsideSeller(server: Server, supplier: Supplier<Offer>): Seller {
  return {
    quote: (selection, bookingId) =>
      supplier.quote(selection, bookingId).catch((error: unknown) => {
        if (isRefusal(error)) throw error;
        logFailure('A supplier could not quote', error, { bookingId });
        return null;
      }),
    async book({ id: bookingId, contact }, { revision, details: offer }) {
      if (!contact) throw new Error('A booking cannot be placed without a contact');
      const travelers = await travelersOf(server, bookingId);
      return supplier.book({ bookingId, revision, offer, travelers, contact });
    },
    lookUp: (bookingId) => supplier.lookUp(bookingId),
    withdraw: (key) => supplier.withdraw(key),
    cancel: (request) => supplier.cancel(request),
  };
}

export function sellerFor(server: Server, mode: Mode): Seller {
  if (mode === 'package') return excursionSeller(server);
  const suppliers = { flight: server.flights, hotel: server.hotels, bus: server.buses };
  return outsideSeller(server, suppliers[mode]);
}

/** Today's offer for a selection, or null if it can no longer be bought. */
export async function findOffer(server: Server, selection: Selection, bookingId: string) {
  const offer = await sellerFor(server, selection.mode).quote(selection, bookingId);
  return offer && server.clock.now() < offer.salesCloseAt ? offer : null;
}

export async function requireOffer(server: Server, selection: Selection, bookingId: string) {
  const offer = await findOffer(server, selection, bookingId);
  if (!offer) throw new Refusal('unavailable');
  return offer;
}
