import { useState, type PointerEvent } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/mobile/components/IconButton';
import { Column } from '@/mobile/components/Layout';
import { space } from '@/mobile/constants/scales';
import { usePalette } from '@/mobile/hooks/useTheme';
import type { MapProps, MapRegion } from '@/mobile/services/phone/types';
import { DrawnPin } from './DrawnPin';

const streets = (degrees: number, color: string, width: number, apart: number) =>
  `repeating-linear-gradient(${degrees}deg, transparent 0, ${color} 1px ${width}px, transparent ${width + 1}px ${apart}px)`;

function MovableMap({
  label,
  region,
  pins,
  interactive = true,
  onRegionChange,
  onPinPress,
  style,
}: MapProps) {
  const palette = usePalette();
  const [view, setView] = useState(region);

  function zoom(factor: number) {
    const zoomed: MapRegion = {
      ...view,
      latitudeDelta: view.latitudeDelta * factor,
      longitudeDelta: view.longitudeDelta * factor,
    };
    setView(zoomed);
    onRegionChange?.(zoomed);
  }

  function drag({
    buttons,
    movementX,
    movementY,
    currentTarget: { clientWidth, clientHeight },
  }: PointerEvent) {
    if (!buttons || !interactive) return;
    setView((from) => ({
      ...from,
      latitude: from.latitude + (movementY / clientHeight) * from.latitudeDelta,
      longitude: from.longitude - (movementX / clientWidth) * from.longitudeDelta,
    }));
  }

  const background = [
    streets(28, palette.border, 6, 190),
    streets(112, palette.border, 5, 230),
    streets(12, palette.card, 2, 38),
    streets(102, palette.card, 2, 52),
    palette.inset,
  ].join();

  return (
    <View role="group" aria-label={label} style={[{ overflow: 'hidden' }, style]}>
      <div
        style={{
          position: 'absolute',
          inset: 0,
          background,
          ...(interactive && { cursor: 'grab', touchAction: 'none' }),
        }}
        onPointerDown={({ currentTarget, pointerId }) => currentTarget.setPointerCapture(pointerId)}
        onPointerMove={drag}
        onPointerUp={() => onRegionChange?.(view)}
      />
      {pins.map((pin) => (
        <DrawnPin key={pin.id} pin={pin} view={view} onPress={onPinPress} />
      ))}
      {interactive && (
        <Column gap={space.xs} style={{ position: 'absolute', top: space.sm, right: space.sm }}>
          <IconButton outlined icon="add" label="Zoom in" onPress={() => zoom(0.5)} />
          <IconButton
            outlined
            icon="remove"
            label="Zoom out"
            disabled={view.latitudeDelta > 45}
            onPress={() => zoom(2)}
          />
        </Column>
      )}
    </View>
  );
}

/** Pins in their true places over made-up streets, since a real map needs the internet. */
export function DrawnMap(props: MapProps) {
  return <MovableMap key={Object.values(props.region).join()} {...props} />;
}
