import { View } from 'react-native';
import { clockOf, type LocalTime } from '@/domain/time';
import { formatDayShift, formatElapsed } from '@/domain/timeWords';
import { radius } from '@/mobile/constants/scales';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

type End = { at: LocalTime; name: string };
type Props = { from: End; to: End; icon: IconName; note?: string };

/** Departure and arrival on their own clocks, with the time it takes between them. */
export function JourneyLine({ from, to, icon, note }: Props) {
  const styles = useStyles();
  const dayShift = formatDayShift(from.at, to.at);
  return (
    <Column gap={0}>
      <Row>
        <Text variant="figure" testID="departs">
          {clockOf(from.at)}
        </Text>
        <View style={styles.line} />
        <Icon name={icon} tone="action" size={14} />
        <Text variant="small" tone="second" style={styles.shrinks}>
          {formatElapsed(from.at, to.at)}
        </Text>
        <View style={styles.line} />
        <Text variant="figure">{clockOf(to.at)}</Text>
      </Row>
      {dayShift ? (
        <Text variant="smallStrong" tone="warning" style={styles.arrival}>
          {dayShift}
        </Text>
      ) : null}
      <Row spread align="flex-start">
        <Text variant="small" tone="second" grow={!!note} style={styles.shrinks}>
          {from.name}
        </Text>
        {note ? (
          <Text variant="small" tone="quiet" center style={styles.shrinks}>
            {note}
          </Text>
        ) : null}
        <Text variant="small" tone="second" grow={!!note} style={styles.arrival}>
          {to.name}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { flex: 1, height: 2, borderRadius: radius.pill, backgroundColor: palette.border },
  shrinks: { flexShrink: 1 },
  arrival: { flexShrink: 1, textAlign: 'right' },
}));
