import { z } from 'zod';

import { MODES } from '../booking/offer';
import { editedDate, keyword, percentage, whole } from '../editedFields';
import { couponField, idField, line, orNull } from '../fields';
import type { Point } from '../places/distance';

const MAX_HOTEL_DISCOUNT_PCT = 30;
const placeName = orNull(line(80));

/** A deal as an editor writes it. Places are names, which publishing looks up. */
export const dealSchema = z
  .strictObject({
    id: idField,
    mode: keyword(MODES, (mode) => mode.replace('excursion', 'package')),
    title: line(80),
    /** A deal with no code is automatic. */
    code: orNull(couponField),
    discountPct: percentage(100).refine(Boolean, 'Takes nothing off'),
    /** Whole rupees. */
    maxDiscount: whole(1, 1_000_000),
    /** Both days count, on India's calendar. */
    validFrom: editedDate,
    validTo: editedDate,
    appOnly: z.boolean().default(false),
    earlyBirdDays: orNull(whole(1, 365)),
    lastMinute: z.boolean().default(false),
    /** Limits the deal to one destination. */
    onlyIn: placeName,
    /** The search that a tap on the deal opens. */
    opensFrom: placeName,
    opensTo: placeName,
  })
  .refine((deal) => deal.validFrom <= deal.validTo, {
    path: ['validTo'],
    error: 'The last day is before the first',
    when: ({ issues }) => !issues.length,
  })
  .refine((deal) => !(deal.earlyBirdDays && deal.lastMinute), {
    path: ['lastMinute'],
    error: 'A deal cannot be both early-bird and last-minute',
  })
  .refine((deal) => deal.mode !== 'hotel' || deal.discountPct <= MAX_HOTEL_DISCOUNT_PCT, {
    path: ['discountPct'],
    error: `A hotel deal takes at most ${MAX_HOTEL_DISCOUNT_PCT}% off`,
  });
export type DealDraft = z.output<typeof dealSchema>;

export interface DealPlace extends Point {
  id: string;
  name: string;
}

type PlaceKey = 'onlyIn' | 'opensFrom' | 'opensTo';
export type Deal = Omit<DealDraft, PlaceKey> & Record<PlaceKey, DealPlace | null>;
