import {
  createLocalFrame,
  findNearestSegmentPoint,
  toLocalPoint,
} from '../../../src/domain/geo/localFrame';
import type {Coordinate, LatLon, LocalPoint} from '../../../src/models/geo';
import type {Building, Place} from '../../../src/models/place';
import {type Facade, FACADES, type Panel} from './facades';
import type {Vertex} from './sceneProjection';

/** Polygons of one colour. */
export interface Surface {
  color: string;
  polygons: Vertex[][];
}

interface Wall {
  start: LocalPoint;
  end: LocalPoint;
  heightM: number;
  facade: Facade;
  distanceM: number;
}

const DEFAULT_HEIGHT_M = 12;
const MAX_BUILDING_DISTANCE_M = 250;
const MAX_PLACE_DISTANCE_M = 1500;
const PILLAR_HALF_WIDTH_M = 1.2;
const GROUND_COLORS: Partial<Record<Place['category'], string>> = {
  park: '#93B576',
  square: '#D3C4A5',
};

function getFacade({category}: Place): Facade {
  return category in FACADES ? FACADES[category as keyof typeof FACADES] : FACADES.building;
}

function buildPillar({eastM, northM}: LocalPoint): LocalPoint[] {
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([eastSign, northSign]) => ({
    eastM: eastM + eastSign * PILLAR_HALF_WIDTH_M,
    northM: northM + northSign * PILLAR_HALF_WIDTH_M,
  }));
}

function buildWalls(
  ring: LocalPoint[],
  heightM: number,
  facade: Facade,
  maxDistanceM: number,
): Wall[] {
  return ring.slice(1).flatMap((end, index) => {
    const start = ring[index];
    const nearest = findNearestSegmentPoint(start, end);
    // The midpoint orders two walls that share their nearest corner.
    const midpointDistanceM = Math.hypot(start.eastM + end.eastM, start.northM + end.northM) / 2;
    const distanceM = Math.hypot(nearest.eastM, nearest.northM) + midpointDistanceM / 1000;
    return distanceM < maxDistanceM ? [{start, end, heightM, facade, distanceM}] : [];
  });
}

function buildWallSurfaces({start, end, heightM, facade}: Wall): Surface[] {
  const lengthM = Math.hypot(end.eastM - start.eastM, end.northM - start.northM) || 1;
  const eastStep = (end.eastM - start.eastM) / lengthM;
  const northStep = (end.northM - start.northM) / lengthM;
  const toVertex = (alongM: number, upM: number): Vertex => [
    start.eastM + alongM * eastStep,
    start.northM + alongM * northStep,
    upM,
  ];
  const toPolygon = ([startM, endM, bottomM, topM]: Panel): Vertex[] => [
    toVertex(startM, bottomM),
    toVertex(endM, bottomM),
    toVertex(endM, topM),
    toVertex(startM, topM),
  ];
  const [hue, saturation, lightness] = facade.wallColor;
  const color = `hsl(${hue}, ${saturation}%, ${Math.round(lightness - 9 * Math.abs(northStep))}%)`;
  return [
    {color, polygons: [toPolygon([0, lengthM, 0, heightM])]},
    {
      color: facade.detailColor ?? color,
      polygons: facade.listDetails(lengthM, heightM).map(toPolygon),
    },
  ];
}

/** Extrudes the footprints around `position`. The result is in drawing order, far to near. */
export function buildScene(
  position: Coordinate,
  places: readonly Place[],
  buildings: readonly Building[],
): Surface[] {
  const frame = createLocalFrame(position);
  const toRing = (ring: LatLon[]): LocalPoint[] =>
    ring.map(vertex => toLocalPoint(frame, ...vertex));
  const placeIds = new Set(places.map(place => place.id));

  const grounds = places.flatMap(({category, polygon}): Surface[] => {
    const color = GROUND_COLORS[category];
    return color && polygon
      ? [{color, polygons: [toRing(polygon).map(point => [point.eastM, point.northM, 0])]}]
      : [];
  });
  const placeWalls = places
    .filter(place => !GROUND_COLORS[place.category])
    .flatMap(place =>
      buildWalls(
        place.polygon
          ? toRing(place.polygon)
          : buildPillar(toLocalPoint(frame, place.lat, place.lon)),
        place.heightM ?? place.estimatedHeightM ?? DEFAULT_HEIGHT_M,
        place.polygon ? getFacade(place) : FACADES.monument,
        MAX_PLACE_DISTANCE_M,
      ),
    );
  const buildingWalls = buildings
    .filter(building => !placeIds.has(building.id))
    .flatMap(({polygon, heightM}) =>
      buildWalls(
        toRing(polygon),
        heightM ?? DEFAULT_HEIGHT_M,
        FACADES.building,
        MAX_BUILDING_DISTANCE_M,
      ),
    );

  const walls = [...placeWalls, ...buildingWalls].sort(
    (left, right) => right.distanceM - left.distanceM,
  );
  return [...grounds, ...walls.flatMap(buildWallSurfaces)];
}
