import type { Rating } from '@/domain/excursions/ratings';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';

const words = strings.excursions.ratings;

export function RatingLine({ rating, ratingCount }: Rating) {
  if (!ratingCount) return <Tag tone="action" label={words.none} />;
  return (
    <Row gap={space.xs} accessible role="img" aria-label={words.spoken(rating, ratingCount)}>
      <Icon name="star" tone="gold" size={14} />
      <Text variant="smallStrong" tone="gold">
        {rating.toFixed(1)}
      </Text>
      <Text variant="small" tone="second">
        {words.shortCount(ratingCount)}
      </Text>
    </Row>
  );
}
