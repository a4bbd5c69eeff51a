import type {components} from './api.generated';

export type Place = components['schemas']['Place'];
export type PlaceCategory = components['schemas']['PlaceCategory'];
export type Building = components['schemas']['Building'];

export const PLACE_CATEGORIES: readonly PlaceCategory[] = [
  'fort',
  'monument',
  'square',
  'lighthouse',
  'park',
  'building',
  'other',
];

/** The subject of the Place sheet. */
export interface PlaceSelection {
  place: Place;
  /** Present when the camera identified `place`, which creates a history entry. */
  identification?: {
    distanceM: number;
    /** The next candidates in rank order. */
    alternatives: Place[];
  };
}
