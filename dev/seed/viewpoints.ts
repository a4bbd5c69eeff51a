import {createLocalFrame, fromLocalPoint} from '../../src/domain/geo/localFrame';
import type {Coordinate} from '../../src/models/geo';

export interface Viewpoint extends Coordinate {
  headingDeg: number;
  pitchDeg: number;
}

const TOWN_FRAME = createLocalFrame({lat: 47.5, lon: -12.5});

/** Builds a viewpoint from offsets to the north end of Saltmarket Square. */
export function createViewpoint(
  eastM: number,
  northM: number,
  headingDeg: number,
  pitchDeg: number = 3,
): Viewpoint {
  return {...fromLocalPoint(TOWN_FRAME, {eastM, northM}), headingDeg, pitchDeg};
}

/** Poses in the seed town, named by what the camera faces. */
export const VIEWPOINTS = {
  /** In Saltmarket Square, 200 m south of Fort Halcyon. */
  fort: createViewpoint(0, 0, 0),
  /** On Admiralty Mall, 200 m south of the Harbour Memorial. */
  memorial: createViewpoint(-400, -300, 0),
  /** In Saltmarket Square, 40 m east of Mariners' Column. */
  column: createViewpoint(40, -40, 270, 10),
  /** In Saltmarket Square, with no landmark in the cone. */
  emptySquare: createViewpoint(40, -60, 180),
  /** On Harbour Street, a 440 m walk from the far end of Long Pier. */
  pier: createViewpoint(104, 20, 90, -8),
  /** Inside the covered area, over 2 km from every place. */
  openSea: createViewpoint(2900, -1900, 0),
  /** Outside the covered area. */
  uncovered: createViewpoint(40_000, 40_000, 0),
} satisfies Record<string, Viewpoint>;
