import type {Circle} from './geo';

export type AreaKind = 'places' | 'buildings';

/** `ready` means that the content around a centre is known, from the server or the cache. */
export type AreaStatus = 'loading' | 'ready' | 'areaLoading' | 'areaNotCovered' | 'offline';

/** How and when a cached response was obtained. */
export interface CacheMetadata {
  language: string;
  /** Epoch milliseconds. */
  fetchedAt: number;
  /** The server was still loading when it answered. */
  isPartial: boolean;
}

/** A circle that was fetched. Its record distinguishes "no places" from "never fetched". */
export interface AreaHeader extends CacheMetadata {
  id: string;
  circle: Circle;
  /** A download does not expire. */
  isDownload: boolean;
}

export interface Area<Item> extends AreaHeader {
  items: Item[];
}
