import type { ExcursionOffer } from '@/domain/excursions/offer';
import { formatDay, formatElapsed } from '@/domain/timeWords';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { dotted } from '@/mobile/utils/tripWords';
import { Card } from '../../Card';
import { Divider } from '../../Divider';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { ClockSpan } from '../ClockSpan';
import { IconLine } from '../IconLine';

export function ExcursionSummary({ offer }: { offer: ExcursionOffer }) {
  const { title, optionName, start, end, tickets, meetingPoint } = offer;
  return (
    <Card style={{ gap: space.md }}>
      <Column gap={2}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="second">
          {dotted(optionName, formatElapsed(start, end))}
        </Text>
      </Column>
      <Row spread wrap>
        <Text variant="heading">{formatDay(start)}</Text>
        <ClockSpan start={start} end={end} />
      </Row>
      <Divider />
      <Column>
        <IconLine icon="people-outline">
          {tickets.map(({ count, name }) => `${count} × ${name}`).join(', ')}
        </IconLine>
        <IconLine icon="location-outline">
          {strings.trips.events.meetAt(meetingPoint.name)}
        </IconLine>
      </Column>
    </Card>
  );
}
