import type {Place, PlaceCategory} from '../../models/place';
import {createQueryMatcher, toSearchText} from '../text/searchText';

/** The list is filtered by one of the two, so that no filter is ever hidden. */
export type PlaceFilter = {category: PlaceCategory | null} | {query: string};

export const NO_FILTER: PlaceFilter = {category: null};

/** Normalising is too slow to repeat for every place on every keystroke. */
const searchTexts = new WeakMap<Place, string>();

function getSearchText(place: Place): string {
  const text =
    searchTexts.get(place) ??
    toSearchText(`${place.name} ${place.localName ?? ''} ${place.featureType}`);
  searchTexts.set(place, text);
  return text;
}

/** A query matches the name, the local name and the feature type. */
export function createPlaceMatcher(filter: PlaceFilter): (place: Place) => boolean {
  if ('query' in filter) {
    const matchesQuery = createQueryMatcher(filter.query);
    return place => filter.query === '' || matchesQuery(getSearchText(place));
  }
  return place => filter.category === null || place.category === filter.category;
}
