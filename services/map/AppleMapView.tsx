import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, UrlTile } from 'react-native-maps';

import { PIN_SIZE, selectSpacedPins } from '@/lib/map/pins';
import { convertCameraToRegion, convertRegionToCamera, type Region } from '@/lib/map/region';
import {
  getTileName,
  GRID_TILE_NAME,
  MAX_ENLARGED_ZOOM,
  MAX_TILE_ZOOM,
  TILE_PIXEL_SIZE,
} from '@/lib/map/tileFormat';

import type { MapViewProps } from './mapService';
import { FixMarker, PinMarker, ROUTE_STYLE } from './markers';

const CAMERA_ANIMATION_MS = 250;
const PIN_CENTER_OFFSET = { x: 0, y: -PIN_SIZE.height / 2 };
const TILE_NAME_TEMPLATE = getTileName('{z}', '{x}', '{y}');

/** MapKit with the bundled tiles in place of Apple's, so that it loads nothing from the network. */
export default function AppleMapView(props: MapViewProps) {
  const { cameraStore, size, tiles, colors, pins, selectedPinId, fixCoordinate } = props;
  const map = useRef<MapView>(null);
  const isReportingCamera = useRef(false);
  const [initialRegion] = useState(() => convertCameraToRegion(cameraStore.getState(), size));
  const [settledZoom, setSettledZoom] = useState(cameraStore.getState().zoom);
  // MapKit leaves a marker where it was dropped, even if the move was not saved.
  const [dropCount, setDropCount] = useState(0);
  const spacedPins = useMemo(
    () => selectSpacedPins(pins, selectedPinId, settledZoom),
    [pins, selectedPinId, settledZoom],
  );

  useEffect(
    () =>
      cameraStore.subscribe((camera) => {
        if (isReportingCamera.current) return;
        map.current?.animateToRegion(convertCameraToRegion(camera, size), CAMERA_ANIMATION_MS);
      }),
    [cameraStore, size],
  );

  function reportCamera(region: Region) {
    isReportingCamera.current = true;
    cameraStore.setState(convertRegionToCamera(region, size));
    isReportingCamera.current = false;
  }

  const worldUri = tiles?.getTileUri(TILE_NAME_TEMPLATE);
  const gridUri = tiles?.getTileUri(GRID_TILE_NAME);
  if (!worldUri || !gridUri) return null;

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      onRegionChange={reportCamera}
      onRegionChangeComplete={(region) => {
        reportCamera(region);
        setSettledZoom(cameraStore.getState().zoom);
      }}
    >
      <UrlTile
        urlTemplate={worldUri}
        tileSize={TILE_PIXEL_SIZE}
        maximumNativeZ={MAX_TILE_ZOOM}
        maximumZ={MAX_ENLARGED_ZOOM}
        shouldReplaceMapContent
      />
      <UrlTile
        urlTemplate={gridUri}
        tileSize={TILE_PIXEL_SIZE}
        minimumZ={MAX_ENLARGED_ZOOM + 1}
        shouldReplaceMapContent
      />
      {pins.length > 1 && (
        <Polyline
          coordinates={pins.map(({ coordinate }) => coordinate)}
          strokeColor={colors.route}
          strokeWidth={ROUTE_STYLE.width}
          lineDashPattern={ROUTE_STYLE.dashPattern}
          lineCap="round"
        />
      )}
      {fixCoordinate && (
        <Marker coordinate={fixCoordinate}>
          <FixMarker colors={colors} />
        </Marker>
      )}
      {spacedPins.map(({ id, number, label, coordinate }) => (
        <Marker
          key={`${id}-${dropCount}`}
          accessibilityLabel={label}
          coordinate={coordinate}
          centerOffset={PIN_CENTER_OFFSET}
          zIndex={id === selectedPinId ? 2 : 1}
          draggable
          onPress={() => props.onSelectPin(id)}
          onDragEnd={async ({ nativeEvent }) => {
            await props.onMovePin(id, nativeEvent.coordinate);
            setDropCount((count) => count + 1);
          }}
        >
          <PinMarker number={number} isSelected={id === selectedPinId} colors={colors} />
        </Marker>
      ))}
    </MapView>
  );
}
