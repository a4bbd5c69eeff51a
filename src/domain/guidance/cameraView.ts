import type {LocalPoint} from '../../models/geo';
import {normalizeOffsetDeg, RADIANS_PER_DEGREE} from '../geo/sphere';
import {CAMERA_HEIGHT_M, type CameraOrientation, computeFacingDeg} from '../pose/orientation';
import {projectToScreen, type Viewport} from '../pose/projection';

/** The two pitches differ, so that a walker's sway does not resize the map. */
const LOWERED_PITCH_DEG = -45;
const RAISED_PITCH_DEG = -30;

export type ScreenEdge = 'left' | 'right' | 'bottom';

export function isPhoneLowered(pitchDeg: number, wasLowered: boolean): boolean {
  return pitchDeg < (wasLowered ? RAISED_PITCH_DEG : LOWERED_PITCH_DEG);
}

/** Returns the edge beyond which the ground point at `offset` lies; null while it is in view. */
export function findEdgeTowards(
  offset: LocalPoint,
  orientation: CameraOrientation,
  viewport: Viewport,
): ScreenEdge | null {
  'worklet';
  const bearingDeg = Math.atan2(offset.eastM, offset.northM) / RADIANS_PER_DEGREE;
  const turnDeg = normalizeOffsetDeg(bearingDeg - computeFacingDeg(orientation));
  const halfWidthDeg = Math.atan(viewport.width / 2 / viewport.focalLength) / RADIANS_PER_DEGREE;
  if (Math.abs(turnDeg) > halfWidthDeg) {
    return turnDeg < 0 ? 'left' : 'right';
  }
  const groundPoint = {eastM: offset.eastM, northM: offset.northM, upM: -CAMERA_HEIGHT_M};
  return projectToScreen(groundPoint, orientation, viewport).y > viewport.height ? 'bottom' : null;
}
