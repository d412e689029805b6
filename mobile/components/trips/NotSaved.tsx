import type { ReactNode } from 'react';
import { strings } from '@/mobile/constants/strings';
import { useOnline } from '@/mobile/hooks/useOnline';
import { useAccount } from '@/mobile/store/account';
import { useSavedTripsStore } from '@/mobile/store/savedTrips';
import { syncTrips } from '@/mobile/store/tripSync';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { SignInPrompt } from '../SignInPrompt';
import { SkeletonCards } from '../Skeleton';

const { list, saved } = strings.trips;

type Props = {
  /** Whether an earlier sync is proof enough that there is nothing. */
  trustsLastSync?: boolean;
  /** What to say once the server has confirmed it. */
  children: ReactNode;
};

/** Says why something is not on the phone, without claiming that it does not exist. */
export function NotSaved({ trustsLastSync, children }: Props) {
  const account = useAccount();
  const online = useOnline();
  const { restored, syncedAt, syncing, syncError, unchecked } = useSavedTripsStore();

  if (!account) return <SignInPrompt icon="briefcase-outline" {...list.guest} />;
  if (trustsLastSync && syncedAt) return children;
  if (restored && !online)
    return <EmptyState icon="cloud-offline-outline" tone="warning" {...saved.notHere} />;
  if (syncError && !syncing) return <ErrorState error={syncError} onRetry={syncTrips} />;
  return syncing || !syncedAt || unchecked.length ? <SkeletonCards /> : children;
}
