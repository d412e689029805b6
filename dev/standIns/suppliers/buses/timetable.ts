import type { BusTrip } from '@/domain/buses/offer';
import { dateField } from '@/domain/fields';
import { placeById } from '@/domain/places/directory';
import { distanceKm } from '@/domain/places/distance';
import type { Place } from '@/domain/places/place';
import { INDIA_OFFSET_MINUTES, localTime, MINUTE, shiftTime, weekdayOf } from '@/domain/time';
import type { PlainDate } from '@/domain/time';

import { cycle, diceFor } from '../dice';
import { COACHES } from './coaches';
import { hasRoute, tierOf } from './network';
import { operatorAt } from './operators';
import { terminusIn } from './stops';

export interface Service {
  trip: BusTrip;
  /** The fare of its cheapest kind of seat. */
  rupees: number;
}

const ROAD_KM_PER_KM = 1.25;
const OVERNIGHT_KM = 450;
const HILL_STATES = ['Himachal Pradesh', 'Uttarakhand', 'Ladakh', 'Jammu and Kashmir', 'Sikkim'];
/** By the sum of the two towns' tiers. */
const BUSES_A_DAY = [28, 21, 12, 7, 5, 3];
const BUSY_WEEKDAYS = [0, 5];
const LAST_BUS_MINUTE = 23 * 60 + 45;
const QUARTER_HOUR = 15;

/** The timetable is the same every day, and is listed from the last bus back to the first. */
export function servicesOn(date: PlainDate, from: Place, to: Place): Service[] {
  const km = distanceKm(from, to) * ROAD_KM_PER_KM;
  const slowness = [from, to].some(({ area }) => HILL_STATES.includes(area)) ? 1.3 : 1;
  const count = BUSES_A_DAY[tierOf(from) + tierOf(to)] ?? 0;
  const gap = (LAST_BUS_MINUTE - (km > OVERNIGHT_KM ? 14 : 5) * 60) / count;
  const demand = BUSY_WEEKDAYS.includes(weekdayOf(date)) ? 1.15 : 1;
  const midnight = localTime(date, '00:00', INDIA_OFFSET_MINUTES);
  const at = (minute: number) =>
    shiftTime(midnight, Math.round(minute / QUARTER_HOUR) * QUARTER_HOUR * MINUTE);

  return Array.from({ length: count }, (_, serial) => {
    const dice = diceFor('bus', from.id, to.id, serial);
    const { types, kmPerHour, rupeesPerKm } = cycle(COACHES, serial);
    const leaves = LAST_BUS_MINUTE - serial * gap;
    const minutes = 20 + (km / kmPerHour) * 60 * slowness * dice.between(0.95, 1.1);
    return {
      trip: {
        id: [from.id, to.id, date, serial].join('_'),
        ...operatorAt(serial % 2 ? to : from, dice.whole(0, count)),
        types,
        from: terminusIn(from, at(leaves)),
        to: terminusIn(to, at(leaves + minutes)),
      },
      rupees: (80 + km * rupeesPerKm * slowness) * demand * dice.between(0.9, 1.15),
    };
  });
}

export function serviceById(busTripId: string): Service | undefined {
  const [fromId = '', toId = '', day] = busTripId.split('_');
  const [from, to, date] = [placeById(fromId), placeById(toId), dateField.safeParse(day).data];
  if (!from || !to || !date || !hasRoute(from, to)) return undefined;
  return servicesOn(date, from, to).find(({ trip }) => trip.id === busTripId);
}
