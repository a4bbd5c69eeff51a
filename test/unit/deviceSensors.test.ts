import {readdirSync, readFileSync} from 'node:fs';
import {createDeviceCompass} from '../../src/services/device/deviceCompass';
import {
  createGeolocationLocation,
  RESTART_DELAY_MS,
  SERVICES_DISABLED_MESSAGES,
} from '../../src/services/device/geolocationLocation';
import {
  convertAndroidRotation,
  convertIosRotation,
} from '../../src/services/device/rotationToAttitude';

/** Returns the world direction of the device vector [x, y, z], as [east, north, up]. */
function rotateVector({x, y, z, w}, [vx, vy, vz]) {
  return [
    (1 - 2 * (y * y + z * z)) * vx + 2 * (x * y - z * w) * vy + 2 * (x * z + y * w) * vz,
    2 * (x * y + z * w) * vx + (1 - 2 * (x * x + z * z)) * vy + 2 * (y * z - x * w) * vz,
    2 * (x * z - y * w) * vx + 2 * (y * z + x * w) * vy + (1 - 2 * (x * x + y * y)) * vz,
  ];
}

function createEventModule() {
  const listeners = new Set();
  return {
    emit: event => listeners.forEach(listener => listener(event)),
    addListener(_name, listener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  };
}

describe('the attitude', () => {
  const CAMERA_AXIS = [0, 0, -1];
  const TOP_EDGE = [0, 1, 0];
  const HALF = Math.SQRT1_2;
  const closeTo = vector => vector.map(value => expect.closeTo(value, 9));

  // Android: the rotation vector is (x, y, z, w) in east-north-up; Reanimated reports (x, z, -y, w).
  // iOS: the quaternion is in north-west-up, and is the identity with the right edge to the north.
  test.each([
    [
      'Android, upright to the north',
      convertAndroidRotation,
      [HALF, 0, 0, HALF],
      [0, 1, 0],
      [0, 0, 1],
    ],
    [
      'Android, upright to the east',
      convertAndroidRotation,
      [0.5, -0.5, 0.5, 0.5],
      [1, 0, 0],
      [0, 0, 1],
    ],
    [
      'Android, flat to the west',
      convertAndroidRotation,
      [0, HALF, 0, HALF],
      [0, 0, -1],
      [-1, 0, 0],
    ],
    ['iOS, flat to the west', convertIosRotation, [0, 0, 0, 1], [0, 0, -1], [-1, 0, 0]],
    ['iOS, upright to the west', convertIosRotation, [HALF, 0, 0, HALF], [-1, 0, 0], [0, 0, 1]],
    ['iOS, upright to the north', convertIosRotation, [0.5, -0.5, -0.5, 0.5], [0, 1, 0], [0, 0, 1]],
  ])('%s', (_title, convertRotation, [qx, qy, qz, qw], expectedCameraAxis, expectedTopEdge) => {
    const attitude = convertRotation({qx, qy, qz, qw});

    expect(rotateVector(attitude, CAMERA_AXIS)).toEqual(closeTo(expectedCameraAxis));
    expect(rotateVector(attitude, TOP_EDGE)).toEqual(closeTo(expectedTopEdge));
  });

  test('the installed Reanimated still reports the axes on Android as (x, z, -y)', () => {
    const source = readFileSync(
      'node_modules/react-native-reanimated/android/src/main/java/com/swmansion/reanimated/sensor/ReanimatedSensorListener.kt',
      'utf8',
    );

    expect(source.match(/-?quaternion\[\d\]/g)).toEqual([
      'quaternion[1]',
      'quaternion[3]',
      '-quaternion[2]',
      'quaternion[0]',
    ]);
  });
});

describe('the compass', () => {
  test.each([
    [{status: 'measured', accuracyDeg: 30.2}, 31],
    [{status: 'unavailable'}, 15],
    [{status: 'invalid'}, 180],
  ])('reports %j as an accuracy of %d°', (event, expectedDeg) => {
    const headingAccuracy = createEventModule();
    const onChange = jest.fn();
    createDeviceCompass(headingAccuracy).watchHeadingAccuracy(onChange);

    headingAccuracy.emit(event);

    expect(onChange).toHaveBeenCalledWith(expectedDeg);
  });

  test('the declination is over 20° east in Christchurch and west in Cape Town', () => {
    const {getDeclinationDeg} = createDeviceCompass(createEventModule());

    expect(getDeclinationDeg({lat: -43.53, lon: 172.64})).toBeGreaterThan(20);
    expect(getDeclinationDeg({lat: -33.92, lon: 18.42})).toBeLessThan(-20);
  });
});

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

    first.stop();
    expect(geolocation.activeWatch).not.toBeNull();
    second.stop();

    expect(geolocation.activeWatch).toBeNull();
    expect(geolocation.watchPosition).toHaveBeenCalledTimes(1);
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
