import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { nextStep } from '@/domain/trips/nextStep';
import { HeadlineTabs } from '@/mobile/components/HeadlineTabs';
import { Column } from '@/mobile/components/Layout';
import { Screen } from '@/mobile/components/Screen';
import { LastUpdated } from '@/mobile/components/trips/LastUpdated';
import { NextStepCard } from '@/mobile/components/trips/NextStepCard';
import { NoTrips } from '@/mobile/components/trips/NoTrips';
import { NotSaved } from '@/mobile/components/trips/NotSaved';
import { TripCard } from '@/mobile/components/trips/TripCard';
import { strings } from '@/mobile/constants/strings';
import { useSavedBookings } from '@/mobile/hooks/trips/useSavedBookings';
import { useSyncOnFocus } from '@/mobile/hooks/trips/useSyncOnFocus';
import { useTripClock } from '@/mobile/hooks/trips/useTripClock';
import { useTripOverviews } from '@/mobile/hooks/trips/useTripOverviews';
import { useListProps } from '@/mobile/hooks/useListProps';
import { syncTrips } from '@/mobile/store/tripSync';

const words = strings.trips.list;
const TABS = [
  { value: 'upcoming', label: words.upcoming },
  { value: 'past', label: words.past },
] as const;
const EMPTY_TAB = { upcoming: 'noneUpcoming', past: 'nonePast' } as const;

export function TripsScreen() {
  const [tab, setTab] = useState<'upcoming' | 'past'>('upcoming');
  const list = useRef<FlatList>(null);
  const listProps = useListProps(syncTrips);
  const now = useTripClock();
  const bookings = useSavedBookings();
  const trips = useTripOverviews(now);
  useScrollToTop(list);
  useSyncOnFocus();

  const step = tab === 'upcoming' && nextStep(bookings, now);
  const hasTrips = trips.upcoming.length + trips.past.length > 0;
  return (
    <Screen scroll={false}>
      <FlatList
        {...listProps}
        ref={list}
        data={trips[tab]}
        initialNumToRender={tab === 'upcoming' ? 3 : 8}
        windowSize={7}
        renderItem={({ item }) => <TripCard trip={item} now={now} open={tab === 'upcoming'} />}
        ListHeaderComponent={
          <Column gap={0}>
            <HeadlineTabs options={TABS} value={tab} onChange={setTab} />
            {hasTrips && <LastUpdated />}
            {step && <NextStepCard step={step} now={now} />}
          </Column>
        }
        ListEmptyComponent={
          hasTrips ? (
            <NoTrips kind={EMPTY_TAB[tab]} />
          ) : (
            <NotSaved trustsLastSync>
              <NoTrips kind="none" />
            </NotSaved>
          )
        }
      />
    </Screen>
  );
}
