import { z } from 'zod';

import { dateField, idField, line, orNull } from '../fields';
import { daysBetween } from '../time';

export const MAX_NIGHTS = 30;
export const MAX_ROOMS = 6;
export const MAX_GUESTS_PER_ROOM = 4;

export const staySchema = z
  .object({
    checkIn: dateField,
    checkOut: dateField,
    rooms: z.int().min(1).max(MAX_ROOMS),
    guests: z.int().min(1),
  })
  .refine(({ checkIn, checkOut }) => checkOut > checkIn, {
    path: ['checkOut'],
    error: 'Check-out must be after check-in',
  })
  .refine(({ checkIn, checkOut }) => !(daysBetween(checkIn, checkOut) > MAX_NIGHTS), {
    path: ['checkOut'],
    error: `A stay is at most ${MAX_NIGHTS} nights`,
  })
  .refine(({ rooms, guests }) => guests >= rooms, {
    path: ['guests'],
    error: 'Each room needs a guest',
  })
  .refine(({ rooms, guests }) => guests <= rooms * MAX_GUESTS_PER_ROOM, {
    path: ['guests'],
    error: `A room sleeps at most ${MAX_GUESTS_PER_ROOM}. Add a room.`,
  });
export type Stay = z.output<typeof staySchema>;

export const hotelQuery = staySchema.safeExtend({
  /** A city, a landmark or a hotel's name, as typed. */
  keyword: line(80, 'Enter a city, landmark or hotel'),
  /** Set when the traveler picked a suggestion, so that the keyword need not be guessed at. */
  placeId: orNull(idField),
});
export type HotelQuery = z.output<typeof hotelQuery>;
