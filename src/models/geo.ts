import type {components} from './api.generated';

export type Coordinate = components['schemas']['Coordinate'];

export type LatLon = [lat: number, lon: number];

export interface Circle {
  center: Coordinate;
  radiusM: number;
}
