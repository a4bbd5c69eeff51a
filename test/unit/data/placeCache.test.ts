import {planBuildingQueries} from '../../../src/domain/area/downloadPlan';
import {snapCircle} from '../../../src/domain/geo/circle';
import {offsetCoordinate} from '../../../src/domain/geo/localFrame';
import {computeDistanceM} from '../../../src/domain/geo/sphere';
import {
  clearCache,
  createSurroundingsLoader,
  getCacheSizeBytes,
} from '../../../src/redux/actions/cacheActions';
import {downloadArea, getDownloadedCircles} from '../../../src/redux/actions/downloadActions';
import {retryPlaces} from '../../../src/redux/actions/placeActions';
import {loadBestSource} from '../../../src/redux/actions/sourceActions';
import {selectDownloadProgress} from '../../../src/redux/slices/downloadSlice';
import {selectNotice} from '../../../src/redux/slices/noticeSlice';
import {
  selectBuildings,
  selectPlaces,
  selectPlacesStatus,
} from '../../../src/redux/slices/placesSlice';
import {CACHE_FILE_NAME} from '../../../src/services/storage/CacheDatabase';
import {
  buildCoordinate,
  buildPlace,
  buildRectangle,
  buildSource,
  ORIGIN,
} from '../../support/builders';
import {advanceTime, DAY_MS, installFakeTimers, StoreHarness} from '../../support/storeHarness';

const NEAR = buildPlace({id: 'osm:n1', name: 'Near', northM: 200});
const FAR = buildPlace({id: 'osm:n2', name: 'Far', northM: 4500});
const REMOTE = buildPlace({id: 'osm:n3', name: 'Remote', northM: 7500});
const BUILDING = {
  id: 'osm:w1',
  polygon: buildRectangle({westM: 10, southM: 10, eastM: 30, northM: 30}),
  heightM: null,
};

installFakeTimers();

function launch(apiState = {}) {
  const sources = [NEAR, FAR].map(({id}) => buildSource({placeId: id}));
  const places = [NEAR, FAR, REMOTE];
  return new StoreHarness({places, buildings: [BUILDING], sources, ...apiState}).launch();
}

async function launchAtOrigin(apiState) {
  const app = await launch(apiState);
  await app.moveTo(0, 0);
  return app;
}

const getNames = app => app.select(selectPlaces).map(place => place.name);

describe('loading around the user', () => {
  test('the near places show before the 5 km query returns', async () => {
    const app = await launchAtOrigin({delayMs: 100});
    await advanceTime(100);
    expect(getNames(app)).toEqual(['Near']);
    await advanceTime(100);
    expect(getNames(app)).toEqual(['Near', 'Far']);
  });

  test('a place keeps its identity when a later response repeats it', async () => {
    const app = await launchAtOrigin({delayMs: 100});
    await advanceTime(100);
    const [firstObject] = app.select(selectPlaces);
    await advanceTime(100);
    expect(app.select(selectPlaces)[0]).toBe(firstObject);
  });

  test('a few steps cause no request and no new state', async () => {
    const app = await launchAtOrigin();
    const [state, callCount] = [app.select(root => root.places), app.api.calls.length];
    await app.moveTo(50, 50);
    expect(app.api.calls).toHaveLength(callCount);
    expect(app.select(root => root.places)).toBe(state);
  });

  test('places are fetched again before the 3 km range leaves the cached circle', async () => {
    const app = await launchAtOrigin();
    await app.moveTo(0, 2600);
    expect(getNames(app)).toContain('Remote');
  });

  test('a slow response for an earlier position is not shown', async () => {
    const app = await launchAtOrigin({delayMs: 1000});
    app.api.delayMs = 0;
    await app.moveTo(50_000, 0);
    await advanceTime(2000);
    expect(getNames(app)).toEqual([]);
  });

  test('a user who outruns every response still gets places', async () => {
    const app = await launchAtOrigin({delayMs: 7000});
    for (const northM of [350, 700]) {
      await advanceTime(5000);
      await app.moveTo(0, northM);
    }
    expect(getNames(app)).toEqual(['Near']);
  });

  test('another centre loads without disturbing the user’s places', async () => {
    const app = await launchAtOrigin();
    const loader = app.store.dispatch(createSurroundingsLoader());
    loader.setCenter(buildCoordinate(0, 12_000));
    await advanceTime();
    expect(loader.places.getSnapshot().items).toEqual([REMOTE]);
    expect(getNames(app)).toEqual(['Near', 'Far']);
  });
});

