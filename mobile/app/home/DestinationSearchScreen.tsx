import { StackActions, useNavigation } from '@react-navigation/native';
import { PlaceList } from '@/mobile/components/places/PlaceList';
import { Screen } from '@/mobile/components/Screen';

export function DestinationSearchScreen() {
  const navigation = useNavigation();
  return (
    <Screen scroll={false}>
      <PlaceList
        use="any"
        onPick={({ id }) =>
          navigation.dispatch(StackActions.replace('Destination', { placeId: id }))
        }
      />
    </Screen>
  );
}
