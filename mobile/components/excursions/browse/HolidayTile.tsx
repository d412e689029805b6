import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { HolidayCard } from '@/domain/excursions/cards';
import { formatRupees } from '@/domain/money';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { Card } from '../../Card';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { Picture } from '../Picture';
import { Trait } from '../Trait';

const words = strings.excursions.packages;

export function HolidayTile({ card }: { card: HolidayCard }) {
  const navigation = useNavigation();
  return (
    <Card
      flush
      testID="package"
      onPress={() => navigation.navigate('PackageDetail', { packageId: card.id })}
    >
      <Picture uri={card.image} style={styles.picture} />
      <Column gap={6} style={styles.body}>
        <Text variant="label">{`${words.regions[card.region]} · ${card.destination}`}</Text>
        <Text variant="heading">{card.title}</Text>
        <Text variant="small" tone="second">
          {card.summary}
        </Text>
        <Row spread wrap align="flex-end">
          <Trait icon="moon-outline" tone="text" label={words.length(card.nights)} />
          <Column gap={0} align="flex-end">
            <Text variant="small" tone="quiet">
              {words.fromEach}
            </Text>
            <Text variant="figureLarge" maxFontSizeMultiplier={1.3}>
              {formatRupees(card.fromPricePaise)}
            </Text>
          </Column>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 2 }, body: { padding: space.card } });
