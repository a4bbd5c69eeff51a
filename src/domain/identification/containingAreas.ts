import type {PositionSample} from '../../models/pose';
import type {Outline} from './outline';
import type {Target} from './target';

const MIN_EDGE_MARGIN_M = 5;
const MAX_EDGE_MARGIN_M = 15;

/** The first ring is the largest outer one. */
function computeAreaM2([ring]: Outline): number {
  let doubleAreaM2 = 0;
  for (let index = 1; index < ring.length; index++) {
    doubleAreaM2 +=
      ring[index - 1].eastM * ring[index].northM - ring[index].eastM * ring[index - 1].northM;
  }
  return Math.abs(doubleAreaM2) / 2;
}

/** Returns the areas that contain the user or may do so, given the position's error; smallest first. */
export function findPossibleAreas(targets: Target[], {accuracyM}: PositionSample): Target[] {
  const marginM = Math.min(Math.max(accuracyM, MIN_EDGE_MARGIN_M), MAX_EDGE_MARGIN_M);
  return targets
    .filter(
      ({place, outline, distanceM}) =>
        distanceM <= marginM && place.kind === 'area' && outline.length > 0,
    )
    .sort((first, second) => computeAreaM2(first.outline) - computeAreaM2(second.outline));
}

/** One of `previousAreas` stays for as long as it is possible, so that its edge causes no flicker. */
export function selectContainingAreas(
  possibleAreas: Target[],
  previousAreas: readonly Target[],
): Target[] {
  return possibleAreas.filter(
    ({place, distanceM}) =>
      distanceM === 0 || previousAreas.some(area => area.place.id === place.id),
  );
}
