import uuid from 'react-native-uuid';
import type {Area, AreaKind} from '../../models/area';
import type {Circle} from '../../models/geo';
import {isBuilding, isPlace} from '../../models/guards';
import type {Building, Place} from '../../models/place';
import type {Api, ApiResult, AreaContent} from '../api/api';

/** What differs between loading places and loading buildings. */
export interface AreaLayer<Item> {
  kind: AreaKind;
  /** The layer is fetched again when its content no longer reaches this far from the centre. */
  requiredRadiusM: number;
  /** A smaller query that comes first where nothing is cached. */
  nearRadiusM?: number;
  fullRadiusM: number;
  fetchContent(api: Api, circle: Circle, language: string): Promise<ApiResult<AreaContent<Item>>>;
  isItem(value: unknown): value is Item;
  /** Compares two versions of one id. */
  isEqual(first: Item, second: Item): boolean;
}

export const PLACE_LAYER: AreaLayer<Place> = {
  kind: 'places',
  requiredRadiusM: 3000,
  nearRadiusM: 2000,
  fullRadiusM: 5000,
  fetchContent: (api, circle, language) => api.fetchPlaces(circle, language),
  isItem: isPlace,
  // The name and the summary change with the language and the sources, the rest with an import.
  isEqual: (first, second) =>
    first.fetchedAt === second.fetchedAt &&
    first.name === second.name &&
    first.summary.text === second.summary.text,
};

export const BUILDING_LAYER: AreaLayer<Building> = {
  kind: 'buildings',
  requiredRadiusM: 600,
  fullRadiusM: 1000,
  fetchContent: (api, circle) => api.fetchBuildings(circle),
  isItem: isBuilding,
  isEqual: ({heightM, polygon}, second) =>
    heightM === second.heightM &&
    polygon.length === second.polygon.length &&
    polygon.every(
      (vertex, index) =>
        vertex[0] === second.polygon[index][0] && vertex[1] === second.polygon[index][1],
    ),
};

export async function fetchArea<Item>(
  layer: AreaLayer<Item>,
  {api, language}: {api: Api; language: string},
  queryCircle: Circle,
): Promise<ApiResult<Area<Item>>> {
  const result = await layer.fetchContent(api, queryCircle, language);
  if (result.kind !== 'ok') {
    return result;
  }
  const {circle, items, hasPendingTiles} = result.value;
  return {
    kind: 'ok',
    value: {
      id: uuid.v4(),
      circle,
      items,
      language,
      fetchedAt: Date.now(),
      isPartial: hasPendingTiles,
      isDownload: false,
    },
  };
}
