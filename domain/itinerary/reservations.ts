import type { Booking } from '../booking/booking';
import type { Offer } from '../booking/offer';
import type { FlightStop } from '../flights/offer';
import { PAISE_PER_RUPEE } from '../money';
import { fullName } from '../names';
import type { Point } from '../places/distance';

// Mail and itinerary apps compare statuses with the http form, not the https one.
const SCHEMA = 'http://schema.org';

const geo = ({ lat, lng }: Point) => ({ '@type': 'GeoCoordinates', latitude: lat, longitude: lng });

function place(type: string, name: string, point: Point, city: string, street?: string) {
  const address = { '@type': 'PostalAddress', addressLocality: city, streetAddress: street };
  return { '@type': type, name, address, geo: geo(point) };
}

const airport = (stop: FlightStop) => ({
  ...place('Airport', stop.airport, stop, stop.city),
  iataCode: stop.code,
});

function reservationsFor(offer: Offer, travelerIndex: number, code: string | null): object[] {
  switch (offer.mode) {
    case 'flight':
      return offer.journeys
        .flatMap(({ segments }) => segments)
        .map(({ airline, airlineName, flightNumber, from, to }) => ({
          '@type': 'FlightReservation',
          reservationFor: {
            '@type': 'Flight',
            flightNumber: flightNumber.replace(airline, '').trim(),
            airline: { '@type': 'Airline', name: airlineName, iataCode: airline },
            departureAirport: airport(from),
            departureTerminal: from.terminal ?? undefined,
            departureTime: from.at,
            arrivalAirport: airport(to),
            arrivalTerminal: to.terminal ?? undefined,
            arrivalTime: to.at,
          },
        }));
    case 'hotel': {
      const { hotel, checkIn, checkOut } = offer;
      const lodging = place('LodgingBusiness', hotel.name, hotel, hotel.city, hotel.address);
      const reservationFor = { ...lodging, telephone: hotel.phone };
      return [
        {
          '@type': 'LodgingReservation',
          reservationFor,
          checkinTime: checkIn,
          checkoutTime: checkOut,
        },
      ];
    }
    case 'bus': {
      const { trip, boardingPoint, seats } = offer;
      const reservationFor = {
        '@type': 'BusTrip',
        provider: { '@type': 'Organization', name: trip.operator },
        departureBusStop: place('BusStation', boardingPoint.name, trip.from, trip.from.city),
        departureTime: boardingPoint.at,
        arrivalBusStop: place('BusStation', trip.to.name, trip.to, trip.to.city),
        arrivalTime: trip.to.at,
      };
      const ticketedSeat = { '@type': 'Seat', seatNumber: seats[travelerIndex] };
      return [
        {
          '@type': 'BusReservation',
          reservationFor,
          reservedTicket: { '@type': 'Ticket', ticketedSeat },
        },
      ];
    }
    case 'package': {
      const { title, start, end, meetingPoint, destination } = offer;
      const location = place('Place', meetingPoint.name, meetingPoint, destination);
      const reservationFor = {
        '@type': 'Event',
        name: title,
        startDate: start,
        endDate: end,
        location,
      };
      const reservedTicket = { '@type': 'Ticket', ticketToken: `qrCode:${code}` };
      return [{ '@type': 'EventReservation', reservationFor, reservedTicket }];
    }
  }
}

/** schema.org reservations, one for each traveler and each flight. */
export function reservationsOf(booking: Booking): object[] {
  const { details, pnr, status, travelers, totalPaise, currency, history } = booking;
  return travelers.flatMap((traveler, index) =>
    reservationsFor(details, index, pnr).map((reservation) => ({
      '@context': SCHEMA,
      ...reservation,
      reservationNumber: pnr,
      reservationStatus: `${SCHEMA}/Reservation${status === 'cancelled' ? 'Cancelled' : 'Confirmed'}`,
      underName: { '@type': 'Person', name: fullName(traveler) },
      totalPrice: totalPaise / PAISE_PER_RUPEE,
      priceCurrency: currency,
      modifiedTime: new Date(history.at(-1)?.at ?? booking.createdAt).toISOString(),
    })),
  );
}
