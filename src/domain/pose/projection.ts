import type {LocalPoint} from '../../models/geo';
import {RADIANS_PER_DEGREE} from '../geo/sphere';
import type {CameraOrientation} from './orientation';

/** Keeps the projection of a point beside or behind the camera finite. */
const MIN_DEPTH_M = 0.01;

/** The camera image on the screen, in points. */
export interface Viewport {
  width: number;
  height: number;
  focalLength: number;
}

/** A position relative to the camera. The ground is at `upM = -CAMERA_HEIGHT_M`. */
export interface CameraOffset extends LocalPoint {
  upM: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
  /** The distance along the camera axis; not positive for a point behind the camera. */
  depthM: number;
}

/** `fieldOfViewDeg` spans the long side of the screen. */
export function createViewport(width: number, height: number, fieldOfViewDeg: number): Viewport {
  const halfAngleRad = (fieldOfViewDeg / 2) * RADIANS_PER_DEGREE;
  return {width, height, focalLength: Math.max(width, height) / 2 / Math.tan(halfAngleRad)};
}

/** A point behind the camera lands far off the screen, on the side of the shorter turn. */
export function projectToScreen(
  {eastM, northM, upM}: CameraOffset,
  {right, up, forward}: CameraOrientation,
  {width, height, focalLength}: Viewport,
): ScreenPoint {
  'worklet';
  const depthM = eastM * forward.east + northM * forward.north + upM * forward.up;
  const scale = focalLength / Math.max(depthM, MIN_DEPTH_M);
  return {
    x: width / 2 + scale * (eastM * right.east + northM * right.north + upM * right.up),
    y: height / 2 - scale * (eastM * up.east + northM * up.north + upM * up.up),
    depthM,
  };
}
