import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { daysBehind, timelineOf } from '@/domain/trips/timeline';
import { ActionBar } from '@/mobile/components/ActionBar';
import { Button } from '@/mobile/components/Button';
import { Notice } from '@/mobile/components/Notice';
import { Screen } from '@/mobile/components/Screen';
import { NotFoundScreen } from '@/mobile/components/trips/NotFoundScreen';
import { TimelineDay } from '@/mobile/components/trips/timeline/TimelineDay';
import { TripBookings } from '@/mobile/components/trips/timeline/TripBookings';
import { TripHeading } from '@/mobile/components/trips/timeline/TripHeading';
import { strings } from '@/mobile/constants/strings';
import { useTrip } from '@/mobile/hooks/trips/useTrip';
import { useTripClock } from '@/mobile/hooks/trips/useTripClock';
import { useListProps } from '@/mobile/hooks/useListProps';
import { syncTrips } from '@/mobile/store/tripSync';
import type { TripParams } from './routes';

const words = strings.trips.timeline;

export function TripScreen({ route }: StaticScreenProps<TripParams>) {
  const navigation = useNavigation();
  const listProps = useListProps(syncTrips);
  const [showsEarlier, showEarlier] = useState(false);
  const now = useTripClock();
  const trip = useTrip(route.params.tripId, now);
  if (!trip) return <NotFoundScreen kind="noTrip" />;

  const days = timelineOf(trip.bookings, now);
  const hidden = showsEarlier ? 0 : daysBehind(days, now);
  return (
    <Screen
      scroll={false}
      footer={
        <ActionBar
          icon="share-social-outline"
          label={trip.isShared ? words.manageSharing : words.share}
          onPress={() => navigation.navigate('ShareTrip', { tripId: trip.key })}
        />
      }
    >
      <FlatList
        {...listProps}
        data={days.slice(hidden)}
        keyExtractor={({ entries }) => entries[0].key}
        renderItem={({ item }) => <TimelineDay day={item} now={now} />}
        ListHeaderComponent={
          <>
            <TripHeading trip={trip} now={now} />
            {hidden > 0 && (
              <Button
                compact
                variant="secondary"
                icon="chevron-up"
                label={words.showEarlier}
                onPress={() => showEarlier(true)}
              />
            )}
          </>
        }
        ListEmptyComponent={<Notice message={words.nothingPlanned} />}
        ListFooterComponent={<TripBookings trip={trip} now={now} />}
      />
    </Screen>
  );
}
