import { purchaseOf, type Offer } from '../booking/offer';
import { priceWithCode } from '../deals/rules';
import type { Deal } from '../deals/schema';
import { isRefusal } from '../refusal';
import type { Instant } from '../time';

/** Why a tapped deal's code does nothing here. A deal for another mode needs no explaining. */
export function whyCodeIsUnused(
  offer: Offer,
  deals: readonly Deal[],
  now: Instant,
  code: string,
): string | null {
  if (!deals.some((deal) => deal.code === code && deal.mode === offer.mode)) return null;
  try {
    priceWithCode(purchaseOf(offer), deals, now, code);
    return null;
  } catch (error) {
    if (isRefusal(error)) return error.message;
    throw error;
  }
}
