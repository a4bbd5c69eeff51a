import type {AppThunk} from '../store';
import {refreshPermissions} from './permissionActions';
import {loadEntitlement} from './purchaseActions';
import {loadSettings} from './settingsActions';

/** Loads what the first screen needs, all of it local. A failed step leaves its defaults. */
export function loadLaunchState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    await Promise.allSettled([
      services.loadFonts(),
      dispatch(loadSettings()),
      dispatch(loadEntitlement()),
      dispatch(refreshPermissions()),
    ]);
  };
}
