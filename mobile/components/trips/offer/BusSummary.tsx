import type { BusOffer } from '@/domain/buses/offer';
import { formatDay, formatElapsed } from '@/domain/timeWords';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { dotted } from '@/mobile/utils/tripWords';
import { Card } from '../../Card';
import { Divider } from '../../Divider';
import { Row } from '../../Layout';
import { Text } from '../../Text';
import { IconLine } from '../IconLine';
import { Leg } from './Leg';

const { offer: words, events } = strings.trips;

export function BusSummary({ offer: { trip, boardingPoint, seats } }: { offer: BusOffer }) {
  const { from, to, operator, types } = trip;
  const { at, name } = boardingPoint;
  return (
    <Card style={{ gap: space.md }}>
      <Row spread wrap>
        <Text variant="strong">{formatDay(at)}</Text>
        <Text variant="small" tone="second">
          {formatElapsed(at, to.at)}
        </Text>
      </Row>
      <IconLine icon="bus-outline">
        {dotted(operator, types.map((type) => words.busTypes[type]).join(' '))}
      </IconLine>
      <Leg
        since={at}
        from={{ at, title: from.city, detail: events.boardAt(name) }}
        to={{ at: to.at, title: to.city, detail: to.name }}
      />
      <Divider />
      <IconLine icon="grid-outline">{words.seats(seats)}</IconLine>
    </Card>
  );
}
