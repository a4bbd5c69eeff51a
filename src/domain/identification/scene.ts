import type {Place} from '../../models/place';
import type {PositionSample} from '../../models/pose';
import {createLocalFrame} from '../geo/localFrame';
import {forEachInSteps, type SteppedTask} from '../steppedTask';
import type {BuildingGrid} from './buildingGrid';
import {findPossibleAreas, selectContainingAreas} from './containingAreas';
import {createTarget, isOpenGround, MAX_TARGET_DISTANCE_M, type Target} from './target';
import {traceViewpoints} from './viewpoints';

const PLACES_PER_STEP = 10;
const DISTANCE_BAND_M = 50;

/** What surrounds one position. Aiming and labels only read it. */
export interface Scene {
  position: PositionSample;
  /** The places that it was built from, in range or not. */
  places: readonly Place[];
  /** Smallest first. */
  containingAreas: Target[];
  /** Squares and parks whose edge is within the position's error; they are also in `targets`. */
  adjacentAreas: Target[];
  /** Every place in range but `containingAreas`, nearest first. */
  targets: Target[];
  viewpointCount: number;
}

/** `grid` is null without building data. `previousAreas` are those of the previous scene. */
export function* buildScene(
  position: PositionSample,
  places: readonly Place[],
  grid: BuildingGrid | null,
  previousAreas: readonly Target[] = [],
): SteppedTask<Scene> {
  const viewpoints = yield* traceViewpoints(position, grid);
  const observer = {frame: createLocalFrame(position), viewpoints, grid};

  // One sort of all targets would be too long a step, so each band of distances is sorted alone.
  const bands = Array.from(
    {length: MAX_TARGET_DISTANCE_M / DISTANCE_BAND_M + 1},
    (): Target[] => [],
  );
  yield* forEachInSteps(places, PLACES_PER_STEP, place => {
    const target = createTarget(place, observer);
    if (target) {
      bands[Math.floor(target.distanceM / DISTANCE_BAND_M)].push(target);
    }
  });
  yield* forEachInSteps(bands, 1, band =>
    band.sort((first, second) => first.distanceM - second.distanceM),
  );

  const [nearestBand, ...otherBands] = bands;
  const possibleAreas = findPossibleAreas(nearestBand, position);
  const containingAreas = selectContainingAreas(possibleAreas, previousAreas);
  const adjacentAreas = possibleAreas.filter(
    area => !containingAreas.includes(area) && isOpenGround(area.place),
  );
  const targets = nearestBand
    .filter(target => !containingAreas.includes(target))
    .concat(...otherBands);
  return {
    position,
    places,
    containingAreas,
    adjacentAreas,
    targets,
    viewpointCount: viewpoints.length,
  };
}
