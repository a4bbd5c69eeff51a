import type * as ReactNativePermissions from 'react-native-permissions';
import type {IosLocationModule} from '../../../modules/ios-location';
import type {PermissionStatus, PermissionStatuses} from '../../models/permissions';
import type {Permissions} from './permissions';

const CAMERA = 'ios.permission.CAMERA';
const LOCATION = 'ios.permission.LOCATION_WHEN_IN_USE';

/** A key of `NSLocationTemporaryUsageDescriptionDictionary` in Info.plist. */
export const PRECISE_LOCATION_PURPOSE_KEY = 'IdentifyLandmarks';

type PermissionsLibrary = Pick<
  typeof ReactNativePermissions,
  'check' | 'checkLocationAccuracy' | 'openSettings' | 'request' | 'requestLocationAccuracy'
>;

/** `unavailable` is a restriction by Screen Time or a device profile, which Settings can lift. */
function convertStatus(status: ReactNativePermissions.PermissionStatus): PermissionStatus {
  return status === 'granted' || status === 'denied' ? status : 'blocked';
}

export function createIosPermissions(
  library: PermissionsLibrary,
  iosLocation: Pick<IosLocationModule, 'areServicesEnabled'>,
): Permissions {
  async function getLocationStatus(): Promise<PermissionStatuses['location']> {
    const status = convertStatus(await library.check(LOCATION));
    if (status === 'granted') {
      return (await library.checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
    }
    // With services off, the system prompt never appears and `request` never settles.
    return (await iosLocation.areServicesEnabled()) ? status : 'servicesDisabled';
  }

  async function getStatuses(): Promise<PermissionStatuses> {
    const [camera, location] = await Promise.all([library.check(CAMERA), getLocationStatus()]);
    return {camera: convertStatus(camera), location};
  }

  async function requestLocation(): Promise<void> {
    const status = await getLocationStatus();
    if (status === 'denied') {
      await library.request(LOCATION);
    } else if (status === 'approximate') {
      // It rejects when the system withholds the prompt, which leaves the status unchanged.
      await library
        .requestLocationAccuracy({purposeKey: PRECISE_LOCATION_PURPOSE_KEY})
        .catch(() => undefined);
    }
  }

  return {
    getStatuses,
    async requestPermission(name) {
      await (name === 'camera' ? library.request(CAMERA) : requestLocation());
      return getStatuses();
    },
    openAppSettings: () => library.openSettings(),
    // iOS has no public link to the Location Services switch.
    openLocationSettings: () => library.openSettings(),
  };
}
