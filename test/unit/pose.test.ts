import {computeAttitude} from '../../dev/simulation/computeAttitude';
import {createPolarPoint} from '../../src/domain/geo/planeGeometry';
import {normalizeOffsetDeg} from '../../src/domain/geo/sphere';
import {isAnchorInView} from '../../src/domain/labels/labelAnchor';
import {getFilteredAttitude, updateAttitudeFilter} from '../../src/domain/pose/attitudeFilter';
import {computeCameraOrientation, computeFacingDeg} from '../../src/domain/pose/orientation';
import {projectToScreen} from '../../src/domain/pose/projection';
import {buildOrientation, VIEWPORT} from '../support/sceneBuilders';
import {createSeededRandom} from '../support/seededRandom';

const SAMPLES_PER_SECOND = 60;
const SEEDS = [11_111, 222_222, 3_333_333, 44_444_444, 555_555_555];

/** Returns a source of Gaussian noise with a standard deviation of 1. */
function createNoise(seed) {
  const getRandom = createSeededRandom(seed);
  return () => Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom());
}

/** Returns the filtered orientation after each of `headingsDeg`, with `getNoiseDeg` on all axes. */
function filterHeadings(headingsDeg, getNoiseDeg = () => 0) {
  let filter = null;
  return headingsDeg.map(headingDeg => {
    const sample = computeAttitude(headingDeg + getNoiseDeg(), getNoiseDeg(), getNoiseDeg());
    filter = updateAttitudeFilter(filter, sample);
    return computeCameraOrientation(getFilteredAttitude(filter), 0);
  });
}

function holdHeading(headingDeg, seconds) {
  return Array(seconds * SAMPLES_PER_SECOND).fill(headingDeg);
}

function projectBearing(bearingDeg, orientation, upM = 0) {
  return projectToScreen({...createPolarPoint(bearingDeg, 100), upM}, orientation, VIEWPORT);
}

describe('orientation', () => {
  test('the heading stays within 1° while a rolled phone tilts across the horizon', () => {
    for (let pitchDeg = -5; pitchDeg <= 5; pitchDeg++) {
      const orientation = buildOrientation(40, pitchDeg, 12);
      expect(orientation.headingDeg).toBeCloseTo(40);
      expect(orientation.pitchDeg).toBeCloseTo(pitchDeg);
    }
  });

  test('a declination of 25° turns the magnetic heading into the true one', () => {
    expect(computeCameraOrientation(computeAttitude(350, 0, 0), 25).headingDeg).toBeCloseTo(15);
  });

  test.each([0, -45, -90])('the user faces the same way at a pitch of %d°', pitchDeg => {
    expect(computeFacingDeg(buildOrientation(130, pitchDeg))).toBeCloseTo(130);
  });
});

describe('projection', () => {
  test('the point that the camera faces is at the centre of the screen', () => {
    const {x, y} = projectBearing(70, buildOrientation(70, 45, 20), 100);
    expect([Math.round(x), Math.round(y)]).toEqual([195, 422]);
  });

  test('the field of view spans the height of the screen', () => {
    expect(projectBearing(0, buildOrientation(0, -67 / 2)).y).toBeCloseTo(0);
  });

  test('rolling clockwise raises a point on the right', () => {
    const {x, y} = projectBearing(10, buildOrientation(0, 0, 90));
    expect(x).toBeCloseTo(195);
    expect(y).toBeLessThan(422 - 100);
  });

  test('a point straight behind the camera is not on the screen', () => {
    expect(isAnchorInView(projectBearing(180, buildOrientation(0)), VIEWPORT, false)).toBe(false);
  });
});

describe('filter', () => {
  test.each(SEEDS)('with 1° of noise a label at rest moves under 2 pt in 10 s (seed %d)', seed => {
    const points = filterHeadings(holdHeading(30, 12), createNoise(seed))
      .slice(2 * SAMPLES_PER_SECOND)
      .map(orientation => projectBearing(35, orientation));
    const travels = points.map(({x, y}) => Math.hypot(x - points[0].x, y - points[0].y));
    expect(Math.max(...travels)).toBeLessThan(2);
  });

  test.each(SEEDS)(
    'with 1° of noise it is within 2° from 200 ms after a 90° turn (seed %d)',
    seed => {
      const turn = Array.from({length: 30}, (_, index) => 3 * (index + 1));
      const headingsDeg = [...holdHeading(0, 2), ...turn, ...holdHeading(90, 1)];
      const errorsDeg = filterHeadings(headingsDeg, createNoise(seed))
        .slice(-0.8 * SAMPLES_PER_SECOND)
        .map(({headingDeg}) => Math.abs(headingDeg - 90));
      expect(Math.max(...errorsDeg)).toBeLessThan(2);
    },
  );

  test('a slow pan of a clean sensor has no lag', () => {
    const headingsDeg = Array.from({length: 100}, (_, index) => 20 + index * 0.05);
    expect(filterHeadings(headingsDeg).at(-1).headingDeg).toBeCloseTo(headingsDeg.at(-1), 1);
  });

  test('from 359° to 1° the heading moves 2°, although the quaternion changes sign', () => {
    const offsetsDeg = filterHeadings([...holdHeading(359, 1), ...holdHeading(1, 1)]).map(
      ({headingDeg}) => normalizeOffsetDeg(headingDeg),
    );
    expect(Math.min(...offsetsDeg)).toBeCloseTo(-1);
    expect(Math.max(...offsetsDeg)).toBeCloseTo(1);
  });
});
