import {
  clampDownloadCircle,
  planBuildingQueries,
  selectNotablePlaces,
} from '../../domain/area/downloadPlan';
import {snapCircle} from '../../domain/geo/circle';
import type {Circle} from '../../models/geo';
import type {ApiFailure} from '../api/api';
import type {Services} from '../services';
import {fetchSources} from '../sources/fetchSources';
import {writeArea} from '../storage/areaCache';
import type {CacheDatabase} from '../storage/CacheDatabase';
import {writeDownloadedCircle} from '../storage/downloadRecords';
import {writeSources} from '../storage/sourceCache';
import {type AreaLayer, BUILDING_LAYER, fetchArea, PLACE_LAYER} from './areaLayers';

/** `partial` means that the server was still loading some of the area or its sources. */
export type DownloadOutcome =
  'complete' | 'partial' | 'storageFull' | 'unreachable' | 'areaNotCovered';

type DownloadServices = Pick<Services, 'api' | 'language'>;
type DownloadStep = () => Promise<DownloadOutcome>;

const FAILURE_OUTCOMES: Record<ApiFailure['kind'], DownloadOutcome> = {
  areaLoading: 'partial',
  areaNotCovered: 'areaNotCovered',
  routeNotFound: 'unreachable',
  routeTooLong: 'unreachable',
  unreachable: 'unreachable',
};

function getStepOutcome(isStored: boolean, isPartial: boolean): DownloadOutcome {
  if (!isStored) {
    return 'storageFull';
  }
  return isPartial ? 'partial' : 'complete';
}

function isFailure(outcome: DownloadOutcome): boolean {
  return outcome !== 'complete' && outcome !== 'partial';
}

/** Runs every step, and then once more those that the server had not finished. */
async function runSteps(
  steps: DownloadStep[],
  onProgress: (fraction: number) => void,
): Promise<DownloadOutcome> {
  let remainingSteps = steps;
  let completedCount = 0;
  for (let pass = 0; pass < 2; pass++) {
    const partialSteps = [];
    for (const step of remainingSteps) {
      const outcome = await step();
      if (isFailure(outcome)) {
        return outcome;
      }
      if (outcome === 'partial') {
        partialSteps.push(step);
      }
      // A step counts for half when it must run again, so progress never stalls or goes back.
      completedCount += outcome === 'complete' && pass === 0 ? 1 : 0.5;
      onProgress(completedCount / steps.length);
    }
    remainingSteps = partialSteps;
  }
  return remainingSteps.length > 0 ? 'partial' : 'complete';
}

/** Stores each response as it arrives, so an interrupted download keeps what it has. */
export async function downloadAreaContent(
  services: DownloadServices,
  cache: CacheDatabase,
  requestedCircle: Circle,
  onProgress: (fraction: number) => void,
): Promise<DownloadOutcome> {
  async function downloadLayer<Item>(
    layer: AreaLayer<Item>,
    queryCircle: Circle,
  ): Promise<{outcome: DownloadOutcome; items: Item[]}> {
    const result = await fetchArea(layer, services, queryCircle);
    if (result.kind !== 'ok') {
      return {outcome: FAILURE_OUTCOMES[result.kind], items: []};
    }
    const isStored = await writeArea(cache, layer.kind, {...result.value, isDownload: true});
    return {outcome: getStepOutcome(isStored, result.value.isPartial), items: result.value.items};
  }

  async function downloadBuildings(queryCircle: Circle): Promise<DownloadOutcome> {
    const {outcome} = await downloadLayer(BUILDING_LAYER, queryCircle);
    // A cell may lie beyond the edge of the server's map, such as out at sea.
    return outcome === 'areaNotCovered' ? 'complete' : outcome;
  }

  async function downloadSources(placeId: string): Promise<DownloadOutcome> {
    const result = await fetchSources(services, cache, placeId);
    if (result.kind !== 'ok') {
      return FAILURE_OUTCOMES[result.kind];
    }
    const isStored = await writeSources(cache, placeId, result.value, true);
    return getStepOutcome(isStored, result.value.isPartial);
  }

  // The map's centre may be the user's position, so only the snapped circle is planned and stored.
  const circle = snapCircle(clampDownloadCircle(requestedCircle));
  const places = await downloadLayer(PLACE_LAYER, {...circle, radiusM: PLACE_LAYER.fullRadiusM});
  if (isFailure(places.outcome)) {
    return places.outcome;
  }
  const steps = [
    ...planBuildingQueries(circle).map(queryCircle => () => downloadBuildings(queryCircle)),
    ...selectNotablePlaces(places.items, circle).map(place => () => downloadSources(place.id)),
  ];
  const outcome = await runSteps(steps, onProgress);
  if (outcome !== 'complete') {
    return outcome;
  }
  return places.outcome === 'complete'
    ? getStepOutcome(await writeDownloadedCircle(cache, circle), false)
    : places.outcome;
}