describe('failures without a cache', () => {
  test.each([
    ['unreachable', 'offline'],
    ['areaNotCovered', 'areaNotCovered'],
  ])('%s gives the status %s', async (kind, status) => {
    const app = await launchAtOrigin({failure: {kind}});
    expect(app.select(selectPlacesStatus)).toBe(status);
  });

  test('a loading area is asked for again after Retry-After, and no sooner', async () => {
    const app = await launchAtOrigin({failure: {kind: 'areaLoading', retryAfterMs: 7000}});
    app.api.failure = null;
    await advanceTime(6999);
    expect(app.select(selectPlacesStatus)).toBe('areaLoading');
    await advanceTime(1);
    expect(app.select(selectPlacesStatus)).toBe('ready');
  });

  test('an empty response with pending tiles is not "no places"', async () => {
    const app = await launchAtOrigin({places: [], hasPendingTiles: true});
    expect(app.select(selectPlacesStatus)).toBe('areaLoading');
  });

  test('a response with pending tiles is asked for again', async () => {
    const app = await launchAtOrigin({places: [NEAR], hasPendingTiles: true});
    Object.assign(app.api, {places: [NEAR, FAR], hasPendingTiles: false});
    await advanceTime(3000);
    expect(getNames(app)).toEqual(['Near', 'Far']);
  });

  test('places load as soon as the network returns', async () => {
    const app = await launchAtOrigin({failure: {kind: 'unreachable'}});
    app.reportConnectivity(false);
    app.api.failure = null;
    app.reportConnectivity(true);
    await advanceTime();
    expect(app.select(selectPlacesStatus)).toBe('ready');
  });

  test('the retry action shows loading while it waits', async () => {
    const app = await launchAtOrigin({failure: {kind: 'unreachable'}});
    app.api.delayMs = 100;
    await app.dispatch(retryPlaces());
    expect(app.select(selectPlacesStatus)).toBe('loading');
  });

  test('automatic retries back off to one a minute', async () => {
    const app = await launchAtOrigin({failure: {kind: 'unreachable'}});
    await advanceTime(120_000);
    app.api.calls = [];
    await advanceTime(600_000);
    expect(app.api.getCalls('places')).toHaveLength(10);
  });
});

describe('the cache', () => {
  test('answers offline with places and buildings', async () => {
    const app = await launchAtOrigin();
    await app.relaunchOffline();
    expect(app.select(root => root.places)).toEqual({
      status: 'ready',
      places: [NEAR, FAR],
      buildings: [BUILDING],
    });
  });

  test.each([
    [{northM: 4900}, 'ready'],
    [{northM: 6000}, 'offline'],
    [{afterMs: 7 * DAY_MS - 1000}, 'ready'],
    [{afterMs: 7 * DAY_MS + 1000}, 'offline'],
  ])('offline with %j, the status is %s', async (relaunchOptions, status) => {
    const app = await launchAtOrigin();
    await app.relaunchOffline(relaunchOptions);
    expect(app.select(selectPlacesStatus)).toBe(status);
  });

  test('expires also in an app that is never closed', async () => {
    const app = await launchAtOrigin();
    app.api.failure = {kind: 'unreachable'};
    jest.setSystemTime(Date.now() + 8 * DAY_MS);
    await app.moveTo(0, 0);
    expect(app.select(selectPlacesStatus)).toBe('offline');
  });

  test('deletes expired areas at launch, also offline', async () => {
    const app = await launchAtOrigin();
    await app.relaunchOffline({afterMs: 8 * DAY_MS});
    expect(app.sqlite.databases.get(CACHE_FILE_NAME).exec('SELECT id FROM areas')).toEqual([]);
  });

  test('keeps the places however many areas of buildings follow them', async () => {
    const app = await launchAtOrigin();
    const map = app.store.dispatch(createSurroundingsLoader());
    for (let panCount = 1; panCount <= 70; panCount++) {
      map.buildings.setCenter(buildCoordinate(panCount * 1000, 0));
      await advanceTime(1000);
    }
    await app.relaunchOffline();
    expect(getNames(app)).toEqual(['Near', 'Far']);
  });

  test('remembers that an area has no places', async () => {
    const app = await launchAtOrigin({places: []});
    await app.relaunchOffline();
    expect(app.select(selectPlacesStatus)).toBe('ready');
  });

  test('spares the request while it is fresh', async () => {
    const app = await launchAtOrigin();
    app.api.calls = [];
    await app.relaunchOffline();
    expect(app.api.calls).toEqual([]);
  });

  test('shows two-day-old places at once and refreshes behind them', async () => {
    const app = await launchAtOrigin();
    Object.assign(app.api, {places: [{...NEAR, name: 'Renamed'}], delayMs: 100});
    jest.setSystemTime(Date.now() + 2 * DAY_MS);
    await (await app.launch()).moveTo(0, 0);
    expect(getNames(app)).toEqual(['Near', 'Far']);
    await advanceTime(100);
    expect(getNames(app)).toEqual(['Renamed']);
  });

  test('is refreshed when the phone’s language changes', async () => {
    const app = await launchAtOrigin();
    app.language = 'de';
    app.api.places = [{...NEAR, name: 'Nah'}];
    await (await app.launch()).moveTo(0, 0);
    expect(getNames(app)).toEqual(['Nah']);
  });

  test('stores no exact position', async () => {
    const app = await launch();
    await app.moveTo(123, 45);
    const connection = await app.sqlite.openDatabaseAsync('cache.db');
    expect(await connection.getAllAsync('SELECT DISTINCT lat, lon FROM areas', [])).toEqual([
      ORIGIN,
    ]);
  });

  test('has size 0 after Clear cache', async () => {
    const app = await launchAtOrigin();
    expect(await app.store.dispatch(getCacheSizeBytes())).toBeGreaterThan(1000);
    await app.dispatch(clearCache());
    expect(await app.store.dispatch(getCacheSizeBytes())).toBe(0);
  });

  test('fills again at the next position after Clear cache', async () => {
    const app = await launchAtOrigin();
    await app.dispatch(clearCache());
    await app.moveTo(0, 0);
    expect(getNames(app)).toEqual(['Near', 'Far']);
  });
});

