import { formatRupees } from '@/domain/money';
import { Card } from '@/mobile/components/Card';
import { Icon } from '@/mobile/components/Icon';
import { Column, Row } from '@/mobile/components/Layout';
import { Text } from '@/mobile/components/Text';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';

const words = strings.checkout.price.moved;

type Props = { oldTotalPaise: number; newTotalPaise: number };

/** The old and the new price side by side. Draws nothing when they are the same. */
export function PriceMoved({ oldTotalPaise, newTotalPaise }: Props) {
  if (oldTotalPaise === newTotalPaise) return null;
  const hasRisen = newTotalPaise > oldTotalPaise;
  const tone = hasRisen ? 'warning' : 'good';
  return (
    <Card tone={tone} role="alert">
      <Text variant="smallStrong" tone={tone}>
        {hasRisen ? words.up : words.down}
      </Text>
      <Row wrap gap={space.screen}>
        <Column gap={0}>
          <Text variant="label" tone="second">
            {words.was}
          </Text>
          <Text variant="figure" tone="second" struck>
            {formatRupees(oldTotalPaise)}
          </Text>
        </Column>
        <Icon name="arrow-forward" tone="second" size={18} />
        <Column gap={0}>
          <Text variant="label" tone="second">
            {words.now}
          </Text>
          <Text variant="figure">{formatRupees(newTotalPaise)}</Text>
        </Column>
      </Row>
    </Card>
  );
}
