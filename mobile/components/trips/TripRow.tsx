import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { Instant } from '@/domain/time';
import type { TripOverview } from '@/domain/trips/overview';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { dotted, formatSpan } from '@/mobile/utils/tripWords';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TripTags } from './TripTags';

type Props = { trip: TripOverview; now: Instant };

/** A trip's name and dates, leading to its timeline. */
export function TripRow({ trip, now }: Props) {
  const navigation = useNavigation();
  const { key, name, start, end, bookings } = trip;
  return (
    <Touchable onPress={() => navigation.navigate('Trip', { tripId: key })} style={styles.row}>
      <Column gap={space.xs} grow>
        <Text variant="heading">{name}</Text>
        <Row wrap style={styles.facts}>
          <Text variant="small" tone="second">
            {dotted(formatSpan(start, end), strings.trips.bookings(bookings.length))}
          </Text>
          <TripTags trip={trip} now={now} />
        </Row>
      </Column>
      <Icon name="chevron-forward" tone="quiet" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.card },
  facts: { rowGap: space.xs },
});
