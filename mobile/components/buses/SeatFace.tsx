import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { SeatState } from '@/domain/buses/seats';
import { tinted, type Tone } from '@/mobile/constants/palettes';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export type SeatLook = SeatState | 'picked';

const MARKS: Record<SeatLook, { tone: Tone; icon?: IconName }> = {
  available: { tone: 'text' },
  picked: { tone: 'onAction', icon: 'checkmark' },
  held: { tone: 'warning', icon: 'time-outline' },
  booked: { tone: 'quiet', icon: 'close' },
};

type Props = { look: SeatLook; seatNo?: string; fare?: string; style: StyleProp<ViewStyle> };

/** Each state has its own mark and outline as well as its colour. */
export function SeatFace({ look, seatNo, fare, style }: Props) {
  const styles = useStyles();
  const { tone, icon } = MARKS[look];
  return (
    <View style={[styles.face, styles[look], style]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      {seatNo ? (
        <Text variant="figureSmall" tone={tone} maxFontSizeMultiplier={1.2}>
          {seatNo}
        </Text>
      ) : null}
      {fare && !icon ? (
        <Text variant="small" tone="second" allowFontScaling={false} style={styles.fare}>
          {fare}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  face: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
  fare: { fontSize: 11, lineHeight: 14 },
  available: { borderColor: palette.good, backgroundColor: palette.card },
  picked: { borderColor: palette.action, backgroundColor: palette.action },
  held: { ...tinted(palette.warning), borderColor: palette.warning, borderStyle: 'dashed' },
  booked: { borderColor: palette.border, backgroundColor: palette.inset },
}));
