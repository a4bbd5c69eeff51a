import type {Coordinate, LatLon} from '../../models/geo';

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function toCoordinate([lat, lon]: LatLon): Coordinate {
  return {lat, lon};
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180). */
export function normalizeOffsetDeg(angleDeg: number): number {
  'worklet';
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}

/** Returns the haversine distance. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial great-circle bearing, clockwise from true north. */
export function computeBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const toLatRad = to.lat * RADIANS_PER_DEGREE;
  const lonDeltaRad = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const bearingRad = Math.atan2(
    Math.sin(lonDeltaRad) * Math.cos(toLatRad),
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
      Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(lonDeltaRad),
  );
  return normalizeBearingDeg(bearingRad / RADIANS_PER_DEGREE);
}
