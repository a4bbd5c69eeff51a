import {clearCache} from '../../../src/redux/actions/cacheActions';
import {downloadArea} from '../../../src/redux/actions/downloadActions';
import {
  clearHistory,
  deleteHistoryEntry,
  recordIdentification,
  restoreHistoryEntry,
  revertIdentification,
  savePlace,
} from '../../../src/redux/actions/historyActions';
import {selectHistoryEntries, selectHistoryStatus} from '../../../src/redux/slices/historySlice';
import {selectNotice} from '../../../src/redux/slices/noticeSlice';
import {selectPlaces, selectPlacesStatus} from '../../../src/redux/slices/placesSlice';
import {CACHE_FILE_NAME} from '../../../src/services/storage/CacheDatabase';
import {HISTORY_FILE_NAME} from '../../../src/services/storage/HistoryDatabase';
import {buildPlace, buildSource, ORIGIN} from '../../support/builders';
import {advanceTime, DAY_MS, installFakeTimers, StoreHarness} from '../../support/storeHarness';

const FORT = buildPlace({id: 'osm:n1', name: "Fort'); DROP TABLE entries; --"});
const PIER = buildPlace({id: 'osm:n2', name: 'Pier'});

installFakeTimers();

/** Dispatches `actions` one second apart. */
async function launchWith(...actions) {
  const app = await new StoreHarness({places: [FORT, PIER], sources: [buildSource()]}).launch();
  for (const action of actions) {
    await app.dispatch(action);
    await advanceTime(1000);
  }
  return app;
}

const getPlaces = app => app.select(selectHistoryEntries).map(entry => entry.place);

describe('history', () => {
  test('is newest first, also after a relaunch', async () => {
    const app = await launchWith(recordIdentification(FORT, 200), savePlace(PIER));
    expect(getPlaces(app)).toEqual([PIER, FORT]);
    expect(getPlaces(await app.launch())).toEqual([PIER, FORT]);
  });

  test('moves a place that is identified again to the top', async () => {
    const app = await launchWith(
      ...[FORT, PIER, FORT].map(place => recordIdentification(place, 9)),
    );
    expect(getPlaces(app)).toEqual([FORT, PIER]);
  });

  test('keeps a place saved when it is identified again', async () => {
    const app = await launchWith(savePlace(FORT), recordIdentification(FORT, 50));
    expect(app.select(selectHistoryEntries)).toMatchObject([{action: 'saved', distanceM: 50}]);
  });

  test('records no distance without a position', async () => {
    const app = await launchWith(savePlace(FORT));
    expect(app.select(selectHistoryEntries)[0].distanceM).toBeNull();
  });

  test('Undo puts a deleted entry back at its index', async () => {
    const app = await launchWith(savePlace(FORT), savePlace(PIER));
    const entries = app.select(selectHistoryEntries);
    await app.dispatch(deleteHistoryEntry(entries[1]));
    await app.dispatch(restoreHistoryEntry(app.select(selectNotice).deletedEntry));
    expect(app.select(selectHistoryEntries)).toEqual(entries);
  });

  test('reverting an identification restores the earlier entry', async () => {
    const app = await launchWith(savePlace(FORT), savePlace(PIER));
    const entries = app.select(selectHistoryEntries);
    const change = await app.store.dispatch(recordIdentification(FORT, 200));
    await app.dispatch(revertIdentification(change));
    expect(app.select(selectHistoryEntries)).toEqual(entries);
  });

  test('reverting an identification spares a place that was saved meanwhile', async () => {
    const app = await launchWith();
    const change = await app.store.dispatch(recordIdentification(FORT, 200));
    await app.dispatch(savePlace(FORT));
    await app.dispatch(revertIdentification(change));
    expect(getPlaces(app)).toEqual([FORT]);
  });

  test('stays empty after Clear all and a relaunch', async () => {
    const app = await launchWith(savePlace(FORT), clearHistory());
    expect(getPlaces(await app.launch())).toEqual([]);
  });

  test('Clear all works after the app has restarted within one process', async () => {
    const app = await launchWith(savePlace(PIER));
    await app.launch();
    await app.dispatch(clearHistory());
    expect(getPlaces(app)).toEqual([]);
  });

  test('survives Clear cache and cache expiry', async () => {
    const app = await launchWith(savePlace(FORT), clearCache());
    await app.relaunchOffline({afterMs: 30 * DAY_MS});
    expect(getPlaces(app)).toEqual([FORT]);
  });
});

