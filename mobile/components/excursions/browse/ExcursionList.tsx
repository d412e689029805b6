import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { Listed } from '@/domain/excursions/browse';
import { useListProps } from '@/mobile/hooks/useListProps';
import { ExcursionTile } from './ExcursionTile';

const CARDS_ON_SCREEN = 3;

type Props = {
  listed: Listed[];
  dated?: boolean;
  header?: ReactElement | null;
  footer?: ReactElement;
  empty?: ReactElement;
  onRefresh: () => Promise<unknown>;
};

export function ExcursionList({ listed, dated, header, footer, empty, onRefresh }: Props) {
  return (
    <FlatList
      {...useListProps(onRefresh)}
      testID="excursions"
      data={listed}
      keyExtractor={({ card }) => card.id}
      renderItem={({ item }) => <ExcursionTile listed={item} dated={dated} />}
      initialNumToRender={CARDS_ON_SCREEN}
      maxToRenderPerBatch={CARDS_ON_SCREEN}
      windowSize={7}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
    />
  );
}
