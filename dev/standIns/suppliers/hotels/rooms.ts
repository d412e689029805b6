import { policyBefore } from '@/domain/booking/policy';
import type { Hotel, HotelOffer } from '@/domain/hotels/offer';
import type { Stay } from '@/domain/hotels/query';
import { sumOf } from '@/domain/money';
import { placeById } from '@/domain/places/directory';
import { daysBetween, plusDays, weekdayOf } from '@/domain/time';

import { diceFor } from '../dice';
import { wholeRupees } from '../invented';
import { instantIn, timeIn } from '../zones';

const RUPEES_BY_STARS: Record<number, number> = { 2: 1300, 3: 2700, 4: 5200, 5: 11_000 };
const EXTRA_GUEST_SHARE = 0.25;
const WEEKEND_NIGHTS = [5, 6];
const HIGHER_TAX_ABOVE_RUPEES = 7500;
const FLEXIBLE = [
  { hoursBefore: 48, refundPct: 100 },
  { hoursBefore: 6, refundPct: 50 },
];
/** Cheapest first. */
const ROOMS = [
  { name: 'Standard Room', beds: '1 double bed', breakfast: false, dearness: 1 },
  { name: 'Deluxe Twin Room', beds: '2 single beds', breakfast: true, dearness: 1.25 },
  { name: 'Premium Room with Balcony', beds: '1 king bed', breakfast: true, dearness: 1.55 },
  { name: 'Family Suite', beds: '1 king bed and 1 sofa bed', breakfast: true, dearness: 2.2 },
];

/** Each of the hotel's room types for the whole stay, cheapest first. */
export function roomsAt(hotel: Hotel, { checkIn, checkOut, rooms, guests }: Stay): HotelOffer[] {
  const town = placeById(hotel.id.replace(/_\d+$/, ''));
  if (!town) return [];
  const dice = diceFor('rates', hotel.id);
  const usualRupees =
    (RUPEES_BY_STARS[hotel.stars] ?? 0) *
    dice.between(0.75, 1.4) *
    (town.country === 'IN' ? 1 : 1.8);
  const cheapestIsFinal = dice.chance(0.35);

  const nights = Array.from({ length: daysBetween(checkIn, checkOut) }, (_, night) =>
    plusDays(checkIn, night),
  );
  const roomNights =
    sumOf(nights, (night) => (WEEKEND_NIGHTS.includes(weekdayOf(night)) ? 1.15 : 1)) *
    (rooms + Math.max(0, guests - 2 * rooms) * EXTRA_GUEST_SHARE);
  const times = {
    checkIn: timeIn(town.zone, instantIn(town.zone, checkIn, 14 * 60)),
    checkOut: timeIn(town.zone, instantIn(town.zone, checkOut, 11 * 60)),
    salesCloseAt: instantIn(town.zone, checkIn, 24 * 60),
  };

  return ROOMS.slice(0, hotel.stars).map(({ dearness, ...room }, index) => {
    const nightly = Math.round((usualRupees * dearness) / 50) * 50;
    const rupees = Math.round(nightly * roomNights);
    return {
      mode: 'hotel',
      offerId: [hotel.id, index, checkIn, checkOut, rooms, guests].join('_'),
      hotel,
      room,
      rooms,
      guests,
      ...times,
      basePaise: wholeRupees(rupees),
      taxPaise: wholeRupees(rupees * (nightly > HIGHER_TAX_ABOVE_RUPEES ? 0.18 : 0.05)),
      policy: policyBefore(times.checkIn, index === 0 && cheapestIsFinal ? [] : FLEXIBLE),
    };
  });
}
