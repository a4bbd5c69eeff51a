import Supercluster from 'supercluster';
import type {Coordinate} from '../../models/geo';
import type {MapSize, MapViewport} from '../../models/map';
import type {Place} from '../../models/place';
import {offsetCoordinate} from '../geo/localFrame';
import {computeMetresPerPoint, computeWorldSize, MIN_PLACES_ZOOM} from './projection';
import {toRegion} from './region';

/** Pins nearer to each other than this many points merge. */
const CLUSTER_RADIUS = 44;
/** From this zoom, places that still overlap fan out around their common centre. */
const FAN_OUT_ZOOM = 18;
const MIN_FAN_RADIUS = 26;

export interface MapPin {
  coordinate: Coordinate;
  /** The most notable place of a cluster. */
  place: Place;
  /** Absent for a single place. */
  cluster?: {placeCount: number; expansionZoom: number};
}

export type PinIndex = Supercluster<{place: Place}, {place: Place}>;

export function buildPinIndex(places: readonly Place[]): PinIndex {
  const index: PinIndex = new Supercluster({
    minZoom: MIN_PLACES_ZOOM,
    maxZoom: FAN_OUT_ZOOM,
    radius: CLUSTER_RADIUS,
    extent: computeWorldSize(0),
    reduce: (cluster, {place}) => {
      if (place.notability > cluster.place.notability) {
        cluster.place = place;
      }
    },
  });
  // A cluster forms around the first point that it meets, so notable places come first.
  const sortedPlaces = [...places].sort((first, second) => second.notability - first.notability);
  return index.load(
    sortedPlaces.map(place => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [place.lon, place.lat]},
      properties: {place},
    })),
  );
}

function fanOutPlaces(places: Place[], center: Coordinate, viewport: MapViewport): MapPin[] {
  const radius = Math.max(MIN_FAN_RADIUS, (places.length * CLUSTER_RADIUS) / (2 * Math.PI));
  const radiusM = radius * computeMetresPerPoint(viewport);
  return places.map((place, index) => ({
    place,
    coordinate: offsetCoordinate(center, (360 * index) / places.length, radiusM),
  }));
}

/** Returns the pins within `size` around the viewport's centre, the most notable first. */
export function listPins(index: PinIndex, viewport: MapViewport, size: MapSize): MapPin[] {
  if (viewport.zoom < MIN_PLACES_ZOOM) {
    return [];
  }
  const {latitude, longitude, latitudeDelta, longitudeDelta} = toRegion(viewport, size);
  // Rounding keeps a native map's 16.999 from missing the level that 17 requested.
  const zoomLevel = Math.min(FAN_OUT_ZOOM, Math.floor(viewport.zoom + 0.2));
  const features = index.getClusters(
    [
      longitude - longitudeDelta / 2,
      latitude - latitudeDelta / 2,
      longitude + longitudeDelta / 2,
      latitude + latitudeDelta / 2,
    ],
    zoomLevel,
  );
  const pins = features.flatMap(({geometry, properties}): MapPin[] => {
    const {place} = properties;
    const coordinate = {lat: place.lat, lon: place.lon};
    if (!('cluster_id' in properties)) {
      return [{coordinate, place}];
    }
    const {cluster_id: clusterId, point_count: placeCount} = properties;
    const center = {lat: geometry.coordinates[1], lon: geometry.coordinates[0]};
    if (zoomLevel === FAN_OUT_ZOOM) {
      const places = index.getLeaves(clusterId, Infinity).map(leaf => leaf.properties.place);
      return fanOutPlaces(places, center, viewport);
    }
    const expansionZoom = Math.min(FAN_OUT_ZOOM, index.getClusterExpansionZoom(clusterId));
    return [{coordinate: center, place, cluster: {placeCount, expansionZoom}}];
  });
  return pins.sort((first, second) => second.place.notability - first.place.notability);
}
