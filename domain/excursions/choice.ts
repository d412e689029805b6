import { freeUntil, policyBefore } from '../booking/policy';
import type { SelectionOf } from '../booking/selection';
import { sumOf } from '../money';
import type { Price } from '../pricing';
import type { PlainDate } from '../time';
import { MAX_PARTY, partyProblem, type Party } from './party';
import { quoteFor } from './quotes';
import type { Excursion, ExcursionOption, TicketType } from './schema';
import { hasRoom, nextFreeStart, priceAt, smallestParty, startsOn, todayFor } from './starts';
import type { Market, Start } from './starts';

/** What the traveler has picked so far. Whatever is left out is picked for them. */
export interface Picks {
  optionId?: string;
  date?: PlainDate;
  party?: Party;
  /** Tapped, and so never swapped for another if it fills. */
  time?: string;
  /** Taken if it has room. */
  likedTime?: string;
}

export interface Choice {
  option: ExcursionOption;
  party: Party;
  travelers: number;
  partyProblem: string | null;
  date: PlainDate;
  starts: (Start & { hasRoom: boolean })[];
  start: Start | undefined;
  /** The excursion has free cancellation, but this start is too soon for it. */
  missesFreeCancellation: boolean;
  /** Offered when this date has no room. */
  nextFree: Start | undefined;
  /** Present once there is something that can be booked. */
  order: { selection: SelectionOf<'package'>; price: Price } | undefined;
}

/** A party carries over to another option if that sells the same kinds of ticket. */
function partyFor(option: ExcursionOption, party: Party | undefined): Party {
  const counts = Object.entries(party ?? {}).filter(([, count]) => count > 0);
  const fits = counts.every(([id]) => option.tickets.some((ticket) => ticket.id === id));
  return party && fits ? Object.fromEntries(counts) : smallestParty(option);
}

/** The option to open with, or undefined when nothing at all is on sale. */
export function optionFor(excursion: Excursion, { optionId, date }: Picks, market: Market) {
  const quote =
    quoteFor(excursion, { date }, market, (start) => start.optionId === optionId) ??
    quoteFor(excursion, { date }, market) ??
    quoteFor(excursion, {}, market);
  return excursion.options.find(({ id }) => id === quote?.option.id);
}

export function choiceOf(
  excursion: Excursion,
  option: ExcursionOption,
  picks: Picks,
  market: Market,
): Choice {
  const party = partyFor(option, picks.party);
  const today = todayFor(excursion, market.now);
  const freeFrom = (from: PlainDate) => nextFreeStart(excursion, option, party, from, market);
  const date = picks.date && picks.date >= today ? picks.date : (freeFrom(today)?.date ?? today);

  const starts = startsOn(excursion, option, date, market).map((each) => ({
    ...each,
    hasRoom: hasRoom(each, option, party),
  }));
  const free = starts.filter((each) => each.hasRoom);
  const freeAt = (wanted?: string) => free.find(({ time }) => time === wanted);
  const start = picks.time ? freeAt(picks.time) : (freeAt(picks.likedTime) ?? free[0]);
  const problem = partyProblem(option, party);
  const policy = start ? policyBefore(start.at, excursion.cancellation) : [];

  return {
    option,
    party,
    travelers: sumOf(Object.values(party), (count) => count),
    partyProblem: problem,
    date,
    starts,
    start,
    missesFreeCancellation: policy[0]?.refundPct === 100 && !freeUntil(policy, market.now),
    nextFree: free.length ? undefined : (freeFrom(date) ?? freeFrom(today)),
    order:
      start && !problem
        ? {
            selection: {
              mode: 'package',
              packageId: excursion.id,
              optionId: option.id,
              date,
              time: start.time,
              party,
            },
            price: priceAt(excursion, option, party, start.at, market),
          }
        : undefined,
  };
}

/** The departure that choosing will open with, or the next one if the date picked has no room. */
export function openingQuote(excursion: Excursion, picks: Picks, market: Market) {
  const option = optionFor(excursion, picks, market);
  if (!option) return undefined;
  const { start, nextFree } = choiceOf(excursion, option, picks, market);
  const { date, at } = start ?? nextFree ?? {};
  return quoteFor({ ...excursion, options: [option] }, { date }, market, (each) => each.at === at);
}

export type DayOutlook =
  { state: 'closed' } | { state: 'full' } | { state: 'open' | 'scarce'; totalPaise: number };

/** What the calendar shows on a day, for the party as it stands. */
export function outlookOn(
  excursion: Excursion,
  { option, party }: Pick<Choice, 'option' | 'party'>,
  date: PlainDate,
  market: Market,
): DayOutlook {
  const starts = startsOn(excursion, option, date, market);
  const free = starts.filter((start) => hasRoom(start, option, party));
  if (!free[0]) return { state: starts.length ? 'full' : 'closed' };
  const { totalPaise } = priceAt(excursion, option, party, free[0].at, market);
  return { state: free.every(({ scarce }) => scarce) ? 'scarce' : 'open', totalPaise };
}

/** The most of one ticket that the option allows beside the rest of the party. */
export function mostOf(ticket: TicketType, { option, party }: Pick<Choice, 'option' | 'party'>) {
  const others = option.tickets.filter(({ id }) => id !== ticket.id);
  const count = (tickets: TicketType[]) => sumOf(tickets, ({ id }) => party[id] ?? 0);
  const seats = option.maxParty - count(others.filter(({ takesPlace }) => takesPlace));
  return Math.min(MAX_PARTY - count(others), ticket.takesPlace ? seats : Infinity);
}
