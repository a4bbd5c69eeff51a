import type {Building} from '../../models/place';
import {createLocalFrame, type LocalFrame, type LocalPoint, toLocalPoint} from '../geo/localFrame';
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
  ring: LocalPoint[];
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

function insertBuilding(grid: BuildingGrid, {id, polygon, heightM}: Building): void {
  const obstacle: Obstacle = {id, heightM: heightM ?? DEFAULT_BUILDING_HEIGHT_M, ring: []};
  let [westM, southM, eastM, northM] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < polygon.length; index++) {
    const vertex = toLocalPoint(grid.frame, polygon[index][0], polygon[index][1]);
    obstacle.ring.push(vertex);
    westM = Math.min(westM, vertex.eastM);
    eastM = Math.max(eastM, vertex.eastM);
    southM = Math.min(southM, vertex.northM);
    northM = Math.max(northM, vertex.northM);
  }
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
