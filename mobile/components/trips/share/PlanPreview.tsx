import { describeSpot, headlineOf, type Plan, type PlanEntry } from '@/domain/itinerary/plan';
import { formatDay, formatTime } from '@/domain/timeWords';
import { space } from '@/mobile/constants/scales';
import { Card } from '../../Card';
import { IconBadge } from '../../IconBadge';
import { Column } from '../../Layout';
import { Tag } from '../../Tag';
import { Text } from '../../Text';
import { ClockSpan } from '../ClockSpan';
import { IconLine } from '../IconLine';
import { MODE_ICONS } from '../modeIcons';
import { RailStep } from '../Rail';

function Entry({ entry }: { entry: PlanEntry }) {
  const { start, end, from, to, status, travelers } = entry;
  return (
    <Column gap={space.xs} style={{ paddingBottom: space.xs }}>
      <Text variant="label">{formatDay(start)}</Text>
      {entry.mode === 'hotel' ? (
        <Text variant="figureBody">{`${formatTime(start)} – ${formatTime(end)}`}</Text>
      ) : (
        <ClockSpan start={start} end={end} />
      )}
      <Text variant="strong">{headlineOf(entry)}</Text>
      <IconLine icon="location-outline">{describeSpot(from)}</IconLine>
      {to && <IconLine icon="flag-outline">{describeSpot(to)}</IconLine>}
      <IconLine icon="people-outline">{travelers.join(', ')}</IconLine>
      {status !== 'Confirmed' && <Tag label={status} tone="bad" />}
    </Column>
  );
}

/** Drawn from the same plan as the shared page and text, so it shows no more and no less. */
export function PlanPreview({ plan: { name, entries } }: { plan: Plan }) {
  return (
    <Card testID="share-preview" style={{ gap: space.md }}>
      <Text variant="title">{name}</Text>
      <Column gap={0}>
        {entries.map((entry) => (
          <RailStep
            key={entry.uid}
            mark={<IconBadge icon={MODE_ICONS[entry.mode]} size={30} />}
            last={entry === entries.at(-1)}
          >
            <Entry entry={entry} />
          </RailStep>
        ))}
      </Column>
    </Card>
  );
}
