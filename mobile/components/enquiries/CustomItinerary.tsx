import { useNavigation } from '@react-navigation/native';
import { strings } from '@/mobile/constants/strings';
import { EmptyState } from '../EmptyState';
import { IconRow } from '../IconRow';
import { RowGroup } from '../RowGroup';

const words = strings.enquiries;

export function CustomItineraryRow() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <IconRow
        icon="map"
        tone="gold"
        title={words.custom}
        detail={words.customDetail}
        onPress={() => navigation.navigate('Enquiry')}
      />
    </RowGroup>
  );
}

/** An empty list whose way out is an enquiry. */
export function AskAnExpert(props: { title: string; message: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      icon="compass-outline"
      action={{ label: words.ask, onPress: () => navigation.navigate('Enquiry') }}
    />
  );
}
