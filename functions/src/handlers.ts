import type { Area } from '@/domain/contract';

import { removeCard } from './account/cards';
import { deleteAccount } from './account/deletion';
import { sendCode, verifyCode } from './account/signIn';
import { cancel } from './booking/cancel';
import { startChange } from './booking/change';
import { markCheckedIn } from './booking/checkIn';
import { BookingFile } from './booking/file';
import { hold } from './booking/hold';
import { pay } from './booking/pay';
import { release } from './booking/release';
import { applyCode, review } from './booking/review';
import { settle } from './booking/settle';
import { publishingActions, ratingActions } from './catalogue/actions';
import { searchActions } from './search/actions';
import type { Handlers } from './server';
import { departureActions } from './staff/departures';
import { bookingsOf } from './staff/lookups';
import { queueActions } from './staff/queues';
import { setRole } from './staff/roles';
import { moveBooking } from './trips/placement';

export const handlers: { [A in Area]: Handlers<A> } = {
  account: { sendCode, verifyCode, removeCard, deleteAccount },
  search: searchActions,
  checkout: {
    hold,
    applyCode,
    review,
    pay,
    release,
    settle: async (server, { bookingId }, uid) =>
      settle(await BookingFile.openOwn(server, bookingId, uid)),
  },
  bookings: {
    ...ratingActions,
    markCheckedIn,
    move: moveBooking,
    cancel: async (server, { bookingId, acceptedRefundPaise }, uid) =>
      cancel(await BookingFile.openOwn(server, bookingId, uid), acceptedRefundPaise),
    startChange: async (server, input, uid) =>
      startChange(await BookingFile.openOwn(server, input.bookingId, uid), input, {
        byAgent: false,
      }),
  },
  staff: {
    ...queueActions,
    ...departureActions,
    ...publishingActions,
    setRole,
    bookingsOf,
    booking: async (server, { bookingId }) => (await BookingFile.open(server, bookingId)).booking,
    cancelBooking: async (server, { bookingId, acceptedRefundPaise }) =>
      cancel(await BookingFile.open(server, bookingId), acceptedRefundPaise),
    changeBooking: async (server, input) =>
      startChange(await BookingFile.open(server, input.bookingId), input, { byAgent: true }),
  },
};
