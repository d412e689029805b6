import type { BoardingPoint, BusStop, BusTrip } from '@/domain/buses/offer';
import type { Place } from '@/domain/places/place';
import { instantOf, MINUTE, shiftTime, type LocalTime } from '@/domain/time';

import { cycle } from '../dice';
import { listOf } from '../invented';

const BETWEEN_PICKUPS = 25 * MINUTE;
/** The terminus first. */
const STANDS: Record<string, string> = {
  delhi: 'Kashmere Gate ISBT, RK Ashram Metro, Dhaula Kuan, Mahipalpur',
  mumbai: 'Borivali East, Andheri East, Sion Circle, Vashi Plaza',
  bengaluru: 'Majestic, Shantinagar, Madiwala, Electronic City Toll',
  chennai: 'Koyambedu, Ashok Pillar, Guindy, Kilambakkam',
  hyderabad: 'MGBS, Lakdikapul, Ameerpet, Kukatpally',
  kolkata: 'Esplanade, Karunamoyee, Airport Gate 1',
  pune: 'Swargate, Shivajinagar, Wakad Bridge',
  ahmedabad: 'Geeta Mandir, Paldi, CTM Cross Road',
  jaipur: 'Sindhi Camp, Narayan Singh Circle, Transport Nagar',
  kochi: 'Vyttila Hub, Edappally, Aluva Bypass',
  panaji: 'Panaji Kadamba Bus Stand, Porvorim, Mapusa',
  manali: 'Private Bus Stand, Patlikuhal, Kullu Bypass',
  agra: 'Idgah Bus Stand, Agra ISBT, Water Works Crossing',
};

const standsIn = (placeId: string, town: string) =>
  listOf(STANDS[placeId] ?? `${town} Bus Stand, Main Market, ${town} Bypass`);

export function terminusIn({ id, name, lat, lng }: Place, at: LocalTime): BusStop {
  // Buses to Panaji are signed, sold and known as buses to Goa.
  const city = id === 'panaji' ? 'Goa' : name;
  return { placeId: id, city, name: cycle(standsIn(id, name), 0), lat, lng, at };
}

/** Pickups on the way out of town, which on a late bus fall on the next day. */
export function boardingPointsOf({ from, to }: BusTrip): BoardingPoint[] {
  const halfway = (instantOf(from.at) + instantOf(to.at)) / 2;
  return standsIn(from.placeId, from.city)
    .map((name, turn) => ({
      id: `stop-${turn + 1}`,
      name,
      at: shiftTime(from.at, turn * BETWEEN_PICKUPS),
    }))
    .filter(({ at }) => instantOf(at) < halfway);
}
