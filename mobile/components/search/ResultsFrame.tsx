import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLayoutEffect, type ReactNode } from 'react';
import { space, TOUCH_TARGET } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { QueryState } from '../QueryState';
import { Screen } from '../Screen';
import { SkeletonCards } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const words = strings.places.search;

type Props = {
  title: string;
  /** The dates and party searched for. */
  summary: string;
  onChangeSearch: () => void;
  /** Stays above the results while they load, such as the nearby dates. */
  top?: ReactNode;
  query: UseQueryResult<unknown>;
  /** How many the search found, before any filter. */
  found: number;
  noneTitle: string;
  noneHint?: string;
  children: ReactNode;
};

/** What was searched, over its results or the reason that there are none. */
export function ResultsFrame({
  title,
  summary,
  onChangeSearch,
  top,
  query,
  found,
  noneTitle,
  noneHint = words.tryOtherDates,
  children,
}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const none = (
    <EmptyState
      icon="calendar-outline"
      title={noneTitle}
      message={noneHint}
      action={{ label: words.changeDates, onPress: onChangeSearch }}
    />
  );

  return (
    <Screen scroll={false}>
      <Column gap={0} style={[styles.bar, !!top && styles.withTop]}>
        <Touchable
          aria-label={`${words.change}: ${summary}`}
          onPress={onChangeSearch}
          style={styles.summary}
        >
          <Text variant="smallStrong" tone="second" grow>
            {summary}
          </Text>
          <Icon name="create-outline" tone="action" />
        </Touchable>
        {top}
      </Column>
      <QueryState padded query={query} skeleton={<SkeletonCards count={4} />}>
        {() => (found ? children : none)}
      </QueryState>
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    paddingHorizontal: space.screen,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  withTop: { paddingBottom: space.sm },
  summary: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