describe('downloading an area', () => {
  const CIRCLE = {center: ORIGIN, radiusM: 1000};

  async function launchAndDownload(apiState) {
    const app = await launch(apiState);
    await app.dispatch(downloadArea(CIRCLE));
    return app;
  }

  test('places, buildings and stories work offline a year later', async () => {
    const app = await launchAndDownload();
    await app.relaunchOffline({afterMs: 365 * DAY_MS});
    expect(getNames(app)).toEqual(['Near', 'Far']);
    expect(app.select(selectBuildings)).toEqual([BUILDING]);
    expect((await app.store.dispatch(loadBestSource(NEAR))).text).toBe(buildSource().text);
  });

  test('only the snapped circle counts as downloaded, not the wider one of places', async () => {
    const app = await launch();
    await app.dispatch(downloadArea({...CIRCLE, center: buildCoordinate(37, 81)}));
    expect(await app.store.dispatch(getDownloadedCircles())).toEqual([snapCircle(CIRCLE)]);
  });

  test('an interrupted download does not count as downloaded', async () => {
    const app = await launch();
    app.api.fetchSources = async () => ({kind: 'unreachable'});
    await app.dispatch(downloadArea(CIRCLE));
    expect(await app.store.dispatch(getDownloadedCircles())).toEqual([]);
  });

  test('a later refresh of the same circle does not make it expire', async () => {
    const app = await launchAndDownload();
    jest.setSystemTime(Date.now() + 2 * DAY_MS);
    await app.moveTo(0, 0);
    await app.relaunchOffline({afterMs: 30 * DAY_MS});
    expect(app.select(selectPlacesStatus)).toBe('ready');
  });

  test('the stories are those of the 50 most notable places', async () => {
    const places = Array.from({length: 60}, (_, index) =>
      buildPlace({id: `osm:n${index}`, notability: index}),
    );
    const app = await launchAndDownload({places});
    expect(app.api.getCalls('sources').map(call => call.placeId)).toEqual(
      places
        .slice(10)
        .map(place => place.id)
        .reverse(),
    );
  });

  test('progress rises from 0 to 1 and then ends', async () => {
    const app = await launch();
    const values = new Set();
    app.store.subscribe(() => values.add(app.select(selectDownloadProgress)));
    await app.dispatch(downloadArea({...CIRCLE, radiusM: 500}));
    expect([...values]).toEqual([0, 0.5, 1, null]);
  });

  test.each([
    [{}, /Area downloaded/],
    [{failure: {kind: 'unreachable'}}, /Check your connection/],
    [{failure: {kind: 'areaNotCovered'}}, /no map data/],
    [{failure: {kind: 'areaLoading', retryAfterMs: 1}}, /still being prepared/],
    [{hasPendingSources: true}, /still being prepared/],
  ])('with %j the notice matches %s', async (apiState, message) => {
    const app = await launchAndDownload(apiState);
    expect(app.select(selectNotice).message).toMatch(message);
  });

  test('a full disk is reported', async () => {
    const app = await launch();
    app.sqlite.isDiskFull = true;
    await app.dispatch(downloadArea(CIRCLE));
    expect(app.select(selectNotice).message).toMatch(/Free up some space/);
  });

  test.each([700, 1200, 1800, 3000, 3400])(
    'building queries cover the edge of a %d m circle',
    radiusM => {
      const queries = planBuildingQueries({center: ORIGIN, radiusM});
      const uncoveredPoints = Array.from({length: 72}, (_, index) =>
        offsetCoordinate(ORIGIN, index * 5, radiusM),
      ).filter(point =>
        queries.every(query => computeDistanceM(point, query.center) > query.radiusM),
      );
      expect(uncoveredPoints).toEqual([]);
    },
  );
});
