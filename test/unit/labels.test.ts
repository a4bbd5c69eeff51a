import fc from 'fast-check';
import {createPolarPoint} from '../../src/domain/geo/planeGeometry';
import {EMPTY_LABEL_LAYOUT, layOutLabels} from '../../src/domain/labels/labelLayout';
import {computeRowCenters} from '../../src/domain/labels/labelRows';
import {selectTargetsInView} from '../../src/domain/labels/selectLabels';
import {buildRing} from '../support/builders';
import {buildOrientation, buildStatue, buildTestScene, VIEWPORT} from '../support/sceneBuilders';

const PLATE_HEIGHT = 44;
const FREE_RANGE = {top: 140, bottom: 720};
const RETICLE_RANGE = {top: 374, bottom: 518};
const AREA = {
  viewport: VIEWPORT,
  rowCenters: computeRowCenters(FREE_RANGE, RETICLE_RANGE, PLATE_HEIGHT),
  plateHeight: PLATE_HEIGHT,
};

function buildRequest(id, bearingDeg, {distanceM = 200, width = 180, isPersistent = false} = {}) {
  const anchor = {...createPolarPoint(bearingDeg, distanceM), bearingDeg, distanceM, heightM: 8};
  return {id, anchor, width, isPersistent};
}

/** Returns the placements of each frame. A frame is [headingDeg, pitchDeg?, rollDeg?]. */
function layOutFrames(requests, frames) {
  let layout = EMPTY_LABEL_LAYOUT;
  return frames.map(frame => {
    layout = layOutLabels(requests, buildOrientation(...frame), AREA, layout);
    return layout.placements;
  });
}

function hasOverlap(placements) {
  const plates = Object.values(placements);
  return plates.some((first, index) =>
    plates
      .slice(index + 1)
      .some(
        second =>
          Math.abs(first.centerY - second.centerY) < PLATE_HEIGHT &&
          first.left < second.left + second.width &&
          second.left < first.left + first.width,
      ),
  );
}

function listIdsFromTop(placements) {
  return Object.keys(placements).sort(
    (first, second) => placements[first].centerY - placements[second].centerY,
  );
}

describe('rows', () => {
  test('avoid the reticle, the banners and the controls', () => {
    for (const centerY of AREA.rowCenters) {
      const [top, bottom] = [centerY - PLATE_HEIGHT / 2, centerY + PLATE_HEIGHT / 2];
      const isAbove = top >= FREE_RANGE.top && bottom <= RETICLE_RANGE.top;
      const isBelow = top >= RETICLE_RANGE.bottom && bottom <= FREE_RANGE.bottom;
      expect(isAbove || isBelow).toBe(true);
    }
  });

  test("hold a free user's three labels on a crowded screen", () => {
    expect(computeRowCenters({top: 170, bottom: 390}, {top: 236, bottom: 332}, 55)).toHaveLength(3);
  });
});

