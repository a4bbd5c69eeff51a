/**
 * Type guards for JSON from the server and from storage. A schema library copies every value that
 * it checks, which takes too long for thousands of footprints on a phone's interpreter.
 * Enumerations pass as any string, since a later server may extend them.
 */
import type {Coordinate, LatLon} from './geo';
import type {Building, Place} from './place';
import type {Maneuver, Route} from './route';
import type {SourceRecord} from './source';

const MIN_RING_LENGTH = 4;

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function isArrayOf<Item>(
  value: unknown,
  isItem: (item: unknown) => item is Item,
): value is Item[] {
  return Array.isArray(value) && value.every(isItem);
}

function isNullableNumber(value: unknown): boolean {
  return value === null || typeof value === 'number';
}

function isCoordinate(value: unknown): value is Coordinate & Record<string, unknown> {
  return isObject(value) && typeof value.lat === 'number' && typeof value.lon === 'number';
}

function isLatLon(value: unknown): value is LatLon {
  return Array.isArray(value) && typeof value[0] === 'number' && typeof value[1] === 'number';
}

/** Turf throws on a ring that is not closed. */
function isClosedRing(value: unknown): value is LatLon[] {
  if (!isArrayOf(value, isLatLon) || value.length < MIN_RING_LENGTH) {
    return false;
  }
  const lastVertex = value[value.length - 1];
  return value[0][0] === lastVertex[0] && value[0][1] === lastVertex[1];
}

function isSummary(value: unknown): value is Place['summary'] & Record<string, unknown> {
  return (
    isObject(value) &&
    typeof value.text === 'string' &&
    typeof value.provider === 'string' &&
    typeof value.url === 'string' &&
    typeof value.license === 'string' &&
    typeof value.licenseUrl === 'string' &&
    typeof value.language === 'string'
  );
}

export function isPlace(value: unknown): value is Place {
  return (
    isCoordinate(value) &&
    typeof value.id === 'string' &&
    typeof value.name === 'string' &&
    (value.localName === null || typeof value.localName === 'string') &&
    typeof value.category === 'string' &&
    typeof value.featureType === 'string' &&
    typeof value.kind === 'string' &&
    typeof value.notability === 'number' &&
    isCoordinate(value.featurePoint) &&
    isNullableNumber(value.heightM) &&
    isNullableNumber(value.estimatedHeightM) &&
    isNullableNumber(value.estimatedWidthM) &&
    (value.polygon === null || isClosedRing(value.polygon)) &&
    (value.polygonRings === undefined || isArrayOf(value.polygonRings, isClosedRing)) &&
    isSummary(value.summary) &&
    Array.isArray(value.sourceIds)
  );
}

export function isBuilding(value: unknown): value is Building {
  return (
    isObject(value) &&
    typeof value.id === 'string' &&
    isNullableNumber(value.heightM) &&
    isClosedRing(value.polygon)
  );
}

export function isSourceRecord(value: unknown): value is SourceRecord {
  return (
    isSummary(value) &&
    value.text.trim() !== '' &&
    typeof value.id === 'string' &&
    typeof value.title === 'string'
  );
}

function isIndex(value: unknown, length: number): boolean {
  return typeof value === 'number' && Number.isInteger(value) && value >= 0 && value < length;
}

export function isRoute(value: unknown): value is Route {
  if (!isObject(value) || !isArrayOf(value.route, isLatLon)) {
    return false;
  }
  const pointCount = value.route.length;
  const isManeuver = (item: unknown): item is Maneuver =>
    isObject(item) &&
    isIndex(item.routeIndex, pointCount) &&
    typeof item.type === 'string' &&
    (item.streetName === null || typeof item.streetName === 'string');
  return (
    pointCount >= 2 &&
    typeof value.distanceM === 'number' &&
    isIndex(value.pathEndIndex, pointCount) &&
    isArrayOf(value.maneuvers, isManeuver)
  );
}
