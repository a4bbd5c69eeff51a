import type {PermissionName} from '../../models/permissions';
import {permissionsChanged} from '../slices/permissionsSlice';
import type {AppThunk} from '../store';

export function refreshPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    dispatch(permissionsChanged(await services.permissions.getStatuses()));
  };
}

export function requestPermission(name: PermissionName): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    dispatch(permissionsChanged(await services.permissions.requestPermission(name)));
  };
}
