import fc from 'fast-check';
import {offsetCoordinate} from '../../src/domain/geo/localFrame';
import {computeBearingDeg, computeDistanceM} from '../../src/domain/geo/sphere';
import {classifyDirection} from '../../src/domain/identification/relativeDirection';
import {PLACE_CATEGORIES} from '../../src/models/place';
import {buildCoordinate, buildPlace, buildRectangle, buildRing, ORIGIN} from '../support/builders';
import {
  buildBuilding,
  buildSolid,
  buildSquare,
  buildStatue,
  buildTestScene,
  rankNames,
} from '../support/sceneBuilders';

const AROUND_USER = {westM: -50, southM: -50, eastM: 50, northM: 50};
const SQUARE = buildSquare('square', AROUND_USER);
const LARGE_PARK = buildSquare(
  'park',
  {westM: -400, southM: -400, eastM: 400, northM: 400},
  {category: 'park'},
);

/** Bounds that lie across the line from the user to the north. */
function buildBoundsAhead(southM, halfWidthM = 15, depthM = 20) {
  return {westM: -halfWidthM, eastM: halfWidthM, southM, northM: southM + depthM};
}

describe('the specified formula', () => {
  function rankBySpecification({places, position, headingDeg, headingAccuracyDeg}) {
    return places
      .map(place => {
        const differenceDeg = Math.abs(computeBearingDeg(position, place) - headingDeg);
        const offsetDeg = Math.min(differenceDeg, 360 - differenceDeg);
        return {name: place.name, offsetDeg, distanceM: computeDistanceM(position, place)};
      })
      .filter(({offsetDeg, distanceM}) => {
        const coneDeg =
          Math.max(8, headingAccuracyDeg) + (Math.atan(10 / distanceM) * 180) / Math.PI;
        return distanceM <= 3000 && offsetDeg <= coneDeg;
      })
      .map(({name, offsetDeg, distanceM}) => ({name, score: offsetDeg + distanceM / 100}))
      .sort((first, second) => first.score - second.score)
      .map(({name}) => name);
  }

  test('point places without heights or buildings rank exactly by it', () => {
    const buildRange = (min, max) =>
      fc.integer({min: min * 100, max: max * 100}).map(value => value / 100);
    const poses = fc.record({
      position: fc.record({lat: buildRange(-80, 80), lon: buildRange(-180, 180)}),
      headingDeg: buildRange(0, 359),
      headingAccuracyDeg: buildRange(0, 30),
      pitchDeg: buildRange(-90, 90),
      accuracyM: buildRange(1, 100),
    });
    const placements = fc.uniqueArray(
      fc.record({
        offsetDeg: buildRange(-45, 45),
        distanceM: fc.oneof(buildRange(1, 100), buildRange(100, 3500)),
        category: fc.constantFrom(...PLACE_CATEGORIES),
        estimatedWidthM: fc.option(buildRange(1, 100)),
      }),
      {maxLength: 25, size: 'max', selector: ({distanceM}) => distanceM},
    );
    fc.assert(
      fc.property(poses, placements, (pose, specifications) => {
        const places = specifications.map(({offsetDeg, distanceM, ...fields}, index) => {
          const coordinate = offsetCoordinate(
            pose.position,
            pose.headingDeg + offsetDeg,
            distanceM,
          );
          return buildPlace({id: `osm:n${index}`, name: `${index}`, ...coordinate, ...fields});
        });
        expect(rankNames({...pose, places})).toEqual(rankBySpecification({...pose, places}));
      }),
      {seed: 1, numRuns: 200},
    );
  });

  test('the score orders two features that fit the aim about equally', () => {
    const places = [buildStatue('nearer', 2, 100), buildStatue('straighter', 0, 110)];
    expect(rankNames({places, pitchDeg: 1})).toEqual(['straighter', 'nearer']);
  });
});

