import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { formatDay } from '@/domain/timeWords';
import { DateSheet } from '@/mobile/components/excursions/browse/DateSheet';
import { ExcursionList } from '@/mobile/components/excursions/browse/ExcursionList';
import { FilterBar, type ResultsSheet } from '@/mobile/components/excursions/browse/FilterBar';
import { FilterSheet } from '@/mobile/components/excursions/browse/FilterSheet';
import { NoExcursions } from '@/mobile/components/excursions/browse/NoExcursions';
import { SortSheet } from '@/mobile/components/excursions/browse/SortSheet';
import { DealNote } from '@/mobile/components/home/DealNote';
import { Column } from '@/mobile/components/Layout';
import { QueryState } from '@/mobile/components/QueryState';
import { Screen } from '@/mobile/components/Screen';
import { SkeletonCards } from '@/mobile/components/Skeleton';
import { Text } from '@/mobile/components/Text';
import { strings } from '@/mobile/constants/strings';
import { useResults } from '@/mobile/hooks/excursions/useResults';
import type { ExcursionResultsParams } from './routes';

const words = strings.excursions;

export function ExcursionResultsScreen({ route }: StaticScreenProps<ExcursionResultsParams>) {
  const navigation = useNavigation();
  const { dealId, ...asked } = route.params ?? {};
  const results = useResults(asked);
  const { found, query, filters, sort } = results;
  const [sheet, setSheet] = useState<ResultsSheet | null>(null);
  const shown = (name: ResultsSheet) => ({
    visible: sheet === name,
    onClose: () => setSheet(null),
  });

  useLayoutEffect(() => {
    if (found) navigation.setOptions({ title: found.title });
  }, [navigation, found]);

  return (
    <Screen scroll={false}>
      {found?.cards.length !== 0 && <FilterBar results={results} onOpen={setSheet} />}
      <QueryState
        padded
        query={query}
        skeleton={<SkeletonCards pictureHeight={150} />}
        empty={<NoExcursions results={results} onChangeDate={() => setSheet('date')} />}
      >
        {(listed) => (
          <ExcursionList
            // A new order or filter starts from the top, and draws only the first screenful.
            key={JSON.stringify([filters, sort])}
            listed={listed}
            dated={!!filters.date}
            onRefresh={query.refetch}
            header={
              <Column>
                {dealId ? <DealNote dealId={dealId} /> : null}
                {found?.note ? <Text variant="strong">{found.note}</Text> : null}
                <Text variant="label" testID="excursion-count" aria-live="polite">
                  {filters.date
                    ? words.results.withRoom(listed.length, formatDay(filters.date))
                    : words.count(listed.length)}
                </Text>
              </Column>
            }
          />
        )}
      </QueryState>
      <DateSheet
        {...shown('date')}
        date={filters.date}
        onChange={(date) => results.filter({ date })}
      />
      <FilterSheet {...shown('filters')} results={results} />
      <SortSheet {...shown('sort')} sort={sort} onChange={results.setSort} />
    </Screen>
  );
}
