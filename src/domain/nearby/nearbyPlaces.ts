import type {Coordinate} from '../../models/geo';
import {type Place, PLACE_CATEGORIES, type PlaceCategory} from '../../models/place';
import {computeExtentM, findNearestOutlinePoint, isInsideFootprint} from '../geo/footprint';
import {computeDistanceM} from '../geo/sphere';

export const NEARBY_RADIUS_M = 2000;
/** Of a place's distance. It bounds the error of a listed distance to twice this fraction. */
const REMEASURE_FRACTION = 0.01;

export interface NearbyPlace {
  place: Place;
  /** Null inside the footprint. */
  nearestPoint: Coordinate | null;
  distanceM: number;
}

interface Measurement extends Omit<NearbyPlace, 'distanceM'> {
  isInRange: boolean;
  /** The measurement holds until the user has travelled this far in total. */
  expiryM: number;
}

function measurePlace(place: Place, position: Coordinate, travelledM: number): Measurement {
  // This lower bound spares most places the search of their outline, or the containment test.
  const minDistanceM = computeDistanceM(position, place) - computeExtentM(place);
  if (minDistanceM > NEARBY_RADIUS_M) {
    const expiryM = travelledM + minDistanceM - NEARBY_RADIUS_M;
    return {place, nearestPoint: null, isInRange: false, expiryM};
  }
  const isInside = minDistanceM <= 0 && isInsideFootprint(position, place);
  const nearestPoint = isInside ? null : findNearestOutlinePoint(position, place);
  const distanceM = nearestPoint ? computeDistanceM(position, nearestPoint) : 0;
  const isInRange = distanceM <= NEARBY_RADIUS_M;
  const validityM = isInRange
    ? Math.min(distanceM * REMEASURE_FRACTION, NEARBY_RADIUS_M - distanceM)
    : distanceM - NEARBY_RADIUS_M;
  return {place, nearestPoint, isInRange, expiryM: travelledM + validityM};
}

/**
 * Returns a function that lists the places within `NEARBY_RADIUS_M` of a position, nearest first.
 * Scanning every footprint takes longer than a frame, so it reuses each nearest point for a while.
 */
export function createNearbyTracker(
  places: readonly Place[],
): (position: Coordinate) => NearbyPlace[] {
  let measurements: Measurement[] | undefined;
  let lastPosition: Coordinate | undefined;
  let travelledM = 0;

  return position => {
    travelledM += computeDistanceM(lastPosition ?? position, position);
    lastPosition = position;
    measurements = measurements
      ? measurements.map(last =>
          travelledM > last.expiryM ? measurePlace(last.place, position, travelledM) : last,
        )
      : places.map(place => measurePlace(place, position, travelledM));
    return measurements
      .filter(({isInRange}) => isInRange)
      .map(({place, nearestPoint}) => ({
        place,
        nearestPoint,
        distanceM: nearestPoint ? computeDistanceM(position, nearestPoint) : 0,
      }))
      .sort((first, second) => first.distanceM - second.distanceM);
  };
}

/** Returns the categories that occur in `nearbyPlaces`, in their fixed order. */
export function listCategories(nearbyPlaces: readonly NearbyPlace[]): PlaceCategory[] {
  return PLACE_CATEGORIES.filter(category =>
    nearbyPlaces.some(({place}) => place.category === category),
  );
}
