import { useNavigation } from '@react-navigation/native';
import { strings } from '@/mobile/constants/strings';
import { EmptyState } from '../EmptyState';

const { detail, saved } = strings.excursions;

export function NotOnSale() {
  const navigation = useNavigation();
  const browse = () => navigation.navigate('Tabs', { screen: 'Holidays' }, { pop: true });
  return (
    <EmptyState
      icon="compass-outline"
      title={detail.gone}
      message={detail.goneMessage}
      action={{ label: saved.browse, onPress: browse }}
    />
  );
}
