import { View } from 'react-native';
import { arrivalOf, departureOf, type Journey } from '@/domain/flights/offer';
import { formatTime } from '@/domain/timeWords';
import { strings } from '@/mobile/constants/strings';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Icon } from '../../Icon';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';

export function FlightRoute({ journey }: { journey: Journey }) {
  const styles = useStyles();
  const [from, to] = [departureOf(journey), arrivalOf(journey)];
  return (
    <Column gap={0}>
      <Row>
        <Text variant="figureLarge">{from.code}</Text>
        <View style={styles.line} />
        <Icon name="airplane" tone="action" size={16} />
        <Text variant="small" tone="quiet" style={styles.stops}>
          {strings.trips.offer.stops(journey.segments.length - 1)}
        </Text>
        <View style={styles.line} />
        <Text variant="figureLarge">{to.code}</Text>
      </Row>
      <Row>
        <Text variant="figureSmall" tone="second" grow>
          {formatTime(from.at)}
        </Text>
        <Text variant="figureSmall" tone="second" grow style={styles.arrival}>
          {formatTime(to.at)}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { flex: 1, height: 1, backgroundColor: palette.outline },
  arrival: { textAlign: 'right' },
  stops: { flexShrink: 1 },
}));
