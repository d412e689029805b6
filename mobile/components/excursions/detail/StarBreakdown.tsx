import { View } from 'react-native';
import { ratingOf, STAR_VALUES, type Stars } from '@/domain/excursions/ratings';
import { radius, space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Card } from '../../Card';
import { Icon } from '../../Icon';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';

const words = strings.excursions.ratings;
const BEST_FIRST = [...STAR_VALUES].reverse();

export function StarBreakdown({ stars }: { stars: Stars }) {
  const styles = useStyles();
  const { rating, ratingCount } = ratingOf(stars);
  if (!ratingCount) return <Text tone="second">{words.noneYet}</Text>;
  return (
    <Card>
      <Row wrap>
        <Icon name="star" tone="gold" size={22} />
        <Text variant="figureLarge">{rating.toFixed(1)}</Text>
        <Text tone="second">{words.count(ratingCount)}</Text>
      </Row>
      <Column gap={space.xs}>
        {BEST_FIRST.map((value) => (
          <Row
            key={value}
            accessible
            role="img"
            aria-label={`${words.stars(value)}: ${words.count(stars[value])}`}
          >
            <Text variant="figureSmall" tone="second">
              {value}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(stars[value] / ratingCount) * 100}%` }]} />
            </View>
            <Text variant="figureSmall" tone="second" style={styles.count}>
              {stars[value].toLocaleString('en-IN')}
            </Text>
          </Row>
        ))}
      </Column>
      <Text variant="small" tone="quiet">
        {words.verified}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: palette.border },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: palette.gold },
  count: { minWidth: 44, textAlign: 'right' },
}));
