import { StyleSheet } from 'react-native';
import type { Excursion } from '@/domain/excursions/schema';
import { formatMinutes } from '@/domain/timeWords';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { usePhone } from '@/mobile/hooks/usePhone';
import { Card } from '../../Card';
import { Column } from '../../Layout';
import { Text } from '../../Text';
import { Points } from './Points';

const words = strings.excursions.detail;
// About a kilometre: near enough to read the street names.
const MAP_SPAN = 0.01;

export function MeetingPoint({ excursion }: { excursion: Excursion }) {
  const phone = usePhone();
  const { name, directions, lat: latitude, lng: longitude } = excursion.meetingPoint;
  const pickups = excursion.pickupPoints.map((point) =>
    point.minutesBefore
      ? words.pickupPoint(point.name, formatMinutes(point.minutesBefore))
      : point.name,
  );
  return (
    <Card flush>
      <phone.Map
        label={words.mapOf(name)}
        interactive={false}
        region={{ latitude, longitude, latitudeDelta: MAP_SPAN, longitudeDelta: MAP_SPAN }}
        pins={[{ id: excursion.id, title: name, latitude, longitude, selected: true }]}
        style={styles.map}
      />
      <Column gap={space.screen} style={styles.words}>
        <Column gap={2}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="second">
            {directions}
          </Text>
        </Column>
        <Points title={words.pickupPoints} lines={pickups} icon="bus-outline" />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 170 }, words: { padding: space.card } });
