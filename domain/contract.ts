import { z } from 'zod';

import { ROLES } from './account';
import { PAYMENT_METHODS, type Booking } from './booking/booking';
import type { Priced } from './booking/offer';
import { reviewSchema } from './booking/review';
import { selectionSchema, supplierId } from './booking/selection';
import type { BusResult, SeatMap } from './buses/offer';
import { busQuery } from './buses/query';
import { plainDigits } from './digits';
import { editedClock, editedDate } from './editedFields';
import { couponField, idField, line, orNull, paragraph, phoneField } from './fields';
import type { FlightOffer } from './flights/offer';
import { flightQuery } from './flights/query';
import type { HotelDetail, HotelResults } from './hotels/offer';
import { hotelQuery, staySchema } from './hotels/query';
import { isLandline } from './phone';
import { ENQUIRY_STATUSES, TICKET_STATUSES, type Enquiry, type SupportTicket } from './support';
import type { Instant } from './time';

export type Access = 'anyone' | 'traveler' | 'agent' | 'admin';

const KB = 1024;
// A full party with passports and answers is about half of this.
const MAX_INPUT_BYTES = 32 * KB;
const MAX_CONTENT_BYTES = 2048 * KB;

export interface ActionSpec<Input extends z.ZodType = z.ZodType, Result = unknown> {
  access: Access;
  input: Input;
  maxBytes: number;
  /** Never set: it only carries the type. */
  result?: Result;
}

const returning =
  <Result>() =>
  <Input extends z.ZodType>(
    access: Access,
    input: Input,
    maxBytes = MAX_INPUT_BYTES,
  ): ActionSpec<Input, Result> => ({ access, input, maxBytes });

export type PayResult = { booking: Booking } & (
  | { outcome: 'price_changed'; oldTotalPaise: number; newTotalPaise: number }
  /** Open the provider's page, then call `settle`. */
  | { outcome: 'needs_action'; url: string }
  /** Nothing to open. The booking shows whether it is paid, declined or still with the bank. */
  | { outcome: 'settled' }
);

export type CancelResult = { booking: Booking } & (
  { outcome: 'accepted' } | { outcome: 'refund_changed'; refundPaise: number }
);

export interface DepartureImpact {
  bookings: number;
  travelers: number;
  refundPaise: number;
}

export type ContentCounts = Record<'excursions' | 'packages' | 'deals', number>;

