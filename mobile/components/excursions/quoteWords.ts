import type { Timetable } from '@/domain/excursions/cards';
import type { Start } from '@/domain/excursions/starts';
import { strings } from '@/mobile/constants/strings';

const { card, choose } = strings.excursions;

/** Whom the price of an option's smallest party covers. */
export function priceUnit({ groupPricePaise, minParty }: Timetable): string {
  if (groupPricePaise !== null) return card.perGroup;
  return minParty > 1 ? card.forParty(minParty) : card.perPerson;
}

/** An option priced per group counts boats or cars, not places. */
export function placesLeftWords({ groupPricePaise }: Timetable, { left, scarce }: Start): string {
  if (groupPricePaise !== null) return scarce ? card.onlyGroupsLeft(left) : choose.groupsLeft(left);
  return scarce ? card.onlyLeft(left) : choose.left(left);
}
