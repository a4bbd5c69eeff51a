import type {Circle} from '../../models/geo';
import {computeDistanceM, normalizeOffsetDeg} from './sphere';

const GRID_CELLS_PER_DEGREE = 200;

/** Half the diagonal of a 0.005° cell at the equator is 393 m. */
const SNAP_MARGIN_M = 400;

function snapToGrid(angleDeg: number): number {
  return Math.round(angleDeg * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
}

/** Returns a circle that contains `circle` and whose centre lies on the 0.005° grid. */
export function snapCircle({center, radiusM}: Circle): Circle {
  return {
    center: {lat: snapToGrid(center.lat), lon: snapToGrid(normalizeOffsetDeg(center.lon))},
    radiusM: Math.ceil(radiusM) + SNAP_MARGIN_M,
  };
}

export function containsCircle(outer: Circle, inner: Circle): boolean {
  return computeDistanceM(outer.center, inner.center) + inner.radiusM <= outer.radiusM;
}
