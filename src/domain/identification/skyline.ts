import type {LocalPoint} from '../../models/geo';
import {
  computeAcrossDistanceM,
  computeLocalDistanceM,
  createPolarPoint,
  intersectRing,
  NORTH,
} from '../geo/planeGeometry';
import {CAMERA_HEIGHT_M} from '../pose/orientation';
import type {SteppedTask} from '../steppedTask';
import {
  type BuildingGrid,
  CELL_SIZE_M,
  getCellIndex,
  getCellKey,
  getObstacleRing,
  type Obstacle,
} from './buildingGrid';

const RAY_COUNT = 360;
const RAYS_PER_STEP = 10;
/** The phone holds no buildings beyond this distance. */
const MAX_RAY_LENGTH_M = 1500;

/** A wall that rises above every nearer one on a ray. */
interface Occluder {
  buildingId: string;
  distanceM: number;
  /** The tangent of the elevation angle of its top. */
  slope: number;
}

/** The occluders around one viewpoint: one list per degree of bearing, nearest first. */
export type Skyline = Occluder[][];

/** `point` is in the grid's frame. */
export function findContainingBuilding(
  grid: BuildingGrid,
  point: LocalPoint,
): Obstacle | undefined {
  return grid.cells
    .get(getCellKey(getCellIndex(point.eastM), getCellIndex(point.northM)))
    ?.obstacles.find(
      obstacle =>
        computeLocalDistanceM(point, obstacle.center) <= obstacle.radiusM &&
        intersectRing(point, NORTH, getObstacleRing(grid, obstacle)).count % 2 === 1,
    );
}

/** Returns how far a ray travels until it leaves cell `index` along one axis. */
function computeCellExitM(originM: number, direction: number, index: number): number {
  const edgeM = (direction > 0 ? index + 1 : index) * CELL_SIZE_M;
  return direction === 0 ? Infinity : (edgeM - originM) / direction;
}

/** Returns the walls above `minHeightM` that the ray meets within `maxDistanceM`, nearest first. */
function findWalls(
  grid: BuildingGrid,
  obstacles: Obstacle[],
  origin: LocalPoint,
  direction: LocalPoint,
  minHeightM: number,
  maxDistanceM: number,
): Occluder[] {
  const walls: Occluder[] = [];
  for (let index = 0; index < obstacles.length; index++) {
    const {id, heightM, center, radiusM} = obstacles[index];
    if (heightM > minHeightM && computeAcrossDistanceM(origin, direction, center) <= radiusM) {
      const ring = getObstacleRing(grid, obstacles[index]);
      const {distanceM, count} = intersectRing(origin, direction, ring);
      // A building that contains the viewpoint is a roof or a position error, and is ignored.
      if (distanceM <= maxDistanceM && count % 2 === 0) {
        walls.push({buildingId: id, distanceM, slope: (heightM - CAMERA_HEIGHT_M) / distanceM});
      }
    }
  }
  return walls.sort((first, second) => first.distanceM - second.distanceM);
}

/** Visits the cells along the ray, skipping those too low to rise above what is in front. */
function traceRay(grid: BuildingGrid, origin: LocalPoint, direction: LocalPoint): Occluder[] {
  const occluders: Occluder[] = [];
  let column = getCellIndex(origin.eastM);
  let row = getCellIndex(origin.northM);
  let columnExitM = computeCellExitM(origin.eastM, direction.eastM, column);
  let rowExitM = computeCellExitM(origin.northM, direction.northM, row);
  let entryM = 0;
  let maxSlope = 0;
  while (entryM < MAX_RAY_LENGTH_M && CAMERA_HEIGHT_M + maxSlope * entryM < grid.maxHeightM) {
    const cell = grid.cells.get(getCellKey(column, row));
    const exitM = Math.min(columnExitM, rowExitM);
    const occludedHeightM = CAMERA_HEIGHT_M + maxSlope * entryM;
    if (cell && cell.maxHeightM > occludedHeightM) {
      for (const wall of findWalls(
        grid,
        cell.obstacles,
        origin,
        direction,
        occludedHeightM,
        exitM,
      )) {
        if (wall.slope > maxSlope) {
          maxSlope = wall.slope;
          occluders.push(wall);
        }
      }
    }
    entryM = exitM;
    if (columnExitM < rowExitM) {
      column += Math.sign(direction.eastM);
      columnExitM += CELL_SIZE_M / Math.abs(direction.eastM);
    } else {
      row += Math.sign(direction.northM);
      rowExitM += CELL_SIZE_M / Math.abs(direction.northM);
    }
  }
  return occluders;
}

/** `origin` is in the grid's frame. */
export function* traceSkyline(grid: BuildingGrid, origin: LocalPoint): SteppedTask<Skyline> {
  const skyline: Skyline = [];
  for (let bearingDeg = 0; bearingDeg < RAY_COUNT; bearingDeg++) {
    skyline.push(traceRay(grid, origin, createPolarPoint(bearingDeg, 1)));
    if (bearingDeg % RAYS_PER_STEP === 0) {
      yield;
    }
  }
  return skyline;
}

/**
 * Returns the slope below which buildings nearer than `distanceM` block the view along
 * `bearingDeg`; -Infinity when there are none. The building `ownBuildingId` does not count.
 */
export function findOccludedSlope(
  skyline: Skyline,
  bearingDeg: number,
  distanceM: number,
  ownBuildingId: string | undefined,
): number {
  const occluders = skyline[Math.round(bearingDeg) % RAY_COUNT];
  let slope = -Infinity;
  for (let index = 0; index < occluders.length && occluders[index].distanceM < distanceM; index++) {
    if (occluders[index].buildingId !== ownBuildingId) {
      slope = occluders[index].slope;
    }
  }
  return slope;
}
