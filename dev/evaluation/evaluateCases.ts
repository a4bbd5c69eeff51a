import {snapCircle} from '../../src/domain/geo/circle';
import {buildBuildingGrid} from '../../src/domain/identification/buildingGrid';
import {rankCandidates} from '../../src/domain/identification/rankCandidates';
import {buildScene} from '../../src/domain/identification/scene';
import type {Coordinate} from '../../src/models/geo';
import type {PoseSample} from '../../src/models/pose';
import type {Api} from '../../src/services/api/api';
import {type AreaLayer, BUILDING_LAYER, PLACE_LAYER} from '../../src/services/areas/areaLayers';
import {runToCompletion} from './runToCompletion';

type CasePose = Omit<PoseSample, 'at'>;

export interface IdentificationCase {
  kind: 'landmark' | 'insideArea';
  /** Any of them is a correct answer. */
  expectedIds: string[];
  exactPose: CasePose;
  noisyPose: CasePose;
}

/** A figure is null when there is no case of its kind. */
export interface EvaluationSummary {
  exactTop1Percent: number | null;
  noisyTop1Percent: number | null;
  noisyTop3Percent: number | null;
  insideAreaTop1Percent: number | null;
}

export interface CaseResult {
  kind: IdentificationCase['kind'];
  /** The index of the first correct candidate; Infinity without one. */
  exactRank: number;
  noisyRank: number;
}

async function fetchItems<Item>(
  api: Api,
  layer: AreaLayer<Item>,
  center: Coordinate,
): Promise<Item[]> {
  const result = await layer.fetchContent(api, {center, radiusM: layer.fullRadiusM}, 'en');
  if (result.kind !== 'ok') {
    throw new Error(
      `GET /${layer.kind} failed with "${result.kind}". Check that the server is running with RATE_LIMIT_PER_MINUTE=0 and has imported the extract of these cases.`,
    );
  }
  return result.value.items;
}

/** Cases of one group get the same responses, since the app snaps the centre of a query. */
function groupByQueryCenter(cases: IdentificationCase[]): IdentificationCase[][] {
  const groups = new Map<string, IdentificationCase[]>();
  for (const testCase of cases) {
    const {lat, lon} = snapCircle({center: testCase.noisyPose, radiusM: 0}).center;
    const key = `${lat},${lon}`;
    groups.set(key, [...(groups.get(key) ?? []), testCase]);
  }
  return [...groups.values()];
}

export async function evaluateCases(api: Api, cases: IdentificationCase[]): Promise<CaseResult[]> {
  const results: CaseResult[] = [];
  for (const group of groupByQueryCenter(cases)) {
    const [places, buildings] = await Promise.all([
      fetchItems(api, PLACE_LAYER, group[0].noisyPose),
      fetchItems(api, BUILDING_LAYER, group[0].noisyPose),
    ]);
    const grid = runToCompletion(buildBuildingGrid(buildings));
    const findRank = (pose: CasePose, expectedIds: string[]): number => {
      const scene = runToCompletion(buildScene({...pose, at: 0}, places, grid));
      const index = rankCandidates(scene, pose).findIndex(({place}) =>
        expectedIds.includes(place.id),
      );
      return index < 0 ? Infinity : index;
    };
    for (const {kind, expectedIds, exactPose, noisyPose} of group) {
      results.push({
        kind,
        exactRank: findRank(exactPose, expectedIds),
        noisyRank: findRank(noisyPose, expectedIds),
      });
    }
  }
  return results;
}

export function summarizeResults(results: CaseResult[]): EvaluationSummary {
  function computePercent(
    kind: CaseResult['kind'],
    isCorrect: (result: CaseResult) => boolean,
  ): number | null {
    const resultsOfKind = results.filter(result => result.kind === kind);
    return resultsOfKind.length === 0
      ? null
      : Math.round((1000 * resultsOfKind.filter(isCorrect).length) / resultsOfKind.length) / 10;
  }
  return {
    exactTop1Percent: computePercent('landmark', result => result.exactRank === 0),
    noisyTop1Percent: computePercent('landmark', result => result.noisyRank === 0),
    noisyTop3Percent: computePercent('landmark', result => result.noisyRank < 3),
    insideAreaTop1Percent: computePercent('insideArea', result => result.noisyRank === 0),
  };
}
