import type { Booking } from '../booking/booking';
import type { Mode } from '../booking/offer';
import { formatTime } from '../timeWords';

export interface Fact {
  label: string;
  value: string;
}

/** What each mode calls the code that the traveler shows. */
export const REFERENCE_NAMES: Record<Mode, string> = {
  flight: 'PNR',
  hotel: 'Confirmation number',
  bus: 'Ticket number',
  package: 'Voucher',
};

function modeFacts({ details: offer, pickup }: Booking): Record<string, string | null> {
  switch (offer.mode) {
    case 'flight': {
      const allowances = offer.journeys.map(
        ({ baggage }) => `${baggage.checkedKg} kg checked, ${baggage.cabinKg} kg cabin`,
      );
      return { Baggage: [...new Set(allowances)].join('; back ') };
    }
    case 'hotel':
      return { Rooms: `${offer.rooms} × ${offer.room.name}`, 'Hotel phone': offer.hotel.phone };
    case 'bus':
      return { Seats: offer.seats.join(', '), 'Operator phone': offer.trip.operatorPhone };
    case 'package':
      return {
        Option: offer.optionName,
        Tickets: offer.tickets.map(({ count, name }) => `${count} × ${name}`).join(', '),
        Pickup: pickup && (pickup.at ? `${pickup.name}, ${formatTime(pickup.at)}` : pickup.name),
        'Operator phone': offer.operator.phone,
      };
  }
}

/** What the traveler needs on the day. None of it is for anyone else's eyes. */
export function privateFacts(booking: Booking): Fact[] {
  const facts = { [REFERENCE_NAMES[booking.mode]]: booking.pnr, ...modeFacts(booking) };
  return Object.entries(facts).flatMap(([label, value]) => (value ? { label, value } : []));
}
