import type { Booking } from '@/domain/booking/booking';
import type { Offer } from '@/domain/booking/offer';
import type { Selection } from '@/domain/booking/selection';
import type { BusOffer } from '@/domain/buses/offer';
import { editedClock } from '@/domain/editedFields';
import { arrivalOf, departureOf, type FlightOffer } from '@/domain/flights/offer';
import type { HotelOffer } from '@/domain/hotels/offer';
import { itemsOf } from '@/domain/itinerary/items';
import { formatRupees } from '@/domain/money';
import { airportByCode } from '@/domain/places/search';
import type { Price } from '@/domain/pricing';
import { Refusal } from '@/domain/refusal';
import { dateOf, daysBetween, plusDays, type LocalTime, type PlainDate } from '@/domain/time';
import { formatTime } from '@/domain/timeWords';

import { read, type Flags } from './command';
import { call } from './connection';
import { print } from './terminal';

/** The choice with that number. Without one, the agent is shown the list to choose from. */
function choose<T>(
  choices: T[],
  flag: string,
  typed: string | undefined,
  describe: (choice: T) => string,
): T {
  const chosen = choices[Number(typed) - 1];
  if (chosen) {
    print(`Chosen: ${describe(chosen)}`);
    return chosen;
  }
  if (!choices.length)
    throw new Refusal('unavailable', 'Nothing is on sale then. Try other dates.');
  const list = choices.map((choice, index) => `${index + 1}. ${describe(choice)}`);
  throw new Refusal('invalid', [...list, `Run it again with --${flag} NUMBER.`].join('\n'));
}

const priced = (what: string, { totalPaise }: Price) => `${formatRupees(totalPaise)}  ${what}`;

const refundability = ({ policy }: Offer) => (policy.length ? 'refundable' : 'non-refundable');

const keepingLength = (newStart: PlainDate, start: LocalTime, end: LocalTime) =>
  plusDays(newStart, daysBetween(dateOf(start), dateOf(end)));

async function otherFlight(booked: FlightOffer, date: PlainDate, flags: Flags): Promise<Selection> {
  const [out, back] = booked.journeys;
  const results = await call('search', 'flights', {
    ...booked.passengers,
    cabin: booked.cabin,
    from: airportByCode(departureOf(out).code)?.id ?? '',
    to: airportByCode(arrivalOf(out).code)?.id ?? '',
    date,
    returnDate:
      back && (flags.until ?? keepingLength(date, departureOf(out).at, departureOf(back).at)),
  });
  const chosen = choose(results, 'pick', flags.pick, ({ offer, price }) =>
    priced(
      itemsOf(offer)
        .map((leg) => `${leg.flightNumber} ${formatTime(leg.start)}`)
        .concat(refundability(offer))
        .join(', '),
      price,
    ),
  );
  return { mode: 'flight', offerId: chosen.offer.offerId };
}

async function otherRoom(booked: HotelOffer, checkIn: PlainDate, flags: Flags): Promise<Selection> {
  const { hotel, rooms, guests } = booked;
  const checkOut = flags.until ?? keepingLength(checkIn, booked.checkIn, booked.checkOut);
  const detail = await call('search', 'hotel', {
    hotelId: hotel.id,
    checkIn,
    checkOut,
    rooms,
    guests,
  });
  const chosen = choose(detail.rooms, 'pick', flags.pick, ({ offer, price }) =>
    priced(`${offer.room.name}, ${checkIn} to ${checkOut}, ${refundability(offer)}`, price),
  );
  return { mode: 'hotel', offerId: chosen.offer.offerId };
}

async function otherBus({ trip }: BusOffer, date: PlainDate, flags: Flags): Promise<Selection> {
  const buses = await call('search', 'buses', {
    from: trip.from.placeId,
    to: trip.to.placeId,
    date,
  });
  const busTripId = choose(buses, 'pick', flags.pick, (bus) =>
    priced(`a seat, ${bus.trip.operator}, ${formatTime(bus.trip.from.at)}`, bus.price),
  ).trip.id;
  const map = await call('search', 'seatMap', { busTripId });
  const boarding = choose(
    map.boardingPoints,
    'boarding',
    flags.boarding,
    ({ name, at }) => `${name}, ${formatTime(at)}`,
  );
  const seats = flags.seats?.toUpperCase().match(/\w+/g);
  if (seats) return { mode: 'bus', busTripId, seats, boardingPointId: boarding.id };
  const free = map.seats.filter(({ booked }) => !booked).map(({ seatNo }) => seatNo);
  throw new Refusal('invalid', `Free seats: ${free.join(' ')}\nRun it again with --seats A,B.`);
}

/** What the agent wants the booking changed to. */
export async function alternativeTo(
  { details, selection }: Booking,
  date: PlainDate,
  flags: Flags,
) {
  switch (details.mode) {
    case 'flight':
      return otherFlight(details, date, flags);
    case 'hotel':
      return otherRoom(details, date, flags);
    case 'bus':
      return otherBus(details, date, flags);
    case 'package':
      return { ...selection, date, time: read(editedClock, flags.time ?? details.time) };
  }
}
