import { useState } from 'react';
import { formatDate, formatDay } from '@/domain/timeWords';
import type { FreeDays } from '@/domain/trips/timeline';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useSavedBookings } from '@/mobile/hooks/trips/useSavedBookings';
import { useOnline } from '@/mobile/hooks/useOnline';
import { Chip, ChipRow } from '../../Chip';
import { FreeDaySuggestions } from '../../excursions/FreeDaySuggestions';
import { Column } from '../../Layout';
import { Text } from '../../Text';

export function FreeDayIdeas({ free: { dates, near } }: { free: FreeDays }) {
  const bookings = useSavedBookings();
  const online = useOnline();
  const [picked, pick] = useState(dates[0]);
  const date = dates.includes(picked) ? picked : dates[0];
  return (
    <Column style={{ paddingTop: space.xs }}>
      <Text variant="strong">{strings.trips.timeline.free(dates.length, near.city)}</Text>
      {online && dates.length > 1 && (
        <ChipRow wrap>
          {dates.map((each) => (
            <Chip
              key={each}
              role="radio"
              label={formatDate(each, 'EEE d')}
              aria-label={formatDay(each)}
              selected={each === date}
              onPress={() => pick(each)}
            />
          ))}
        </ChipRow>
      )}
      <FreeDaySuggestions near={near} date={date} bookings={bookings} />
    </Column>
  );
}
