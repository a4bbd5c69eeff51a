import type {Coordinate, LocalFrame, LocalPoint} from '../../models/geo';
import {EARTH_RADIUS_M, normalizeOffsetDeg, RADIANS_PER_DEGREE} from './sphere';

export const METRES_PER_LAT_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function createLocalFrame({lat, lon}: Coordinate): LocalFrame {
  return {
    origin: {lat, lon},
    metresPerLonDegree: METRES_PER_LAT_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

export function toLocalPoint(frame: LocalFrame, lat: number, lon: number): LocalPoint {
  return {
    eastM: normalizeOffsetDeg(lon - frame.origin.lon) * frame.metresPerLonDegree,
    northM: (lat - frame.origin.lat) * METRES_PER_LAT_DEGREE,
  };
}

export function fromLocalPoint(frame: LocalFrame, {eastM, northM}: LocalPoint): Coordinate {
  return {
    lat: frame.origin.lat + northM / METRES_PER_LAT_DEGREE,
    lon: normalizeOffsetDeg(frame.origin.lon + eastM / frame.metresPerLonDegree),
  };
}

/** Returns the coordinate `distanceM` from `origin` along `bearingDeg`. */
export function offsetCoordinate(
  origin: Coordinate,
  bearingDeg: number,
  distanceM: number,
): Coordinate {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return fromLocalPoint(createLocalFrame(origin), {
    eastM: Math.sin(bearingRad) * distanceM,
    northM: Math.cos(bearingRad) * distanceM,
  });
}

/** Returns the point of the segment from `start` to `end` that is nearest to the frame's origin. */
export function findNearestSegmentPoint(start: LocalPoint, end: LocalPoint): LocalPoint {
  const eastDeltaM = end.eastM - start.eastM;
  const northDeltaM = end.northM - start.northM;
  const squaredLength = eastDeltaM * eastDeltaM + northDeltaM * northDeltaM;
  if (squaredLength === 0) {
    return start;
  }
  const projection = -(start.eastM * eastDeltaM + start.northM * northDeltaM) / squaredLength;
  const fraction = Math.max(0, Math.min(1, projection));
  return {
    eastM: start.eastM + fraction * eastDeltaM,
    northM: start.northM + fraction * northDeltaM,
  };
}
