import Supercluster from 'supercluster';
import type {Coordinate} from '../../models/geo';
import type {MapSize, MapViewport} from '../../models/map';
import type {Place} from '../../models/place';
import {offsetCoordinate} from '../geo/localFrame';
import {
  computeMetresPerPoint,
  computeWorldSize,
  createProjector,
  MIN_PLACES_ZOOM,
} from './projection';
import {toRegion} from './region';

/** Pins nearer to each other than this many points merge. */
const CLUSTER_RADIUS = 58;
/** From this zoom, places that still overlap fan out around the most notable one. */
const FAN_OUT_ZOOM = 19;
/** One level at a time would take too many presses to reach a place. */
const MIN_EXPANSION_LEVELS = 2;
const MIN_FAN_RADIUS = 26;
/** Between the centres of two pins, in points. */
const MIN_PIN_SPACING = 40;

export interface MapPin {
  coordinate: Coordinate;
  /** A cluster stands on its most notable place, and has that name. */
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
  const radius = Math.max(MIN_FAN_RADIUS, (places.length * MIN_PIN_SPACING) / (2 * Math.PI));
  const radiusM = radius * computeMetresPerPoint(viewport);
  return places.map((place, index) => ({
    place,
    coordinate: offsetCoordinate(center, (360 * index) / places.length, radiusM),
  }));
}

/** Supercluster spaces the centroids of clusters, so their most notable places can still meet. */
function mergeOverlappingPins(
  pins: MapPin[],
  viewport: MapViewport,
  expansionZoom: number,
): MapPin[] {
  const project = createProjector(viewport);
  const countPlaces = (pin: MapPin): number => pin.cluster?.placeCount ?? 1;
  const keptPins: {pin: MapPin; x: number; y: number}[] = [];
  for (const pin of pins) {
    const {x, y} = project(pin.coordinate.lat, pin.coordinate.lon);
    const covering = keptPins.find(kept => Math.hypot(kept.x - x, kept.y - y) < MIN_PIN_SPACING);
    if (covering) {
      const placeCount = countPlaces(covering.pin) + countPlaces(pin);
      covering.pin = {...covering.pin, cluster: {placeCount, expansionZoom}};
    } else {
      keptPins.push({pin, x, y});
    }
  }
  return keptPins.map(({pin}) => pin);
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
  const pins = features.flatMap(({properties}): MapPin[] => {
    const {place} = properties;
    const coordinate = {lat: place.lat, lon: place.lon};
    if (!('cluster_id' in properties)) {
      return [{coordinate, place}];
    }
    const {cluster_id: clusterId, point_count: placeCount} = properties;
    if (zoomLevel === FAN_OUT_ZOOM) {
      const places = index.getLeaves(clusterId, Infinity).map(leaf => leaf.properties.place);
      return fanOutPlaces(places, coordinate, viewport);
    }
    const splitZoom = Math.max(
      zoomLevel + MIN_EXPANSION_LEVELS,
      index.getClusterExpansionZoom(clusterId),
    );
    const expansionZoom = Math.min(FAN_OUT_ZOOM, splitZoom);
    return [{coordinate, place, cluster: {placeCount, expansionZoom}}];
  });
  pins.sort((first, second) => second.place.notability - first.place.notability);
  return zoomLevel === FAN_OUT_ZOOM ? pins : mergeOverlappingPins(pins, viewport, zoomLevel + 1);
}
