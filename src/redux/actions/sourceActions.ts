import type {Place} from '../../models/place';
import type {SourceRecord} from '../../models/source';
import {readStoredSource, refreshSource} from '../../services/sources/loadSources';
import {type PlaceDescription, watchDescription} from '../../services/sources/watchDescription';
import type {Unsubscribe} from '../../services/unsubscribe';
import {selectSettings} from '../slices/settingsSlice';
import type {AppThunk} from '../store';

/** Returns the cleaned full text from the cache, else from the server, else the summary. */
export function loadBestSource(place: Place): AppThunk<Promise<SourceRecord>> {
  return async (_dispatch, _getState, {services, cache}) => {
    const stored = await readStoredSource(cache, services.language, place);
    const refreshed =
      stored.completeness === 'complete' ? null : await refreshSource(services, cache, place);
    return (refreshed ?? stored).source;
  };
}

export function startDescriptionWatch(
  place: Place,
  onChange: (description: PlaceDescription) => void,
): AppThunk<Unsubscribe> {
  return (_dispatch, getState, {services, cache}) => {
    const isModelAllowed =
      !services.introModel.requiresConsent || selectSettings(getState()).hasIntroModelConsent;
    return watchDescription({services, cache, isModelAllowed}, place, onChange);
  };
}
