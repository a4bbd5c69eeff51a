import type {LatLon, LocalFrame, LocalPoint} from '../../models/geo';
import type {Building} from '../../models/place';
import {createLocalFrame, toLocalPoint} from '../geo/localFrame';
import {toCoordinate} from '../geo/sphere';
import {forEachInSteps, type SteppedTask} from '../steppedTask';

/** Three to four storeys. */
const DEFAULT_BUILDING_HEIGHT_M = 13;
export const CELL_SIZE_M = 50;
const BUILDINGS_PER_STEP = 100;
/** Larger than any row index, so that each cell has its own key. */
const KEYS_PER_COLUMN = 2 ** 15;

export interface Obstacle {
  id: string;
  heightM: number;
  polygon: LatLon[];
  /** `polygon` in the grid's frame, once `getObstacleRing` has needed it. */
  ring: LocalPoint[] | null;
  /** A circle around the polygon, which most rays miss. */
  center: LocalPoint;
  radiusM: number;
}

interface GridCell {
  maxHeightM: number;
  obstacles: Obstacle[];
}

/** A spatial index of buildings. It does not depend on the user's position. */
export interface BuildingGrid {
  frame: LocalFrame;
  cells: Map<number, GridCell>;
  maxHeightM: number;
}

export function getCellKey(column: number, row: number): number {
  return column * KEYS_PER_COLUMN + row;
}

export function getCellIndex(coordinateM: number): number {
  return Math.floor(coordinateM / CELL_SIZE_M);
}

/** Most buildings are occluded by nearer ones, so their rings are never projected or held. */
export function getObstacleRing({frame}: BuildingGrid, obstacle: Obstacle): LocalPoint[] {
  obstacle.ring ??= obstacle.polygon.map(vertex => toLocalPoint(frame, vertex[0], vertex[1]));
  return obstacle.ring;
}

function insertBuilding(grid: BuildingGrid, {id, polygon, heightM}: Building): void {
  let westM = Infinity;
  let southM = Infinity;
  let eastM = -Infinity;
  let northM = -Infinity;
  for (let index = 1; index < polygon.length; index++) {
    const vertex = toLocalPoint(grid.frame, polygon[index][0], polygon[index][1]);
    westM = Math.min(westM, vertex.eastM);
    eastM = Math.max(eastM, vertex.eastM);
    southM = Math.min(southM, vertex.northM);
    northM = Math.max(northM, vertex.northM);
  }
  const obstacle: Obstacle = {
    id,
    heightM: heightM ?? DEFAULT_BUILDING_HEIGHT_M,
    polygon,
    ring: null,
    center: {eastM: (westM + eastM) / 2, northM: (southM + northM) / 2},
    radiusM: Math.hypot(eastM - westM, northM - southM) / 2,
  };
  for (let column = getCellIndex(westM); column * CELL_SIZE_M <= eastM; column++) {
    for (let row = getCellIndex(southM); row * CELL_SIZE_M <= northM; row++) {
      const key = getCellKey(column, row);
      const cell = grid.cells.get(key) ?? {maxHeightM: 0, obstacles: []};
      cell.obstacles.push(obstacle);
      cell.maxHeightM = Math.max(cell.maxHeightM, obstacle.heightM);
      grid.cells.set(key, cell);
    }
  }
  grid.maxHeightM = Math.max(grid.maxHeightM, obstacle.heightM);
}

export function* buildBuildingGrid(buildings: readonly Building[]): SteppedTask<BuildingGrid> {
  const origin = toCoordinate(buildings[0]?.polygon[0] ?? [0, 0]);
  const grid: BuildingGrid = {frame: createLocalFrame(origin), cells: new Map(), maxHeightM: 0};
  yield* forEachInSteps(buildings, BUILDINGS_PER_STEP, building => insertBuilding(grid, building));
  return grid;
}
