import { z } from 'zod';

import { dateField, idField } from '../fields';

/** `from` and `to` are place ids. */
export const busQuery = z
  .object({
    from: z.string().min(1, 'Choose where you leave from').pipe(idField),
    to: z.string().min(1, 'Choose where you are going').pipe(idField),
    date: dateField,
  })
  .refine(({ from, to }) => !from || from !== to, {
    path: ['to'],
    error: 'Choose a different destination',
  });
export type BusQuery = z.output<typeof busQuery>;
