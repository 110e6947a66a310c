import type { Size } from '@/lib/geometry/geometry';
import type { Coordinate } from '@/lib/model/values';

import { convertViewToWorld, getWorldSize, type Camera } from './camera';
import { projectCoordinate, unprojectPoint } from './projection';

/** A camera in the terms of react-native-maps: the center, and the visible span in degrees. */
export interface Region extends Coordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}

export function convertCameraToRegion(camera: Camera, size: Size): Region {
  const getLatitudeAt = (y: number) =>
    unprojectPoint(convertViewToWorld({ x: 0, y }, camera, size)).latitude;
  return {
    ...unprojectPoint(camera),
    latitudeDelta: getLatitudeAt(0) - getLatitudeAt(size.height),
    longitudeDelta: Math.min((size.width / getWorldSize(camera.zoom)) * 360, 360),
  };
}

export function convertRegionToCamera(region: Region, size: Size): Camera {
  const worldSize = (size.width * 360) / region.longitudeDelta;
  return { ...projectCoordinate(region), zoom: Math.log2(worldSize / getWorldSize(0)) };
}