describe('layout', () => {
  const cluster = [0, 2.5, 1, 3, 2].map((bearingDeg, index) =>
    buildRequest(`place${index}`, bearingDeg, {distanceM: 100 + 50 * index}),
  );

  test('labels of places at one elevation stack upwards, in the order given', () => {
    const requests = [0, 1, 2].map(index => buildRequest(`place${index}`, index));
    const [placements] = layOutFrames(requests, [[0]]);
    expect(listIdsFromTop(placements)).toEqual(['place2', 'place1', 'place0']);
  });

  test('five places within 3° neither overlap nor change order while the heading jitters by 1°', () => {
    const frames = layOutFrames(
      cluster,
      Array.from({length: 100}, (_, index) => [Math.sin(index * 2.1), Math.cos(index)]),
    );
    for (const placements of frames) {
      expect(Object.keys(placements)).toHaveLength(5);
      expect(hasOverlap(placements)).toBe(false);
      expect(listIdsFromTop(placements)).toEqual(listIdsFromTop(frames[0]));
    }
  });

  test('a label keeps its row when a nearer place turns into view beside it', () => {
    const requests = [buildRequest('near', 20, {distanceM: 100}), buildRequest('far', 12)];
    const [before, after] = layOutFrames(requests, [[0], [10]]);
    expect(Object.keys(after)).toEqual(['near', 'far']);
    expect(after.far.centerY).toBe(before.far.centerY);
  });

  test('a nearer place takes the row of a farther one when no row is free', () => {
    const farRequests = AREA.rowCenters.map((_, index) => buildRequest(`far${index}`, 12));
    const [, after] = layOutFrames([buildRequest('near', 20), ...farRequests], [[0], [14]]);
    expect(after.near).toBeDefined();
    expect(Object.keys(after)).toHaveLength(AREA.rowCenters.length);
  });

  test('a label moves down the screen when the camera tilts up', () => {
    const [level, tilted] = layOutFrames(
      [buildRequest('place', 0)],
      [
        [0, 0],
        [0, 20],
      ],
    );
    expect(tilted.place.anchorY).toBeGreaterThan(level.place.anchorY + 200);
    expect(tilted.place.centerY).toBeGreaterThan(level.place.centerY + 200);
  });

  test('from 359° to 1° a label moves by 2°', () => {
    const [before, after] = layOutFrames([buildRequest('place', 0)], [[359], [1]]);
    const twoDegreesPt = 2 * VIEWPORT.focalLength * Math.tan(Math.PI / 180);
    expect(before.place.left - after.place.left).toBeCloseTo(twoDegreesPt);
  });

  test('plates stay on the screen and never overlap, whatever the places and the motion', () => {
    const places = fc.array(
      fc.tuple(
        fc.integer({min: -40, max: 40}),
        fc.record({
          distanceM: fc.integer({min: 0, max: 3000}),
          width: fc.integer({min: 120, max: 248}),
          isPersistent: fc.boolean(),
        }),
      ),
      {maxLength: 30, size: 'max'},
    );
    const frames = fc.array(fc.tuple(...[60, 90, 45].map(max => fc.integer({min: -max, max}))));
    fc.assert(
      fc.property(places, frames, (specifications, motion) => {
        const requests = specifications.map((fields, index) =>
          buildRequest(`place${index}`, ...fields),
        );
        for (const placements of layOutFrames(requests, motion)) {
          const isOnScreen = ({left, width}) => left >= 0 && left + width <= VIEWPORT.width;
          expect(hasOverlap(placements)).toBe(false);
          expect(Object.values(placements).every(isOnScreen)).toBe(true);
        }
      }),
      {seed: 1},
    );
  });
});

describe('pinned labels', () => {
  const buildPersistent = (id, bearingDeg) => buildRequest(id, bearingDeg, {isPersistent: true});

  test('three labels show at every heading and pitch', () => {
    const requests = [10, 15, 200].map(bearingDeg => buildPersistent(`${bearingDeg}`, bearingDeg));
    const frames = Array.from({length: 360}, (_, index) => [index, 85 * Math.sin(index / 10)]);
    expect(new Set(layOutFrames(requests, frames).map(frame => Object.keys(frame).length))).toEqual(
      new Set([3]),
    );
  });

  test('a place out of view is pinned to the side of the shorter turn', () => {
    const [{left, right}] = layOutFrames(
      [buildPersistent('left', 220), buildPersistent('right', 60)],
      [[0]],
    );
    expect([left.isPinned, right.isPinned]).toEqual([true, true]);
    expect(left.left).toBe(32);
    expect(right.left + right.width).toBe(VIEWPORT.width - 32);
  });

  test('a place straight behind keeps its side while the heading jitters', () => {
    const frames = layOutFrames([buildPersistent('behind', 180)], [[1], [359], [2], [358]]);
    expect(new Set(frames.map(({behind}) => behind.left)).size).toBe(1);
  });
});

describe('selection', () => {
  const {targets} = buildTestScene({
    places: [
      buildStatue('far', 10, 900),
      buildStatue('behind', 0, -20),
      buildStatue('near', -5, 50),
      buildStatue('middle', 0, 300),
      buildStatue('beyond range', 0, 3100),
    ],
  });
  const selectIds = (headingDeg, labelCap, previousIds = []) =>
    selectTargetsInView(targets, buildOrientation(headingDeg), VIEWPORT, labelCap, previousIds).map(
      ({place}) => place.id,
    );

  test('takes the places in view and in range, nearest first', () => {
    expect(selectIds(0, 15)).toEqual(['near', 'middle', 'far']);
  });

  test('stops at the label cap', () => {
    expect(selectIds(0, 2)).toEqual(['near', 'middle']);
  });

  test('keeps a label just beyond the edge that it would not add there', () => {
    expect(selectIds(198, 15, ['behind'])).toEqual(['behind']);
    expect(selectIds(198, 15, [])).toEqual([]);
  });
});

test("a U-shaped building's label is anchored on the building, not in its court", () => {
  const polygon = buildRing([
    [-30, 50],
    [-30, 110],
    [30, 110],
    [30, 50],
    [20, 50],
    [20, 100],
    [-20, 100],
    [-20, 50],
  ]);
  const [{anchor}] = buildTestScene({places: [buildStatue('palace', 25, 80, {polygon})]}).targets;
  expect([Math.round(anchor.eastM), Math.round(anchor.northM)]).toEqual([25, 80]);
});
