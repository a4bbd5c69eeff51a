import fc from 'fast-check';
import {CITIES} from '../../src/assets/strings/en/cities';
import {assignCaptionSides, selectVisibleCities} from '../../src/domain/map/captions';
import {buildPinIndex, listPins} from '../../src/domain/map/clusters';
import {buildFootprintPaths} from '../../src/domain/map/footprintPaths';
import {createProjector, resolveFraming} from '../../src/domain/map/projection';
import {fromRegion, toRegion} from '../../src/domain/map/region';
import {parseCoordinate, searchMap} from '../../src/domain/map/searchMap';
import {splitRoute} from '../../src/domain/map/splitRoute';
import {getWorldOutline, WORLD_OUTLINE_SIZE} from '../../src/domain/map/worldOutline';
import {buildCoordinate, buildPlace, buildRectangle, ORIGIN} from '../support/builders';

const SIZE = {width: 390, height: 844};
const STREET_VIEWPORT = {center: ORIGIN, zoom: 16};
const BLOCK = {westM: 0, southM: 0, eastM: 40, northM: 20};

function parseRings(pathData) {
  return pathData
    .match(/M[^Z]+/g)
    .map(ring => ring.match(/-?[\d.]+ -?[\d.]+/g).map(point => point.split(' ').map(Number)));
}

describe('the projection', () => {
  test('draws east to the right and north upwards, at one scale', () => {
    const {lat, lon} = buildCoordinate(200, 100);

    const {x, y} = createProjector(STREET_VIEWPORT)(lat, lon);

    expect([Math.round(x), Math.round(y)]).toEqual([103, -52]);
  });

  test('fits any walk into the view, also across longitude 180°', () => {
    const offsetM = fc.integer({min: -3000, max: 3000});
    const origin = fc.constantFrom(ORIGIN, {lat: -16.8, lon: 179.999}, {lat: 78, lon: 15});
    fc.assert(
      fc.property(origin, fc.array(fc.tuple(offsetM, offsetM), {minLength: 1}), (start, walk) => {
        const coordinates = walk.map(([eastM, northM]) => buildCoordinate(eastM, northM, start));
        const viewport = resolveFraming(
          {points: coordinates.map(({lat, lon}) => [lat, lon])},
          SIZE,
        );

        expect(viewport.zoom).toBeGreaterThan(10);
        for (const {lat, lon} of coordinates) {
          const {x, y} = createProjector(viewport)(lat, lon);
          expect(Math.max(Math.abs(x) / SIZE.width, Math.abs(y) / SIZE.height)).toBeLessThan(0.5);
        }
      }),
      {seed: 1},
    );
  });
});

describe('a native map region', () => {
  test('converts back to its viewport', () => {
    expect(fromRegion(toRegion(STREET_VIEWPORT, SIZE), SIZE)).toEqual({
      center: {lat: expect.closeTo(ORIGIN.lat, 5), lon: ORIGIN.lon},
      zoom: expect.closeTo(16, 5),
    });
  });

  test('keeps its zoom with the negative delta that Android reports across longitude 180°', () => {
    const region = toRegion({center: {lat: -16.8, lon: 180}, zoom: 14}, SIZE);

    const {zoom} = fromRegion({...region, longitudeDelta: region.longitudeDelta - 360}, SIZE);

    expect(zoom).toBeCloseTo(14, 5);
  });

  test('stays between the poles at the widest zoom', () => {
    const {latitude, latitudeDelta} = toRegion({center: {lat: 80, lon: 0}, zoom: 2}, SIZE);

    expect(latitude + latitudeDelta / 2).toBeLessThan(90);
  });
});

describe('footprint paths', () => {
  const buildPaths = content =>
    buildFootprintPaths({places: [], buildings: [], ...content}, STREET_VIEWPORT, SIZE);
  const buildPark = overrides => buildPlace({category: 'park', kind: 'area', ...overrides});

  test('leave out buildings that are out of view', () => {
    const distantBlock = {...BLOCK, westM: 3000, eastM: 3040};
    const buildings = [BLOCK, distantBlock].map(block => ({polygon: buildRectangle(block)}));

    expect(parseRings(buildPaths({buildings}).buildings)).toHaveLength(1);
  });

  test('keep a park that surrounds the whole view', () => {
    const polygon = buildRectangle({westM: -3000, southM: -3000, eastM: 3000, northM: 3000});

    expect(buildPaths({places: [buildPark({polygon})]}).areas).toHaveLength(1);
  });

  test('wind overlapping parks the same way, so that neither cuts a hole', () => {
    const polygon = buildRectangle(BLOCK);
    const places = [buildPark({polygon}), buildPark({polygon: [...polygon].reverse()})];

    const [first, second] = parseRings(buildPaths({places}).areas[0].data);

    const getSuccessor = ring => ring[(ring.findIndex(([x, y]) => !x && !y) + 1) % ring.length];
    expect(getSuccessor(first)).toEqual(getSuccessor(second));
  });

  test('draw a place with a courtyard by the even-odd rule', () => {
    const courtyard = {westM: 10, southM: 5, eastM: 30, northM: 15};
    const polygonRings = [buildRectangle(BLOCK), buildRectangle(courtyard)];

    const {landmarks} = buildPaths({
      places: [buildPlace({polygon: polygonRings[0], polygonRings})],
    });

    expect(landmarks).toMatchObject([{fillRule: 'evenodd'}]);
  });
});

