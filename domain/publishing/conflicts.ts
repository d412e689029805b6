import type { Deal } from '../deals/schema';
import { placesTaken, type Departure } from '../excursions/departures';
import { startTimesOn, timeAtPlace } from '../excursions/schedule';
import type { Excursion } from '../excursions/schema';
import { instantOf, type Instant } from '../time';
import { formatDate } from '../timeWords';
import type { Problem } from './problems';

/** Ways in which new terms would let down travelers who already have a place. */
export function conflictsWithSales(
  excursions: readonly Excursion[],
  departures: readonly Departure[],
  now: Instant,
  published: readonly Excursion[] = [],
): Problem[] {
  return departures.flatMap((departure): Problem[] => {
    const { packageId, optionId, date, time, state } = departure;
    const index = excursions.findIndex(({ id }) => id === packageId);
    const excursion = excursions[index];
    const taken = placesTaken(departure, now);
    if (!excursion || !taken || state !== 'open') return [];
    if (instantOf(timeAtPlace(excursion, date, time)) <= now) return [];

    const path = ['excursions', index, 'options'];
    const sales = `${taken} sold or held for ${formatDate(date)} at ${time}`;
    const at = excursion.options.findIndex(({ id }) => id === optionId);
    const option = excursion.options[at];
    if (!option) {
      return [{ path, message: `Drops "${optionId}", with ${sales}. Cancel that departure first` }];
    }
    if (!startTimesOn(option, date).includes(time)) {
      const message = `Drops a departure with ${sales}. Cancel that departure first`;
      return [{ path: [...path, at, scheduleFieldThatDrops(option, departure)], message }];
    }
    // A group takes one place whatever its size, so its places cannot be recounted as people.
    const earlier = published
      .find(({ id }) => id === packageId)
      ?.options.find(({ id }) => id === optionId);
    if (earlier && (earlier.groupPricePaise === null) !== (option.groupPricePaise === null)) {
      const message = `Cannot switch between per group and per person with ${sales}. Add a new option`;
      return [{ path: [...path, at, 'groupPrice'], message }];
    }
    return option.capacity < taken
      ? [{ path: [...path, at, 'capacity'], message: `${option.capacity} is below the ${sales}` }]
      : [];
  });
}

function scheduleFieldThatDrops(option: Excursion['options'][number], { date, time }: Departure) {
  if (!option.startTimes.includes(time)) return 'startTimes';
  if (option.closedDates.includes(date)) return 'closedDates';
  return startTimesOn({ ...option, season: null }, date).length ? 'season' : 'weekdays';
}

/** A code must lead to one deal, so it cannot be taken from a deal that this file leaves in place. */
export function conflictsWithCodes(deals: readonly Deal[], stored: readonly Deal[]): Problem[] {
  const others = stored.filter(({ id }) => !deals.some((deal) => deal.id === id));
  return deals.flatMap(({ code }, index) =>
    others
      .filter((other) => code !== null && other.code === code)
      .map(({ id }) => ({
        path: ['deals', index, 'code'],
        message: `${code} belongs to the deal "${id}". Withdraw that one first`,
      })),
  );
}
