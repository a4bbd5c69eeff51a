import type {Coordinate} from './geo';

export interface PositionSample extends Coordinate {
  accuracyM: number;
  /** Epoch milliseconds. */
  at: number;
}

/** Held in memory only. `headingDeg` is the rear camera's axis, clockwise from true north. */
export interface PoseSample extends PositionSample {
  headingDeg: number;
  headingAccuracyDeg: number;
  pitchDeg: number;
}

/**
 * A unit quaternion that rotates device axes (x right, y to the top edge, z out of the screen)
 * into the world frame (x east, y magnetic north, z up). The rear camera looks along device -z.
 */
export interface Attitude {
  x: number;
  y: number;
  z: number;
  w: number;
}
