import { changeRefund } from '@/domain/booking/state';

import { openShop } from '../support/shop';
import { aDeal, aWalk } from '../support/wares';

const [SOON, LATER] = ['2027-02-10', '2027-03-15'];

async function thingsOnSale({ findFlight, findRoom, findSeats }) {
  const [seatsSoon, seatsLater] = await Promise.all(
    [SOON, LATER].map((date) => findSeats('Mumbai', 'Pune', date)),
  );
  return {
    package: [aWalk({ date: SOON }), aWalk({ date: LATER }), aWalk({ date: SOON, time: '05:00' })],
    bus: [seatsSoon(0, 1), seatsSoon(1, 2), seatsSoon(2, 3), seatsLater(0, 1)],
    flight: await Promise.all([SOON, LATER].map((date) => findFlight('Delhi', 'Jaipur', date))),
    hotel: await Promise.all(
      ['2027-02-11', '2027-02-13'].map((until) => findRoom('Jaipur', SOON, until)),
    ),
  };
}

/** Notes the fee that each change showed the traveler while it was waiting to be accepted. */
function watchQuotedFees(db) {
  const quoted = [];
  const newBatch = db.batch.bind(db);
  db.batch = () => {
    const batch = newBatch();
    const update = batch.update.bind(batch);
    batch.update = (ref, written, ...condition) => {
      const { change, totalPaise, revision } = written;
      if (change) {
        const feePaise = Math.max(0, totalPaise - change.totalPaise) - changeRefund(written);
        quoted.push({ bookingId: ref.id, from: revision, to: change.revision, feePaise });
      }
      return update(ref, written, ...condition);
    };
    return batch;
  };
  return quoted;
}

let onSale;

/** Two places on each departure, and a deal that makes moving between dates cost or save. */
export async function newWorld() {
  const shop = await openShop({
    excursion: { taxPct: 5, option: { capacity: 2 } },
    deals: [aDeal({ earlyBirdDays: 30, discountPct: 17 })],
  });
  const { suppliers } = shop;
  return {
    ...shop,
    onSale: (onSale ??= await thingsOnSale(shop.asha)),
    adminId: (await shop.admin()).uid,
    travelers: [shop.asha.uid, shop.ravi.uid],
    bookingIds: [],
    /** Requests and callbacks that are still on their way. */
    inFlight: [],
    acceptedRefunds: [],
    quotedFees: watchQuotedFees(shop.db),
    faultsMet: [],

    async arrangeRefusal(method, request, send) {
      if (method === 'quote') return null;
      if (method === 'refund') return { status: 'failed' };
      const refuse = { book: suppliers.refuseBooking, cancel: suppliers.refuseCancellation }[
        method
      ];
      if (!refuse) return send();
      await refuse(request.bookingId);
      return send().finally(() => suppliers.restore(request.bookingId));
    },
  };
}
