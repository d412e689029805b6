import type { Hotel } from '@/domain/hotels/offer';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { Column, Row } from '../Layout';
import { RatingBadge } from '../search/RatingBadge';
import { Text } from '../Text';
import { HotelMark } from './HotelMark';

const words = strings.hotels;

type Props = { hotel: Hotel; whereabouts: string; large?: boolean };

export function HotelHeading({ hotel, whereabouts, large }: Props) {
  return (
    <Row gap={space.md} align="flex-start">
      <HotelMark hotel={hotel} size={large ? 80 : 64} />
      <Column grow gap={2}>
        <Text
          variant={large ? 'title' : 'heading'}
          role={large ? 'heading' : undefined}
          testID="hotel-name"
        >
          {hotel.name}
        </Text>
        <Text variant="small" tone="second" testID="whereabouts">
          {`${words.stars(hotel.stars)} · ${whereabouts}`}
        </Text>
        <Row wrap>
          <RatingBadge rating={hotel.rating} />
          <Text variant="small" tone="quiet">
            {words.reviews(hotel.reviewCount)}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}
