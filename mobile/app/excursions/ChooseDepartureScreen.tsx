import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { EmptyState } from '@/mobile/components/EmptyState';
import { DepartureForm } from '@/mobile/components/excursions/choose/DepartureForm';
import { NotOnSale } from '@/mobile/components/excursions/NotOnSale';
import { QueryState } from '@/mobile/components/QueryState';
import { strings } from '@/mobile/constants/strings';
import {
  useDepartureForm,
  type DepartureRequest,
} from '@/mobile/hooks/excursions/useDepartureForm';

const words = strings.excursions.choose;

export function ChooseDepartureScreen({ route }: StaticScreenProps<DepartureRequest>) {
  const navigation = useNavigation();
  const { changeBookingId: bookingId } = route.params;
  const form = useDepartureForm(route.params);

  useLayoutEffect(() => {
    if (bookingId) navigation.setOptions({ title: words.changeTitle });
  }, [navigation, bookingId]);

  const cannotChange = (
    <EmptyState
      icon="calendar-outline"
      title={words.cannotChange}
      message={words.cannotChangeMessage}
      action={{
        label: words.getHelp,
        onPress: () => navigation.navigate('NewTicket', { bookingId, category: 'modify' }),
      }}
    />
  );
  return (
    <QueryState padded query={form} empty={bookingId ? cannotChange : <NotOnSale />}>
      {(props) => <DepartureForm {...props} />}
    </QueryState>
  );
}
