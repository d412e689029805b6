import { z } from 'zod';

import { MAX_SEATS } from '../buses/offer';
import { MAX_PARTY } from '../excursions/party';
import { clockField, dateField, idField } from '../fields';

/** A supplier's own reference, which Padaav does not look inside. */
export const supplierId = z.string().min(1).max(600);

/** What the traveler chose. It carries no price: the server works that out. */
export const selectionSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('flight'), offerId: supplierId }),
  z.object({ mode: z.literal('hotel'), offerId: supplierId }),
  z.object({
    mode: z.literal('bus'),
    busTripId: idField,
    seats: z
      .array(z.string().regex(/^[A-Z0-9]{1,4}$/))
      .min(1, 'Pick a seat')
      .max(MAX_SEATS, `Pick at most ${MAX_SEATS} seats`)
      .refine((seats) => new Set(seats).size === seats.length, 'A seat is picked twice'),
    boardingPointId: supplierId,
  }),
  z.object({
    mode: z.literal('package'),
    packageId: idField,
    optionId: idField,
    date: dateField,
    time: clockField,
    party: z.record(idField, z.int().min(0).max(MAX_PARTY)),
  }),
]);

export type Selection = z.output<typeof selectionSchema>;
export type SelectionOf<M extends Selection['mode']> = Extract<Selection, { mode: M }>;
