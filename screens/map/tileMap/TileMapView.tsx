import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { getWorldSize } from '@/lib/map/camera';
import { PIN_SIZE } from '@/lib/map/pins';
import { projectCoordinate } from '@/lib/map/projection';
import type { MapViewProps } from '@/services/map/mapService';

import { createMapGesture, type PinDrag } from './createMapGesture';
import { MapLayer } from './MapLayer';

/** The layer is drawn again after a pan of this many points. Until then it is only translated. */
const REDRAW_DISTANCE = 128;
const LAYER_MARGIN = REDRAW_DISTANCE / 2 + PIN_SIZE.height;

/** The app's own map view: the bundled tiles, or the plain grid without them. */
export function TileMapView({ onMovePin, ...props }: MapViewProps) {
  const { cameraStore, size, pins, selectedPinId } = props;
  const [drag, setDrag] = useState<PinDrag>();
  const { gesture, stopFling } = useMemo(
    () =>
      createMapGesture({
        cameraStore,
        size,
        pins,
        selectedPinId,
        onMovePin,
        onDragChange: setDrag,
      }),
    [cameraStore, size, pins, selectedPinId, onMovePin],
  );
  useEffect(() => stopFling, [stopFling]);

  const shownPins = useMemo(() => {
    if (!drag) return pins;
    const { pinId, coordinate } = drag;
    const point = projectCoordinate(coordinate);
    return pins.map((pin) => (pin.id === pinId ? { ...pin, coordinate, point } : pin));
  }, [pins, drag]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <PannedLayer {...props} pins={shownPins} selectedPinId={drag?.pinId ?? selectedPinId} />
      </View>
    </GestureDetector>
  );
}

/** The only component that renders on every frame of a pan. */
function PannedLayer({ cameraStore, size, ...layerProps }: Omit<MapViewProps, 'onMovePin'>) {
  const camera = useStore(cameraStore);
  const worldSize = getWorldSize(camera.zoom);
  const step = REDRAW_DISTANCE / worldSize;
  const x = Math.round(camera.x / step) * step;
  const y = Math.round(camera.y / step) * step;
  const transform = [
    { translateX: (x - camera.x) * worldSize },
    { translateY: (y - camera.y) * worldSize },
  ];

  return (
    <View style={[styles.layer, { transform }]}>
      <MapLayer
        {...layerProps}
        x={x}
        y={y}
        zoom={camera.zoom}
        width={size.width + 2 * LAYER_MARGIN}
        height={size.height + 2 * LAYER_MARGIN}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  layer: { position: 'absolute', left: -LAYER_MARGIN, top: -LAYER_MARGIN },
});
