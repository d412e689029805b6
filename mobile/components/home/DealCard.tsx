import { View } from 'react-native';
import type { Deal } from '@/domain/deals/schema';
import { formatRupees, PAISE_PER_RUPEE } from '@/domain/money';
import type { PlainDate } from '@/domain/time';
import { formatDate } from '@/domain/timeWords';
import { radius, space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Card } from '../Card';
import { Picture } from '../excursions/Picture';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { MODE_ICONS } from '../trips/modeIcons';

const words = strings.home.deals;
export const DEAL_WIDTH = 264;

const MARKS = [
  { when: 'appOnly', icon: 'phone-portrait-outline', label: words.appOnly },
  { when: 'earlyBirdDays', icon: 'calendar-outline', label: words.earlyBird },
  { when: 'lastMinute', icon: 'flash', label: words.lastMinute },
] as const;

type Props = {
  deal: Deal;
  today: PlainDate;
  /** Null draws the stock picture; undefined, none. */
  picture?: string | null;
  onPress: () => void;
};

export function DealCard({ deal, today, picture, onPress }: Props) {
  const styles = useStyles();
  const marks = MARKS.filter(({ when }) => deal[when]).map(({ icon, label }) => (
    <View key={label} style={styles.mark}>
      <Tag tone="gold" icon={icon} label={label} />
    </View>
  ));

  return (
    <Card flush testID="deal" onPress={onPress} style={styles.card}>
      {picture !== undefined && (
        <View>
          <Picture uri={picture} style={styles.picture} />
          <Row wrap gap={space.xs} style={styles.onPicture}>
            {marks}
          </Row>
        </View>
      )}
      <Column gap={2} style={styles.words}>
        <Row wrap gap={6}>
          <Icon name={MODE_ICONS[deal.mode]} tone="action" size={14} />
          <Text variant="label" tone="action" style={styles.fills}>
            {words.on[deal.mode]}
          </Text>
          {picture === undefined && marks}
        </Row>
        <Row wrap align="baseline">
          <Text variant="title">{strings.home.price.off(deal.discountPct)}</Text>
          <Text variant="small" tone="second">
            {words.upTo(formatRupees(deal.maxDiscount * PAISE_PER_RUPEE))}
          </Text>
        </Row>
        <Text variant="small" style={styles.fills}>
          {deal.title}
        </Text>
        <Row spread wrap style={styles.terms}>
          {deal.code ? (
            <View style={styles.code}>
              <Text variant="figureSmall" tone="gold">
                {deal.code}
              </Text>
            </View>
          ) : (
            <Text variant="smallStrong" tone="good">
              {words.automatic}
            </Text>
          )}
          <Text variant="small" tone="quiet">
            {deal.validTo === today
              ? words.endsToday
              : words.ends(formatDate(deal.validTo, 'd MMM'))}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { width: DEAL_WIDTH },
  picture: { width: '100%', height: 124 },
  onPicture: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm },
  mark: { borderRadius: radius.tag, backgroundColor: palette.card },
  words: { flexGrow: 1, padding: space.card, paddingVertical: space.md },
  fills: { flexGrow: 1 },
  terms: { minHeight: 26, marginTop: space.sm },
  code: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.gold,
    borderRadius: radius.tag,
  },
}));
