import { FlatList } from 'react-native';
import { strings } from '@/mobile/constants/strings';
import { useNotices } from '@/mobile/hooks/account/useNotices';
import { useListProps } from '@/mobile/hooks/useListProps';
import { EmptyState } from '../EmptyState';
import { QueryState } from '../QueryState';
import { NoticeCard } from './NoticeCard';

export function Inbox() {
  const { emptyTitle, emptyMessage } = strings.account.notifications;
  const query = useNotices();
  const listProps = useListProps(() => query.refetch({ throwOnError: true }));
  return (
    <QueryState
      query={query}
      padded
      empty={<EmptyState icon="notifications-outline" title={emptyTitle} message={emptyMessage} />}
    >
      {(notices) => (
        <FlatList
          {...listProps}
          data={notices}
          renderItem={({ item }) => <NoticeCard notice={item} />}
        />
      )}
    </QueryState>
  );
}
