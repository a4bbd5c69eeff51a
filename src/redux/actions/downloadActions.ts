import {i18n} from '../../assets/strings/i18n';
import type {Circle} from '../../models/geo';
import {downloadAreaContent} from '../../services/areas/downloadAreaContent';
import {readDownloadedCircles} from '../../services/storage/downloadRecords';
import {downloadEnded, downloadProgressed, selectDownloadProgress} from '../slices/downloadSlice';
import {noticeShown} from '../slices/noticeSlice';
import type {AppThunk} from '../store';

/** Does nothing while another download is running. */
export function downloadArea(circle: Circle): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services, cache}) => {
    if (selectDownloadProgress(getState()) !== null) {
      return;
    }
    dispatch(downloadProgressed(0));
    const outcome = await downloadAreaContent(services, cache, circle, fraction =>
      dispatch(downloadProgressed(fraction)),
    );
    dispatch(downloadEnded());
    const message = i18n.t(`storage.download.${outcome}`);
    dispatch(noticeShown({message}));
  };
}

export function getDownloadedCircles(): AppThunk<Promise<Circle[]>> {
  return (_dispatch, _getState, {cache}) => readDownloadedCircles(cache);
}
