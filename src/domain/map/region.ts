import type {MapSize, MapViewport} from '../../models/map';
import {normalizeBearingDeg} from '../geo/sphere';
import {computeWorldSize, fromWorldPoint, toWorldY} from './projection';

/** The visible bounds in degrees, as react-native-maps states them. */
export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export function toRegion({center, zoom}: MapViewport, {width, height}: MapSize): MapRegion {
  const worldSize = computeWorldSize(zoom);
  const getLatAt = (offsetY: number): number =>
    fromWorldPoint({x: 0, y: toWorldY(center.lat) + offsetY / worldSize}).lat;
  const north = getLatAt(-height / 2);
  const south = getLatAt(height / 2);
  return {
    latitude: (north + south) / 2,
    longitude: center.lon,
    latitudeDelta: north - south,
    longitudeDelta: (width / worldSize) * 360,
  };
}

export function fromRegion(region: MapRegion, {width}: MapSize): MapViewport {
  // Android reports a negative delta while longitude 180° is in view.
  const longitudeDelta = normalizeBearingDeg(region.longitudeDelta) || 360;
  return {
    center: {lat: region.latitude, lon: region.longitude},
    zoom: Math.log2((width * 360) / longitudeDelta / computeWorldSize(0)),
  };
}
