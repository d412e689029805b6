import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@/domain/booking/booking';
import { dateOf } from '@/domain/time';

/** Opens the way to change this booking: by oneself, or for flights and hotels through an agent. */
export function useModifyBooking({ id, details }: Booking) {
  const navigation = useNavigation();
  return () => {
    if (details.mode === 'package') {
      navigation.navigate('ChooseDeparture', { packageId: details.packageId, changeBookingId: id });
    } else if (details.mode === 'bus') {
      const { from, to } = details.trip;
      navigation.navigate('BusSearch', {
        from: from.placeId,
        to: to.placeId,
        date: dateOf(from.at),
        changeBookingId: id,
      });
    } else {
      navigation.navigate('NewTicket', { bookingId: id, category: 'modify' });
    }
  };
}
