import type { Place } from '@/domain/places/place';
import { Chip, ChipRow } from '../Chip';
import { shortName } from './shortName';

type Props = { places: Place[]; onPick: (place: Place) => void };

export function RecentChips({ places, onPick }: Props) {
  return (
    <ChipRow>
      {places.map((place) => (
        <Chip
          key={place.id}
          icon="time-outline"
          tone="gold"
          label={shortName(place)}
          onPress={() => onPick(place)}
        />
      ))}
    </ChipRow>
  );
}
