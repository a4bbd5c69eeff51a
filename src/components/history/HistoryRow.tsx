import Bookmark from 'lucide-react-native/icons/bookmark';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPastTime} from '../../assets/strings/formatPastTime';
import {useTheme} from '../../hooks/useTheme';
import type {HistoryEntry} from '../../models/history';
import type {Place} from '../../models/place';
import {deleteHistoryEntry} from '../../redux/actions/historyActions';
import {useAppDispatch} from '../../redux/hooks';
import {PlaceRow} from '../common/PlaceRow';
import {SwipeToDelete} from './SwipeToDelete';

interface HistoryRowProps {
  entry: HistoryEntry;
  onPress(place: Place): void;
}

export const HistoryRow = memo(function HistoryRowContent({
  entry,
  onPress,
}: HistoryRowProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const {place, action, at} = entry;
  const description = t(`history.actions.${action}`, {
    time: formatPastTime(new Date(at), new Date()),
  });
  const deleteEntry = (): Promise<unknown> => dispatch(deleteHistoryEntry(entry));
  return (
    <SwipeToDelete testID={`swipe:${place.name}`} onDelete={deleteEntry}>
      <PlaceRow
        place={place}
        description={description}
        accessibilityLabel={t('history.rowLabel', {name: place.name, description})}
        accessibilityActions={[{name: 'delete', label: t('history.delete')}]}
        onAccessibilityAction={deleteEntry}
        onPress={() => onPress(place)}>
        {action === 'saved' && <Bookmark size={20} color={colors.accent} fill={colors.accent} />}
      </PlaceRow>
    </SwipeToDelete>
  );
});
