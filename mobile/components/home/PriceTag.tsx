import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { formatRupees } from '@/domain/money';
import { realDiscountPct, type Price } from '@/domain/pricing';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { Column, Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';

const words = strings.home.price;
// With less room than this for the tags, as with large text, the price moves below them.
const LONGEST_WORD_WIDTH = 96;

type Props = {
  price: Price;
  /** What the total covers, under it. */
  note?: string;
  /** More tags, drawn beside the deal's. */
  children?: ReactNode;
};

/** The last line of a card: what is saved on the left, and the total with taxes on the right. */
export function PriceTag({ price, note = words.withTaxes, children }: Props) {
  const { deal, discountPaise, totalPaise } = price;
  const { fontScale } = useWindowDimensions();
  const pct = realDiscountPct(price);
  const before = formatRupees(totalPaise + discountPaise);
  const [rupees, paise] = formatRupees(totalPaise).split('.');
  return (
    <Row wrap align="flex-end" style={{ justifyContent: 'flex-end' }}>
      <Row wrap grow gap={space.xs} style={{ minWidth: LONGEST_WORD_WIDTH * fontScale }}>
        {pct > 0 && <Tag tone="gold" label={words.off(pct)} />}
        {deal?.earlyBirdDays ? (
          <Tag tone="gold" label={deal.mode === 'hotel' ? words.earlyBooking : words.earlyBird} />
        ) : null}
        {children}
      </Row>
      <Column gap={0} align="flex-end">
        {discountPaise > 0 && (
          <Text variant="figureSmall" tone="quiet" struck aria-hidden>
            {before}
          </Text>
        )}
        <Text variant="figureLarge" testID="price" maxFontSizeMultiplier={1.3}>
          {rupees}
          {paise ? <Text variant="figureSmall">.{paise}</Text> : null}
        </Text>
        <Text variant="small" tone="quiet" maxFontSizeMultiplier={1.3}>
          {note}
        </Text>
      </Column>
    </Row>
  );
}
