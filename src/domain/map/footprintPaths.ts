import type {LatLon} from '../../models/geo';
import type {MapSize, MapViewport} from '../../models/map';
import type {Building, Place, PlaceCategory} from '../../models/place';
import {getFootprintRings} from '../geo/footprint';
import {createProjector, MIN_PLACES_ZOOM, type Projector} from './projection';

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

function formatPoint({x, y}: {x: number; y: number}): string {
  const roundedX = Math.round(x * PATH_PRECISION) / PATH_PRECISION;
  return `${roundedX} ${Math.round(y * PATH_PRECISION) / PATH_PRECISION}`;
}

export function buildLinePath(points: readonly LatLon[], project: Projector): string {
  return points.length ? `M${points.map(point => formatPoint(project(...point))).join(' ')}` : '';
}

/**
 * Returns '' for a ring outside `size`. Every ring is wound the same way, so that overlapping
 * rings of one path do not cancel under the nonzero rule.
 */
function buildRingPath(ring: readonly LatLon[], project: Projector, size: MapSize): string {
  const points = ring.map(vertex => project(vertex[0], vertex[1]));
  let [west, east, north, south] = [Infinity, -Infinity, Infinity, -Infinity];
  let signedArea = 0;
  for (let index = 1; index < points.length; index++) {
    const {x, y} = points[index];
    west = Math.min(west, x);
    east = Math.max(east, x);
    north = Math.min(north, y);
    south = Math.max(south, y);
    signedArea += points[index - 1].x * y - x * points[index - 1].y;
  }
  if (Math.max(west, -east) > size.width / 2 || Math.max(north, -south) > size.height / 2) {
    return '';
  }
  points.pop();
  return `M${(signedArea < 0 ? points.reverse() : points).map(formatPoint).join(' ')}Z`;
}

/** Merges the footprints of each category into one path. A place with holes keeps its own. */
function buildPlacePaths(places: Place[], project: Projector, size: MapSize): FootprintPath[] {
  const paths = new Map<string, FootprintPath>();
  for (const place of places) {
    const rings = getFootprintRings(place);
    const data = rings.map(ring => buildRingPath(ring, project, size)).join('');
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
  const project = createProjector(viewport);
  const drawnPlaces = viewport.zoom >= MIN_PLACES_ZOOM ? places : [];
  const drawnBuildings = viewport.zoom >= MIN_BUILDINGS_ZOOM ? buildings : [];
  const buildPathsOfKind = (kind: Place['kind']): FootprintPath[] =>
    buildPlacePaths(
      drawnPlaces.filter(place => place.kind === kind),
      project,
      size,
    );
  return {
    // A square is drawn over the park that contains it.
    areas: buildPathsOfKind('area').sort(
      (first, second) => Number(first.category === 'square') - Number(second.category === 'square'),
    ),
    buildings: drawnBuildings.map(({polygon}) => buildRingPath(polygon, project, size)).join(''),
    landmarks: buildPathsOfKind('point'),
  };
}
