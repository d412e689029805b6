import type { Card } from '../account';
import { todayInIndia, type Instant } from '../time';

type Expiry = Pick<Card, 'expMonth' | 'expYear'>;

/** "2029-03" */
export const expiryMonth = ({ expMonth, expYear }: Expiry): string =>
  `${expYear}-${String(expMonth).padStart(2, '0')}`;

/** A card works to the end of the month printed on it. */
export function hasExpired(card: Expiry, now: Instant): boolean {
  return expiryMonth(card) < todayInIndia(now).slice(0, 7);
}
