import { StackActions, useNavigation } from '@react-navigation/native';
import { strings } from '@/mobile/constants/strings';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

const words = strings.places.search;

/** What a results link that was cut short or altered opens. */
export function IncompleteSearch({ form }: { form: 'FlightSearch' | 'HotelSearch' | 'BusSearch' }) {
  const navigation = useNavigation();
  const startAgain = () => navigation.dispatch(StackActions.replace(form));
  return (
    <Screen>
      <EmptyState
        icon="search"
        title={words.incomplete}
        message={words.incompleteHint}
        action={{ label: words.newSearch, onPress: startAgain }}
      />
    </Screen>
  );
}
