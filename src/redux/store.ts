import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {SurroundingsLoader} from '../services/areas/SurroundingsLoader';
import type {Services} from '../services/services';
import {createSpeechArbiter} from '../services/speechArbiter';
import {CacheDatabase} from '../services/storage/CacheDatabase';
import {HistoryDatabase} from '../services/storage/HistoryDatabase';
import {startGuidanceEffects} from './effects/guidanceEffects';
import {startNarrationEffects} from './effects/narrationEffects';
import {rootReducer, type RootState} from './rootReducer';

/** The third argument of every thunk: the services, and the objects that the app builds on them. */
export interface ThunkContext {
  services: Services;
  cache: CacheDatabase;
  history: HistoryDatabase;
  /** Centred on the user. */
  surroundings: SurroundingsLoader;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createAppStore(services: Services): AppStore {
  const cache = new CacheDatabase(services.sqlite);
  const context: ThunkContext = {
    services,
    cache,
    history: new HistoryDatabase(services.sqlite),
    surroundings: new SurroundingsLoader(services, cache),
  };
  const store = configureStore({
    reducer: rootReducer,
    // The state holds positions, which must not leave the process.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Both checks traverse the whole state, which holds thousands of footprints.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const speechArbiter = createSpeechArbiter(services.speech);
  startGuidanceEffects(store, services, speechArbiter);
  startNarrationEffects(store, services, speechArbiter);
  return store;
}
