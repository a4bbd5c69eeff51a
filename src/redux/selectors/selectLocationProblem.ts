import type {RootState} from '../rootReducer';

export type LocationProblem = 'denied' | 'blocked' | 'approximate' | 'servicesDisabled';

/** Returns why no position can be had, or null when one is available or on its way. */
export function selectLocationProblem({permissions, position}: RootState): LocationProblem | null {
  if (permissions.location !== 'granted') {
    return permissions.location;
  }
  return position.areServicesDisabled ? 'servicesDisabled' : null;
}
