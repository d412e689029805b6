import { countFilters } from '@/domain/excursions/filters';
import { formatDay } from '@/domain/timeWords';
import { strings } from '@/mobile/constants/strings';
import type { Results } from '@/mobile/hooks/excursions/useResults';
import { EmptyState } from '../../EmptyState';
import { AskAnExpert } from '../../enquiries/CustomItinerary';

const words = strings.excursions.results;

type Props = { results: Results; onChangeDate: () => void };

/** Says which of the search, the filters and the date left nothing, and offers the way out. */
export function NoExcursions({ results: { found, filters, clearFilters }, onChangeDate }: Props) {
  if (found?.cards.length && countFilters(filters)) {
    return (
      <EmptyState
        icon="options-outline"
        title={words.noMatch}
        message={filters.date ? words.noMatchOnDate : words.noMatchMessage}
        action={{ label: strings.excursions.filters.clear, onPress: clearFilters }}
      />
    );
  }
  if (found?.cards.length && filters.date) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={words.noRoom(formatDay(filters.date))}
        message={words.noRoomMessage}
        action={{ label: words.changeDate, onPress: onChangeDate }}
      />
    );
  }
  return <AskAnExpert title={words.none} message={words.noneMessage} />;
}
