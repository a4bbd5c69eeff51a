import {RADIANS_PER_DEGREE} from '../geo/sphere';
import {CAMERA_HEIGHT_M, type CameraOrientation} from '../pose/orientation';
import {projectToScreen, type ScreenPoint, type Viewport} from '../pose/projection';

/** Keeps the anchor of a place that towers over the user on the screen, below the top rows. */
const MAX_ELEVATION_ABOVE_AIM_DEG = 6;
/** A label that is showing stays until its anchor is this many points beyond the edge. */
const EDGE_HYSTERESIS = 24;

/** The vertical line through a place, relative to the user. */
export interface LabelAnchor {
  eastM: number;
  northM: number;
  bearingDeg: number;
  distanceM: number;
  heightM: number;
}

/** Projects the point that the leader line ends at: the place's top, or a lower point on it. */
export function projectAnchor(
  {eastM, northM, distanceM, heightM}: LabelAnchor,
  orientation: CameraOrientation,
  viewport: Viewport,
): ScreenPoint {
  'worklet';
  const maxElevationDeg = Math.min(89, orientation.pitchDeg + MAX_ELEVATION_ABOVE_AIM_DEG);
  const maxUpM = Math.max(0, distanceM * Math.tan(maxElevationDeg * RADIANS_PER_DEGREE));
  const upM = Math.min(heightM - CAMERA_HEIGHT_M, maxUpM);
  return projectToScreen({eastM, northM, upM}, orientation, viewport);
}

export function isAnchorInView(
  {x, y, depthM}: ScreenPoint,
  {width, height}: Viewport,
  wasInView: boolean,
): boolean {
  'worklet';
  const margin = wasInView ? EDGE_HYSTERESIS : 0;
  return depthM > 0 && x >= -margin && x <= width + margin && y >= -margin && y <= height + margin;
}