describe('aim point', () => {
  test('aiming at the end of a long building names it, although its centre is outside the cone', () => {
    const palace = buildSolid('palace', {westM: -5, eastM: 200, southM: 50, northM: 70});
    expect(rankNames({places: [palace]})).toEqual(['palace']);
  });

  test('the cone extends from the outline point nearest in angle', () => {
    const places = [buildSolid('palace', {westM: 0, eastM: 200, southM: 100, northM: 101})];
    expect(rankNames({places, headingDeg: 347})).toEqual(['palace']);
    expect(rankNames({places, headingDeg: 345})).toEqual([]);
  });

  test('the gap between two parts of one place is not the place', () => {
    const polygonRings = [-120, 100].map(westM =>
      buildRectangle({westM, eastM: westM + 20, southM: 100, northM: 120}),
    );
    const site = buildStatue('site', 110, 110, {polygon: polygonRings[0], polygonRings});
    expect(rankNames({places: [site]})).toEqual([]);
  });

  test('a U-shaped building is named from inside its court, but not through its opening', () => {
    const polygon = buildRing([
      [-30, -20],
      [-30, 40],
      [30, 40],
      [30, -20],
      [20, -20],
      [20, 30],
      [-20, 30],
      [-20, -20],
    ]);
    const places = [buildStatue('palace', 0, 35, {polygon})];
    expect(rankNames({places, headingDeg: 110})).toEqual(['palace']);
    expect(rankNames({places, headingDeg: 180})).toEqual([]);
  });

  test('a footprint counts when its edge is within 3 km and its centre is not', () => {
    const places = [buildSolid('fort', buildBoundsAhead(2900, 200, 600))];
    expect(rankNames({places})).toEqual(['fort']);
  });

  test('a place across longitude 180° is named', () => {
    const position = {lat: -16.8, lon: 179.9995};
    const polygon = buildRectangle({westM: 100, eastM: 140, southM: -20, northM: 20}, position);
    const fort = buildStatue('fort', 0, 0, {...buildCoordinate(120, 0, position), polygon});
    expect(rankNames({places: [fort], position, headingDeg: 90})).toEqual(['fort']);
  });
});

describe('occlusion', () => {
  const chapel = buildSolid('chapel', buildBoundsAhead(60, 8));
  const statue = buildStatue('statue', 12, 80);
  const isOccluded = surroundings => buildTestScene(surroundings).targets[0].isOccluded;

  test('a visible place outranks an occluded one with a better score', () => {
    const buildings = [buildBuilding({westM: -15, eastM: 2, southM: 20, northM: 40})];
    const places = [buildSolid('chapel', {westM: -12, eastM: 0, southM: 60, northM: 80}), statue];
    expect(rankNames({places, buildings, accuracyM: 3})).toEqual(['statue', 'chapel']);
  });

  test('an occluded place answers when nothing else does', () => {
    const buildings = [buildBuilding(buildBoundsAhead(20))];
    expect(rankNames({places: [chapel], buildings})).toEqual(['chapel']);
  });

  test.each([0, 37, 90, 135, 180, 225, 270, 318])(
    'a building occludes along bearing %d°',
    bearingDeg => {
      const [eastM, northM] = [Math.sin, Math.cos].map(
        project => 300 * project((bearingDeg * Math.PI) / 180),
      );
      const bounds = {
        westM: eastM - 20,
        eastM: eastM + 20,
        southM: northM - 20,
        northM: northM + 20,
      };
      const places = [buildStatue('statue', 2 * eastM, 2 * northM)];
      expect(isOccluded({places, buildings: [buildBuilding(bounds)]})).toBe(true);
    },
  );

  test('a building behind a place does not occlude it', () => {
    const buildings = [buildBuilding(buildBoundsAhead(90), 50)];
    expect(isOccluded({places: [chapel], buildings})).toBe(false);
  });

  test('a place is not occluded by the building that holds its node', () => {
    const buildings = [buildBuilding(buildBoundsAhead(60), 30)];
    expect(isOccluded({places: [buildStatue('museum', 0, 70)], buildings})).toBe(false);
  });

  test('a place that shows from within the position error is not occluded', () => {
    const buildings = [buildBuilding({westM: -30, eastM: 3, southM: 10, northM: 20})];
    const places = [buildStatue('statue', 0, 100)];
    expect(isOccluded({places, buildings, accuracyM: 3})).toBe(true);
    expect(isOccluded({places, buildings, accuracyM: 8})).toBe(false);
  });

  test('a position that the GPS puts inside a building is not walled in', () => {
    expect(isOccluded({places: [chapel], buildings: [buildBuilding(AROUND_USER)]})).toBe(false);
  });

  test('a peak is never occluded', () => {
    const peak = buildStatue('peak', 0, 2000, {featureType: 'Peak', estimatedHeightM: 150});
    const buildings = [buildBuilding(buildBoundsAhead(20), 40)];
    expect(isOccluded({places: [peak], buildings})).toBe(false);
  });

  test('a building behind another one inside a large park ranks below the park', () => {
    const places = [LARGE_PARK, buildSolid('orangery', buildBoundsAhead(150))];
    const buildings = [buildBuilding(buildBoundsAhead(60))];
    expect(rankNames({places, buildings})).toEqual(['park', 'orangery']);
  });
});

