import {i18n} from '../../assets/strings/i18n';
import type {AreaHeader} from '../../models/area';
import {SurroundingsLoader} from '../../services/areas/SurroundingsLoader';
import {readAreaHeaders} from '../../services/storage/areaCache';
import {noticeShown} from '../slices/noticeSlice';
import type {AppThunk} from '../store';

/** Returns a loader that shares the cache, and leaves the places slice alone. */
export function createSurroundingsLoader(): AppThunk<SurroundingsLoader> {
  return (_dispatch, _getState, {services, cache}) => new SurroundingsLoader(services, cache);
}

/** Returns the cached and downloaded circles of places, newest first. */
export function getStoredAreas(): AppThunk<Promise<AreaHeader[]>> {
  return (_dispatch, _getState, {cache}) => readAreaHeaders(cache, 'places');
}

export function getCacheSizeBytes(): AppThunk<Promise<number>> {
  return async (_dispatch, _getState, {cache}) => {
    await cache.deleteExpiredRows();
    return cache.getSizeBytes();
  };
}

/** Deletes cached and downloaded content. History stays. */
export function clearCache(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {cache, surroundings}) => {
    surroundings.reset();
    const isCleared = await cache.clear();
    dispatch(noticeShown({message: i18n.t(`storage.${isCleared ? 'cleared' : 'notCleared'}`)}));
  };
}
