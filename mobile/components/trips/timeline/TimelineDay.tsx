import { daysBetween, type Instant } from '@/domain/time';
import type { TimelineDay as Day, TimelineEntry } from '@/domain/trips/timeline';
import type { Tone } from '@/mobile/constants/palettes';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { formatSpan } from '@/mobile/utils/tripWords';
import type { IconName } from '../../Icon';
import { IconBadge } from '../../IconBadge';
import { Column, Row } from '../../Layout';
import { Tag } from '../../Tag';
import { Text } from '../../Text';
import { MODE_ICONS } from '../modeIcons';
import { RailStep } from '../Rail';
import { DeadlineLine } from './DeadlineLine';
import { EventCard } from './EventCard';
import { FreeDayIdeas } from './FreeDayIdeas';

const words = strings.trips.timeline;
const MARK_SIZE = 30;

function markOf(entry: TimelineEntry): { icon: IconName; tone: Tone } {
  switch (entry.kind) {
    case 'free':
      return { icon: 'sunny', tone: 'gold' };
    case 'check_in':
      return { icon: 'phone-portrait-outline', tone: 'good' };
    case 'free_cancellation':
      return { icon: 'hourglass-outline', tone: 'warning' };
    default:
      return { icon: MODE_ICONS[entry.item.mode], tone: 'action' };
  }
}

function Entry({ entry, now }: { entry: TimelineEntry; now: Instant }) {
  if (entry.kind === 'free') return <FreeDayIdeas free={entry} />;
  return 'item' in entry ? (
    <EventCard event={entry} />
  ) : (
    <DeadlineLine deadline={entry} now={now} />
  );
}

function numbering(number: number | null, more: number) {
  if (number === null) return words.beforeYouGo;
  return more ? words.dayRange(number, number + more) : words.day(number);
}

export function TimelineDay({ day, now }: { day: Day; now: Instant }) {
  const { date, lastDate, number, isToday, entries } = day;
  return (
    <Column style={{ paddingBottom: space.sm }}>
      <Row wrap>
        <Text variant="heading" role="heading">
          {formatSpan(date, lastDate, 'd MMM')}
        </Text>
        <Text variant="label">{numbering(number, daysBetween(date, lastDate))}</Text>
        {isToday && <Tag label={strings.trips.today} tone="gold" />}
      </Row>
      <Column gap={0}>
        {entries.map((entry) => (
          <RailStep
            key={entry.key}
            mark={<IconBadge {...markOf(entry)} size={MARK_SIZE} />}
            last={entry === entries.at(-1)}
          >
            <Entry entry={entry} now={now} />
          </RailStep>
        ))}
      </Column>
    </Column>
  );
}
