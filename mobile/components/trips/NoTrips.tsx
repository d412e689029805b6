import { useNavigation } from '@react-navigation/native';
import { strings } from '@/mobile/constants/strings';
import { EmptyState } from '../EmptyState';

const words = strings.trips.list;

export function NoTrips({ kind }: { kind: 'none' | 'noneUpcoming' | 'nonePast' }) {
  const navigation = useNavigation();
  if (kind === 'nonePast') return <EmptyState icon="time-outline" {...words.nonePast} />;

  const { action: label, ...wording } = words[kind];
  const plan = () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  return <EmptyState icon="map-outline" {...wording} action={{ label, onPress: plan }} />;
}
