import type {PermissionName} from '../../models/permissions';
import type {AppThunk} from '../store';
import {requestPermission} from './permissionActions';
import {updateSettings} from './settingsActions';

/** Requests each of `permissionNames` that is undecided, then finishes whatever the answers. */
export function completeOnboarding(permissionNames: PermissionName[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const name of permissionNames) {
      if (getState().permissions[name] === 'denied') {
        // A failed prompt counts as declined; the Camera screen offers it again.
        await dispatch(requestPermission(name)).catch(() => {});
      }
    }
    await dispatch(updateSettings({onboarded: true}));
  };
}
