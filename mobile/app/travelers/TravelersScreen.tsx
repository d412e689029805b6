import { useNavigation } from '@react-navigation/native';

import { fullName } from '@/domain/names';
import { ActionBar } from '@/mobile/components/ActionBar';
import { EmptyState } from '@/mobile/components/EmptyState';
import { IconRow } from '@/mobile/components/IconRow';
import { QueryState } from '@/mobile/components/QueryState';
import { RowGroup } from '@/mobile/components/RowGroup';
import { Screen } from '@/mobile/components/Screen';
import { SignInPrompt } from '@/mobile/components/SignInPrompt';
import { strings } from '@/mobile/constants/strings';
import { useTravelers } from '@/mobile/hooks/travelers/useTravelers';
import { useAccount } from '@/mobile/store/account';
import { describeTraveler } from '@/mobile/utils/travelerWords';

const words = strings.travelers;

export function TravelersScreen() {
  const navigation = useNavigation();
  const travelers = useTravelers();
  if (!useAccount())
    return (
      <Screen>
        <SignInPrompt icon="people-outline" title={words.signIn} />
      </Screen>
    );

  return (
    <Screen
      onRefresh={() => travelers.refetch({ throwOnError: true })}
      footer={
        <ActionBar
          icon="add"
          label={words.add}
          onPress={() => navigation.navigate('AddTraveler')}
        />
      }
    >
      <QueryState query={travelers} empty={<EmptyState icon="people-outline" {...words.empty} />}>
        {(profiles) => (
          <RowGroup>
            {profiles.map((profile) => (
              <IconRow
                key={profile.id}
                icon="person-outline"
                title={fullName(profile)}
                detail={describeTraveler(profile)}
                onPress={() => navigation.navigate('EditTraveler', { profileId: profile.id })}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Screen>
  );
}
