import { View } from 'react-native';
import { arrivalOf, departureOf, type FlightStop, type Journey } from '@/domain/flights/offer';
import { formatTime } from '@/domain/timeWords';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Icon } from '../../Icon';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';

function End({ stop, align }: { stop: FlightStop; align: 'flex-start' | 'flex-end' }) {
  return (
    <Column gap={0} align={align}>
      <Text variant="figureLarge">{stop.code}</Text>
      <Text variant="figureSmall" tone="second">
        {formatTime(stop.at)}
      </Text>
    </Column>
  );
}

export function FlightRoute({ journey }: { journey: Journey }) {
  const styles = useStyles();
  const [from, to] = [departureOf(journey), arrivalOf(journey)];
  return (
    <Row gap={0}>
      <End stop={from} align="flex-start" />
      <Column gap={space.xs} grow>
        <Row gap={space.xs}>
          <View style={styles.line} />
          <Icon name="airplane" tone="action" size={16} />
          <View style={styles.line} />
        </Row>
        <Text variant="small" tone="quiet" center>
          {strings.trips.offer.stops(journey.segments.length - 1)}
        </Text>
      </Column>
      <End stop={to} align="flex-end" />
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { flex: 1, height: 1, backgroundColor: palette.outline },
}));
