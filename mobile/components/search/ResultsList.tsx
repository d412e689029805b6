import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useListProps } from '@/mobile/hooks/useListProps';
import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { Segments } from '../Segments';
import { Text } from '../Text';

const words = strings.places.search;
// About one screen of cards, so that a new sort or filter draws little more than can be seen.
const FIRST_BATCH = 5;

type Props<Result, Sort extends string> = {
  results: Result[];
  /** "12 flights" */
  count: string;
  sorts: Record<Sort, string>;
  sort: Sort;
  onSort: (sort: Sort) => void;
  /** Filters or a note, between the sorts and the results. */
  children?: ReactNode;
  whenFilteredOut?: ReactElement;
  draw: (result: Result) => ReactElement;
  query: { refetch(options: { throwOnError: boolean }): Promise<unknown> };
};

export function ResultsList<Result, Sort extends string>(props: Props<Result, Sort>) {
  const { results, count, sorts, sort, onSort, children, whenFilteredOut, draw, query } = props;
  const listProps = useListProps(() => query.refetch({ throwOnError: true }));
  const options = (Object.keys(sorts) as Sort[]).map((value) => ({ value, label: sorts[value] }));

  return (
    <FlatList
      {...listProps}
      data={results}
      // Cards hold no state, so keying by position lets a new order reuse the ones already drawn.
      keyExtractor={(_, position) => String(position)}
      renderItem={({ item }) => draw(item)}
      initialNumToRender={FIRST_BATCH}
      maxToRenderPerBatch={FIRST_BATCH}
      windowSize={FIRST_BATCH}
      ListEmptyComponent={whenFilteredOut}
      ListHeaderComponent={
        <Column>
          <Segments label={words.sortBy} options={options} value={sort} onChange={onSort} />
          {children}
          <Text variant="label" aria-live="polite" style={styles.count}>
            {count}
          </Text>
        </Column>
      }
    />
  );
}

export function FilteredOut({ onClear }: { onClear: () => void }) {
  return (
    <EmptyState
      icon="options-outline"
      title={words.filteredOut}
      message={words.filteredOutHint}
      action={{ label: words.clearFilters, variant: 'secondary', onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({ count: { marginTop: space.xs } });
