import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import type {Coordinate, LatLon} from '../../models/geo';
import type {Place} from '../../models/place';
import {
  createLocalFrame,
  findNearestSegmentPoint,
  fromLocalPoint,
  toLocalPoint,
} from './localFrame';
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
  const frame = createLocalFrame(position);
  let nearestPoint = null;
  let minSquaredDistance = Infinity;
  for (const ring of getFootprintRings(place)) {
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
  return nearestPoint ? fromLocalPoint(frame, nearestPoint) : {lat: place.lat, lon: place.lon};
}

/** Returns the distance that the app displays: to the nearest point of the footprint, 0 inside. */
export function computePlaceDistanceM(position: Coordinate, place: Place): number {
  return isInsideFootprint(position, place)
    ? 0
    : computeDistanceM(position, findNearestOutlinePoint(position, place));
}
