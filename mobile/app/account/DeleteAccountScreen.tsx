import { DeletionWarnings } from '@/mobile/components/account/DeletionWarnings';
import { StepHeading } from '@/mobile/components/account/StepHeading';
import { ActionBar } from '@/mobile/components/ActionBar';
import { IconRow } from '@/mobile/components/IconRow';
import { QueryState } from '@/mobile/components/QueryState';
import { RowGroup } from '@/mobile/components/RowGroup';
import { Screen } from '@/mobile/components/Screen';
import { SignInPrompt } from '@/mobile/components/SignInPrompt';
import { SkeletonCards } from '@/mobile/components/Skeleton';
import { strings } from '@/mobile/constants/strings';
import { useDeleteAccount } from '@/mobile/hooks/account/useDeleteAccount';
import { useAccount } from '@/mobile/store/account';

export function DeleteAccountScreen() {
  const words = strings.account.deletion;
  const account = useAccount();
  const { warnings, askToDelete, deleting, error } = useDeleteAccount();
  if (!account) return <SignInPrompt icon="person" title={strings.account.signInFirst} />;

  return (
    <Screen
      footer={
        <ActionBar
          variant="danger"
          icon="trash"
          label={words.title}
          disabled={!warnings.isSuccess || warnings.isFetching}
          loading={deleting}
          error={error ?? (warnings.data && warnings.error)}
          onPress={askToDelete}
        />
      }
    >
      <StepHeading title={words.heading} message={words.message} />
      <QueryState query={warnings} skeleton={<SkeletonCards count={1} />}>
        {(found) => <DeletionWarnings {...found} />}
      </QueryState>
      <RowGroup>
        <IconRow icon="person-remove" tone="second" {...words.erased} />
        <IconRow icon="unlink" tone="second" {...words.links} />
        <IconRow icon="receipt" tone="second" {...words.kept} />
      </RowGroup>
    </Screen>
  );
}
