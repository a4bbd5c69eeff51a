import type {Attitude} from '../../models/pose';
import {normalizeBearingDeg, RADIANS_PER_DEGREE} from '../geo/sphere';

/** The height of a raised phone above the ground. */
export const CAMERA_HEIGHT_M = 1.6;

const MAX_USABLE_HEADING_ACCURACY_DEG = 30;

interface UnitVector {
  east: number;
  north: number;
  up: number;
}

/** The rear camera's axes against true north. `right` and `up` are the screen's directions. */
export interface CameraOrientation {
  right: UnitVector;
  up: UnitVector;
  forward: UnitVector;
  headingDeg: number;
  /** Positive above the horizon. */
  pitchDeg: number;
}

export function isCalibrationNeeded(headingAccuracyDeg: number): boolean {
  return headingAccuracyDeg > MAX_USABLE_HEADING_ACCURACY_DEG;
}

function computeAzimuthDeg(east: number, north: number): number {
  'worklet';
  return normalizeBearingDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** `headingOffsetDeg` is added to the magnetic heading: the declination plus any correction. */
export function computeCameraOrientation(
  {x, y, z, w}: Attitude,
  headingOffsetDeg: number,
): CameraOrientation {
  'worklet';
  const sin = Math.sin(headingOffsetDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(headingOffsetDeg * RADIANS_PER_DEGREE);
  const rotateToTrueNorth = (east: number, north: number, up: number): UnitVector => ({
    east: east * cos + north * sin,
    north: north * cos - east * sin,
    up,
  });
  // The columns of the rotation matrix are the device's x, y and z axes.
  const right = rotateToTrueNorth(
    1 - 2 * (y * y + z * z),
    2 * (x * y + w * z),
    2 * (x * z - w * y),
  );
  const up = rotateToTrueNorth(2 * (x * y - w * z), 1 - 2 * (x * x + z * z), 2 * (y * z + w * x));
  const forward = rotateToTrueNorth(
    -2 * (x * z + w * y),
    -2 * (y * z - w * x),
    2 * (x * x + y * y) - 1,
  );
  return {
    right,
    up,
    forward,
    headingDeg: computeAzimuthDeg(forward.east, forward.north),
    pitchDeg: Math.atan2(forward.up, Math.hypot(forward.east, forward.north)) / RADIANS_PER_DEGREE,
  };
}

/**
 * Returns the direction that the user faces: the camera's heading for a raised phone, blending
 * into the direction of the top edge for a phone held flat, whose camera has no heading.
 */
export function computeFacingDeg({forward, up}: CameraOrientation): number {
  'worklet';
  return computeAzimuthDeg(
    forward.east - forward.up * up.east,
    forward.north - forward.up * up.north,
  );
}
