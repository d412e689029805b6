import { clockOf, type LocalTime } from '@/domain/time';
import { formatDayShift } from '@/domain/timeWords';
import { Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';

/** "21:30 – 06:15 +1 day", each on its own place's clock. */
export function ClockSpan({ start, end }: { start: LocalTime; end: LocalTime }) {
  const dayShift = formatDayShift(start, end);
  return (
    <Row wrap>
      <Text variant="figure">{`${clockOf(start)} – ${clockOf(end)}`}</Text>
      {dayShift ? <Tag label={dayShift} tone="warning" /> : null}
    </Row>
  );
}
