import {computeAttitude} from '../../../dev/simulation/computeAttitude';
import {findEdgeTowards, isPhoneLowered} from '../../../src/domain/guidance/cameraView';
import {
  computeDotOpacity,
  computeViewpoint,
  DOT_RADIUS_M,
  listGroundDots,
  projectGroundDot,
} from '../../../src/domain/guidance/groundDots';
import {createRouteTrack} from '../../../src/domain/guidance/routeTrack';
import {CAMERA_HEIGHT_M, computeCameraOrientation} from '../../../src/domain/pose/orientation';
import {buildCoordinate} from '../../support/builders';
import {buildRoute, buildRouteWith} from '../../support/routeBuilders';

const VIEWPORT = {width: 400, height: 800, focalLength: 600};

const buildOrientation = (headingDeg, pitchDeg = 0, rollDeg = 0) =>
  computeCameraOrientation(computeAttitude(headingDeg, pitchDeg, rollDeg), 0);
const buildProgress = (route, alongM = 0) => ({
  track: createRouteTrack(route),
  alongM,
  nextPromptIndex: 0,
});
const listDotPoints = progress =>
  listGroundDots(progress).map(({eastM, northM}) => [Math.round(eastM), Math.round(northM)]);

describe('ground dots', () => {
  test('lie every 3 m along the route, also around a corner', () => {
    const points = listDotPoints(buildProgress(buildRoute([0, 0], [0, 7], [6, 7])));
    expect(points.join(' ')).toBe('0,0 0,3 0,6 2,7 5,7');
  });

  test('keep their spots while the user walks', () => {
    expect(listDotPoints(buildProgress(buildRoute([0, 0], [0, 100]), 4.2))[0]).toEqual([0, 6]);
  });

  test('end with the mapped path', () => {
    const route = buildRouteWith({to: [0, 60]}, [0, 0], [0, 10]);
    expect(listDotPoints(buildProgress(route)).at(-1)).toEqual([0, 9]);
  });

  test('start with the mapped path', () => {
    const route = buildRouteWith({from: [0, 0]}, [0, 40], [0, 100]);
    expect(listDotPoints(buildProgress(route))[0]).toEqual([0, 42]);
  });

  test('fade with distance', () => {
    expect([6, 30, 60].map(northM => computeDotOpacity({eastM: 0, northM}))).toEqual([1, 0.5, 0]);
  });
});

describe('the image of a dot', () => {
  const dot = {eastM: 0, northM: 12};

  test('lies below the horizon by the camera’s height over its distance', () => {
    const {x, y} = projectGroundDot(dot, buildOrientation(0), VIEWPORT);
    expect(x).toBeCloseTo(200);
    expect(y).toBeCloseTo(400 + (600 * CAMERA_HEIGHT_M) / 12);
  });

  test('is as wide as its distance allows, and flattened by the angle of view', () => {
    const {majorRadius, minorRadius} = projectGroundDot(dot, buildOrientation(0), VIEWPORT);
    expect(majorRadius).toBeCloseTo((600 * DOT_RADIUS_M) / 12);
    expect(minorRadius / majorRadius).toBeCloseTo(CAMERA_HEIGHT_M / 12);
  });

  test('is a circle from straight above', () => {
    const image = projectGroundDot({eastM: 0, northM: 0}, buildOrientation(0, -90), VIEWPORT);
    expect(image.minorRadius).toBeCloseTo(image.majorRadius);
  });

  test('stays level with the ground when the phone rolls', () => {
    const {rotationRad} = projectGroundDot(dot, buildOrientation(0, 0, 30), VIEWPORT);
    expect(rotationRad).toBeCloseTo(-Math.PI / 6);
  });

  test('is absent behind the camera', () => {
    expect(projectGroundDot(dot, buildOrientation(180), VIEWPORT)).toBeNull();
  });
});

describe('the camera', () => {
  test.each([
    [5, 0],
    [20, 20],
  ])('of a user measured %d m beside the path stands %d m beside it', (offsetM, expectedM) => {
    const progress = buildProgress(buildRoute([0, 0], [0, 100]), 50);
    expect(computeViewpoint(progress, buildCoordinate(offsetM, 50)).eastM).toBeCloseTo(expectedM);
  });

  test.each([
    [0, 0, null],
    [60, 0, 'left'],
    [200, 0, 'right'],
    [0, 50, 'bottom'],
  ])(
    'at heading %d° and pitch %d° finds a route to the north at edge %s',
    (headingDeg, pitchDeg, expectedEdge) => {
      const orientation = buildOrientation(headingDeg, pitchDeg);
      expect(findEdgeTowards({eastM: 0, northM: 12}, orientation, VIEWPORT)).toBe(expectedEdge);
    },
  );

  test('keeps its posture between the raised and the lowered pitch', () => {
    expect([isPhoneLowered(-40, false), isPhoneLowered(-40, true)]).toEqual([false, true]);
  });
});
