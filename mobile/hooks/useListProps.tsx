import { StyleSheet, View } from 'react-native';
import { space } from '@/mobile/constants/scales';
import { useScrollProps } from './useScrollProps';

const Gap = () => <View style={styles.gap} />;

/**
 * `useScrollProps` for a FlatList. Its gaps must be inside its cells: when the edge of its window
 * falls between two cells, it goes on to draw every row.
 */
export function useListProps(onRefresh?: () => Promise<unknown>) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  return {
    ...scrollProps,
    contentContainerStyle: { ...contentContainerStyle, gap: 0 },
    ItemSeparatorComponent: Gap,
    ListHeaderComponentStyle: styles.header,
    ListFooterComponentStyle: styles.footer,
  };
}

const styles = StyleSheet.create({
  gap: { height: space.md },
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.md },
});
