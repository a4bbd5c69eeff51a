import fc from 'fast-check';
import {formatDistance} from '../../src/assets/strings/formatDistance';
import {containsCircle, snapCircle} from '../../src/domain/geo/circle';
import {computePlaceDistanceM, isInsideFootprint} from '../../src/domain/geo/footprint';
import {
  createLocalFrame,
  findNearestSegmentPoint,
  offsetCoordinate,
  toLocalPoint,
} from '../../src/domain/geo/localFrame';
import {FRAME_ORIGIN, intersectRing, NORTH} from '../../src/domain/geo/planeGeometry';
import {
  computeBearingDeg,
  computeDistanceM,
  normalizeBearingDeg,
  normalizeOffsetDeg,
} from '../../src/domain/geo/sphere';
import {buildCoordinate, buildPlace, buildRectangle, buildRing, ORIGIN} from '../support/builders';

const ANTIMERIDIAN = {lat: -16.8, lon: 180};

describe('sphere', () => {
  test('a degree of latitude is 111,195 m', () => {
    expect(computeDistanceM({lat: 10, lon: 20}, {lat: 11, lon: 20})).toBeCloseTo(111_195, 0);
  });

  test('antipodes are half a circumference apart', () => {
    expect(computeDistanceM({lat: 10, lon: 20}, {lat: -10, lon: -160})).toBeCloseTo(20_015_087, 0);
  });

  test('distance takes the short way across longitude 180°', () => {
    expect(computeDistanceM({lat: 0, lon: 179.999}, {lat: 0, lon: -179.999})).toBeCloseTo(222.4, 1);
  });

  test.each([
    [{lat: 1, lon: 0}, 0],
    [{lat: 0, lon: 1}, 90],
    [{lat: -1, lon: 0}, 180],
    [{lat: 0, lon: -1}, 270],
    [{lat: 45, lon: 90}, 45],
  ])('the great-circle bearing from (0, 0) to %j is %d°', (to, expectedDeg) => {
    expect(computeBearingDeg({lat: 0, lon: 0}, to)).toBeCloseTo(expectedDeg);
  });

  test.each([
    [-1, 359, -1],
    [360, 0, 0],
    [180, 180, -180],
    [725, 5, 5],
  ])('%d° is the bearing %d° and the offset %d°', (angleDeg, bearingDeg, offsetDeg) => {
    expect(normalizeBearingDeg(angleDeg)).toBe(bearingDeg);
    expect(normalizeOffsetDeg(angleDeg)).toBe(offsetDeg);
  });
});

describe('local frame', () => {
  test('agrees with the haversine distance to 0.1% within 3 km, at any longitude', () => {
    const origins = fc.record({
      lat: fc.double({min: -75, max: 75, noNaN: true}),
      lon: fc.double({min: -180, max: 180, noNaN: true}),
    });
    const bearings = fc.integer({min: 0, max: 359});
    fc.assert(
      fc.property(
        origins,
        bearings,
        fc.integer({min: 1, max: 3000}),
        (origin, bearing, distanceM) => {
          const destination = offsetCoordinate(origin, bearing, distanceM);
          expect(Math.abs(computeDistanceM(origin, destination) / distanceM - 1)).toBeLessThan(
            0.001,
          );
        },
      ),
      {seed: 1},
    );
  });

  test('is contiguous across longitude 180°', () => {
    const frame = createLocalFrame({lat: 0, lon: 179.999});
    expect(toLocalPoint(frame, 0, -179.999).eastM).toBeCloseTo(222.4, 1);
  });

  test.each([
    ['between its ends', -5, 5, 0],
    ['at its nearer end', 3, 9, 3],
    ['on a segment of no length', 4, 4, 4],
  ])("finds a segment's nearest point %s", (_, startEastM, endEastM, expectedEastM) => {
    const point = findNearestSegmentPoint(
      {eastM: startEastM, northM: 2},
      {eastM: endEastM, northM: 2},
    );
    expect(point).toEqual({eastM: expectedEastM, northM: 2});
  });
});

describe('ray casting', () => {
  const buildDiamond = centerNorthM =>
    [
      [0, -10],
      [10, 0],
      [0, 10],
      [-10, 0],
      [0, -10],
    ].map(([eastM, northM]) => ({eastM, northM: centerNorthM + northM}));

  test('a ray through two vertices crosses the ring twice', () => {
    expect(intersectRing(FRAME_ORIGIN, NORTH, buildDiamond(30))).toEqual({distanceM: 20, count: 2});
  });

  test('a ring behind the ray is not crossed', () => {
    expect(intersectRing(FRAME_ORIGIN, NORTH, buildDiamond(-30)).count).toBe(0);
  });
});

describe('footprint', () => {
  test('containment keeps latitude and longitude apart in an asymmetric polygon', () => {
    const place = buildPlace({
      polygon: buildRing([
        [0, 0],
        [200, 0],
        [0, 20],
      ]),
    });
    expect(isInsideFootprint(buildCoordinate(100, 5), place)).toBe(true);
    expect(isInsideFootprint(buildCoordinate(5, 100), place)).toBe(false);
  });

  test('a hole is outside, at the distance of its edge', () => {
    const polygonRings = [50, 10].map(sizeM =>
      buildRectangle({westM: -sizeM, southM: -sizeM, eastM: sizeM, northM: sizeM}),
    );
    const place = buildPlace({polygon: polygonRings[0], polygonRings});
    expect(computePlaceDistanceM(ORIGIN, place)).toBeCloseTo(10, 1);
  });

  test.each([
    [-30, 0],
    [30, 0],
    [-80, 30],
    [80, 30],
  ])('%d m east of longitude 180° is %d m from a square across it', (eastM, expectedM) => {
    const bounds = {westM: -50, southM: -20, eastM: 50, northM: 20};
    const square = buildPlace({...ANTIMERIDIAN, polygon: buildRectangle(bounds, ANTIMERIDIAN)});
    const position = buildCoordinate(eastM, 0, ANTIMERIDIAN);
    expect(computePlaceDistanceM(position, square)).toBeCloseTo(expectedM, 1);
  });

  test('a place without a footprint is measured to its coordinate', () => {
    expect(computePlaceDistanceM(ORIGIN, buildPlace({northM: 200}))).toBeCloseTo(200, 1);
  });
});

test.each([
  [0, 'metric', '<10 m'],
  [9.9, 'metric', '<10 m'],
  [204, 'metric', '200 m'],
  [205, 'metric', '210 m'],
  [996, 'metric', '1 km'],
  [1240, 'metric', '1.2 km'],
  [15, 'imperial', '<50 ft'],
  [200, 'imperial', '650 ft'],
  [1931, 'imperial', '1.2 mi'],
])('%d m in %s units reads "%s"', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units).replace(/\s/g, ' ')).toBe(expected);
});

test('a snapped circle contains the exact one anywhere on Earth', () => {
  const createAngle = max => fc.double({min: -max, max, noNaN: true});
  fc.assert(
    fc.property(createAngle(90), createAngle(180), (lat, lon) => {
      const circle = {center: {lat, lon}, radiusM: 1000};
      return containsCircle(snapCircle(circle), circle);
    }),
    {seed: 1, numRuns: 1000},
  );
});
