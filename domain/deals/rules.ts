import { addHours } from 'date-fns/addHours';
import { isAfter } from 'date-fns/isAfter';

import type { Mode } from '../booking/offer';
import { formatRupees } from '../money';
import { distanceKm, type Point } from '../places/distance';
import { bestPrice, discountPaise, type Fare, type Price } from '../pricing';
import { Refusal } from '../refusal';
import { dateOf, daysBetween, instantOf, todayAt, todayInIndia } from '../time';
import type { Instant, LocalTime } from '../time';
import { formatDay } from '../timeWords';
import type { Deal } from './schema';

export const LAST_MINUTE_HOURS = 72;
// Wide enough to take in a destination's airports and outlying hotels.
const DESTINATION_RADIUS_KM = 75;

/** What a deal needs to know of the thing being bought. */
export interface Purchase extends Fare {
  mode: Mode;
  start: LocalTime;
  /** An excursion's destination id, or the point where a journey or stay is. */
  destination: string | Point;
}

export function isLastMinute(start: LocalTime, now: Instant): boolean {
  return !isAfter(instantOf(start), addHours(now, LAST_MINUTE_HOURS));
}

export function isRunning(deal: Deal, now: Instant): boolean {
  const today = todayInIndia(now);
  return deal.validFrom <= today && today <= deal.validTo;
}

function coversDestination({ onlyIn }: Deal, { destination }: Purchase): boolean {
  if (!onlyIn) return true;
  return typeof destination === 'string'
    ? destination === onlyIn.id
    : distanceKm(destination, onlyIn) <= DESTINATION_RADIUS_KM;
}

const MODE_WORDS = { flight: 'flights', hotel: 'hotels', bus: 'buses', package: 'excursions' };

interface Condition {
  holds(deal: Deal, purchase: Purchase, now: Instant): boolean;
  otherwise(deal: Deal, now: Instant): string;
}

const CONDITIONS: Condition[] = [
  {
    holds: (deal, { mode }) => deal.mode === mode,
    otherwise: (deal) => `is for ${MODE_WORDS[deal.mode]} only`,
  },
  { holds: coversDestination, otherwise: (deal) => `is for ${deal.onlyIn?.name} only` },
  {
    holds: (deal, _, now) => isRunning(deal, now),
    otherwise: ({ validFrom, validTo }, now) =>
      todayInIndia(now) < validFrom
        ? `starts on ${formatDay(validFrom)}`
        : `ended on ${formatDay(validTo)}`,
  },
  {
    holds: ({ earlyBirdDays }, { start }, now) =>
      !earlyBirdDays || daysBetween(todayAt(start, now), dateOf(start)) >= earlyBirdDays,
    otherwise: (deal) => `needs a booking made at least ${deal.earlyBirdDays} days ahead`,
  },
  {
    holds: ({ lastMinute }, { start }, now) => !lastMinute || isLastMinute(start, now),
    otherwise: () => `is for departures within ${LAST_MINUTE_HOURS} hours`,
  },
];

export function dealFits(deal: Deal, purchase: Purchase, now: Instant): boolean {
  return CONDITIONS.every((condition) => condition.holds(deal, purchase, now));
}

/** The automatic deals that apply, and then the one with this code if it applies too. */
export function fittingDeals(
  purchase: Purchase,
  deals: readonly Deal[],
  now: Instant,
  code: string | null = null,
): Deal[] {
  return deals
    .filter((deal) => (!deal.code || deal.code === code) && dealFits(deal, purchase, now))
    .sort((a, b) => Number(Boolean(a.code)) - Number(Boolean(b.code)));
}

/** The one price shown on a card, at Review and on the charge. */
export function priceOf(
  purchase: Purchase,
  deals: readonly Deal[],
  now: Instant,
  code: string | null = null,
): Price {
  return bestPrice(purchase, fittingDeals(purchase, deals, now, code));
}

/** The price with this code, or a refusal that says why the code does nothing. */
export function priceWithCode(
  purchase: Purchase,
  deals: readonly Deal[],
  now: Instant,
  code: string,
): Price {
  const price = priceOf(purchase, deals, now, code);
  if (price.deal?.code === code) return price;

  const deal = deals.find((candidate) => candidate.code === code);
  if (!deal) throw new Refusal('coupon', `We have no offer with the code ${code}.`);
  const unmet = CONDITIONS.find((condition) => !condition.holds(deal, purchase, now));
  if (unmet) throw new Refusal('coupon', `${code} ${unmet.otherwise(deal, now)}.`);
  const saving = formatRupees(discountPaise(purchase.basePaise, deal));
  throw new Refusal(
    'coupon',
    `${code} saves ${saving}, and you already save ${formatRupees(price.discountPaise)} without it.`,
  );
}
