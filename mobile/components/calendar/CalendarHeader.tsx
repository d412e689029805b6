import { use } from 'react';
import { strings } from '@/mobile/constants/strings';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { CalendarContext } from './calendarContext';

type Props = { month: { toString(pattern: string): string }; addMonth: (count: number) => void };

export function CalendarHeader({ month, addMonth }: Props) {
  const { min, max } = use(CalendarContext);
  const { previous, next, weekdays } = strings.common.calendar;
  const shown = month.toString('yyyy-MM');
  return (
    <Column>
      <Row>
        <IconButton
          icon="chevron-back"
          tone="action"
          label={previous}
          disabled={!!min && shown <= min.slice(0, 7)}
          onPress={() => addMonth(-1)}
        />
        <Text variant="heading" center grow>
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-forward"
          tone="action"
          label={next}
          disabled={!!max && shown >= max.slice(0, 7)}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {weekdays.map((weekday) => (
          <Text key={weekday} variant="label" center grow maxFontSizeMultiplier={1.2}>
            {weekday}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
