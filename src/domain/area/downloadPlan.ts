import type {Circle} from '../../models/geo';
import type {Place} from '../../models/place';
import {createLocalFrame, fromLocalPoint} from '../geo/localFrame';
import {computeDistanceM} from '../geo/sphere';

const MIN_DOWNLOAD_RADIUS_M = 700;
export const MAX_DOWNLOAD_RADIUS_M = 3000;
const DOWNLOADED_SOURCE_COUNT = 50;

/** A query of this radius contains a square cell of `CELL_SIZE_M`. */
const BUILDING_QUERY_RADIUS_M = 1100;
const CELL_SIZE_M = 1500;

export function clampDownloadCircle({center, radiusM}: Circle): Circle {
  return {
    center,
    radiusM: Math.min(Math.max(radiusM, MIN_DOWNLOAD_RADIUS_M), MAX_DOWNLOAD_RADIUS_M),
  };
}

/** Returns building queries that together cover `circle`. */
export function planBuildingQueries({center, radiusM}: Circle): Circle[] {
  if (radiusM <= BUILDING_QUERY_RADIUS_M) {
    return [{center, radiusM: BUILDING_QUERY_RADIUS_M}];
  }
  const frame = createLocalFrame(center);
  const maxCellIndex = Math.round(radiusM / CELL_SIZE_M);
  const cellOffsetsM = Array.from(
    {length: 2 * maxCellIndex + 1},
    (_, index) => (index - maxCellIndex) * CELL_SIZE_M,
  );
  const computeGapM = (offsetM: number): number => Math.max(0, Math.abs(offsetM) - CELL_SIZE_M / 2);
  return cellOffsetsM
    .flatMap(eastM => cellOffsetsM.map(northM => ({eastM, northM})))
    .filter(({eastM, northM}) => Math.hypot(computeGapM(eastM), computeGapM(northM)) < radiusM)
    .map(point => ({center: fromLocalPoint(frame, point), radiusM: BUILDING_QUERY_RADIUS_M}));
}

/** Returns the places of `circle` whose full sources a download stores. */
export function selectNotablePlaces(places: Place[], {center, radiusM}: Circle): Place[] {
  return places
    .filter(place => computeDistanceM(center, place) <= radiusM)
    .sort((first, second) => second.notability - first.notability)
    .slice(0, DOWNLOADED_SOURCE_COUNT);
}
