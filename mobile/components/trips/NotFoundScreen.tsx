import { useNavigation } from '@react-navigation/native';
import { strings } from '@/mobile/constants/strings';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { NotSaved } from './NotSaved';

const words = strings.trips.saved;

export function NotFoundScreen({ kind }: { kind: 'noTrip' | 'noBooking' }) {
  const navigation = useNavigation();
  const goToTrips = () => navigation.navigate('Tabs', { screen: 'Trips' }, { pop: true });
  return (
    <Screen>
      <NotSaved>
        <EmptyState
          icon="search-outline"
          {...words[kind]}
          action={{ label: words.goToTrips, onPress: goToTrips }}
        />
      </NotSaved>
    </Screen>
  );
}
