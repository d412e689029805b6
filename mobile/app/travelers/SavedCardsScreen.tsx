import { EmptyState } from '@/mobile/components/EmptyState';
import { QueryState } from '@/mobile/components/QueryState';
import { RowGroup } from '@/mobile/components/RowGroup';
import { Screen } from '@/mobile/components/Screen';
import { SignInPrompt } from '@/mobile/components/SignInPrompt';
import { Text } from '@/mobile/components/Text';
import { SavedCardRow } from '@/mobile/components/travelers/SavedCardRow';
import { strings } from '@/mobile/constants/strings';
import { useSavedCards } from '@/mobile/hooks/travelers/useSavedCards';
import { useAccount } from '@/mobile/store/account';

const words = strings.travelers.cards;

export function SavedCardsScreen() {
  const saved = useSavedCards();
  if (!useAccount())
    return (
      <Screen>
        <SignInPrompt icon="card-outline" title={words.signIn} />
      </Screen>
    );

  return (
    <Screen onRefresh={() => saved.refetch({ throwOnError: true })}>
      <QueryState query={saved} empty={<EmptyState icon="card-outline" {...words.empty} />}>
        {(cards) => (
          <>
            <RowGroup>
              {cards.map((card) => (
                <SavedCardRow key={card.id} card={card} />
              ))}
            </RowGroup>
            <Text variant="small" tone="quiet">
              {words.note}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
