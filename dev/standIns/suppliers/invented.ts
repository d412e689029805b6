import { PAISE_PER_RUPEE } from '@/domain/money';

import type { Dice } from './dice';

/** A list written as running text, which keeps a long one readable. */
export const listOf = (text: string): string[] => text.trim().split(/,\s*/);

export const wholeRupees = (rupees: number): number => Math.round(rupees) * PAISE_PER_RUPEE;

// No Indian mobile number starts with 5.
export const inventedPhone = (dice: Dice): string => `+9155500${dice.whole(10_000, 99_999)}`;