const paise = z.int().min(0);
const onBooking = z.object({ bookingId: idField });
/** The app makes a new `requestId` for each intention, so that a repeat does nothing twice. */
const changeInput = onBooking.extend({ requestId: idField, selection: selectionSchema });
const cancelInput = onBooking.extend({ acceptedRefundPaise: paise });
const departure = z.object({
  packageId: idField,
  optionId: idField,
  date: editedDate,
  time: editedClock,
});
const signInCode = z
  .string()
  .overwrite((typed) => plainDigits(typed).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code');

/** Each area is one callable, which takes `{ action, input }` and answers with a `Reply`. */
export const contract = {
  account: {
    sendCode: returning<{ phone: string; resendAt: Instant }>()(
      'anyone',
      z.object({
        phone: phoneField.refine(
          (phone) => !isLandline(phone),
          'Enter a mobile number, since the code comes by text',
        ),
      }),
    ),
    verifyCode: returning<{ token: string }>()(
      'anyone',
      z.object({ phone: phoneField, code: signInCode }),
    ),
    removeCard: returning<null>()('traveler', z.object({ methodId: idField })),
    deleteAccount: returning<null>()('traveler', z.object({ confirmed: z.literal(true) })),
  },
  search: {
    flights: returning<Priced<FlightOffer>[]>()('anyone', flightQuery),
    hotels: returning<HotelResults>()('anyone', hotelQuery),
    hotel: returning<HotelDetail>()('anyone', staySchema.safeExtend({ hotelId: supplierId })),
    buses: returning<BusResult[]>()('anyone', busQuery),
    seatMap: returning<SeatMap>()('anyone', z.object({ busTripId: idField })),
  },
  checkout: {
    hold: returning<Booking>()(
      'traveler',
      z.object({
        requestId: idField,
        selection: selectionSchema,
        /** Carried from a tapped deal, and used only if it saves more. */
        code: orNull(couponField),
        /** The unpaid booking that this choice takes the place of. */
        replaces: orNull(idField),
      }),
    ),
    applyCode: returning<Booking>()('traveler', onBooking.extend({ code: orNull(couponField) })),
    review: returning<Booking>()('traveler', onBooking.extend({ review: reviewSchema })),
    /** Pays for the booking or its pending change. With nothing due, it just goes ahead. */
    pay: returning<PayResult>()(
      'traveler',
      onBooking.extend({
        requestId: idField,
        acceptedTotalPaise: paise,
        method: z.enum(PAYMENT_METHODS).default('card'),
        savedMethodId: orNull(idField),
        saveCard: z.boolean().default(false),
      }),
    ),
    /** Asks the provider and the supplier how things stand, and acts on it. */
    settle: returning<Booking>()('traveler', onBooking),
    /** Gives up the unpaid booking or change. */
    release: returning<Booking>()('traveler', onBooking),
  },
  bookings: {
    cancel: returning<CancelResult>()('traveler', cancelInput),
    startChange: returning<Booking>()('traveler', changeInput),
    markCheckedIn: returning<Booking>()(
      'traveler',
      onBooking.extend({ journey: z.int().min(0).max(1), done: z.boolean() }),
    ),
    /** A null `tripId` gives the booking a trip of its own. */
    move: returning<Booking>()('traveler', onBooking.extend({ tripId: orNull(idField) })),
    rate: returning<Booking>()('traveler', onBooking.extend({ stars: z.literal([1, 2, 3, 4, 5]) })),
  },
  staff: {
    tickets: returning<(SupportTicket & { phone: string | null })[]>()(
      'agent',
      z.object({ status: z.enum(TICKET_STATUSES) }),
    ),
    workTicket: returning<null>()(
      'agent',
      z.object({ id: idField, status: z.enum(TICKET_STATUSES), reply: orNull(paragraph(2000)) }),
    ),
    enquiries: returning<Enquiry[]>()('agent', z.object({ status: z.enum(ENQUIRY_STATUSES) })),
    workEnquiry: returning<null>()(
      'agent',
      z.object({ id: idField, status: z.enum(ENQUIRY_STATUSES) }),
    ),
    /** A traveler's latest bookings. */
    bookingsOf: returning<Booking[]>()('agent', z.object({ phone: phoneField })),
    booking: returning<Booking>()('agent', onBooking),
    cancelBooking: returning<CancelResult>()('agent', cancelInput),
    /** Goes ahead at once if nothing is due; otherwise the traveler is asked to pay. */
    changeBooking: returning<Booking>()('agent', changeInput),
    departureImpact: returning<DepartureImpact>()('admin', departure),
    cancelDeparture: returning<DepartureImpact>()('admin', departure.extend({ reason: line(200) })),
    /** `content` is checked by publishing, whose errors name the item and the field. */
    publish: returning<ContentCounts>()(
      'admin',
      z.object({ content: z.looseObject({}) }),
      MAX_CONTENT_BYTES,
    ),
    withdraw: returning<null>()(
      'admin',
      z.object({ kind: z.enum(['package', 'deal']), id: idField }),
    ),
    setRole: returning<null>()(
      'admin',
      z.object({ phone: phoneField, role: z.enum(ROLES).nullable() }),
    ),
  },
};

type Contract = typeof contract;
export type Area = keyof Contract;
export type Action<A extends Area> = keyof Contract[A] & string;

type Spec<A extends Area, N extends Action<A>> = Extract<Contract[A][N], ActionSpec>;
export type InputOf<A extends Area, N extends Action<A>> = z.input<Spec<A, N>['input']>;
export type ParsedInputOf<A extends Area, N extends Action<A>> = z.output<Spec<A, N>['input']>;
export type ResultOf<A extends Area, N extends Action<A>> = Exclude<
  Spec<A, N>['result'],
  undefined
>;

export interface Reply<Result = unknown> {
  result: Result;
  /** Lets countdowns allow for a wrong phone clock. */
  serverTime: Instant;
}
