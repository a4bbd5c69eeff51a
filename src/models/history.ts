import type {Place} from './place';

/** A place has at most one entry, which stays `saved` when the place is identified again. */
export interface HistoryEntry {
  id: string;
  placeId: string;
  action: 'identified' | 'saved';
  /** An ISO 8601 time in UTC. */
  at: string;
  /** Null for a place that was saved without a position. */
  distanceM: number | null;
  /** A copy, so that the entry outlives the cache. */
  place: Place;
}
