import type {Scene} from '../domain/identification/scene';
import {isCalibrationNeeded} from '../domain/pose/orientation';
import type {AreaStatus} from '../models/area';
import {useAppSelector} from '../redux/hooks';
import {selectLacksCameraOrLocation} from '../redux/selectors/selectLacksCameraOrLocation';
import {useScenePlacesStatus} from './useScenePlacesStatus';

const WEAK_GPS_ACCURACY_M = 25;

export type CameraStatus =
  'permission' | 'calibration' | 'locating' | AreaStatus | 'noPlaces' | 'weakGps';

/** Returns the most pressing of the Camera screen's conditions; `ready` when there is none. */
export function useCameraStatus(scene: Scene | null, headingAccuracyDeg: number): CameraStatus {
  const lacksPermission = useAppSelector(selectLacksCameraOrLocation);
  const placesStatus = useScenePlacesStatus(scene);
  if (lacksPermission) {
    return 'permission';
  }
  if (isCalibrationNeeded(headingAccuracyDeg)) {
    return 'calibration';
  }
  if (!scene) {
    return 'locating';
  }
  if (placesStatus !== 'ready') {
    return placesStatus;
  }
  if (scene.targets.length === 0 && scene.containingAreas.length === 0) {
    return 'noPlaces';
  }
  return scene.position.accuracyM > WEAK_GPS_ACCURACY_M ? 'weakGps' : 'ready';
}
