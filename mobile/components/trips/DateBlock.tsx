import { View } from 'react-native';
import type { LocalTime } from '@/domain/time';
import { formatDate } from '@/domain/timeWords';
import { radius, space } from '@/mobile/constants/scales';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Text } from '../Text';

export function DateBlock({ at }: { at: LocalTime }) {
  return (
    <View style={useStyles().block}>
      <Text variant="figure">{formatDate(at, 'dd')}</Text>
      <Text variant="label" tone="second">
        {formatDate(at, 'MMM')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  block: {
    minWidth: 46,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
}));
