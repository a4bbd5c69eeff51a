import {openStoredContent} from '../../src/redux/actions/storageActions';
import {positionUpdated} from '../../src/redux/slices/positionSlice';
import {createAppStore} from '../../src/redux/store';
import {FakeApi} from '../fakes/FakeApi';
import {FakeIntroModel} from '../fakes/FakeIntroModel';
import {FakeSqlite} from '../fakes/FakeSqlite';
import {buildCoordinate} from './builders';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Also lets every pending storage operation finish. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function installFakeTimers() {
  // sql.js loads its WebAssembly on real timers.
  beforeAll(() => new FakeSqlite().openDatabaseAsync('warm-up'));
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
}

/** The store and its storage, without React. */
export class StoreHarness {
  api = new FakeApi();
  introModel = new FakeIntroModel();
  sqlite = new FakeSqlite();
  language = 'en';

  constructor(apiState = {}) {
    Object.assign(this.api, apiState);
  }

  /** A second call starts the app again on the same storage. */
  async launch() {
    this.closeStoredContent?.();
    await advanceTime();
    const {api, introModel, sqlite, language} = this;
    const network = {
      watchConnectivity: onChange => {
        this.reportConnectivity = onChange;
        return () => {};
      },
    };
    this.store = createAppStore({api, introModel, sqlite, language, network});
    this.closeStoredContent = this.store.dispatch(openStoredContent(this.store.subscribe));
    await advanceTime();
    return this;
  }

  select(selector) {
    return selector(this.store.getState());
  }

  /** Resolves once storage is idle, even when the action itself never finishes. */
  async dispatch(action) {
    this.store.dispatch(action);
    await advanceTime();
  }

  moveTo(eastM, northM) {
    return this.dispatch(
      positionUpdated({...buildCoordinate(eastM, northM), accuracyM: 5, at: Date.now()}),
    );
  }

  async relaunchOffline({afterMs = 0, eastM = 0, northM = 0} = {}) {
    this.api.failure = {kind: 'unreachable'};
    jest.setSystemTime(Date.now() + afterMs);
    await this.launch();
    await this.moveTo(eastM, northM);
  }
}
