import type Geolocation from '@react-native-community/geolocation';
import type {GeolocationError} from '@react-native-community/geolocation';
import type {IosLocationModule, IosPositionEvent} from '../../../modules/ios-location';
import type {PositionSample} from '../../models/pose';
import type {Unsubscribe} from '../unsubscribe';
import type {Location, PositionWatch} from './location';

export const RESTART_DELAY_MS = 5000;
const MAX_CACHED_POSITION_AGE_MS = 10_000;

/** The default `distanceFilter` is 100 m, with which a user who stands still gets no samples. */
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  maximumAge: MAX_CACHED_POSITION_AGE_MS,
};

/** Android's errors share one code, so only the message tells disabled services from no signal. */
export const SERVICES_DISABLED_MESSAGES = [
  'Location not available (FusedLocationProvider/settings).',
  'No location provider available.',
];

type GeolocationLibrary = Pick<
  typeof Geolocation,
  'clearWatch' | 'setRNConfiguration' | 'watchPosition'
>;

/** Returns a handler for the positions of one native watch. */
function createPositionHandler(
  onSample: (sample: PositionSample) => void,
): (position: IosPositionEvent) => void {
  let isFirst = true;
  return ({coords, timestamp}) => {
    const now = Date.now();
    // iOS begins with its last known position. Later timestamps may come from the GPS clock.
    const isStale = isFirst && now - timestamp > MAX_CACHED_POSITION_AGE_MS;
    isFirst = false;
    // iOS marks an invalid position with a negative accuracy.
    if (!isStale && coords.accuracy >= 0) {
      onSample({lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, at: now});
    }
  };
}

/** All watches share one native watch, since the library gives overlapping ones the same id. */
export function createGeolocationLocation(
  geolocation: GeolocationLibrary,
  iosLocation: IosLocationModule | null,
): Location {
  const watches = new Set<PositionWatch>();
  let watchId = 0;
  let nativeState: 'stopped' | 'starting' | 'running' = 'stopped';
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelRestart(): void {
    clearTimeout(restartTimer);
    restartTimer = undefined;
  }

  function handleSample(sample: PositionSample): void {
    cancelRestart();
    watches.forEach(watch => watch.onSample(sample));
    confirmNativeStart();
  }

  /** Android checks location services only when a watch starts, and never resumes a failed one. */
  function handleError({message}: GeolocationError): void {
    restartTimer ??= setTimeout(() => {
      stopNativeWatch();
      startNativeWatch();
    }, RESTART_DELAY_MS);
    if (SERVICES_DISABLED_MESSAGES.includes(message)) {
      watches.forEach(watch => watch.onServicesDisabled());
    }
    confirmNativeStart();
  }

  function startNativeWatch(): void {
    const handlePosition = createPositionHandler(handleSample);
    nativeState = 'starting';
    watchId = geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
  }

  function stopNativeWatch(): void {
    cancelRestart();
    nativeState = 'stopped';
    geolocation.clearWatch(watchId);
  }

  /**
   * Android starts a watch asynchronously, and a stop before that leaves the GPS on for good. So a
   * watch is stopped only after its first sample or error.
   */
  function stopUnusedNativeWatch(): void {
    if (watches.size === 0 && nativeState === 'running') {
      stopNativeWatch();
    }
  }

  function confirmNativeStart(): void {
    if (nativeState === 'starting') {
      nativeState = 'running';
      stopUnusedNativeWatch();
    }
  }

  function addWatch(watch: PositionWatch): Unsubscribe {
    watches.add(watch);
    if (nativeState === 'stopped') {
      startNativeWatch();
    }
    return () => {
      watches.delete(watch);
      stopUnusedNativeWatch();
    };
  }

  // Without Play services the library falls back to the GPS receiver alone.
  geolocation.setRNConfiguration({skipPermissionRequests: true, locationProvider: 'playServices'});

  return {
    watchPosition(watch) {
      // On Android the foreground service keeps the ordinary watch running.
      if (!watch.continuesInBackground || !iosLocation) {
        return addWatch(watch);
      }
      const handlePosition = createPositionHandler(watch.onSample);
      const subscription = iosLocation.addListener('onPosition', handlePosition);
      return () => subscription.remove();
    },
  };
}
