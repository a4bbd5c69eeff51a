import {computeDistanceM} from '../../src/domain/geo/sphere';
import type {components} from '../../src/models/api.generated';
import type {LatLon} from '../../src/models/geo';
import type {Building, Place} from '../../src/models/place';
import type {SourceRecord} from '../../src/models/source';
import {createViewpoint} from '../seed/viewpoints';

type Schemas = components['schemas'];

const FETCHED_AT = '2027-01-01T00:00:00Z';

const ATTRIBUTION = {
  provider: 'encyclopedia',
  license: 'CC0 1.0',
  licenseUrl: 'https://creativecommons.org/publicdomain/zero/1.0/',
  language: 'en',
} as const;

interface Landmark extends Pick<Place, 'id' | 'name' | 'category' | 'featureType' | 'kind'> {
  eastM: number;
  northM: number;
  /** Half the side of a square footprint; null for a node. */
  halfSideM: number | null;
  /** The first is the summary. */
  paragraphs: string[];
}

/** They stand around the simulated device's starting point, with the fort 200 m to the north. */
const LANDMARKS: Landmark[] = [
  {
    id: 'osm:w1',
    name: 'Fort Tern',
    category: 'fort',
    featureType: 'Fort',
    kind: 'point',
    eastM: 0,
    northM: 230,
    halfSideM: 30,
    paragraphs: [
      'Fort Tern has watched the estuary since 1704. Its four bastions were built of red sandstone.',
      'The garrison left in 1921, and the barracks became a school.',
    ],
  },
  {
    id: 'osm:w2',
    name: 'Ferry Square',
    category: 'square',
    featureType: 'Square',
    kind: 'area',
    eastM: 0,
    northM: -30,
    halfSideM: 50,
    paragraphs: ['Ferry Square is where passengers waited for the tide. It was paved in 1810.'],
  },
  {
    id: 'osm:n3',
    name: 'Curlew Light',
    category: 'lighthouse',
    featureType: 'Lighthouse',
    kind: 'point',
    eastM: 400,
    northM: 300,
    halfSideM: null,
    paragraphs: ['Curlew Light was first lit in 1866. Its beam reaches 18 nautical miles.'],
  },
];

function createSquareRing(eastM: number, northM: number, halfSideM: number): LatLon[] {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return corners.map(([x, y]) => {
    const {lat, lon} = createViewpoint(eastM + x * halfSideM, northM + y * halfSideM, 0);
    return [lat, lon];
  });
}

function createSource({id, name, paragraphs}: Landmark): SourceRecord {
  return {
    ...ATTRIBUTION,
    id: `encyclopedia:${id}`,
    placeId: id,
    title: name,
    text: paragraphs.join('\n\n'),
    url: `https://example.org/${encodeURIComponent(name)}`,
    fetchedAt: FETCHED_AT,
  };
}

function createPlace(landmark: Landmark): Place {
  const {eastM, northM, halfSideM, paragraphs, ...identity} = landmark;
  const {lat, lon} = createViewpoint(eastM, northM, 0);
  const source = createSource(landmark);
  return {
    ...identity,
    localName: null,
    lat,
    lon,
    polygon: halfSideM === null ? null : createSquareRing(eastM, northM, halfSideM),
    featurePoint: {lat, lon},
    heightM: null,
    estimatedHeightM: identity.kind === 'area' ? null : 15,
    estimatedWidthM: null,
    notability: 1,
    summary: {...ATTRIBUTION, text: paragraphs[0], url: source.url},
    sourceIds: [source.id],
    fetchedAt: FETCHED_AT,
  };
}

export const PLACES: Place[] = LANDMARKS.map(createPlace);
export const SOURCES: SourceRecord[] = LANDMARKS.map(createSource);
export const BUILDINGS: Building[] = [
  {id: 'osm:w4', polygon: createSquareRing(-70, 60, 15), heightM: 12},
];

/** A straight line that runs on a path from end to end. */
export function createRoute({from, to}: Schemas['RouteRequest']): Schemas['RouteResponse'] {
  return {
    route: [
      [from.lat, from.lon],
      [from.lat, from.lon],
      [to.lat, to.lon],
    ],
    distanceM: computeDistanceM(from, to),
    pathEndIndex: 2,
    maneuvers: [
      {routeIndex: 0, type: 'depart', streetName: null},
      {routeIndex: 2, type: 'arrive', streetName: null},
    ],
  };
}
