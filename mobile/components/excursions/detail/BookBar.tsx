import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { Quote } from '@/domain/excursions/quotes';
import { formatRupees } from '@/domain/money';
import { strings } from '@/mobile/constants/strings';
import { Button } from '../../Button';
import { Column, Row } from '../../Layout';
import { Skeleton } from '../../Skeleton';
import { Text } from '../../Text';
import { priceUnit } from '../quoteWords';

const words = strings.excursions.detail;

type Props = {
  packageId: string;
  /** Undefined while it is not known, and null when nothing is on sale. */
  quote: Quote | null | undefined;
  onBook: () => void;
};

export function BookBar({ packageId, quote, onBook }: Props) {
  const navigation = useNavigation();
  return (
    <Row wrap>
      <Column gap={0} style={styles.roomy}>
        {quote === undefined && <Skeleton width={90} height={22} />}
        {quote === null && <Text variant="strong">{words.noDates}</Text>}
        {quote && (
          <>
            <Text variant="figureLarge" testID="total" maxFontSizeMultiplier={1.3}>
              {formatRupees(quote.price.totalPaise)}
            </Text>
            <Text variant="small" tone="second">
              {priceUnit(quote.option)}
            </Text>
          </>
        )}
      </Column>
      <Row style={styles.actions}>
        <Button
          variant="secondary"
          label={words.enquire}
          grow={quote === null}
          onPress={() => navigation.navigate('Enquiry', { packageId })}
        />
        {quote !== null && <Button label={words.book} onPress={onBook} style={styles.roomy} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ roomy: { flexGrow: 1 }, actions: { flexGrow: 4 } });
