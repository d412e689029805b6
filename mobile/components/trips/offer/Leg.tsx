import { clockOf, type LocalTime } from '@/domain/time';
import { formatDayShift } from '@/domain/timeWords';
import { Column, Row } from '../../Layout';
import { Tag } from '../../Tag';
import { Text } from '../../Text';
import { RailDot, RailStep } from '../Rail';

export type LegEnd = { at: LocalTime; title: string; detail: string };

type Props = {
  from: LegEnd;
  to: LegEnd;
  /** The time whose date heads the card, from which "+1 day" counts. */
  since: LocalTime;
};

export function Leg({ from, to, since }: Props) {
  return (
    <Column gap={0}>
      {[from, to].map(({ at, title, detail }, index) => {
        const dayShift = formatDayShift(since, at);
        return (
          <RailStep key={index} mark={<RailDot hollow={!index} />} last={!!index}>
            <Row wrap style={{ rowGap: 0 }}>
              <Text variant="figure">{clockOf(at)}</Text>
              <Text variant="strong">{title}</Text>
              {dayShift ? <Tag label={dayShift} tone="warning" /> : null}
            </Row>
            <Text variant="small" tone="second">
              {detail}
            </Text>
          </RailStep>
        );
      })}
    </Column>
  );
}
