import type {LatLon} from '../../models/geo';
import type {MapSize, MapViewport} from '../../models/map';
import type {Building, Place, PlaceCategory} from '../../models/place';
import {getFootprintRings} from '../geo/footprint';
import {toCoordinate} from '../geo/sphere';
import {
  computeWorldOffsetX,
  computeWorldSize,
  MIN_PLACES_ZOOM,
  type Projector,
  toWorldPoint,
  toWorldX,
  toWorldY,
  type WorldPoint,
} from './projection';

/** Below this zoom a house is smaller than two points. */
const MIN_BUILDINGS_ZOOM = 14;
/** A tenth of a point is finer than a pixel. */
const PATH_PRECISION = 10;

/** SVG path data in points from the viewport's centre. */
export interface FootprintPath {
  category: PlaceCategory;
  data: string;
  fillRule: 'nonzero' | 'evenodd';
}

export interface FootprintPaths {
  areas: FootprintPath[];
  buildings: string;
  landmarks: FootprintPath[];
}

/** A ring in world coordinates, as offsets from its first vertex. */
interface ProjectedRing {
  origin: WorldPoint;
  offsets: WorldPoint[];
  /** No offset is larger along either axis. */
  extent: number;
}

/** Builds the path data of a ring; '' for one that is out of view. */
type RingPathBuilder = (ring: readonly LatLon[]) => string;

const projectedRings = new WeakMap<readonly LatLon[], ProjectedRing>();

function formatPoint(x: number, y: number): string {
  const roundedX = Math.round(x * PATH_PRECISION) / PATH_PRECISION;
  return `${roundedX} ${Math.round(y * PATH_PRECISION) / PATH_PRECISION}`;
}

export function buildLinePath(points: readonly LatLon[], project: Projector): string {
  const vertices = points.map(point => project(...point)).map(({x, y}) => formatPoint(x, y));
  return vertices.length > 0 ? `M${vertices.join(' ')}` : '';
}

/** Winds every ring the same way, so that rings of one path do not cancel where they overlap. */
function projectRing(ring: readonly LatLon[]): ProjectedRing {
  const origin = toWorldPoint(toCoordinate(ring[0]));
  const offsets = ring.map(vertex => ({
    x: computeWorldOffsetX(origin.x, toWorldX(vertex[1])),
    y: toWorldY(vertex[0]) - origin.y,
  }));
  let extent = 0;
  let signedArea = 0;
  for (let index = 1; index < offsets.length; index++) {
    const {x, y} = offsets[index];
    extent = Math.max(extent, Math.abs(x), Math.abs(y));
    signedArea += offsets[index - 1].x * y - x * offsets[index - 1].y;
  }
  offsets.pop();
  const projectedRing = {origin, offsets: signedArea < 0 ? offsets.reverse() : offsets, extent};
  projectedRings.set(ring, projectedRing);
  return projectedRing;
}

function createRingPathBuilder(viewport: MapViewport, {width, height}: MapSize): RingPathBuilder {
  const center = toWorldPoint(viewport.center);
  const worldSize = computeWorldSize(viewport.zoom);
  return ring => {
    const {origin, offsets, extent} = projectedRings.get(ring) ?? projectRing(ring);
    const originX = computeWorldOffsetX(center.x, origin.x) * worldSize;
    const originY = (origin.y - center.y) * worldSize;
    const margin = extent * worldSize;
    if (Math.abs(originX) > width / 2 + margin || Math.abs(originY) > height / 2 + margin) {
      return '';
    }
    const vertices = offsets.map(({x, y}) =>
      formatPoint(originX + x * worldSize, originY + y * worldSize),
    );
    return `M${vertices.join(' ')}Z`;
  };
}

/** Merges the footprints of each category into one path. A place with holes keeps its own. */
function buildPlacePaths(places: Place[], buildRingPath: RingPathBuilder): FootprintPath[] {
  const paths = new Map<string, FootprintPath>();
  for (const place of places) {
    const rings = getFootprintRings(place);
    const data = rings.map(buildRingPath).join('');
    if (data) {
      const {category} = place;
      const isMerged = rings.length === 1;
      const key = isMerged ? category : place.id;
      paths.set(key, {
        category,
        data: (paths.get(key)?.data ?? '') + data,
        fillRule: isMerged ? 'nonzero' : 'evenodd',
      });
    }
  }
  return [...paths.values()];
}

/** Builds the few paths that draw every footprint within `size` around the viewport's centre. */
export function buildFootprintPaths(
  {places, buildings}: {places: readonly Place[]; buildings: readonly Building[]},
  viewport: MapViewport,
  size: MapSize,
): FootprintPaths {
  const buildRingPath = createRingPathBuilder(viewport, size);
  const drawnPlaces = viewport.zoom >= MIN_PLACES_ZOOM ? places : [];
  const drawnBuildings = viewport.zoom >= MIN_BUILDINGS_ZOOM ? buildings : [];
  const buildPathsOfKind = (kind: Place['kind']): FootprintPath[] =>
    buildPlacePaths(
      drawnPlaces.filter(place => place.kind === kind),
      buildRingPath,
    );
  return {
    // A square is drawn over the park that contains it.
    areas: buildPathsOfKind('area').sort(
      (first, second) => Number(first.category === 'square') - Number(second.category === 'square'),
    ),
    buildings: drawnBuildings.map(({polygon}) => buildRingPath(polygon)).join(''),
    landmarks: buildPathsOfKind('point'),
  };
}
