import { strings } from '@/mobile/constants/strings';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

export function RatingBadge({ rating }: { rating: number }) {
  const score = rating.toFixed(1);
  return (
    <Row accessible role="img" aria-label={strings.places.search.rated(score)} gap={3}>
      <Icon name="star" tone="gold" size={14} />
      <Text variant="figureBody" tone="gold" testID="rating">
        {score}
      </Text>
    </Row>
  );
}
