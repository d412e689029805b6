import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { palettes } from '@/mobile/constants/palettes';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { usePalette } from '@/mobile/hooks/useTheme';
import { Text } from '../Text';

// The sun is the same in both themes.
const SUN = palettes.dark.gold;
const HILLS =
  'M0 120L30 104 52 111 88 92 116 108 150 96 186 110 232 72 256 92 286 64 312 90 334 120z';
const PALACE =
  'M222 120V86l3-6 3 6v34zM236 120V98h3a6 6 0 0 1 12 0h2v-7h3c-7-9 0-17 9-22l1-8 1 8c9 5 16 13 9 22h3v7h2a6 6 0 0 1 12 0h3v22h-23v-12a7 8 0 0 0-14 0v12zM304 120V86l3-6 3 6v34z';
const TOWN =
  'M128 120v-9h9v-5l5-9 5 9v5h9v9zM166 120v-12h4v3h4v-3h4v3h4v-3h4v5h14v-5h4v3h4v-3h4v12z';
const PALMS =
  'M42 120q0-11 4-19m0 0q-6-4-11 1m11-1q-3-7-8-7m8 7q2-7 8-7m-8 7q7-2 10 3M66 120q0-8-3-13m0 0q-5-2-8 2m8-2q0-5-4-6m4 6q3-5 7-4m-7 4q6 0 8 4';
const ROUTE = 'M14 96C60 68 110 92 160 78S262 52 306 24';
const PLANE = 'M11 0L4-2-2-10h-3l3 8-5 .5-2-3h-2L-10 0l-1 4.5h2l2-3 5 .5-3 8h3L4 2z';
const HALTS = [
  [14, 96],
  [160, 78],
];

/** The app's name and question, over a journey with two halts on it. It stands on the search bar. */
export function Masthead() {
  const palette = usePalette();
  return (
    <View style={styles.masthead}>
      <View aria-hidden style={styles.scene}>
        <Svg width="100%" height="100%" viewBox="0 0 334 120" preserveAspectRatio="xMaxYMax meet">
          <Circle cx={290} cy={70} r={20} fill={SUN} />
          <Path d={HILLS} fill={palette.border} />
          <Path d={TOWN} fill={palette.action} opacity={0.55} />
          <Path d={PALACE} fill={palette.action} />
          <Path
            d={PALMS}
            fill="none"
            stroke={palette.action}
            strokeWidth={2}
            strokeLinecap="round"
            opacity={0.55}
          />
          <Path
            d={ROUTE}
            fill="none"
            stroke={palette.quiet}
            strokeWidth={1.5}
            strokeDasharray="1 6"
            strokeLinecap="round"
          />
          {HALTS.map(([x, y]) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={3.5}
              fill={palette.screen}
              stroke={SUN}
              strokeWidth={2}
            />
          ))}
          <Path d={PLANE} fill={palette.text} transform="translate(319 15) rotate(-34)" />
        </Svg>
      </View>
      <Text variant="label" tone="gold">
        {strings.common.appName}
      </Text>
      <Text variant="display" role="heading">
        {strings.home.headline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: { paddingBottom: 64 },
  scene: { position: 'absolute', left: space.md, right: space.md, bottom: 0, height: 120 },
});
