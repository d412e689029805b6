import { purchaseOf, type Offer, type Priced } from '@/domain/booking/offer';
import { priceOf } from '@/domain/deals/rules';
import type { Deal } from '@/domain/deals/schema';
import { sortedBy } from '@/domain/lists';
import { isRefusal, Refusal } from '@/domain/refusal';
import type { Instant } from '@/domain/time';

import { currentDeals } from '../deals';
import { logFailure } from '../log';
import type { Server } from '../server';

/** A supplier's answer, with the deals that were read while waiting for it. */
export async function withDeals<T>(server: Server, asked: Promise<T>): Promise<[T, Deal[]]> {
  const both = [asked.catch(searchFailed), currentDeals(server)] as const;
  // A function gets no CPU after it responds, so neither is left running when the other fails.
  await Promise.allSettled(both);
  return Promise.all(both);
}

/** For a supplier's rejection: the traveler is told to try again, never that there is nothing. */
export function searchFailed(error: unknown): never {
  if (isRefusal(error)) throw error;
  logFailure('A supplier could not search', error);
  throw new Refusal('search_failed');
}

/** The offers still on sale, each with its best automatic deal, cheapest first. */
export function priced<T extends Offer>(offers: T[], deals: Deal[], now: Instant): Priced<T>[] {
  const results = offers
    .filter(({ salesCloseAt }) => now < salesCloseAt)
    .map((offer) => ({ offer, price: priceOf(purchaseOf(offer), deals, now) }));
  return sortedBy(results, ({ price }) => price.totalPaise);
}
