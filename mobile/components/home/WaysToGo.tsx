import { hasBuses } from '@/domain/buses/results';
import type { Mode } from '@/domain/booking/offer';
import type { Place } from '@/domain/places/place';
import { strings } from '@/mobile/constants/strings';
import { useOpenSearch } from '@/mobile/hooks/home/useOpenSearch';
import { IconRow } from '../IconRow';
import { RowGroup } from '../RowGroup';
import { MODE_ICONS } from '../trips/modeIcons';

const words = strings.home.destination;

export function WaysToGo({ place }: { place: Place }) {
  const openSearch = useOpenSearch();
  const { id, name, code, city, cityId, airports } = place;
  const opens = (mode: Mode, to: string) => ({
    icon: MODE_ICONS[mode],
    onPress: () => openSearch(mode, { to }),
  });

  return (
    <RowGroup>
      {airports.length > 0 && (
        <IconRow
          {...opens('flight', code ?? cityId)}
          title={words.flights(city)}
          detail={words.airports(airports)}
        />
      )}
      <IconRow
        {...opens('hotel', id)}
        title={id === cityId ? words.hotelsIn(name) : words.hotelsNear(name)}
        detail={words.hotelsDetail}
      />
      {hasBuses(place) && (
        <IconRow {...opens('bus', cityId)} title={words.buses(city)} detail={words.busesDetail} />
      )}
      <IconRow
        {...opens('package', id)}
        title={words.excursions(city)}
        detail={words.excursionsDetail}
      />
    </RowGroup>
  );
}
