import { View } from 'react-native';
import { countFilters } from '@/domain/excursions/filters';
import { formatDay } from '@/domain/timeWords';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import type { Results } from '@/mobile/hooks/excursions/useResults';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Chip, ChipRow } from '../../Chip';

const { filters: words, sort: sortWords, card } = strings.excursions;

export type ResultsSheet = 'date' | 'filters' | 'sort';

type Props = { results: Results; onOpen: (sheet: ResultsSheet) => void };

export function FilterBar({ results: { filters, filter, sort }, onOpen }: Props) {
  const styles = useStyles();
  const chosen = countFilters(filters);
  return (
    <View style={styles.bar}>
      <ChipRow>
        <Chip
          role="button"
          icon="calendar-outline"
          label={filters.date ? formatDay(filters.date) : words.anyDate}
          selected={!!filters.date}
          onPress={() => onOpen('date')}
        />
        <Chip
          role="button"
          icon="options-outline"
          label={chosen ? words.chosen(chosen) : words.title}
          selected={chosen > 0}
          onPress={() => onOpen('filters')}
        />
        <Chip
          icon="swap-vertical"
          label={sortWords.names[sort]}
          aria-label={sortWords.chosen(sortWords.names[sort])}
          onPress={() => onOpen('sort')}
        />
        <Chip
          label={card.freeCancellation}
          selected={filters.freeCancellation}
          onPress={() => filter({ freeCancellation: !filters.freeCancellation })}
        />
        <Chip
          label={card.hotelPickup}
          selected={filters.hotelPickup}
          onPress={() => filter({ hotelPickup: !filters.hotelPickup })}
        />
      </ChipRow>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    paddingHorizontal: space.screen,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
}));
