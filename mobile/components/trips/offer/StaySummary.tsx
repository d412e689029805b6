import type { HotelOffer } from '@/domain/hotels/offer';
import { clockOf } from '@/domain/time';
import { formatDay } from '@/domain/timeWords';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { dotted, formatNights } from '@/mobile/utils/tripWords';
import { Card } from '../../Card';
import { Divider } from '../../Divider';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { IconLine } from '../IconLine';

const { offer: words, events } = strings.trips;

export function StaySummary({ offer }: { offer: HotelOffer }) {
  const { hotel, room, rooms, guests, checkIn, checkOut } = offer;
  const ends = [
    { label: words.checkIn, at: checkIn, clock: events.from(clockOf(checkIn)) },
    { label: words.checkOut, at: checkOut, clock: events.by(clockOf(checkOut)) },
  ];
  return (
    <Card style={{ gap: space.md }}>
      <Column gap={2}>
        <Text variant="strong">{hotel.name}</Text>
        <Text variant="small" tone="second">
          {hotel.address}
        </Text>
      </Column>
      <Row align="flex-start">
        {ends.map(({ label, at, clock }) => (
          <Column key={label} gap={2} grow>
            <Text variant="label">{label}</Text>
            <Text variant="heading">{formatDay(at)}</Text>
            <Text variant="figureSmall" tone="second">
              {clock}
            </Text>
          </Column>
        ))}
      </Row>
      <Divider />
      <Column>
        <IconLine icon="moon-outline">
          {dotted(formatNights(checkIn, checkOut), words.rooms(rooms), words.guests(guests))}
        </IconLine>
        <IconLine icon="bed-outline">
          {dotted(room.name, room.beds, room.breakfast && words.breakfast)}
        </IconLine>
      </Column>
    </Card>
  );
}
