import { View } from 'react-native';
import { Icon } from '@/mobile/components/Icon';
import { Text } from '@/mobile/components/Text';
import { Touchable } from '@/mobile/components/Touchable';
import { radius, space } from '@/mobile/constants/scales';
import { themedStyles } from '@/mobile/hooks/useTheme';
import type { MapPin, MapRegion } from '@/mobile/services/phone/types';

type Props = { pin: MapPin; view: MapRegion; onPress?: (pin: MapPin) => void };

export function DrawnPin({ pin, view, onPress }: Props) {
  const styles = useStyles();
  const x = 50 + ((pin.longitude - view.longitude) / view.longitudeDelta) * 100;
  const y = 50 - ((pin.latitude - view.latitude) / view.latitudeDelta) * 100;
  if (x < 0 || x > 100 || y < 0 || y > 100) return null;

  const filled = pin.selected || !!pin.count;
  const words = pin.count ?? pin.label;
  const place = [
    styles.pin,
    { left: `${x}%`, top: `${y}%`, zIndex: pin.selected ? 1 : 0 } as const,
  ];
  const face = words ? (
    <Text
      variant="figureSmall"
      tone={filled ? 'onAction' : 'text'}
      center
      numberOfLines={1}
      style={[styles.face, filled && styles.filled]}
    >
      {words}
    </Text>
  ) : (
    <Icon name="location" tone="action" size={36} />
  );

  return onPress ? (
    <Touchable aria-label={pin.title} onPress={() => onPress(pin)} style={place}>
      {face}
    </Touchable>
  ) : (
    <View role="img" aria-label={pin.title} style={place}>
      {face}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pin: { position: 'absolute', transform: 'translate(-50%, -50%)' },
  face: {
    minWidth: 34,
    paddingHorizontal: space.sm,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: palette.action,
    backgroundColor: palette.card,
  },
  filled: { backgroundColor: palette.action },
}));
