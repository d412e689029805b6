import type { SavedPaymentMethod } from '@/domain/account';
import { hasExpired } from '@/domain/checkout/cards';
import { IconButton } from '@/mobile/components/IconButton';
import { IconRow } from '@/mobile/components/IconRow';
import { Spinner } from '@/mobile/components/Spinner';
import { strings } from '@/mobile/constants/strings';
import { useRemoveCard } from '@/mobile/hooks/travelers/useSavedCards';
import { serverNow } from '@/mobile/services/clock';
import { askToConfirm } from '@/mobile/store/question';
import { showError, showToast } from '@/mobile/store/toast';
import { cardExpiry, cardName } from '@/mobile/utils/cardWords';

const words = strings.travelers.cards;

export function SavedCardRow({ card }: { card: SavedPaymentMethod }) {
  const removal = useRemoveCard();
  const name = cardName(card);
  const now = serverNow();

  async function remove() {
    const question = {
      title: words.question(name),
      message: words.message,
      confirmLabel: words.confirm,
      danger: true,
    };
    if (await askToConfirm(question))
      removal.mutateAsync(card).then(() => showToast(words.removed), showError);
  }

  return (
    <IconRow
      icon="card-outline"
      tone={hasExpired(card, now) ? 'warning' : 'action'}
      title={name}
      detail={cardExpiry(card, now)}
      trailing={
        removal.isPending ? (
          <Spinner />
        ) : (
          <IconButton icon="trash-outline" tone="bad" label={words.remove(name)} onPress={remove} />
        )
      }
    />
  );
}