test('no edge of the world outline spans the map', () => {
  const edgeWidths = parseRings(getWorldOutline()).flatMap(ring =>
    ring.map(([x], index) => Math.abs(x - ring.at(index - 1)[0])),
  );

  expect(Math.max(...edgeWidths)).toBeLessThan(WORLD_OUTLINE_SIZE / 10);
});

describe('splitRoute', () => {
  const points = buildRectangle(BLOCK).slice(0, 4);

  test('starts the off-path part at the last point on the path', () => {
    expect(splitRoute({points, pathStartIndex: 0, pathEndIndex: 2})).toEqual({
      onPath: points.slice(0, 3),
      offPathParts: [points.slice(2)],
    });
  });

  test('makes the stretch before the path an off-path part', () => {
    expect(splitRoute({points, pathStartIndex: 1, pathEndIndex: 3})).toEqual({
      onPath: points.slice(1),
      offPathParts: [points.slice(0, 2)],
    });
  });

  test('has no off-path part when the path reaches the destination', () => {
    expect(splitRoute({points, pathStartIndex: 0, pathEndIndex: 3}).offPathParts).toEqual([]);
  });
});

describe('pins', () => {
  const statue = buildPlace({id: 'osm:n1', name: 'Statue', northM: 0, notability: 1});
  const fort = buildPlace({id: 'osm:n2', name: 'Fort', northM: 60, notability: 9});
  const listPinsAt = (places, zoom) =>
    listPins(buildPinIndex(places), {center: ORIGIN, zoom}, SIZE);

  test('merge into a cluster that shows its most notable place', () => {
    expect(listPinsAt([statue, fort], 14)).toMatchObject([{place: fort, cluster: {placeCount: 2}}]);
  });

  test('never overlap, and account for every place in view', () => {
    const offsetM = fc.integer({min: -300, max: 300});
    const specs = fc.array(fc.record({eastM: offsetM, northM: offsetM, notability: fc.nat(9)}), {
      size: 'medium',
    });
    fc.assert(
      fc.property(specs, fc.integer({min: 12, max: 16}), (placeSpecs, zoom) => {
        const pins = listPinsAt(placeSpecs.map(buildPlace), zoom);

        const project = createProjector({center: ORIGIN, zoom});
        const centers = pins.map(({coordinate}) => project(coordinate.lat, coordinate.lon));
        const spacings = centers.flatMap(({x, y}, index) =>
          centers.slice(0, index).map(other => Math.hypot(other.x - x, other.y - y)),
        );
        const placeCount = pins.reduce((sum, pin) => sum + (pin.cluster?.placeCount ?? 1), 0);
        expect(Math.min(...spacings)).toBeGreaterThanOrEqual(34);
        expect(placeCount).toBe(placeSpecs.length);
      }),
      {seed: 1},
    );
  });

  test('separate at the zoom that their cluster names', () => {
    const [{cluster}] = listPinsAt([statue, fort], 14);

    const pins = listPinsAt([statue, fort], cluster.expansionZoom);

    expect(pins.map(({place}) => place)).toEqual([fort, statue]);
  });

  test('of places at one coordinate fan out far enough to be pressed', () => {
    const places = [statue, {...statue, id: 'osm:w1'}];
    const zoom = listPinsAt(places, 14)[0].cluster.expansionZoom;

    const [first, second] = listPinsAt(places, zoom).map(({coordinate}) =>
      createProjector({center: ORIGIN, zoom})(coordinate.lat, coordinate.lon),
    );

    expect(Math.hypot(first.x - second.x, first.y - second.y)).toBeGreaterThanOrEqual(44);
  });

  test('have their name on a side where it covers no other pin, else none', () => {
    const places = [60, 0, -60].map(northM => buildPlace({northM}));
    const pins = places.map(place => ({place, coordinate: place}));

    expect(assignCaptionSides(pins, STREET_VIEWPORT)).toEqual(['above', undefined, 'below']);
  });
});

describe('cities', () => {
  const listCityNames = zoom =>
    selectVisibleCities(CITIES, {center: {lat: 48, lon: 4}, zoom}, SIZE).map(({name}) => name);

  test('give way to an earlier city that they would overlap', () => {
    expect(listCityNames(3)).toContain('Paris');
    expect(listCityNames(3)).not.toContain('Brussels');
  });

  test('appear once there is room', () => {
    expect(listCityNames(6)).toContain('Brussels');
  });

  test.each([
    ['krakow', 'Kraków'],
    ['malta', 'Valletta'],
    ['washington dc', 'Washington, D.C.'],
  ])('are found by %j', (query, name) => {
    expect(searchMap(query, CITIES, [])).toMatchObject([{city: {name}}]);
  });
});

describe('parseCoordinate', () => {
  test.each([
    ['35.899, 14.514', {lat: 35.899, lon: 14.514}],
    [' (-33.86 151.2) ', {lat: -33.86, lon: 151.2}],
    ['22.9° S, 43.2° W', {lat: -22.9, lon: -43.2}],
    ['47.5;−12.5', {lat: 47.5, lon: -12.5}],
  ])('reads %j', (text, expectedCoordinate) => {
    expect(parseCoordinate(text)).toEqual(expectedCoordinate);
  });

  test.each(['91, 0', '0, 181', '35.9', '35,9 14,5', 'Paris'])('rejects %j', text => {
    expect(parseCoordinate(text)).toBeNull();
  });
});
