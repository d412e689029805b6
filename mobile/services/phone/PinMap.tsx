import { useEffect, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { radius, space, typeScale } from '@/mobile/constants/scales';
import type { MapPin, MapProps } from './types';

function PinFace({ pin }: { pin: MapPin }) {
  const { colors } = useTheme();
  const filled = pin.selected || !!pin.count;
  return (
    <View
      style={[
        styles.face,
        { borderColor: colors.primary, backgroundColor: filled ? colors.primary : colors.surface },
      ]}
    >
      <Text
        style={[typeScale.figureSmall, { color: filled ? colors.onPrimary : colors.onSurface }]}
      >
        {pin.count ?? pin.label}
      </Text>
    </View>
  );
}

export function PinMap({
  label,
  region,
  pins,
  interactive = true,
  onRegionChange,
  onPinPress,
  style,
}: MapProps) {
  const { dark, colors } = useTheme();
  const map = useRef<MapView>(null);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    map.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <View style={[styles.frame, !interactive && styles.still, style]}>
      <MapView
        ref={map}
        aria-label={label}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        liteMode={!interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onRegionChangeComplete={(shown) => onRegionChange?.(shown)}
      >
        {pins.map((pin) => (
          <Marker
            // Android draws a marker's face once, so a new face needs a new marker.
            key={[pin.id, pin.label, pin.count, pin.selected, dark].join()}
            accessibilityLabel={pin.title}
            coordinate={{ latitude: pin.latitude, longitude: pin.longitude }}
            pinColor={colors.primary}
            zIndex={pin.selected ? 1 : 0}
            onPress={() => onPinPress?.(pin)}
          >
            {pin.count || pin.label ? <PinFace pin={pin} /> : null}
          </Marker>
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  still: { pointerEvents: 'none' },
  face: {
    minWidth: 34,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
