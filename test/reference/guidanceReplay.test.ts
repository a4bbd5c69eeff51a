import {createHttpApi} from '../../src/services/api/createHttpApi';
import {
  CASE_EXTRACTS,
  describeWithReferenceData,
  readJsonLines,
  resolveReferencePath,
} from '../support/referenceData';
import {replayWalk, summarizeWalks} from '../support/replayWalk';
import {createSeededRandom} from '../support/seededRandom';

const ROUTE_COUNT = 200;
const REPLAY_TIMEOUT_MS = 600_000;
const SEED = Number(process.env.REPLAY_SEED ?? 1);

/** Takes the cases of the extracts in turn, in file order. */
async function fetchRoutes() {
  const api = createHttpApi(process.env.REFERENCE_API_URL, 60_000);
  const casesByExtract = CASE_EXTRACTS.map(name =>
    readJsonLines(resolveReferencePath(`cases/routes_${name}.jsonl`)),
  );
  const routes = [];
  for (const {from, to} of casesByExtract[0].flatMap((_, index) =>
    casesByExtract.map(cases => cases[index]),
  )) {
    const result = await api.fetchRoute(from, to);
    if (result.kind === 'ok' && routes.push(result.value) === ROUTE_COUNT) {
      break;
    }
  }
  return routes;
}

describeWithReferenceData('noisy walks along 200 real routes', () => {
  let summary;

  beforeAll(async () => {
    const random = createSeededRandom(SEED);
    summary = summarizeWalks((await fetchRoutes()).map(route => replayWalk(route, random)));
    console.log(JSON.stringify(summary));
  }, REPLAY_TIMEOUT_MS);

  test('every route is replayed', () => {
    expect(summary.walkCount).toBe(ROUTE_COUNT);
  });

  test('at least 99% arrive', () => {
    expect(summary.arrivedPercent).toBeGreaterThanOrEqual(99);
  });

  test('at most 2% reroute needlessly', () => {
    expect(summary.reroutedPercent).toBeLessThanOrEqual(2);
  });

  test('every turn is announced once, before the turn', () => {
    expect(summary.misannouncedTurnCount).toBe(0);
  });
});
