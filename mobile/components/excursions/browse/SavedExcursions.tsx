import { strings } from '@/mobile/constants/strings';
import { useSaved } from '@/mobile/hooks/excursions/useSaved';
import { useSavedList } from '@/mobile/hooks/excursions/useSavedList';
import { useAccount } from '@/mobile/store/account';
import { EmptyState } from '../../EmptyState';
import { Notice } from '../../Notice';
import { QueryState } from '../../QueryState';
import { SignInPrompt } from '../../SignInPrompt';
import { SkeletonCards } from '../../Skeleton';
import { ExcursionList } from './ExcursionList';

const words = strings.excursions.saved;

function GoneNotice({ ids }: { ids: string[] }) {
  const { setSaved } = useSaved();
  return (
    <Notice
      tone="warning"
      message={words.gone(ids.length)}
      action={{
        label: words.removeGone,
        variant: 'secondary',
        onPress: () => setSaved(ids, false),
      }}
    />
  );
}

export function SavedExcursions({ onBrowse }: { onBrowse: () => void }) {
  const account = useAccount();
  const saved = useSavedList();
  if (!account) {
    return <SignInPrompt icon="heart-outline" title={words.guest} message={words.guestMessage} />;
  }
  return (
    <QueryState padded query={saved} skeleton={<SkeletonCards pictureHeight={150} />}>
      {({ listed, goneIds }) => (
        <ExcursionList
          listed={listed}
          onRefresh={saved.refetch}
          header={goneIds.length ? <GoneNotice ids={goneIds} /> : null}
          empty={
            <EmptyState
              icon="heart-outline"
              title={words.empty}
              message={words.emptyMessage}
              action={{ label: words.browse, onPress: onBrowse }}
            />
          }
        />
      )}
    </QueryState>
  );
}
