import type { Deal } from './deals/schema';
import { PAISE_PER_RUPEE } from './money';

export interface Fare {
  basePaise: number;
  taxPaise: number;
}

export interface Price extends Fare {
  discountPaise: number;
  totalPaise: number;
  deal: Deal | null;
}

// Whole basis points keep the product exact, which 100000 * 0.29 is not.
const exactShare = (paise: number, pct: number) => (paise * Math.round(pct * 100)) / 10_000;

/** A percentage of an amount, rounded down. */
export function shareOf(paise: number, pct: number): number {
  return Math.floor(exactShare(paise, pct));
}

export function discountPaise(
  basePaise: number,
  { discountPct, maxDiscount }: Pick<Deal, 'discountPct' | 'maxDiscount'>,
): number {
  return Math.min(shareOf(basePaise, discountPct), maxDiscount * PAISE_PER_RUPEE);
}

/** Tax on a whole booking, rounded half up. */
export function taxOn(basePaise: number, taxPct: number): number {
  return Math.round(exactShare(basePaise, taxPct));
}

/** The fare with whichever of these deals saves most; the earlier one wins a tie. */
export function bestPrice({ basePaise, taxPaise }: Fare, deals: readonly Deal[]): Price {
  let best: Pick<Price, 'deal' | 'discountPaise'> = { deal: null, discountPaise: 0 };
  for (const deal of deals) {
    const saving = discountPaise(basePaise, deal);
    if (saving > best.discountPaise) best = { deal, discountPaise: saving };
  }
  return { basePaise, taxPaise, ...best, totalPaise: basePaise + taxPaise - best.discountPaise };
}

/** The percentage really taken off, after the deal's cap. */
export function realDiscountPct(price: Price): number {
  if (!price.deal) return 0;
  const capped = price.discountPaise < shareOf(price.basePaise, price.deal.discountPct);
  return capped
    ? Math.floor((price.discountPaise * 100) / price.basePaise)
    : price.deal.discountPct;
}
