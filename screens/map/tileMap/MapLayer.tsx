import { memo, useMemo } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '@/lib/geometry/geometry';
import { isInsideView, locateInView, type Camera } from '@/lib/map/camera';
import { createDotsPath, createGridPath, createRoutePath } from '@/lib/map/mapPaths';
import { PIN_SIZE, selectSpacedPins } from '@/lib/map/pins';
import { projectCoordinate } from '@/lib/map/projection';
import { MAX_ENLARGED_ZOOM } from '@/lib/map/tileFormat';
import { listVisibleTiles } from '@/lib/map/visibleTiles';
import type { MapViewProps } from '@/services/map/mapService';
import { FIX_MARKER_SIZE, FixMarker, PinMarker, ROUTE_STYLE } from '@/services/map/markers';

const DOT_DIAMETER = 6;

type MapLayerProps = Camera &
  Size &
  Pick<
    MapViewProps,
    'tiles' | 'colors' | 'pins' | 'selectedPinId' | 'fixCoordinate' | 'onSelectPin'
  >;

/** Everything on the map, drawn for a fixed camera. A pin that has no room is a dot. */
export const MapLayer = memo(function MapLayer(props: MapLayerProps) {
  const { x, y, zoom, width, height, tiles, colors, pins, selectedPinId, fixCoordinate } = props;
  const camera = { x, y, zoom };
  const size = { width, height };
  const hasTiles = tiles !== undefined && zoom <= MAX_ENLARGED_ZOOM;
  const points = useMemo(() => pins.map(({ point }) => point), [pins]);
  const spacedPins = useMemo(
    () => selectSpacedPins(pins, selectedPinId, zoom),
    [pins, selectedPinId, zoom],
  );
  const fix = fixCoordinate && locateInView(projectCoordinate(fixCoordinate), camera, size);

  return (
    <View style={[size, { backgroundColor: hasTiles ? colors.water : colors.land }]}>
      <View aria-hidden style={styles.background}>
        {hasTiles &&
          listVisibleTiles(camera, size).map(({ key, name, frame }) => (
            <Image
              key={key}
              source={{ uri: tiles.getTileUri(name) }}
              fadeDuration={0}
              resizeMode="stretch"
              style={[styles.positioned, frame]}
            />
          ))}
        <Svg {...size} style={styles.positioned}>
          {!hasTiles && <Path d={createGridPath(camera, size)} stroke={colors.gridLine} />}
          <Path
            d={createRoutePath(points, camera, size)}
            stroke={colors.route}
            strokeWidth={ROUTE_STYLE.width}
            strokeDasharray={ROUTE_STYLE.dashPattern}
            strokeLinecap="round"
          />
          <Path
            d={createDotsPath(points, camera, size)}
            stroke={colors.pin}
            strokeWidth={DOT_DIAMETER}
            strokeLinecap="round"
          />
        </Svg>
        {fix && isInsideView(fix, size) && (
          <View style={[styles.positioned, styles.fix, { left: fix.x, top: fix.y }]}>
            <FixMarker colors={colors} />
          </View>
        )}
      </View>
      {spacedPins.map(({ id, number, label, point }) => {
        const tip = locateInView(point, camera, size);
        if (!isInsideView(tip, size)) return null;
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={label}
            onPress={() => props.onSelectPin(id)}
            style={[
              styles.positioned,
              styles.pin,
              { left: tip.x, top: tip.y, zIndex: id === selectedPinId ? 1 : 0 },
            ]}
          >
            <PinMarker number={number} isSelected={id === selectedPinId} colors={colors} />
          </Pressable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  background: { flex: 1, pointerEvents: 'none' },
  positioned: { position: 'absolute' },
  pin: { marginLeft: -PIN_SIZE.width / 2, marginTop: -PIN_SIZE.height },
  fix: { marginLeft: -FIX_MARKER_SIZE / 2, marginTop: -FIX_MARKER_SIZE / 2 },
});
