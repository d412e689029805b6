import { randomUUID } from 'node:crypto';

import { outlineOf } from '@/domain/booking/offer';
import { slotsOf } from '@/domain/booking/slots';
import { searchPlaces } from '@/domain/places/search';
import { dateOf, plusDays } from '@/domain/time';

export const PASSPORT = 'Z4821937';

/** Travelers of the right ages for each of the offer's slots. */
export function reviewFor(offer, fields = {}) {
  const day = dateOf(outlineOf(offer).start);
  return {
    travelers: slotsOf(offer).map(({ minAge, maxAge }, index) => ({
      firstName: ['Asha', 'Ravi', 'Tara', 'Dev', 'Isha', 'Om'][index],
      lastName: 'Rao',
      dob: plusDays(day, -(maxAge > 30 ? 30 : minAge) * 366 - 200),
      gender: 'female',
      nationality: 'IN',
      passportNo: PASSPORT,
      passportExpiry: plusDays(day, 2000),
    })),
    contact: { name: 'Asha Rao', email: 'asha@example.com' },
    ...fields,
  };
}

const placeId = (name) => searchPlaces(name)[0].id;

/** One traveler's steps through the callables, on a test server or a running backend. */
export function shopper(backend, uid) {
  const checkout = (action, input) => backend.call(uid, 'checkout', action, input);
  const search = (action, input) => backend.call(uid, 'search', action, input);

  const steps = {
    uid,
    hold: (selection, more = {}) =>
      checkout('hold', { requestId: randomUUID(), selection, ...more }),
    review: ({ id, details }, fields) =>
      checkout('review', { bookingId: id, review: reviewFor(details, fields) }),
    applyCode: ({ id }, code) => checkout('applyCode', { bookingId: id, code }),
    pay: ({ id, change, totalPaise }, more = {}) =>
      checkout('pay', {
        bookingId: id,
        requestId: randomUUID(),
        acceptedTotalPaise: change?.totalPaise ?? totalPaise,
        ...more,
      }),
    settle: ({ id }) => checkout('settle', { bookingId: id }),
    release: ({ id }) => checkout('release', { bookingId: id }),
    cancel: ({ id }, acceptedRefundPaise) =>
      backend.call(uid, 'bookings', 'cancel', { bookingId: id, acceptedRefundPaise }),
    startChange: ({ id }, selection) =>
      backend.call(uid, 'bookings', 'startChange', {
        bookingId: id,
        requestId: randomUUID(),
        selection,
      }),

    /** As far as the provider's page. */
    reachPayment: async (selection, fields) =>
      steps.pay(await steps.review(await steps.hold(selection), fields)),
    async finish({ url, booking }) {
      if (url) await backend.approvePayment(url);
      return steps.settle(booking);
    },
    buy: async (selection, fields) => steps.finish(await steps.reachPayment(selection, fields)),
    change: async (booking, selection) =>
      steps.finish(await steps.pay(await steps.startChange(booking, selection))),

    /** The cheapest fare that can be refunded at all. */
    async findFlight(from, to, date, more = {}) {
      const party = { adults: 1, children: 0, infants: 0, cabin: 'economy' };
      const results = await search('flights', {
        from: placeId(from),
        to: placeId(to),
        date,
        ...party,
        ...more,
      });
      return {
        mode: 'flight',
        offerId: results.find(({ offer }) => offer.policy.length).offer.offerId,
      };
    },
    async findRoom(keyword, checkIn, checkOut) {
      const { offers } = await search('hotels', {
        keyword,
        checkIn,
        checkOut,
        rooms: 1,
        guests: 2,
      });
      return { mode: 'hotel', offerId: offers[0].offer.offerId };
    },
    /** Answers with a function that selects the nth free seats on the emptiest bus. */
    async findSeats(from, to, date) {
      const buses = await search('buses', { from: placeId(from), to: placeId(to), date });
      const busTripId = buses.sort((a, b) => b.seatsLeft - a.seatsLeft)[0].trip.id;
      const { seats, boardingPoints } = await search('seatMap', { busTripId });
      const free = seats.filter(({ booked }) => !booked).map(({ seatNo }) => seatNo);
      return (...picks) => ({
        mode: 'bus',
        busTripId,
        boardingPointId: boardingPoints[0].id,
        seats: picks.map((pick) => free[pick]),
      });
    },
  };
  return steps;
}
