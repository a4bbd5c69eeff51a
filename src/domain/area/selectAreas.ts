import type {Area, AreaHeader, CacheMetadata} from '../../models/area';
import type {Circle, Coordinate} from '../../models/geo';
import {containsCircle} from '../geo/circle';
import {computeDistanceM} from '../geo/sphere';

const DAY_MS = 24 * 60 * 60 * 1000;
export const CACHE_RETENTION_MS = 7 * DAY_MS;
/** An older response is still shown, and is refreshed behind it. */
export const REFRESH_AGE_MS = DAY_MS;
const MAX_MERGED_AREAS = 4;

export function needsRefresh(metadata: CacheMetadata, language: string, nowMs: number): boolean {
  // The age is negative after the phone's clock was set back.
  const ageMs = Math.abs(nowMs - metadata.fetchedAt);
  return metadata.isPartial || metadata.language !== language || ageMs > REFRESH_AGE_MS;
}

/** Returns the distance from `point` to the edge of `circle`; negative inside. */
export function computeEdgeDistanceM(point: Coordinate, circle: Circle): number {
  return computeDistanceM(point, circle.center) - circle.radiusM;
}

function compareNewestFirst(first: AreaHeader, second: AreaHeader): number {
  return second.fetchedAt - first.fetchedAt;
}

/**
 * Returns the areas that best describe `required`, newest first: one complete area that contains
 * it, or else the few that reach furthest into it.
 */
export function selectAreas<Header extends AreaHeader>(
  headers: Header[],
  required: Circle,
): Header[] {
  const newestHeaders = [...headers].sort(compareNewestFirst);
  const coveringHeader = newestHeaders.find(
    ({circle, isPartial}) => !isPartial && containsCircle(circle, required),
  );
  if (coveringHeader) {
    return [coveringHeader];
  }
  return newestHeaders
    .map(header => ({header, distanceM: computeEdgeDistanceM(required.center, header.circle)}))
    .filter(({distanceM}) => distanceM < required.radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_MERGED_AREAS)
    .map(({header}) => header)
    .sort(compareNewestFirst);
}

/**
 * Joins `areas`, which are newest first, by item id. An item that equals one of `previousItems`
 * keeps that object, so that whatever is memoized on it stays valid.
 */
export function mergeAreas<Item extends {id: string}>(
  areas: Area<Item>[],
  previousItems: readonly Item[],
  isEqual: (first: Item, second: Item) => boolean,
): Item[] {
  if (areas.length === 1 && previousItems.length === 0) {
    return [...areas[0].items];
  }
  const previousItemsById = new Map<string, Item>();
  previousItems.forEach(item => previousItemsById.set(item.id, item));
  const itemsById = new Map<string, Item>();
  for (const area of areas) {
    for (const item of area.items) {
      if (!itemsById.has(item.id)) {
        const previousItem = previousItemsById.get(item.id);
        itemsById.set(item.id, previousItem && isEqual(previousItem, item) ? previousItem : item);
      }
    }
  }
  return [...itemsById.values()];
}
