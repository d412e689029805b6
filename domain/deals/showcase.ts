import { sortedBy } from '../lists';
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
