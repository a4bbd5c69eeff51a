import type {LocalPoint} from '../../models/geo';
import type {PositionSample} from '../../models/pose';
import {toLocalPoint} from '../geo/localFrame';
import {createPolarPoint, FRAME_ORIGIN} from '../geo/planeGeometry';
import type {SteppedTask} from '../steppedTask';
import type {BuildingGrid} from './buildingGrid';
import {findContainingBuilding, type Skyline, traceSkyline} from './skyline';

const OFFSET_BEARINGS_DEG = [0, 90, 180, 270];
/** The accuracy is the radius of a 68% circle; the typical error is smaller. */
const OFFSET_PER_ACCURACY = 0.75;
const MIN_OFFSET_M = 2;
/** Farther out, a viewpoint would lie in another street. */
const MAX_OFFSET_M = 15;

/** A point at which the user may really stand. */
export interface Viewpoint {
  /** From the reported position. */
  offset: LocalPoint;
  /** Null without building data. */
  skyline: Skyline | null;
}

/** Returns the reported position and points around it, without those that lie in a building. */
export function* traceViewpoints(
  position: PositionSample,
  grid: BuildingGrid | null,
): SteppedTask<Viewpoint[]> {
  const radiusM = Math.min(
    Math.max(position.accuracyM * OFFSET_PER_ACCURACY, MIN_OFFSET_M),
    MAX_OFFSET_M,
  );
  const offsets = [
    FRAME_ORIGIN,
    ...OFFSET_BEARINGS_DEG.map(bearingDeg => createPolarPoint(bearingDeg, radiusM)),
  ];
  if (!grid) {
    return offsets.map(offset => ({offset, skyline: null}));
  }
  const center = toLocalPoint(grid.frame, position.lat, position.lon);
  const toGridPoint = ({eastM, northM}: LocalPoint): LocalPoint => ({
    eastM: center.eastM + eastM,
    northM: center.northM + northM,
  });
  const outdoorOffsets = offsets.filter(
    offset => !findContainingBuilding(grid, toGridPoint(offset)),
  );
  const viewpoints: Viewpoint[] = [];
  for (const offset of outdoorOffsets.length > 0 ? outdoorOffsets : [FRAME_ORIGIN]) {
    viewpoints.push({offset, skyline: yield* traceSkyline(grid, toGridPoint(offset))});
  }
  return viewpoints;
}