async function runSql(app, fileName, sql) {
  const connection = await app.sqlite.openDatabaseAsync(fileName);
  await connection.execAsync(sql);
  await connection.closeAsync();
}

describe('storage faults', () => {
  test('on a full disk, places still load', async () => {
    const app = await launchWith();
    app.sqlite.isDiskFull = true;
    await app.moveTo(0, 0);
    expect(app.select(selectPlaces)).toEqual([FORT, PIER]);
  });

  test('on a full disk, a failed save is reported and history is intact', async () => {
    const app = await launchWith(savePlace(FORT));
    app.sqlite.isDiskFull = true;
    await app.dispatch(savePlace(PIER));
    expect(app.select(selectNotice).message).toMatch(/Couldn’t update your history/);
    expect(getPlaces(await app.launch())).toEqual([FORT]);
  });

  test('a full disk does not cost a download', async () => {
    const app = await launchWith(downloadArea({center: ORIGIN, radiusM: 700}));
    app.sqlite.isDiskFull = true;
    await app.moveTo(50_000, 0);
    await app.relaunchOffline();
    expect(app.select(selectPlaces)).toEqual([FORT, PIER]);
  });

  test.each([
    ['file', app => app.sqlite.corruptFile(CACHE_FILE_NAME)],
    ['schema', app => runSql(app, CACHE_FILE_NAME, 'DROP TABLE areas')],
    ['JSON', app => runSql(app, CACHE_FILE_NAME, 'UPDATE areas SET items = substr(items, 1, 90)')],
    ['item', app => runSql(app, CACHE_FILE_NAME, `UPDATE areas SET items = '[{"id": 1}]'`)],
  ])('a cache with a corrupt %s is refilled, and history is intact', async (_, corruptCache) => {
    const app = await launchWith(savePlace(FORT));
    await app.moveTo(0, 0);
    await corruptCache(app);
    await (await app.launch()).moveTo(0, 0);
    await app.relaunchOffline();
    expect(app.select(selectPlaces)).toEqual([FORT, PIER]);
    expect(getPlaces(app)).toEqual([FORT]);
  });

  test('a damaged history row does not hide the others', async () => {
    const app = await launchWith(savePlace(FORT), savePlace(PIER));
    await runSql(
      app,
      HISTORY_FILE_NAME,
      `UPDATE entries SET place = '{' WHERE place_id = 'osm:n2'`,
    );
    expect(getPlaces(await app.launch())).toEqual([FORT]);
  });

  test('a corrupt history file is reported, and replaced only by Clear all', async () => {
    const app = await launchWith();
    await app.sqlite.corruptFile(HISTORY_FILE_NAME);
    await (await app.launch()).launch();
    expect(app.select(selectHistoryStatus)).toBe('failed');
    await app.dispatch(clearHistory());
    await app.dispatch(savePlace(FORT));
    expect(getPlaces(app)).toEqual([FORT]);
  });

  test('a kill at any write of a first download leaves a usable cache and history', async () => {
    let isKilled = true;
    for (let writeCount = 0; isKilled; writeCount++) {
      const app = await launchWith(savePlace(FORT));
      app.sqlite.remainingWriteCount = writeCount;
      await app.dispatch(downloadArea({center: ORIGIN, radiusM: 700}));
      isKilled = app.select(selectNotice) === null;

      app.sqlite.remainingWriteCount = Infinity;
      await app.relaunchOffline();
      expect([
        ['offline', []],
        ['ready', [FORT, PIER]],
      ]).toContainEqual([app.select(selectPlacesStatus), app.select(selectPlaces)]);
      expect(getPlaces(app)).toEqual([FORT]);

      app.api.failure = null;
      await app.dispatch(downloadArea({center: ORIGIN, radiusM: 700}));
      expect(app.select(selectNotice).message).toMatch(/Area downloaded/);
    }
  });

  test('a kill while an entry is replaced keeps the earlier entry', async () => {
    const app = await launchWith(savePlace(FORT));
    const entries = app.select(selectHistoryEntries);
    app.sqlite.remainingWriteCount = 0;
    await app.dispatch(recordIdentification(FORT, 10));
    expect((await app.launch()).select(selectHistoryEntries)).toEqual(entries);
  });
});
