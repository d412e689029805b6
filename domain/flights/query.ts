import { z } from 'zod';

import { dateField, idField, orNull } from '../fields';
import { CABINS } from './offer';

export const MAX_PASSENGERS = 9;
const count = z.int().min(0).max(MAX_PASSENGERS);

/** `from` and `to` are place ids: an airport, or a city or region with all its airports. */
export const flightQuery = z
  .object({
    from: z.string().min(1, 'Choose where you fly from').pipe(idField),
    to: z.string().min(1, 'Choose where you fly to').pipe(idField),
    date: dateField,
    returnDate: orNull(dateField),
    adults: count.min(1, 'At least one adult must fly'),
    children: count,
    infants: count,
    cabin: z.enum(CABINS),
  })
  .refine(({ from, to }) => !from || from !== to, {
    path: ['to'],
    error: 'Choose a different destination',
  })
  .refine(({ date, returnDate }) => !returnDate || returnDate >= date, {
    path: ['returnDate'],
    error: 'The return cannot be before the departure',
  })
  .refine(({ adults, infants }) => infants <= adults, {
    path: ['infants'],
    error: 'Each infant needs an adult',
  })
  .refine(({ adults, children, infants }) => adults + children + infants <= MAX_PASSENGERS, {
    path: ['adults'],
    error: `A booking takes at most ${MAX_PASSENGERS} passengers`,
  });
export type FlightQuery = z.output<typeof flightQuery>;
