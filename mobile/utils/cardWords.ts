import type { Card } from '@/domain/account';
import { expiryMonth, hasExpired } from '@/domain/checkout/cards';
import type { Instant } from '@/domain/time';
import { formatDate } from '@/domain/timeWords';
import { strings } from '@/mobile/constants/strings';

const words = strings.travelers.cards;

export const cardName = ({ brand, last4 }: Pick<Card, 'brand' | 'last4'>) =>
  words.name(brand, last4);

export function cardExpiry(card: Card, now: Instant): string {
  const month = formatDate(expiryMonth(card), 'MM/yy');
  return hasExpired(card, now) ? words.expired(month) : words.expires(month);
}
