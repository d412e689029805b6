import { View } from 'react-native';
import type { Listed } from '@/domain/excursions/browse';
import { formatMinutes } from '@/domain/timeWords';
import { radius, space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useOpenExcursion } from '@/mobile/hooks/excursions/useOpenExcursion';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Card } from '../../Card';
import { PriceTag } from '../../home/PriceTag';
import { Column, Row } from '../../Layout';
import { Tag } from '../../Tag';
import { Text } from '../../Text';
import { Picture } from '../Picture';
import { placesLeftWords, priceUnit } from '../quoteWords';
import { RatingLine } from '../RatingLine';
import { SaveButton } from '../SaveButton';
import { Trait } from '../Trait';

const { card: words, categories } = strings.excursions;

/** `dated` when the list is for one day, whose sales are then known. */
export function ExcursionTile({ listed, dated = false }: { listed: Listed; dated?: boolean }) {
  const styles = useStyles();
  const open = useOpenExcursion();
  const { card, option, start, price } = listed;
  return (
    <View>
      <Card flush testID="excursion" onPress={() => open(listed, dated)}>
        <Picture uri={card.image} category={card.category} style={styles.picture} />
        <Column gap={6} style={styles.body}>
          <Text variant="label">{`${categories[card.category]} · ${card.destination}`}</Text>
          <Text variant="heading">{card.title}</Text>
          <Row wrap gap={space.md} style={styles.traits}>
            <RatingLine rating={card.rating} ratingCount={card.ratingCount} />
            <Trait icon="time-outline" label={formatMinutes(card.durationMinutes)} />
            {card.hotelPickup && <Trait icon="car-outline" label={words.hotelPickup} />}
          </Row>
          {start.scarce && (
            <Tag
              tone="bad"
              icon="flame"
              label={words.at(placesLeftWords(option, start), start.time)}
            />
          )}
          <PriceTag price={price} note={words.withTaxes(priceUnit(option))}>
            {listed.freeCancellation && (
              <Trait icon="checkmark-circle" tone="good" label={words.freeCancellation} />
            )}
          </PriceTag>
        </Column>
      </Card>
      <SaveButton id={card.id} title={card.title} style={styles.save} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  picture: { aspectRatio: 2 },
  body: { padding: space.card },
  traits: { rowGap: space.xs },
  save: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
}));
