import type {RootState} from '../rootReducer';
import {selectCameraPermission} from '../slices/permissionsSlice';
import {selectLocationProblem} from './selectLocationProblem';

export function selectLacksCameraOrLocation(state: RootState): boolean {
  return selectCameraPermission(state) !== 'granted' || selectLocationProblem(state) !== null;
}