describe('apparent size', () => {
  test('a lighthouse without a mapped height at 2 km outranks the park that the user is in', () => {
    const size = {estimatedHeightM: 25, estimatedWidthM: 8};
    const lighthouse = buildStatue('lighthouse', 0, 2000, {
      category: 'lighthouse',
      featureType: 'Lighthouse',
      ...size,
    });
    expect(rankNames({places: [LARGE_PARK, lighthouse]})).toEqual(['lighthouse', 'park']);
  });

  test('a fort across a harbour at 1 km outranks the quay, and a statue beside the fort', () => {
    const fort = buildSolid('fort', buildBoundsAhead(1000, 40), {
      category: 'fort',
      featureType: 'Fort',
      kind: 'area',
    });
    const places = [SQUARE, fort, buildStatue('statue', 0, 900)];
    expect(rankNames({places})).toEqual(['fort', 'square', 'statue']);
  });

  test('a statue too small to see at its distance ranks below a visible building', () => {
    const church = buildSolid('church', {westM: 30, eastM: 60, southM: 300, northM: 330});
    expect(rankNames({places: [buildStatue('statue', 0, 400), church]})).toEqual([
      'church',
      'statue',
    ]);
  });
});

describe('pitch', () => {
  const lowBounds = buildBoundsAhead(30);
  const towerBounds = buildBoundsAhead(120, 8);
  const skyline = {
    places: [
      buildSolid('hall', lowBounds, {heightM: 8}),
      buildSolid('tower', towerBounds, {heightM: 90}),
    ],
    buildings: [buildBuilding(lowBounds, 8, 'hall'), buildBuilding(towerBounds, 90, 'tower')],
  };

  test('aiming up at a tower behind a low building names the tower', () => {
    expect(rankNames({...skyline, pitchDeg: 25})).toEqual(['tower', 'hall']);
  });

  test('aiming level at a low building in front of a tower names the building', () => {
    expect(rankNames({...skyline, pitchDeg: 3})).toEqual(['hall', 'tower']);
  });

  test('a fort on a hill, far above its height over flat ground, outranks the containing square', () => {
    const fort = buildSolid('fort', buildBoundsAhead(300, 40), {
      category: 'fort',
      featureType: 'Fort',
    });
    expect(rankNames({places: [SQUARE, fort], pitchDeg: 18})).toEqual(['fort', 'square']);
  });

  test('aiming at a statue in front of a church names the statue', () => {
    const church = buildSolid('church', buildBoundsAhead(50), {heightM: 25});
    expect(rankNames({places: [church, buildStatue('statue', 1, 25)], pitchDeg: 2})[0]).toBe(
      'statue',
    );
  });

  test('a peak outranks the containing square only when the camera points above the horizon', () => {
    const peak = buildStatue('peak', 0, 1500, {
      featureType: 'Peak',
      estimatedHeightM: 150,
      estimatedWidthM: 300,
    });
    expect(rankNames({places: [SQUARE, peak], pitchDeg: 6})[0]).toBe('peak');
    expect(rankNames({places: [SQUARE, peak], pitchDeg: 0})[0]).toBe('square');
  });
});

