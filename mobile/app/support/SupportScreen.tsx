import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';
import { Button } from '@/mobile/components/Button';
import { EmptyState } from '@/mobile/components/EmptyState';
import { QueryState } from '@/mobile/components/QueryState';
import { Screen } from '@/mobile/components/Screen';
import { SignInPrompt } from '@/mobile/components/SignInPrompt';
import { TicketCard } from '@/mobile/components/support/TicketCard';
import { strings } from '@/mobile/constants/strings';
import { useTickets } from '@/mobile/hooks/support/useTickets';
import { useListProps } from '@/mobile/hooks/useListProps';
import { useAccount } from '@/mobile/store/account';

export function SupportScreen() {
  const words = strings.support;
  const { navigate } = useNavigation();
  const account = useAccount();
  const query = useTickets();
  const listProps = useListProps(() => query.refetch({ throwOnError: true }));
  const welcome = { icon: 'chatbubbles-outline', title: words.emptyTitle } as const;

  if (!account) return <SignInPrompt {...welcome} message={words.guestMessage} />;
  return (
    <Screen
      scroll={false}
      footer={<Button icon="add" label={words.newTicket} onPress={() => navigate('NewTicket')} />}
    >
      <QueryState
        query={query}
        padded
        empty={<EmptyState {...welcome} message={words.emptyMessage} />}
      >
        {(tickets) => (
          <FlatList
            {...listProps}
            data={tickets}
            renderItem={({ item }) => <TicketCard ticket={item} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
