import type {Target} from '../identification/target';
import type {CameraOrientation} from '../pose/orientation';
import type {Viewport} from '../pose/projection';
import {isAnchorInView, projectAnchor} from './labelAnchor';

export const FREE_LABEL_COUNT = 3;

/**
 * Returns up to `labelCap` of the `targets` that are in view. `targets` and the result are ordered
 * nearest first. `previousIds` are the places that have a label now.
 */
export function selectTargetsInView(
  targets: readonly Target[],
  orientation: CameraOrientation,
  viewport: Viewport,
  labelCap: number,
  previousIds: readonly string[],
): Target[] {
  const previousIdSet = new Set(previousIds);
  const selectedTargets: Target[] = [];
  for (let index = 0; index < targets.length && selectedTargets.length < labelCap; index++) {
    const target = targets[index];
    const point = projectAnchor(target.anchor, orientation, viewport);
    if (isAnchorInView(point, viewport, previousIdSet.has(target.place.id))) {
      selectedTargets.push(target);
    }
  }
  return selectedTargets;
}
