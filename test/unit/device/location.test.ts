import {readdirSync, readFileSync} from 'node:fs';
import {
  createGeolocationLocation,
  RESTART_DELAY_MS,
  SERVICES_DISABLED_MESSAGES,
} from '../../../src/services/device/geolocationLocation';
import {createEventModule} from '../../fakes/createEventModule';

describe('the position', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function buildPosition({accuracy = 5, ageMs = 0} = {}) {
    return {coords: {latitude: 35.9, longitude: 14.5, accuracy}, timestamp: Date.now() - ageMs};
  }

  function createLocation(iosLocation = null) {
    const geolocation = {
      activeWatch: null,
      setRNConfiguration() {},
      watchPosition: jest.fn((emitPosition, emitError, options) => {
        geolocation.activeWatch = {emitPosition, emitError, options};
        return 1000;
      }),
      clearWatch() {
        geolocation.activeWatch = null;
      },
    };
    const location = createGeolocationLocation(geolocation, iosLocation);
    function startWatch(continuesInBackground = false) {
      const watch = {continuesInBackground, onSample: jest.fn(), onServicesDisabled: jest.fn()};
      return {...watch, stop: location.watchPosition(watch)};
    }
    return {geolocation, startWatch};
  }

  test('is reported with its accuracy', () => {
    const {geolocation, startWatch} = createLocation();
    const {onSample} = startWatch();

    geolocation.activeWatch.emitPosition(buildPosition());

    expect(onSample).toHaveBeenCalledWith({lat: 35.9, lon: 14.5, accuracyM: 5, at: Date.now()});
  });

  test('is requested every second without a distance filter, for a user who stands still', () => {
    const {geolocation, startWatch} = createLocation();

    startWatch();

    expect(geolocation.activeWatch.options).toMatchObject({distanceFilter: 0, interval: 1000});
  });

  test.each([
    ['an old cached position', {ageMs: 600_000}],
    ['an invalid position', {accuracy: -1}],
  ])('skips %s', (_title, position) => {
    const {geolocation, startWatch} = createLocation();
    const {onSample} = startWatch();

    geolocation.activeWatch.emitPosition(buildPosition(position));

    expect(onSample).not.toHaveBeenCalled();
  });

  test('is still reported on a phone whose clock is ahead of the GPS clock', () => {
    const {geolocation, startWatch} = createLocation();
    const {onSample} = startWatch();

    geolocation.activeWatch.emitPosition(buildPosition({ageMs: 600_000}));
    geolocation.activeWatch.emitPosition(buildPosition({ageMs: 600_000}));

    expect(onSample).toHaveBeenCalledTimes(1);
  });

  test('keeps one native watch until the last watch stops', () => {
    const {geolocation, startWatch} = createLocation();
    const [first, second] = [startWatch(), startWatch()];
    geolocation.activeWatch.emitPosition(buildPosition());

    first.stop();
    expect(geolocation.activeWatch).not.toBeNull();
    second.stop();

    expect(geolocation.activeWatch).toBeNull();
    expect(geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  test('a watch that is stopped while it starts ends at its first sample', () => {
    const {geolocation, startWatch} = createLocation();
    startWatch().stop();

    geolocation.activeWatch.emitPosition(buildPosition());

    expect(geolocation.activeWatch).toBeNull();
  });

  test('resumes after location services were switched off', () => {
    const {geolocation, startWatch} = createLocation();
    const {onServicesDisabled} = startWatch();

    geolocation.activeWatch.emitError({code: 2, message: SERVICES_DISABLED_MESSAGES[0]});
    jest.advanceTimersByTime(RESTART_DELAY_MS);

    expect(onServicesDisabled).toHaveBeenCalledTimes(1);
    expect(geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  test('a lost signal is not reported as disabled services', () => {
    const {geolocation, startWatch} = createLocation();
    const {onServicesDisabled} = startWatch();

    const message = 'Location not available (FusedLocationProvider).';
    geolocation.activeWatch.emitError({code: 2, message});

    expect(onServicesDisabled).not.toHaveBeenCalled();
  });

  test('a stopped watch is not restarted', () => {
    const {geolocation, startWatch} = createLocation();
    const {stop} = startWatch();
    geolocation.activeWatch.emitError({code: 2, message: SERVICES_DISABLED_MESSAGES[0]});

    stop();
    jest.advanceTimersByTime(RESTART_DELAY_MS);

    expect(geolocation.activeWatch).toBeNull();
  });

  test('a background watch on iOS uses the local module', () => {
    const iosLocation = createEventModule();
    const {onSample} = createLocation(iosLocation).startWatch(true);

    iosLocation.emit(buildPosition());

    expect(onSample).toHaveBeenCalledTimes(1);
  });

  test.each(SERVICES_DISABLED_MESSAGES)('the installed library still says "%s"', message => {
    const directory =
      'node_modules/@react-native-community/geolocation/android/src/main/java/com/reactnativecommunity/geolocation';
    const sources = readdirSync(directory).map(name =>
      readFileSync(`${directory}/${name}`, 'utf8'),
    );

    expect(sources.join()).toContain(`"${message}"`);
  });
});
