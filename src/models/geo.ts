import type {components} from './api.generated';

export type Coordinate = components['schemas']['Coordinate'];

export type LatLon = [lat: number, lon: number];

export interface Circle {
  center: Coordinate;
  radiusM: number;
}

/** A tangent plane at `origin`, for geometry within a few kilometres of it. */
export interface LocalFrame {
  origin: Coordinate;
  metresPerLonDegree: number;
}

export interface LocalPoint {
  eastM: number;
  northM: number;
}
