import { useState } from 'react';
import { choiceOf, type Picks } from '@/domain/excursions/choice';
import type { Excursion, ExcursionOption } from '@/domain/excursions/schema';
import type { Market } from '@/domain/excursions/starts';
import type { PlainDate } from '@/domain/time';

/** The option, date, time and party being chosen. Changing one never quietly moves the others. */
export function useChoice(
  excursion: Excursion,
  firstOption: ExcursionOption,
  firstPicks: Picks,
  market: Market,
) {
  const [picks, setPicks] = useState<Picks>({ ...firstPicks, optionId: firstOption.id });
  const option = excursion.options.find(({ id }) => id === picks.optionId) ?? firstOption;
  const choice = choiceOf(excursion, option, picks, market);
  const time = choice.start?.time ?? picks.time;
  const timeIfFree = { time: undefined, likedTime: time ?? picks.likedTime };

  return {
    choice,
    pickOption: (optionId: string) => setPicks({ ...picks, ...timeIfFree, optionId }),
    pickDate: (date: PlainDate) => setPicks({ ...picks, ...timeIfFree, date }),
    pickTime: (picked: string) => setPicks({ ...picks, date: choice.date, time: picked }),
    setCount: (ticketId: string, count: number) =>
      setPicks({
        ...picks,
        date: choice.date,
        time,
        party: { ...choice.party, [ticketId]: count },
      }),
  };
}
