import { sumOf } from '../money';
import { taxOn, type Fare } from '../pricing';
import type { ExcursionOption, TicketType } from './schema';

export const MAX_PARTY = 20;

/** How many of each ticket type, by its id. */
export type Party = Record<string, number>;

type Tariff = Pick<ExcursionOption, 'tickets' | 'groupPricePaise'>;

function countOf({ tickets }: Tariff, party: Party, counts: (ticket: TicketType) => boolean) {
  return sumOf(tickets.filter(counts), ({ id }) => party[id] ?? 0);
}

export function placesFor(option: Tariff, party: Party): number {
  return option.groupPricePaise === null
    ? countOf(option, party, (ticket) => ticket.takesPlace)
    : 1;
}

export function fareFor(option: Tariff, party: Party, taxPct: number): Fare {
  const basePaise =
    (option.groupPricePaise ?? 0) +
    sumOf(option.tickets, ({ id, pricePaise }) => pricePaise * (party[id] ?? 0));
  return { basePaise, taxPaise: taxOn(basePaise, taxPct) };
}

/** Why this party cannot book the option, or null if it can. Lap infants are not counted. */
export function partyProblem(
  option: Tariff & Pick<ExcursionOption, 'minParty' | 'maxParty'>,
  party: Party,
): string | null {
  const everyone = sumOf(Object.values(party), (count) => count);
  const seated = countOf(option, party, (ticket) => ticket.takesPlace);
  const adults = countOf(option, party, (ticket) => ticket.takesPlace && !ticket.needsAdult);
  if (everyone !== countOf(option, party, () => true)) return 'That ticket type is not on sale.';
  if (!everyone) return 'Add at least one traveler.';
  if (!adults) return 'Children need an adult with them.';
  if (everyone - seated > adults) return 'Each infant needs an adult to sit with.';
  if (seated < option.minParty) return `This option needs at least ${option.minParty} travelers.`;
  if (seated > option.maxParty) return `This option takes at most ${option.maxParty} travelers.`;
  return everyone > MAX_PARTY ? `A booking takes at most ${MAX_PARTY} travelers.` : null;
}
