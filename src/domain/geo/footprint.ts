import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import type {Coordinate, LatLon} from '../../models/geo';
import type {Place} from '../../models/place';
import {
  createLocalFrame,
  findNearestSegmentPoint,
  fromLocalPoint,
  METRES_PER_LAT_DEGREE,
  toLocalPoint,
} from './localFrame';
import {FRAME_ORIGIN} from './planeGeometry';
import {computeDistanceM, normalizeOffsetDeg} from './sphere';

/** Returns every ring of the footprint; none for a place that is mapped as a node. */
export function getFootprintRings(place: Place): LatLon[][] {
  return place.polygonRings ?? (place.polygon ? [place.polygon] : []);
}

/**
 * The only conversion from [lat, lon] to Turf's [lon, lat]. Longitudes are relative to the first
 * vertex, which keeps a ring across longitude 180° contiguous.
 */
function isInsideRing({lat, lon}: Coordinate, ring: LatLon[]): boolean {
  const toPosition = (vertex: LatLon): number[] => [
    normalizeOffsetDeg(vertex[1] - ring[0][1]),
    vertex[0],
  ];
  return booleanPointInPolygon(toPosition([lat, lon]), {
    type: 'Polygon',
    coordinates: [ring.map(toPosition)],
  });
}

/** Applies the even-odd rule, so a hole is outside. */
export function isInsideFootprint(position: Coordinate, place: Place): boolean {
  return getFootprintRings(place).filter(ring => isInsideRing(position, ring)).length % 2 === 1;
}

/** Returns the outline point nearest to `position`, or the place itself without a footprint. */
export function findNearestOutlinePoint(position: Coordinate, place: Place): Coordinate {
  const rings = getFootprintRings(place);
  if (rings.length === 0) {
    return {lat: place.lat, lon: place.lon};
  }
  const frame = createLocalFrame(position);
  let nearestPoint = FRAME_ORIGIN;
  let minSquaredDistance = Infinity;
  for (const ring of rings) {
    const vertices = ring.map(vertex => toLocalPoint(frame, vertex[0], vertex[1]));
    for (let index = 1; index < vertices.length; index++) {
      const point = findNearestSegmentPoint(vertices[index - 1], vertices[index]);
      const squaredDistance = point.eastM * point.eastM + point.northM * point.northM;
      if (squaredDistance < minSquaredDistance) {
        minSquaredDistance = squaredDistance;
        nearestPoint = point;
      }
    }
  }
  return fromLocalPoint(frame, nearestPoint);
}

/** Returns the distance that the app displays: to the nearest point of the footprint, 0 inside. */
export function computePlaceDistanceM(position: Coordinate, place: Place): number {
  return isInsideFootprint(position, place)
    ? 0
    : computeDistanceM(position, findNearestOutlinePoint(position, place));
}

/** Returns an upper bound of the footprint's distance from the place's own coordinate. */
export function computeExtentM(place: Place): number {
  let extentDeg = 0;
  for (const ring of getFootprintRings(place)) {
    for (let index = 1; index < ring.length; index++) {
      const latOffsetDeg = Math.abs(ring[index][0] - place.lat);
      extentDeg = Math.max(extentDeg, latOffsetDeg + Math.abs(ring[index][1] - place.lon));
    }
  }
  return extentDeg * METRES_PER_LAT_DEGREE;
}
