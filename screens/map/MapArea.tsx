import { Suspense, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { LoadingState } from '@/components/screen/LoadingState';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { Snackbar } from '@/components/screen/Snackbar';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { mapColors } from '@/lib/design/mapColors';
import { radii, spacing } from '@/lib/design/metrics';
import type { Size } from '@/lib/geometry/geometry';
import { PIN_SIZE } from '@/lib/map/pins';
import type { Item } from '@/lib/model/item';
import type { Coordinate } from '@/lib/model/values';
import type { MapViewProps } from '@/services/map/mapService';

import { HeaderScrim } from './HeaderScrim';
import { ScaleBar } from './ScaleBar';
import { TileMapView } from './tileMap/TileMapView';
import { useMapCamera } from './useMapCamera';
import { useMapTiles } from './useMapTiles';

const HEADER_HEIGHT = 64;
const SCALE_BAR_HEIGHT = 48;
/** It keeps pins clear of the zoom buttons. */
const HORIZONTAL_PADDING = 84;
const ZOOM_STEP = 2;

interface MapAreaProps extends Pick<MapViewProps, 'pins' | 'onSelectPin' | 'onMovePin'> {
  title: string;
  selectedItem: Item;
  /** The panel is beside the map. Otherwise its rounded top overlaps the map's bottom edge. */
  isSideBySide: boolean;
  hasSnackbar: boolean;
  onClose?(): void;
}

export function MapArea(props: MapAreaProps) {
  const { scheme } = useTheme();
  const [size, setSize] = useState<Size>();
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setSize({ width: layout.width, height: layout.height });

  return (
    <View
      testID="mapArea"
      onLayout={measure}
      style={[
        styles.area,
        { backgroundColor: mapColors[scheme].land },
        !props.isSideBySide && { marginBottom: -radii.sheet },
      ]}
    >
      {size && <MeasuredMapArea {...props} size={size} />}
    </View>
  );
}

function MeasuredMapArea(props: MapAreaProps & { size: Size }) {
  const { title, pins, selectedItem, isSideBySide, size, onSelectPin, onMovePin } = props;
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { gps, map } = useServices();
  const insets = useSafeAreaInsets();
  const { isLoading, tiles } = useMapTiles();
  const fixCoordinate = useStore(gps.lastFixStore)?.coordinate;
  const bottomInset = isSideBySide ? insets.bottom : radii.sheet;
  const { cameraStore, fitAll, zoomBy, getCenter } = useMapCamera({
    pins,
    selectedPinId: selectedItem.id,
    fixCoordinate,
    size,
    padding: {
      top: insets.top + HEADER_HEIGHT + PIN_SIZE.height,
      bottom: bottomInset + SCALE_BAR_HEIGHT,
      horizontal: HORIZONTAL_PADDING,
    },
  });
  const MapView = tiles && map.NativeView ? map.NativeView : TileMapView;

  const selectAndMovePin = useCallback(
    (pinId: string, coordinate: Coordinate) => {
      onSelectPin(pinId);
      return onMovePin(pinId, coordinate);
    },
    [onSelectPin, onMovePin],
  );

  return (
    <>
      <Suspense fallback={<LoadingState />}>
        {isLoading ? (
          <LoadingState />
        ) : (
          <MapView
            cameraStore={cameraStore}
            size={size}
            tiles={tiles}
            colors={mapColors[scheme]}
            pins={pins}
            selectedPinId={selectedItem.id}
            fixCoordinate={fixCoordinate}
            onSelectPin={onSelectPin}
            onMovePin={selectAndMovePin}
          />
        )}
      </Suspense>
      <HeaderScrim headerHeight={insets.top + HEADER_HEIGHT} color={mapColors[scheme].land} />
      {!selectedItem.coordinate && (
        <View style={styles.crosshair}>
          <Icon name="crosshairs" size={40} color="link" />
        </View>
      )}
      <View
        style={[
          styles.controls,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingBottom: bottomInset },
        ]}
      >
        <ScreenHeader title={title} onClose={props.onClose}>
          <IconButton
            isRaised
            icon="fit-to-screen-outline"
            label={t('map.fitAll')}
            onPress={fitAll}
          />
        </ScreenHeader>
        <View style={styles.bottomControls}>
          <View style={styles.bottomRow}>
            <View style={styles.leadingControls}>
              {!selectedItem.coordinate && (
                <Button
                  isRound
                  icon="map-marker-plus-outline"
                  label={t('map.dropPin')}
                  onPress={() => void onMovePin(selectedItem.id, getCenter())}
                />
              )}
              <ScaleBar cameraStore={cameraStore} />
            </View>
            <View style={styles.zoomButtons}>
              <IconButton
                isRaised
                icon="plus"
                label={t('map.zoomIn')}
                onPress={() => zoomBy(ZOOM_STEP)}
              />
              <IconButton
                isRaised
                icon="minus"
                label={t('map.zoomOut')}
                onPress={() => zoomBy(1 / ZOOM_STEP)}
              />
            </View>
          </View>
          {props.hasSnackbar && <Snackbar />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  crosshair: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  controls: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  bottomControls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  bottomRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  leadingControls: {
    flexShrink: 1,
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  zoomButtons: { gap: spacing.sm },
});
