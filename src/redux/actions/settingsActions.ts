import {i18n} from '../../assets/strings/i18n';
import type {Settings} from '../../models/settings';
import {persistedSettings} from '../../services/storage/persistedSettings';
import {noticeShown} from '../slices/noticeSlice';
import {selectSettings, settingsChanged} from '../slices/settingsSlice';
import type {AppThunk} from '../store';

export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    dispatch(settingsChanged((await persistedSettings.read(services.keyValueStore)) ?? {}));
  };
}

export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    dispatch(settingsChanged(changes));
    try {
      await persistedSettings.write(services.keyValueStore, selectSettings(getState()));
    } catch {
      dispatch(noticeShown({message: i18n.t('common.settingsNotSaved')}));
    }
  };
}
