import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { space } from '@/mobile/constants/scales';
import { showError } from '@/mobile/store/toast';
import { useBottomInset } from './useBottomInset';
import { usePalette } from './useTheme';

/** A screen's padding, gaps, keyboard handling and pull to refresh, for a scroll view or list. */
export function useScrollProps(onRefresh?: () => Promise<unknown>) {
  const palette = usePalette();
  const bottomInset = useBottomInset();
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    setRefreshing(true);
    onRefresh?.()
      .catch(showError)
      .finally(() => setRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      gap: space.md,
      padding: space.screen,
      paddingBottom: space.lg + bottomInset,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={palette.action}
        colors={[palette.action]}
        progressBackgroundColor={palette.card}
      />
    ),
  } satisfies ScrollViewProps;
}
