import type {Coordinate, LatLon} from './geo';

/** `zoom` is the Web Mercator level: the world is 256 * 2^zoom points wide. */
export interface MapViewport {
  center: Coordinate;
  zoom: number;
}

/** An explicit viewport, or the points that must be visible. */
export type MapFraming = MapViewport | {points: readonly LatLon[]};

/** In points. */
export interface MapSize {
  width: number;
  height: number;
}

export interface MapRoute {
  points: readonly LatLon[];
  /** The points before the first index and after the second are off the mapped path. */
  pathStartIndex: number;
  pathEndIndex: number;
}

/** A named entry point for browsing the map without a position. */
export interface City extends Coordinate {
  name: string;
  /** Null where the country is disputed. */
  country: string | null;
}
