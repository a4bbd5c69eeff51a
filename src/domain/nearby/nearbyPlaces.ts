import type {Coordinate} from '../../models/geo';
import {type Place, PLACE_CATEGORIES, type PlaceCategory} from '../../models/place';
import {computePlaceDistanceM} from '../geo/footprint';

export const NEARBY_RADIUS_M = 2000;

export interface NearbyPlace {
  place: Place;
  /** 0 inside the footprint. */
  distanceM: number;
}

/** Returns the places within `NEARBY_RADIUS_M` of `position`, nearest first. */
export function listNearbyPlaces(places: readonly Place[], position: Coordinate): NearbyPlace[] {
  return places
    .map(place => ({place, distanceM: computePlaceDistanceM(position, place)}))
    .filter(({distanceM}) => distanceM <= NEARBY_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Returns the categories that occur in `nearbyPlaces`, in their fixed order. */
export function listCategories(nearbyPlaces: readonly NearbyPlace[]): PlaceCategory[] {
  return PLACE_CATEGORIES.filter(category =>
    nearbyPlaces.some(({place}) => place.category === category),
  );
}