describe('squares and parks from outside', () => {
  const square = buildSquare('square', buildBoundsAhead(60, 40, 80));
  const church = buildSolid('church', buildBoundsAhead(140));

  test('a square is named from its approach street with the phone level', () => {
    const buildings = [
      buildBuilding({westM: -30, eastM: -5, southM: -20, northM: 60}),
      buildBuilding({westM: 5, eastM: 30, southM: -20, northM: 60}),
    ];
    const places = [square, buildStatue('shrine', 18, 90)];
    expect(rankNames({places, buildings, accuracyM: 3})[0]).toBe('square');
  });

  test('a feature beyond a square outranks it with the phone level', () => {
    expect(rankNames({places: [square, church]})).toEqual(['church', 'square']);
  });

  test('a square outranks a feature beyond it when the camera points at the ground', () => {
    expect(rankNames({places: [square, church], pitchDeg: -15})).toEqual(['square', 'church']);
  });
});

describe('containing areas', () => {
  const listAreaNames = scene => scene.containingAreas.map(({place}) => place.name);

  test('with no candidate in the cone, the smallest area answers and then its parent', () => {
    const places = [LARGE_PARK, SQUARE, buildStatue('statue', 0, -30)];
    expect(rankNames({places})).toEqual(['square', 'park']);
  });

  test('a point feature inside the area outranks it from the edge of the cone, however small', () => {
    const bust = buildStatue('bust', 50, 350, {estimatedHeightM: 1, estimatedWidthM: 0.5});
    expect(rankNames({places: [LARGE_PARK, bust]})).toEqual(['bust', 'park']);
  });

  test('a feature outside the area and beside the aim ranks below the area', () => {
    const statue = buildStatue('statue', 18, 70);
    expect(rankNames({places: [SQUARE, statue]})).toEqual(['square', 'statue']);
  });

  test('a tenant of a building outside the area ranks below the area', () => {
    const buildings = [buildBuilding(buildBoundsAhead(60))];
    const places = [SQUARE, buildStatue('museum', 0, 70)];
    expect(rankNames({places, buildings})).toEqual(['square', 'museum']);
  });

  test('the area that contains the user is no target for a label', () => {
    expect(buildTestScene({places: [SQUARE]}).targets).toEqual([]);
  });

  test('a square across longitude 180° contains the user on its other side', () => {
    const center = {lat: -16.8, lon: 179.9999};
    const square = {...SQUARE, ...center, polygon: buildRectangle(AROUND_USER, center)};
    const scene = buildTestScene({places: [square], position: buildCoordinate(30, 0, center)});
    expect(listAreaNames(scene)).toEqual(['square']);
  });

  test.each([
    ['stays within the position error of its edge', 54, ['square']],
    ['ends beyond the position error', 57, []],
  ])('containment %s', (_, northM, expectedNames) => {
    const {containingAreas: previousAreas} = buildTestScene({places: [SQUARE], position: ORIGIN});
    const position = buildCoordinate(0, northM);
    expect(listAreaNames(buildTestScene({places: [SQUARE], position, previousAreas}))).toEqual(
      expectedNames,
    );
  });

  test('a square within the position error answers when nothing else does, without containing the user', () => {
    expect(rankNames({places: [SQUARE], position: buildCoordinate(0, 54), headingDeg: 0})).toEqual([
      'square',
    ]);
  });

  test('containment does not start outside the edge', () => {
    const scene = buildTestScene({places: [SQUARE], position: buildCoordinate(0, 52)});
    expect(listAreaNames(scene)).toEqual([]);
  });
});

test.each([
  [300, 'left'],
  [60, 'right'],
  [170, 'behind'],
])('facing 350°, the bearing %d° is %s', (bearingDeg, expected) => {
  expect(classifyDirection(bearingDeg, 350)).toBe(expected);
});
