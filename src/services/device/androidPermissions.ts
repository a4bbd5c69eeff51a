import type {Linking} from 'react-native';
import type * as ReactNativePermissions from 'react-native-permissions';
import type {PermissionName, PermissionStatus, PermissionStatuses} from '../../models/permissions';
import type {Permissions} from './permissions';

const CAMERA = 'android.permission.CAMERA';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

/** Android 12 ignores a request for fine location that lacks coarse location. */
const REQUESTS: Record<PermissionName, ReactNativePermissions.AndroidPermission[]> = {
  camera: [CAMERA],
  location: [FINE_LOCATION, COARSE_LOCATION],
};

type PermissionsLibrary = Pick<
  typeof ReactNativePermissions,
  'checkMultiple' | 'openSettings' | 'requestMultiple'
>;

export function createAndroidPermissions(
  library: PermissionsLibrary,
  linking: Pick<typeof Linking, 'sendIntent'>,
): Permissions {
  // Android reveals that a permission is blocked only in the result of a request.
  const refusals: Record<PermissionName, PermissionStatus> = {camera: 'denied', location: 'denied'};

  async function getStatuses(): Promise<PermissionStatuses> {
    const statuses = await library.checkMultiple([CAMERA, FINE_LOCATION, COARSE_LOCATION]);
    const withoutFineLocation =
      statuses[COARSE_LOCATION] === 'granted' ? 'approximate' : refusals.location;
    return {
      camera: statuses[CAMERA] === 'granted' ? 'granted' : refusals.camera,
      location: statuses[FINE_LOCATION] === 'granted' ? 'granted' : withoutFineLocation,
    };
  }

  return {
    getStatuses,
    async requestPermission(name) {
      const results = await library.requestMultiple(REQUESTS[name]);
      refusals[name] = Object.values(results).includes('blocked') ? 'blocked' : 'denied';
      return getStatuses();
    },
    openAppSettings: () => library.openSettings(),
    openLocationSettings: () => linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
}
