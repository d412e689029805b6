import { useNavigation } from '@react-navigation/native';
import type { Mode } from '@/domain/booking/offer';

/** `from` and `to` are place ids. */
type Prefill = { from?: string; to?: string; date?: string; dealId?: string };

// A param that is present but undefined would be written into the link as a word.
const given = <Params extends object>(params: Params) =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => value)) as Params;

/** Opens a mode's search with whatever is known already filled in. */
export function useOpenSearch() {
  const navigation = useNavigation();
  return (mode: Mode, { from, to, date, dealId }: Prefill = {}) => {
    switch (mode) {
      case 'flight':
        return navigation.navigate('FlightSearch', given({ from, to, date, dealId }));
      case 'hotel':
        return navigation.navigate('HotelSearch', given({ placeId: to, date, dealId }));
      case 'bus':
        return navigation.navigate('BusSearch', given({ from, to, date, dealId }));
      case 'package':
        return navigation.navigate('ExcursionResults', given({ destinationId: to, date, dealId }));
    }
  };
}
