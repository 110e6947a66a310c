import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import type { Point } from '@/lib/geometry/geometry';
import { offsetPoint, panCamera, zoomCamera } from '@/lib/map/camera';
import { findPinAt, selectSpacedPins, type Pin } from '@/lib/map/pins';
import type { Coordinate } from '@/lib/model/values';
import type { MapViewProps } from '@/services/map/mapService';

export interface PinDrag {
  pinId: string;
  coordinate: Coordinate;
}

type MapGestureOptions = Pick<
  MapViewProps,
  'cameraStore' | 'size' | 'pins' | 'selectedPinId' | 'onMovePin'
> & { onDragChange(drag: PinDrag | undefined): void };

const FLING_DECELERATION = 0.995;
/** In points per second. A slower release stops the map at once. */
const MIN_FLING_SPEED = 250;
const DOUBLE_TAP_ZOOM_FACTOR = 2;
const MAX_TAP_DISTANCE = 10;

/** Pans, flings, pinches and zooms on a double tap. A drag that starts on a pin moves the pin. */
export function createMapGesture(options: MapGestureOptions) {
  const { cameraStore, size, pins, selectedPinId, onMovePin, onDragChange } = options;
  const fling = createFling(moveCamera);
  // An object, because the worklets plugin copies the variables that gesture callbacks capture.
  const press: { start: Point; pin?: Pin } = { start: { x: 0, y: 0 } };

  function moveCamera(offset: Point) {
    cameraStore.setState((camera) => panCamera(camera, offset));
  }

  function scaleCamera(factor: number, focus: Point) {
    cameraStore.setState((camera) => zoomCamera(camera, factor, focus, size));
  }

  function getDrag(pin: Pin, touch: Point): PinDrag {
    const offset = { x: touch.x - press.start.x, y: touch.y - press.start.y };
    const coordinate = offsetPoint(pin.point, offset, cameraStore.getState().zoom);
    return { pinId: pin.id, coordinate };
  }

  function cancelDrag() {
    press.pin = undefined;
    onDragChange(undefined);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      fling.stop();
      press.start = { x, y };
      const camera = cameraStore.getState();
      const spacedPins = selectSpacedPins(pins, selectedPinId, camera.zoom);
      press.pin = findPinAt(spacedPins, press.start, camera, size);
    })
    .onChange((event) => {
      // A second finger makes it a pinch, even if the first one is on a pin.
      if (press.pin && event.numberOfPointers > 1) cancelDrag();
      if (press.pin) onDragChange(getDrag(press.pin, event));
      else moveCamera({ x: event.changeX, y: event.changeY });
    })
    .onEnd((event, isCompleted) => {
      if (!isCompleted) return cancelDrag();
      if (!press.pin) return fling.start({ x: event.velocityX, y: event.velocityY });
      const { pinId, coordinate } = getDrag(press.pin, event);
      void onMovePin(pinId, coordinate).finally(cancelDrag);
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      scaleCamera(scaleChange, { x: focalX, y: focalY });
    });

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((touch) => scaleCamera(DOUBLE_TAP_ZOOM_FACTOR, touch));

  return { gesture: Gesture.Simultaneous(pan, pinch, doubleTap), stopFling: fling.stop };
}

/** Keeps calling `onMove` after a release, with offsets that shrink to nothing. */
function createFling(onMove: (offset: Point) => void) {
  const travel = new Animated.Value(0);
  function stop() {
    travel.stopAnimation();
    travel.removeAllListeners();
  }

  function start(velocity: Point) {
    const speed = Math.hypot(velocity.x, velocity.y);
    if (speed < MIN_FLING_SPEED) return;
    let previousDistance = 0;
    travel.setValue(0);
    travel.addListener(({ value: distance }) => {
      const seconds = (distance - previousDistance) / speed;
      previousDistance = distance;
      onMove({ x: velocity.x * seconds, y: velocity.y * seconds });
    });
    Animated.decay(travel, {
      velocity: speed / 1000,
      deceleration: FLING_DECELERATION,
      useNativeDriver: false,
    }).start();
  }

  return { start, stop };
}
