import type {Circle} from '../../models/geo';
import {isBuilding, isObject, isPlace, isRoute, isSourceRecord} from '../../models/guards';
import {type Building, type Place, PLACE_CATEGORIES} from '../../models/place';
import {MANEUVER_TYPES, type Route} from '../../models/route';
import type {AreaContent, PlaceSources} from './api';

/** Drops invalid items, so that one cannot hide an area. Returns null when all are invalid. */
function parseItems<Item>(value: unknown, isItem: (item: unknown) => item is Item): Item[] | null {
  if (!Array.isArray(value)) {
    return null;
  }
  const items = value.filter(isItem);
  return items.length > 0 || value.length === 0 ? items : null;
}

function parseAreaContent<Item>(
  body: unknown,
  fieldName: string,
  isItem: (item: unknown) => item is Item,
): Omit<AreaContent<Item>, 'circle'> | null {
  if (!isObject(body)) {
    return null;
  }
  const items = parseItems(body[fieldName], isItem);
  return items && {items, hasPendingTiles: body.hasPendingTiles === true};
}

function replaceUnknownCategory(place: Place): Place {
  return PLACE_CATEGORIES.includes(place.category) ? place : {...place, category: 'other'};
}

export function parsePlaces(body: unknown, circle: Circle): AreaContent<Place> | null {
  const content = parseAreaContent(body, 'places', isPlace);
  return content && {...content, circle, items: content.items.map(replaceUnknownCategory)};
}

export function parseBuildings(body: unknown, circle: Circle): AreaContent<Building> | null {
  const content = parseAreaContent(body, 'buildings', isBuilding);
  return content && {...content, circle};
}

export function parseSources(body: unknown): PlaceSources | null {
  if (!isObject(body)) {
    return null;
  }
  const sources = parseItems(body.sources, isSourceRecord);
  return sources?.length ? {sources, hasPendingSources: body.hasPendingSources === true} : null;
}

export function parseRoute(body: unknown): Route | null {
  return isRoute(body)
    ? {...body, maneuvers: body.maneuvers.filter(({type}) => MANEUVER_TYPES.includes(type))}
    : null;
}
