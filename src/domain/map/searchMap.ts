import type {Coordinate} from '../../models/geo';
import type {City, MapViewport} from '../../models/map';
import type {Place} from '../../models/place';
import {createPlaceMatcher} from '../nearby/placeFilter';
import {createQueryMatcher, toSearchText} from '../text/searchText';
import {CITY_ZOOM, STREET_ZOOM} from './projection';

const MAX_PLACE_RESULTS = 20;
/** Decimal degrees, as map apps copy them: "35.899, 14.514" or "35.899° N, 14.514° E". */
const COORDINATE_PATTERN =
  /^\(?(-?\d+(?:\.\d+)?)°?\s*([ns])?[\s,;]+(-?\d+(?:\.\d+)?)°?\s*([ew])?\)?$/;

export type MapSearchResult =
  | {kind: 'coordinate'; coordinate: Coordinate}
  | {kind: 'city'; city: City}
  | {kind: 'place'; place: Place};

export function parseCoordinate(text: string): Coordinate | null {
  const match = COORDINATE_PATTERN.exec(text.trim().toLowerCase().replace(/−/g, '-'));
  if (!match) {
    return null;
  }
  const [, latText, latHemisphere, lonText, lonHemisphere] = match;
  const lat = latHemisphere === 's' ? -Math.abs(Number(latText)) : Number(latText);
  const lon = lonHemisphere === 'w' ? -Math.abs(Number(lonText)) : Number(lonText);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? {lat, lon} : null;
}

function searchPlaces(query: string, places: readonly Place[]): Place[] {
  const matches = places.filter(createPlaceMatcher({query}));
  return [...new Map(matches.map(place => [place.id, place])).values()]
    .sort((first, second) => second.notability - first.notability)
    .slice(0, MAX_PLACE_RESULTS);
}

/** Searches on the device only. An empty `query` lists every city. */
export function searchMap(
  query: string,
  cities: readonly City[],
  places: readonly Place[],
): MapSearchResult[] {
  const coordinate = parseCoordinate(query);
  if (coordinate) {
    return [{kind: 'coordinate', coordinate}];
  }
  const matchesQuery = createQueryMatcher(query);
  const cityMatches = cities.filter(city =>
    matchesQuery(toSearchText(`${city.name} ${city.country ?? ''}`)),
  );
  const placeMatches = query.trim() ? searchPlaces(query, places) : [];
  return [
    ...cityMatches.map((city): MapSearchResult => ({kind: 'city', city})),
    ...placeMatches.map((place): MapSearchResult => ({kind: 'place', place})),
  ];
}

export function getResultViewport(result: MapSearchResult): MapViewport {
  switch (result.kind) {
    case 'city':
      return {center: result.city, zoom: CITY_ZOOM};
    case 'coordinate':
      return {center: result.coordinate, zoom: STREET_ZOOM};
    case 'place':
      return {center: result.place, zoom: STREET_ZOOM + 1};
  }
}
