import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@/mobile/constants/scales';
import { useOnline } from '@/mobile/hooks/useOnline';
import { ErrorState, OfflineState } from './ErrorState';
import { SkeletonCards } from './Skeleton';

type Props<Data> = {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  /** Pads the skeleton, in a screen or sheet that does not scroll. */
  padded?: boolean;
  /** Shown when the answer is null or an empty list. */
  empty?: ReactNode;
  children: (data: NonNullable<Data>) => ReactNode;
};

/** Draws a query's answer, or why there is none. An earlier answer outlasts a failed refresh. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonCards />,
  padded,
  empty,
  children,
}: Props<Data>) {
  const online = useOnline();
  const { data, error } = query;

  if (data === null) return empty;
  if (data !== undefined)
    return empty && Array.isArray(data) && !data.length ? empty : children(data);
  if (!online) return <OfflineState />;
  if (error && !query.isFetching) return <ErrorState error={error} onRetry={query.refetch} />;
  return padded ? <View style={{ padding: space.screen }}>{skeleton}</View> : skeleton;
}
