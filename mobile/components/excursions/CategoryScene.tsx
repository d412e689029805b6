import { StyleSheet } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import type { Category } from '@/domain/excursions/categories';

const HILLS = 'M0 66Q22 48 46 62T98 58T160 54V100H0Z';
const GROUND = 'M0 82H160V100H0Z';

/** A sky, then flat layers from far to near, on a canvas of 160 by 100. */
const SCENES: Record<Category, { sky: string; layers: [fill: string, path: string][] }> = {
  heritage: {
    sky: '#F7C98B',
    layers: [
      ['#E8A06A', HILLS],
      [
        '#A94B35',
        'M34 82V52q8-16 16 0v8h14V48q0-12 16-20 16 8 16 20v12h14v-8q8-16 16 0v30H87V66q-7-12-14 0v16Z',
      ],
      ['#6E2F2B', GROUND],
    ],
  },
  cruises: {
    sky: '#BFE6F2',
    layers: [
      ['#5DB7D4', 'M0 62H160V100H0Z'],
      ['#FFFFFF', 'M80 24V66H54ZM84 34V66H102Z'],
      ['#143D63', 'M48 69H112L102 82H58Z'],
      ['#1F7FA8', 'M0 82q10-6 20 0t20 0 20 0 20 0 20 0 20 0 20 0 20 0V100H0Z'],
    ],
  },
  adventure: {
    sky: '#CFE0F7',
    layers: [
      ['#8FA6D1', 'M0 72 24 46 50 70 104 40 160 76V100H0Z'],
      ['#44598F', 'M20 86 70 26 124 86Z'],
      ['#FFFFFF', 'M70 26 85 43 76 40 70 47 64 40 56 43Z'],
      ['#24345E', GROUND],
    ],
  },
  nature: {
    sky: '#DDF0D0',
    layers: [
      ['#9CCB94', HILLS],
      ['#2F7D56', 'M44 40 58 84H30ZM72 26 90 84H54ZM100 48 112 84H88Z'],
      ['#1B523E', GROUND],
    ],
  },
  food: {
    sky: '#FBE0B0',
    layers: [
      ['#FFFFFF', 'M56 56q24-26 48 0ZM70 38q-7-8 2-18-3 10 2 18ZM86 38q-7-8 2-18-3 10 2 18Z'],
      ['#C8502E', 'M46 55H114Q112 74 94 79V83H66V79Q48 74 46 55Z'],
      ['#7A3B25', GROUND],
    ],
  },
  culture: {
    sky: '#3C2A63',
    layers: [
      ['#57397F', HILLS],
      ['#FFC34D', 'M80 26Q98 52 80 60 62 52 80 26Z'],
      ['#D9673B', 'M48 62H112Q104 83 80 83T48 62Z'],
      ['#251944', GROUND],
    ],
  },
  city: {
    sky: '#F6CFC4',
    layers: [
      ['#C99AB0', 'M0 60H14V50H30V64H60V44H78V58H112V52H134V62H160V100H0Z'],
      ['#4C4478', 'M26 84V56H42V38H58V62H68V30l7-10 7 10V54H92V42H108V66H128V84Z'],
      ['#2B2850', GROUND],
    ],
  },
};

export function CategoryScene({ category }: { category: Category }) {
  const { sky, layers } = SCENES[category];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 160 100"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={160} height={100} fill={sky} />
      <Circle cx={28} cy={28} r={11} fill="#FFF6DC" />
      {layers.map(([fill, path]) => (
        <Path key={path} d={path} fill={fill} />
      ))}
    </Svg>
  );
}
