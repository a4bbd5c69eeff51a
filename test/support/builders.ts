import {createLocalFrame, fromLocalPoint} from '../../src/domain/geo/localFrame';

/** Latitude and longitude differ, so that swapped axes fail a test. */
export const ORIGIN = {lat: 35.9, lon: 14.5};

export function buildCoordinate(eastM, northM, origin = ORIGIN) {
  return fromLocalPoint(createLocalFrame(origin), {eastM, northM});
}

/** Builds a closed ring from [eastM, northM] vertices. */
export function buildRing(vertices, origin = ORIGIN) {
  return [...vertices, vertices[0]].map(([eastM, northM]) => {
    const {lat, lon} = buildCoordinate(eastM, northM, origin);
    return [lat, lon];
  });
}

export function buildRectangle({westM, southM, eastM, northM}, origin = ORIGIN) {
  return buildRing(
    [
      [westM, southM],
      [eastM, southM],
      [eastM, northM],
      [westM, northM],
    ],
    origin,
  );
}

export function buildPlace({eastM = 0, northM = 200, ...overrides} = {}) {
  const coordinate = buildCoordinate(eastM, northM);
  const name = overrides.name ?? 'Test Monument';
  return {
    id: 'osm:n1',
    name,
    localName: null,
    category: 'monument',
    featureType: 'Monument',
    kind: 'point',
    ...coordinate,
    polygon: null,
    featurePoint: coordinate,
    heightM: null,
    estimatedHeightM: null,
    estimatedWidthM: null,
    notability: 0,
    summary: {
      text: `${name} is a monument.`,
      provider: 'mapProvider',
      url: 'https://www.openstreetmap.org/node/1',
      license: 'ODbL 1.0',
      licenseUrl: 'https://opendatacommons.org/licenses/odbl/1-0/',
      language: 'en',
    },
    sourceIds: [],
    fetchedAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildSource(overrides = {}) {
  return {
    id: 'encyclopedia:1',
    placeId: 'osm:n1',
    provider: 'encyclopedia',
    title: 'Test Monument',
    text: 'Test Monument was raised in 1859. Ada Merriman carved it from granite. It leans.',
    url: 'https://example.org/test-monument',
    license: 'CC0 1.0',
    licenseUrl: 'https://creativecommons.org/publicdomain/zero/1.0/',
    language: 'en',
    fetchedAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}
