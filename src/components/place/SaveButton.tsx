import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import type {Place} from '../../models/place';
import {deleteHistoryEntry, savePlace} from '../../redux/actions/historyActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectHistoryEntry} from '../../redux/slices/historySlice';
import {IconButton} from '../common/IconButton';

export function SaveButton({place}: {place: Place}): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const entry = useAppSelector(state => selectHistoryEntry(state, place.id));

  async function handleSave(): Promise<void> {
    if (await dispatch(savePlace(place))) {
      haptics.playFeedback('tick');
      AccessibilityInfo.announceForAccessibility(t('place.savedNotice'));
    }
  }

  return entry?.action === 'saved' ? (
    <IconButton
      icon={BookmarkCheck}
      variant="primary"
      accessibilityLabel={t('place.saved')}
      onPress={() => dispatch(deleteHistoryEntry(entry))}
    />
  ) : (
    <IconButton icon={Bookmark} accessibilityLabel={t('place.save')} onPress={handleSave} />
  );
}
