import type {PositionSample} from '../../models/pose';
import type {Outline} from './outline';
import type {Target} from './target';

const MIN_EXIT_MARGIN_M = 5;
const MAX_EXIT_MARGIN_M = 15;

/** The first ring is the largest outer one. */
function computeAreaM2([ring]: Outline): number {
  let doubleAreaM2 = 0;
  for (let index = 1; index < ring.length; index++) {
    doubleAreaM2 +=
      ring[index - 1].eastM * ring[index].northM - ring[index].eastM * ring[index - 1].northM;
  }
  return Math.abs(doubleAreaM2) / 2;
}

/**
 * Returns the areas that contain the user, smallest first. One of `previousAreas` stays until the
 * user is outside it by more than the position's error, so that its edge causes no flicker.
 */
export function findContainingAreas(
  targets: Target[],
  {accuracyM}: PositionSample,
  previousAreas: readonly Target[],
): Target[] {
  const exitMarginM = Math.min(Math.max(accuracyM, MIN_EXIT_MARGIN_M), MAX_EXIT_MARGIN_M);
  return targets
    .filter(
      ({place, outline, distanceM}) =>
        distanceM <= exitMarginM &&
        place.kind === 'area' &&
        outline.length > 0 &&
        (distanceM === 0 || previousAreas.some(area => area.place.id === place.id)),
    )
    .sort((first, second) => computeAreaM2(first.outline) - computeAreaM2(second.outline));
}
