import {readFileSync} from 'node:fs';
import {createDeviceCompass} from '../../../src/services/device/deviceCompass';
import {
  convertAndroidRotation,
  convertIosRotation,
} from '../../../src/services/device/rotationToAttitude';
import {createEventModule} from '../../fakes/createEventModule';

/** Returns the world direction of the device vector [x, y, z], as [east, north, up]. */
function rotateVector({x, y, z, w}, [vx, vy, vz]) {
  return [
    (1 - 2 * (y * y + z * z)) * vx + 2 * (x * y - z * w) * vy + 2 * (x * z + y * w) * vz,
    2 * (x * y + z * w) * vx + (1 - 2 * (x * x + z * z)) * vy + 2 * (y * z - x * w) * vz,
    2 * (x * z - y * w) * vx + 2 * (y * z + x * w) * vy + (1 - 2 * (x * x + y * y)) * vz,
  ];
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
