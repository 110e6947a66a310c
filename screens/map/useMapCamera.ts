import { useEffect, useEffectEvent, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import type { Size } from '@/lib/geometry/geometry';
import {
  fitCamera,
  isClearOfPadding,
  locateInView,
  zoomCamera,
  type Padding,
} from '@/lib/map/camera';
import type { Pin } from '@/lib/map/pins';
import { projectCoordinate, unprojectPoint } from '@/lib/map/projection';
import type { Coordinate } from '@/lib/model/values';

interface MapCameraOptions {
  pins: readonly Pin[];
  selectedPinId: string;
  fixCoordinate: Coordinate | undefined;
  size: Size;
  padding: Padding;
}

/** The camera is in a store, so that a gesture renders only the components that read it. */
export function useMapCamera({
  pins,
  selectedPinId,
  fixCoordinate,
  size,
  padding,
}: MapCameraOptions) {
  function fitPins(extraCoordinate?: Coordinate) {
    const coordinates = pins.map(({ coordinate }) => coordinate);
    return fitCamera(
      extraCoordinate ? [...coordinates, extraCoordinate] : coordinates,
      size,
      padding,
    );
  }

  const [cameraStore] = useState(() =>
    createStore(() => fitPins(pins.length === 0 ? fixCoordinate : undefined)),
  );

  const revealSelectedPin = useEffectEvent(() => {
    const pin = pins.find(({ id }) => id === selectedPinId);
    if (pin && !isVisible(pin.coordinate)) cameraStore.setState(pin.point);
  });
  useEffect(() => revealSelectedPin(), [selectedPinId]);

  function isVisible(coordinate: Coordinate) {
    const position = locateInView(projectCoordinate(coordinate), cameraStore.getState(), size);
    return isClearOfPadding(position, size, padding);
  }

  // A new fix is brought into view. The fix from before the page opened may be far away and old.
  const [initialFixCoordinate] = useState(fixCoordinate);
  const revealFix = useEffectEvent((coordinate: Coordinate) => {
    // With one pin at most, the map may still show the whole world, where the fix says nothing.
    if (pins.length <= 1 || !isVisible(coordinate)) cameraStore.setState(fitPins(coordinate));
  });
  useEffect(() => {
    if (fixCoordinate && fixCoordinate !== initialFixCoordinate) revealFix(fixCoordinate);
  }, [fixCoordinate, initialFixCoordinate]);

  const center = { x: size.width / 2, y: size.height / 2 };
  return {
    cameraStore,
    fitAll: () => cameraStore.setState(fitPins()),
    zoomBy: (factor: number) =>
      cameraStore.setState((camera) => zoomCamera(camera, factor, center, size)),
    getCenter: () => unprojectPoint(cameraStore.getState()),
  };
}
