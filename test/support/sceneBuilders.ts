import {runToCompletion} from '../../dev/evaluation/runToCompletion';
import {computeAttitude} from '../../dev/simulation/computeAttitude';
import {buildBuildingGrid} from '../../src/domain/identification/buildingGrid';
import {rankCandidates} from '../../src/domain/identification/rankCandidates';
import {buildScene} from '../../src/domain/identification/scene';
import {computeCameraOrientation} from '../../src/domain/pose/orientation';
import {createViewport} from '../../src/domain/pose/projection';
import {buildPlace, buildRectangle, ORIGIN} from './builders';

export const VIEWPORT = createViewport(390, 844, 67);

export function buildOrientation(headingDeg, pitchDeg = 0, rollDeg = 0) {
  return computeCameraOrientation(computeAttitude(headingDeg, pitchDeg, rollDeg), 0);
}

/** A place mapped as a node, 5 m tall. Its name is also its id. */
export function buildStatue(name, eastM, northM, overrides = {}) {
  const size = {estimatedHeightM: 5, estimatedWidthM: 2};
  return buildPlace({id: name, name, eastM, northM, ...size, ...overrides});
}

/** A solid place, 13 m tall, on the rectangle `bounds`. Its name is also its id. */
export function buildSolid(name, bounds, overrides = {}) {
  return buildPlace({
    id: name,
    name,
    category: 'building',
    eastM: (bounds.westM + bounds.eastM) / 2,
    northM: (bounds.southM + bounds.northM) / 2,
    polygon: buildRectangle(bounds),
    estimatedHeightM: 13,
    ...overrides,
  });
}

export function buildSquare(name, bounds, overrides = {}) {
  const ground = {category: 'square', kind: 'area', estimatedHeightM: null};
  return buildSolid(name, bounds, {...ground, ...overrides});
}

export function buildBuilding(bounds, heightM = null, id = JSON.stringify(bounds)) {
  return {id, polygon: buildRectangle(bounds), heightM};
}

export function buildTestScene({
  places,
  buildings = [],
  position = ORIGIN,
  accuracyM = 5,
  previousAreas = [],
}) {
  const grid = runToCompletion(buildBuildingGrid(buildings));
  return runToCompletion(buildScene({...position, accuracyM, at: 0}, places, grid, previousAreas));
}

/** Returns the candidates' names in rank order. The camera is level and faces north by default. */
export function rankNames({headingDeg = 0, headingAccuracyDeg = 5, pitchDeg = 0, ...surroundings}) {
  const aim = {headingDeg, headingAccuracyDeg, pitchDeg};
  return rankCandidates(buildTestScene(surroundings), aim).map(({place}) => place.name);
}
