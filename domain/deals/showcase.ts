import { hasBuses } from '../buses/results';
import { sortedBy } from '../lists';
import type { Place } from '../places/place';
import { DAY, plusDays, todayInIndia, type Instant, type PlainDate } from '../time';
import { isRunning } from './rules';
import type { Deal } from './schema';

/** Today's deals with the modes taking turns. A different one leads after each midnight in India. */
export function dealsOfTheDay(deals: readonly Deal[], now: Instant): Deal[] {
  const running = deals
    .filter((deal) => isRunning(deal, now))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const first = (Date.parse(todayInIndia(now)) / DAY) % running.length;
  const rotated = [...running.slice(first), ...running.slice(0, first)];
  return sortedBy(rotated, (deal) =>
    rotated.filter(({ mode }) => mode === deal.mode).indexOf(deal),
  );
}

/** A travel date that meets the deal's timing, or null if any date does. */
export function dateThatEarns(
  { earlyBirdDays, lastMinute }: Pick<Deal, 'earlyBirdDays' | 'lastMinute'>,
  now: Instant,
): PlainDate | null {
  if (!earlyBirdDays && !lastMinute) return null;
  // Counted from tomorrow, which it already is east of India late in the evening.
  return plusDays(todayInIndia(now), 1 + (earlyBirdDays ?? 0));
}

/** The deals that a trip to this town or region can use, each opening its search there. */
export function dealsFor(place: Place, deals: readonly Deal[]): Deal[] {
  const usable = deals
    .filter(({ onlyIn }) => !onlyIn || onlyIn.id === place.id || onlyIn.id === place.regionId)
    .filter(({ mode }) => mode !== 'bus' || hasBuses(place))
    .map((deal) => ({ ...deal, opensFrom: null, opensTo: deal.onlyIn ?? place }));
  return sortedBy(usable, ({ onlyIn }) => (onlyIn ? 0 : 1));
}
