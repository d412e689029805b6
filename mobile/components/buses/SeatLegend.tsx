import { StyleSheet } from 'react-native';
import { radius, space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { Row } from '../Layout';
import { Text } from '../Text';
import { SeatFace, type SeatLook } from './SeatFace';

const LOOKS: SeatLook[] = ['available', 'picked', 'held', 'booked'];

export function SeatLegend() {
  return (
    <Row wrap style={styles.legend}>
      {LOOKS.map((look) => (
        <Row key={look} gap={space.xs}>
          <SeatFace look={look} style={styles.sample} />
          <Text variant="small" tone="second">
            {strings.buses.seatMap.states[look]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'space-evenly' },
  sample: { width: 20, height: 20, borderRadius: radius.tag },
});
