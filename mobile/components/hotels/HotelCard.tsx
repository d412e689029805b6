import { freeUntil } from '@/domain/booking/policy';
import type { HotelResult, Origin } from '@/domain/hotels/results';
import { distanceKm } from '@/domain/places/distance';
import { dateOf, daysBetween, type Instant } from '@/domain/time';
import { strings } from '@/mobile/constants/strings';
import { dotted } from '@/mobile/utils/tripWords';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { PriceTag } from '../home/PriceTag';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { HotelHeading } from './HotelHeading';

const words = strings.hotels;

const nameOf = (origin: Origin) =>
  origin.kind === 'landmark'
    ? origin.point.name
    : origin.kind === 'phone'
      ? words.you
      : words.centre;

type Props = { result: HotelResult; origin: Origin | null; now: Instant; onPress: () => void };

export function HotelCard({ result: { offer, price }, origin, now, onPress }: Props) {
  const { hotel, room, checkIn, checkOut, policy } = offer;
  const whereabouts = origin
    ? words.distance(distanceKm(origin.point, hotel), nameOf(origin))
    : hotel.city;
  return (
    <Card testID="hotel" onPress={onPress}>
      <HotelHeading hotel={hotel} whereabouts={whereabouts} />
      <Text variant="small" tone="quiet" numberOfLines={1}>
        {dotted(room.name, room.breakfast && words.breakfast, ...hotel.amenities.slice(0, 2))}
      </Text>
      <Divider />
      <PriceTag price={price} note={words.totalFor(daysBetween(dateOf(checkIn), dateOf(checkOut)))}>
        {freeUntil(policy, now) ? <Tag tone="good" label={words.freeCancellation} /> : null}
      </PriceTag>
    </Card>
  );
}
