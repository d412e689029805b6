import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { usePalette } from '@/mobile/hooks/useTheme';

const NOTCH = 9;
const MIDDLE = NOTCH + 1;

/** A ticket's tear line, with a notch cut out of each edge of the card. */
export function Perforation() {
  const { border, screen } = usePalette();
  return (
    <View aria-hidden style={styles.overBorder}>
      <Svg width="100%" height={2 * MIDDLE}>
        <Line
          x1={0}
          x2="100%"
          y1={MIDDLE}
          y2={MIDDLE}
          stroke={border}
          strokeWidth={1.5}
          strokeDasharray="5 5"
        />
        {['0%', '100%'].map((edge) => (
          <Circle key={edge} cx={edge} cy={MIDDLE} r={NOTCH} fill={screen} stroke={border} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overBorder: { marginHorizontal: -1, marginVertical: -NOTCH } });
