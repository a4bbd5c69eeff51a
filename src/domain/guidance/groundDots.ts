import type {Coordinate, LocalPoint} from '../../models/geo';
import type {RouteProgress} from '../../models/guidance';
import {computeLocalDistanceM} from '../geo/planeGeometry';
import {CAMERA_HEIGHT_M, type CameraOrientation} from '../pose/orientation';
import {projectToScreen, type Viewport} from '../pose/projection';
import {getTrackPoint, toTrackPoint} from './routeTrack';

const DOT_SPACING_M = 3;
export const DOT_RADIUS_M = 0.42;
const FADE_START_M = 12;
const FADE_END_M = 48;
/** A nearer dot is under the user's feet, where its projection grows without bound. */
const MIN_DOT_DEPTH_M = 1;
/** Up to this offset the user is taken to be on the path, and from twice it where GPS says. */
const SNAP_OFFSET_M = 8;
/** The distance ahead of the point that the user should face. */
const LOOKAHEAD_M = 12;

/** `index` counts from the start of the route, so a dot keeps its spot as the user walks. */
export interface GroundDot extends LocalPoint {
  index: number;
}

/** The image of a circle on the ground. Radii are in points. */
export interface ScreenEllipse {
  x: number;
  y: number;
  majorRadius: number;
  minorRadius: number;
  rotationRad: number;
}

/** Returns the dots ahead of the user that are near enough to see, on the mapped path only. */
export function listGroundDots({track, alongM}: RouteProgress): GroundDot[] {
  const startM = Math.max(alongM, track.pathStartM);
  const endM = Math.min(startM + FADE_END_M, track.pathEndM);
  const dots = [];
  for (let index = Math.ceil(startM / DOT_SPACING_M); index * DOT_SPACING_M <= endM; index++) {
    dots.push({index, ...getTrackPoint(track, index * DOT_SPACING_M)});
  }
  return dots;
}

/** Returns where the camera stands. Unsnapped, GPS error would swing the trail across the street. */
export function computeViewpoint({track, alongM}: RouteProgress, position: Coordinate): LocalPoint {
  const measured = toTrackPoint(track, position);
  const snapped = getTrackPoint(track, alongM);
  const offsetM = computeLocalDistanceM(snapped, measured);
  const fraction = Math.max(0, Math.min(1, offsetM / SNAP_OFFSET_M - 1));
  return {
    eastM: snapped.eastM + fraction * (measured.eastM - snapped.eastM),
    northM: snapped.northM + fraction * (measured.northM - snapped.northM),
  };
}

export function getLookaheadPoint({track, alongM}: RouteProgress): LocalPoint {
  return getTrackPoint(track, alongM + LOOKAHEAD_M);
}

export function computeDotOpacity({eastM, northM}: LocalPoint): number {
  'worklet';
  const fraction = (FADE_END_M - Math.hypot(eastM, northM)) / (FADE_END_M - FADE_START_M);
  return Math.max(0, Math.min(1, fraction));
}

/** `offset` is the dot's position relative to the camera. Returns null for a dot not in front. */
export function projectGroundDot(
  {eastM, northM}: LocalPoint,
  orientation: CameraOrientation,
  viewport: Viewport,
): ScreenEllipse | null {
  'worklet';
  const upM = -CAMERA_HEIGHT_M;
  const {x, y, depthM} = projectToScreen({eastM, northM, upM}, orientation, viewport);
  if (depthM < MIN_DOT_DEPTH_M) {
    return null;
  }

  // Two perpendicular radii project to conjugate radii, whose second moments give the axes.
  const east = projectToScreen({eastM: eastM + DOT_RADIUS_M, northM, upM}, orientation, viewport);
  const north = projectToScreen({eastM, northM: northM + DOT_RADIUS_M, upM}, orientation, viewport);
  const momentXX = (east.x - x) ** 2 + (north.x - x) ** 2;
  const momentYY = (east.y - y) ** 2 + (north.y - y) ** 2;
  const momentXY = (east.x - x) * (east.y - y) + (north.x - x) * (north.y - y);
  const mean = (momentXX + momentYY) / 2;
  const spread = Math.hypot((momentXX - momentYY) / 2, momentXY);
  return {
    x,
    y,
    majorRadius: Math.sqrt(mean + spread),
    minorRadius: Math.sqrt(Math.max(0, mean - spread)),
    rotationRad: Math.atan2(2 * momentXY, momentXX - momentYY) / 2,
  };
}
