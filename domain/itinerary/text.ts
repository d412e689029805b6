import { formatTime } from '../timeWords';
import { describeSpot, headlineOf, type Plan, type PlanEntry } from './plan';

function entryText(entry: PlanEntry): string {
  const { start, end, from, to, status, travelers } = entry;
  return [
    status === 'Confirmed' ? headlineOf(entry) : `${headlineOf(entry)} (${status.toLowerCase()})`,
    `${formatTime(start)} to ${formatTime(end)}`,
    to ? `${describeSpot(from)} to ${describeSpot(to)}` : describeSpot(from),
    travelers.join(', '),
  ].join('\n');
}

/** A summary to paste into a chat. */
export function planText({ name, entries }: Plan): string {
  return [name, ...entries.map(entryText), 'Times are local to each place.'].join('\n\n');
}
