import { freeUntil, policyBefore } from '../booking/policy';
import type { Price } from '../pricing';
import type { Bookable, Timetable } from './cards';
import { isWithin, TIME_BANDS, type Filters } from './filters';
import { hasRoom, nextFreeStart, priceAt, smallestParty, startsOn, todayFor } from './starts';
import type { Market, Start } from './starts';

/** The departure that a card is priced on, and that Book then opens with. */
export interface Quote {
  option: Timetable;
  start: Start;
  price: Price;
  freeCancellation: boolean;
}

/** How long before the start a full refund ends, or null if there is never one. */
export function freeCancellationHours({ cancellation }: Pick<Bookable, 'cancellation'>) {
  return cancellation.find(({ refundPct }) => refundPct === 100)?.hoursBefore ?? null;
}

/** The cheapest option with room for its smallest party: on the date, or else when it next runs. */
export function quoteFor(
  excursion: Bookable,
  { date, times = [], freeCancellation }: Partial<Filters>,
  market: Market,
  fits: (start: Start) => boolean = () => true,
): Quote | undefined {
  // On a chosen date the deadline may already have passed.
  const cancelsFree = ({ at }: Start) =>
    date
      ? freeUntil(policyBefore(at, excursion.cancellation), market.now) !== null
      : freeCancellationHours(excursion) !== null;

  const quotes = excursion.options.flatMap((option) => {
    const party = smallestParty(option);
    const startTimes = option.startTimes.filter((time) =>
      isWithin(TIME_BANDS, times, Number(time.slice(0, 2))),
    );
    if (!startTimes.length) return [];
    const wanted = { ...option, startTimes };
    const starts = date
      ? startsOn(excursion, wanted, date, market).filter((each) => hasRoom(each, option, party))
      : [nextFreeStart(excursion, wanted, party, todayFor(excursion, market.now), market)];
    const start = starts.find(
      (each) => each && fits(each) && (!freeCancellation || cancelsFree(each)),
    );
    if (!start) return [];
    const price = priceAt(excursion, option, party, start.at, market);
    return [{ option, start, price, freeCancellation: cancelsFree(start) }];
  });
  return quotes.sort((a, b) => a.price.totalPaise - b.price.totalPaise)[0];
}
