import type {Coordinate, LatLon} from '../../models/geo';
import type {MapFraming, MapSize, MapViewport} from '../../models/map';
import {EARTH_RADIUS_M, normalizeOffsetDeg, RADIANS_PER_DEGREE} from '../geo/sphere';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19.5;
/** Shows the places within a few minutes' walk. */
export const STREET_ZOOM = 16.8;
/** Shows a city's centre. */
export const CITY_ZOOM = 14.5;
/** Below this zoom the map shows cities in place of landmarks. */
export const MIN_PLACES_ZOOM = 11;

const MAX_FIT_ZOOM = 18;
const FIT_PADDING = 20;
const MAX_MERCATOR_LAT = 85.05;

/** Web Mercator coordinates in [0, 1], from the north-west corner of the world. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function toWorldX(lon: number): number {
  return lon / 360 + 0.5;
}

export function toWorldY(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function toWorldPoint({lat, lon}: Coordinate): WorldPoint {
  return {x: toWorldX(lon), y: toWorldY(lat)};
}

export function fromWorldPoint({x, y}: WorldPoint): Coordinate {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: normalizeOffsetDeg((x - 0.5) * 360),
  };
}

/** Returns the width of the world in points. */
export function computeWorldSize(zoom: number): number {
  'worklet';
  return 256 * 2 ** zoom;
}

/** Returns the shorter way around the world from `fromX` to `toX`. */
export function computeWorldOffsetX(fromX: number, toX: number): number {
  'worklet';
  return toX - fromX - Math.round(toX - fromX);
}

export function computeMetresPerPoint({center, zoom}: MapViewport): number {
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(center.lat * RADIANS_PER_DEGREE);
  return parallelLengthM / computeWorldSize(zoom);
}

/** Converts a coordinate to points right of and below the centre of a viewport. */
export type Projector = (lat: number, lon: number) => {x: number; y: number};

export function createProjector({center, zoom}: MapViewport): Projector {
  const origin = toWorldPoint(center);
  const worldSize = computeWorldSize(zoom);
  return (lat, lon) => ({
    x: computeWorldOffsetX(origin.x, toWorldX(lon)) * worldSize,
    y: (toWorldY(lat) - origin.y) * worldSize,
  });
}

function fitViewport(points: readonly LatLon[], {width, height}: MapSize): MapViewport {
  const originX = toWorldX(points[0][1]);
  const xs = points.map(([, lon]) => originX + computeWorldOffsetX(originX, toWorldX(lon)));
  const ys = points.map(([lat]) => toWorldY(lat));
  const [west, east] = [Math.min(...xs), Math.max(...xs)];
  const [north, south] = [Math.min(...ys), Math.max(...ys)];
  const worldSize = Math.min(
    Math.max(width - 2 * FIT_PADDING, 1) / (east - west),
    Math.max(height - 2 * FIT_PADDING, 1) / (south - north),
  );
  return {
    center: fromWorldPoint({x: (west + east) / 2, y: (north + south) / 2}),
    zoom: Math.max(MIN_ZOOM, Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / computeWorldSize(0)))),
  };
}

/** `framing.points` must not be empty. */
export function resolveFraming(framing: MapFraming, size: MapSize): MapViewport {
  return 'points' in framing ? fitViewport(framing.points, size) : framing;
}
