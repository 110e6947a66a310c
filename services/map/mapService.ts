import type { ComponentType } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import type { MapColors } from '@/lib/design/mapColors';
import type { ColorScheme } from '@/lib/design/theme';
import type { Size } from '@/lib/geometry/geometry';
import type { Camera } from '@/lib/map/camera';
import type { Pin } from '@/lib/map/pins';
import type { Coordinate } from '@/lib/model/values';

export interface MapTiles {
  /** A local URI, or undefined if the tile is missing. */
  getTileUri(tileName: string): string | undefined;
}

/** The props of both map views. */
export interface MapViewProps {
  /** The view follows this store and writes its gestures to it. */
  cameraStore: StoreApi<Camera>;
  size: Size;
  tiles: MapTiles | undefined;
  colors: MapColors;
  /** In route order. */
  pins: readonly Pin[];
  selectedPinId: string | undefined;
  fixCoordinate: Coordinate | undefined;
  onSelectPin(pinId: string): void;
  /** The view shows the pin where it was dropped until this settles. */
  onMovePin(pinId: string, coordinate: Coordinate): Promise<void>;
}

export interface MapService {
  /** Rejects if the bundled tiles cannot be read. */
  loadTiles(scheme: ColorScheme): Promise<MapTiles>;
  /** The platform's own map, where it needs no vendor key. It cannot draw without tiles. */
  NativeView?: ComponentType<MapViewProps>;
}
