import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState } from '@/mobile/components/EmptyState';
import { QueryState } from '@/mobile/components/QueryState';
import { Screen } from '@/mobile/components/Screen';
import { SignInPrompt } from '@/mobile/components/SignInPrompt';
import { TravelerForm } from '@/mobile/components/travelers/TravelerForm';
import { strings } from '@/mobile/constants/strings';
import { useTravelers } from '@/mobile/hooks/travelers/useTravelers';
import { useAccount } from '@/mobile/store/account';

import type { EditTravelerParams } from './routes';

const words = strings.travelers;

export function EditTravelerScreen({ route }: StaticScreenProps<EditTravelerParams>) {
  const account = useAccount();
  const travelers = useTravelers();
  const saved = travelers.data?.find(({ id }) => id === route.params.profileId);
  // Kept as first found, so that the form stays in place while a deleted traveler slides away.
  const [profile, setProfile] = useState(saved);
  if (saved && saved.id !== profile?.id) setProfile(saved);

  if (account && profile) return <TravelerForm key={profile.id} profile={profile} />;
  return (
    <Screen>
      {account ? (
        <QueryState query={travelers}>
          {() => <EmptyState icon="person-outline" title={words.missing} />}
        </QueryState>
      ) : (
        <SignInPrompt icon="people-outline" title={words.signIn} />
      )}
    </Screen>
  );
}
