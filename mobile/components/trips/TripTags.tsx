import { instantOf, type Instant } from '@/domain/time';
import type { TripOverview } from '@/domain/trips/overview';
import { strings } from '@/mobile/constants/strings';
import { formatDaysAway } from '@/mobile/utils/tripWords';
import { Tag } from '../Tag';

const words = strings.trips.list;

export function TripTags({ trip, now }: { trip: TripOverview; now: Instant }) {
  const { start, end, isCalledOff, isShared } = trip;
  return (
    <>
      {isCalledOff && <Tag label={words.calledOff} tone="bad" />}
      {!isCalledOff && now < instantOf(end) && (
        <Tag label={formatDaysAway(start, now)} tone="gold" />
      )}
      {isShared && <Tag label={words.shared} tone="action" icon="link" />}
    </>
  );
}
