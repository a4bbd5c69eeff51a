import {useMemo, useState} from 'react';
import {computeDistanceM} from '../domain/geo/sphere';
import {buildBuildingGrid, type BuildingGrid} from '../domain/identification/buildingGrid';
import {buildScene, type Scene} from '../domain/identification/scene';
import type {SteppedTask} from '../domain/steppedTask';
import type {Building, Place} from '../models/place';
import type {PositionSample} from '../models/pose';
import {useAppSelector} from '../redux/hooks';
import {selectBuildings, selectPlaces} from '../redux/slices/placesSlice';
import {selectPosition} from '../redux/slices/positionSlice';
import {useIsScreenActive} from './useIsScreenActive';
import {useSteppedResult} from './useSteppedResult';

const MIN_POSITION_CHANGE_M = 1;
const MIN_ACCURACY_CHANGE_M = 3;
/** Farther from the user, a scene that is being replaced would give wrong answers meanwhile. */
const MAX_SCENE_OFFSET_M = 100;
const NO_BUILDINGS: readonly Building[] = [];

interface SceneInput {
  position: PositionSample | null;
  places: readonly Place[];
  grid: BuildingGrid | null;
}

function isSamePosition(first: PositionSample | null, second: PositionSample | null): boolean {
  return first && second
    ? computeDistanceM(first, second) < MIN_POSITION_CHANGE_M &&
        Math.abs(first.accuracyM - second.accuracyM) < MIN_ACCURACY_CHANGE_M
    : first === second;
}

function* buildSceneIfLocated(
  {position, places, grid}: SceneInput,
  previousScene: Scene | null,
): SteppedTask<Scene | null> {
  return position && (yield* buildScene(position, places, grid, previousScene?.containingAreas));
}

/** Returns what surrounds the user, rebuilt when the position or the data changes. */
export function useScene(): Scene | null {
  const isActive = useIsScreenActive();
  // Other screens also update the position, which must not rebuild a scene that nobody sees.
  const position = useAppSelector(
    selectPosition,
    (first, second) => !isActive || isSamePosition(first, second),
  );
  const places = useAppSelector(selectPlaces);
  const buildings = useAppSelector(selectBuildings);
  // Indexing the buildings takes as long as a scene, so it waits for the first labels.
  const [hasLabels, setHasLabels] = useState(false);
  const grid = useSteppedResult(hasLabels ? buildings : NO_BUILDINGS, buildBuildingGrid);
  const input = useMemo(() => ({position, places, grid}), [position, places, grid]);
  const scene = useSteppedResult<SceneInput, Scene | null>(input, buildSceneIfLocated);
  if (!hasLabels && scene && scene.targets.length > 0) {
    setHasLabels(true);
  }
  const isCurrent =
    position && scene && computeDistanceM(position, scene.position) <= MAX_SCENE_OFFSET_M;
  return isCurrent ? scene : null;
}
