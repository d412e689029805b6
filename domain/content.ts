import { z } from 'zod';

import { dealSchema } from './deals/schema';
import { excursionSchema, holidaySchema } from './excursions/schema';

/** The file that a content admin publishes. */
export const contentSchema = z.strictObject({
  excursions: z.array(excursionSchema).default([]),
  packages: z.array(holidaySchema).default([]),
  deals: z.array(dealSchema).default([]),
});
export type ContentFile = z.input<typeof contentSchema>;
export type Content = z.output<typeof contentSchema>;
